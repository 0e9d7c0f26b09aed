"""The commands refuse a broken installation with one line, instead of failing later."""

import socket

import pytest
from sqlalchemy import select, text

from kasauti import cli
from kasauti.accounts.models import User
from tests.support.commands import run_command
from tests.support.withdrawals import create_pending_withdrawal

ENTRIES = ["api", "worker"]
CREATE_ADMIN = "create-admin admin@example.com Admin"
OTHER_KEY = "another-encryption-key-0123456789"


@pytest.fixture(autouse=True)
def disabled_serving(monkeypatch):
    """An entry that passes its checks exits with status 0, and leaves the test's logging unchanged."""

    async def return_at_once(*_arguments):
        pass

    monkeypatch.setattr(cli, "configure_logging", lambda: None)
    monkeypatch.setattr(cli, "create_app", lambda *_arguments: None)
    monkeypatch.setattr(cli.uvicorn, "run", lambda *_arguments, **_options: None)
    monkeypatch.setattr(cli, "run_worker", return_at_once)


@pytest.fixture
def run_failing_command(settings):
    async def run(command, **variables):
        result = await run_command(settings, *command.split(), **variables)
        assert result.exit_code != 0
        return result.output

    return run


@pytest.fixture
async def later_revision(backend):
    [head] = await backend.fetch_all(text("SELECT version_num FROM alembic_version"))
    statement = text("UPDATE alembic_version SET version_num = :revision RETURNING version_num")
    await backend.fetch_all(statement.bindparams(revision="9999"))
    yield
    await backend.fetch_all(statement.bindparams(revision=head))


@pytest.mark.parametrize("command", ENTRIES)
@pytest.mark.parametrize("name", ["SECRET_KEY", "DATA_ENCRYPTION_KEY"])
@pytest.mark.parametrize("secret", [None, "short", "a" * 64])
async def test_entry_refuses_a_missing_or_weak_secret(run_failing_command, command, name, secret):
    assert f"\n{name}:" in await run_failing_command(command, **{name: secret})


async def test_settings_error_prints_no_secret(run_failing_command):
    output = await run_failing_command("api", SMTP_HOST=None)

    assert output == "Error: invalid environment variables\nSMTP_HOST: Field required\n"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "localhost/kasauti"),
        ("CORS_ORIGINS", "https://example.com"),
        ("PRIVACY_POLICY_URL", "example.com/privacy"),
        ("KANNEL_URL", "127.0.0.1/cgi-bin/sendsms"),
        ("INSIGHT_SERVER_URL", "127.0.0.1/v1"),
        ("PAYMENT_GATEWAY", "missing_module:Gateway"),
        ("PAYMENT_GATEWAY", "kasauti.payments.gateway:MissingGateway"),
    ],
)
async def test_entry_names_an_invalid_setting(run_failing_command, name, value):
    assert name in (await run_failing_command("api", **{name: value})).upper()


@pytest.mark.parametrize("command", ENTRIES)
async def test_entry_refuses_a_wheel_without_the_typesetter(
    run_failing_command, command, monkeypatch, tmp_path
):
    monkeypatch.setattr(cli, "TYPESETTER_BUNDLE", tmp_path / "typesetter.bundle.js")

    assert "run `npm ci` before building the wheel" in await run_failing_command(command)


@pytest.mark.parametrize("command", ENTRIES)
async def test_entry_refuses_a_missing_upload_directory(run_failing_command, command, tmp_path):
    output = await run_failing_command(command, UPLOAD_DIRECTORY=str(tmp_path / "unmounted"))

    assert "is not a writable directory" in output


@pytest.mark.parametrize("proxy", ["localhost", "*"])
async def test_api_refuses_a_trusted_proxy_that_is_not_a_network(run_failing_command, proxy):
    assert "Invalid value for '--trusted-proxy'" in await run_failing_command(f"api --trusted-proxy={proxy}")


@pytest.mark.usefixtures("backend")
async def test_entry_refuses_a_metrics_port_that_is_in_use(run_failing_command):
    with socket.create_server(("127.0.0.1", 0)) as server:
        output = await run_failing_command(f"worker --metrics-port={server.getsockname()[1]}")

    assert output.startswith("Error: cannot listen on --metrics-port=")


@pytest.mark.parametrize("command", [*ENTRIES, "migrate", CREATE_ADMIN])
async def test_command_reports_an_unreachable_database(run_failing_command, command, tmp_path):
    output = await run_failing_command(command, DATABASE_URL=f"postgresql:///kasauti?host={tmp_path}")

    assert output.startswith("Error: database is unavailable")


@pytest.mark.usefixtures("later_revision")
@pytest.mark.parametrize("command", [*ENTRIES, "migrate", CREATE_ADMIN])
async def test_command_refuses_the_schema_of_a_later_release(run_failing_command, command):
    assert (await run_failing_command(command)).startswith("Error: database has revision=9999")


@pytest.mark.usefixtures("backend")
@pytest.mark.parametrize("command", ENTRIES)
async def test_entry_refuses_another_data_key_than_the_first_process_had(
    settings, run_failing_command, command
):
    assert (await run_command(settings, "api")).exit_code == 0

    output = await run_failing_command(command, DATA_ENCRYPTION_KEY=OTHER_KEY)

    assert output.startswith("Error: DATA_ENCRYPTION_KEY has key_id=")


async def test_first_process_registers_only_a_data_key_that_decrypts(
    backend, student, settings, run_failing_command
):
    await create_pending_withdrawal(backend, student)

    assert "does not decrypt the latest withdrawal" in await run_failing_command(
        "api", DATA_ENCRYPTION_KEY=OTHER_KEY
    )
    assert (await run_command(settings, "api")).exit_code == 0


async def test_repeated_migration_changes_nothing(settings):
    assert (await run_command(settings, "migrate")).output == "the schema is up to date\n"


async def test_create_admin_creates_the_first_admin(backend, settings):
    await run_command(settings, "create-admin", "Admin@Example.com", "First Admin")

    [user] = await backend.fetch_all(select(User))
    assert (user.email, user.roles) == ("admin@example.com", ["admin"])
