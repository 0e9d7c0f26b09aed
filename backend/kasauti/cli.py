"""The `kasauti` command: the production entries and their administration."""

import asyncio
import ipaddress
import tempfile
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from importlib import resources

import click
import prometheus_client
import sqlalchemy.exc
import structlog
import uvicorn
from pydantic import ValidationError
from pydantic_settings import SettingsError
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import StaffRole
from kasauti.accounts.schemas import StaffAccountRequest
from kasauti.accounts.staff import assign_roles
from kasauti.accounts.users import get_or_create_user
from kasauti.app import UVICORN_OPTIONS, create_app
from kasauti.core.clock import SystemClock
from kasauti.core.data_key import calculate_key_id
from kasauti.core.errors import ApiError
from kasauti.core.logging import configure_logging
from kasauti.core.runtime import open_runtime
from kasauti.core.settings import Settings
from kasauti.key_rotation import KeyRotationError, register_data_key, rotate_data_key
from kasauti.migrations import SchemaRevisionError, require_current_schema, upgrade_database
from kasauti.services import Services, create_production_services
from kasauti.worker import run_worker

TYPESETTER_BUNDLE = resources.files("kasauti.rich_text") / "typesetter.bundle.js"

logger = structlog.get_logger()

host_option = click.option("--host", default="127.0.0.1", show_default=True, help="The address to listen on.")
metrics_port_option = click.option("--metrics-port", type=int, help="Serve Prometheus metrics on this port.")


def describe_validation_error(error: ValidationError) -> str:
    """Unlike `str(error)`, this omits the input values, which include secrets."""
    return "\n".join(f"{str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors())


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        raise click.ClickException(
            f"invalid environment variables\n{describe_validation_error(error)}"
        ) from None


def check_installation(settings: Settings) -> None:
    """Refuse to start a process that would fail on its first formula or upload."""
    if not TYPESETTER_BUNDLE.is_file():
        raise click.ClickException(f"{TYPESETTER_BUNDLE} is missing; run `npm ci` before building the wheel")
    try:
        tempfile.TemporaryFile(dir=settings.upload_directory).close()
    except OSError as error:
        raise click.ClickException(
            f"UPLOAD_DIRECTORY={settings.upload_directory} is not a writable directory: {error.strerror}"
        ) from None


@contextmanager
def report_expected_errors() -> Iterator[None]:
    """Exit with one line instead of a traceback."""
    try:
        yield
    except sqlalchemy.exc.OperationalError as error:
        raise click.ClickException(f"database is unavailable: {error.orig}") from None
    except (ApiError, KeyRotationError, SchemaRevisionError, SettingsError) as error:
        raise click.ClickException(str(error)) from None


@asynccontextmanager
async def begin_transaction(settings: Settings) -> AsyncIterator[AsyncSession]:
    """Refuse a database whose schema is not this release's."""
    await asyncio.to_thread(require_current_schema, settings.database_url)
    async with open_runtime(settings, SystemClock()) as runtime, runtime.session_factory.begin() as session:
        yield session


async def check_database(settings: Settings) -> None:
    async with begin_transaction(settings) as session:
        await register_data_key(session, settings)


def start_metrics_server(host: str, port: int) -> None:
    try:
        prometheus_client.start_http_server(port, host)
    except OSError as error:
        raise click.ClickException(f"cannot listen on --metrics-port={port}: {error.strerror}") from None


@report_expected_errors()
def prepare_process(host: str, metrics_port: int | None) -> tuple[Settings, Services]:
    """Run the startup checks of an API process or worker, then start its logging and metrics."""
    settings = load_settings()
    check_installation(settings)
    services = create_production_services(settings)
    asyncio.run(check_database(settings))
    if metrics_port is not None:
        start_metrics_server(host, metrics_port)
    configure_logging()
    logger.info("startup_checks_passed", key_id=calculate_key_id(settings.data_encryption_key))
    return settings, services


def parse_network(value: str) -> str:
    """uvicorn accepts any text, and then trusts no peer, or for `*` every peer."""
    return str(ipaddress.ip_network(value))


@click.group()
def main() -> None:
    """Run and administer the Kasauti server. Settings come from environment variables."""


@main.command("migrate")
@report_expected_errors()
def migrate_database() -> None:
    """Bring the database schema up to date."""
    revisions = upgrade_database(load_settings().database_url)
    click.echo(f"applied revisions {', '.join(revisions)}" if revisions else "the schema is up to date")


@main.command("api")
@host_option
@click.option("--port", default=8000, show_default=True)
@click.option(
    "--trusted-proxy",
    "trusted_proxies",
    multiple=True,
    type=parse_network,
    metavar="NETWORK",
    help="An address or network whose X-Forwarded-For is trusted.",
)
@metrics_port_option
def serve_api(host: str, port: int, trusted_proxies: tuple[str, ...], metrics_port: int | None) -> None:
    """Run one API process."""
    uvicorn.run(
        create_app(*prepare_process(host, metrics_port)),
        host=host,
        port=port,
        proxy_headers=bool(trusted_proxies),
        forwarded_allow_ips=list(trusted_proxies),
        log_config=None,
        log_level="warning",
        access_log=False,
        server_header=False,
        **UVICORN_OPTIONS,
    )


@main.command("worker")
@host_option
@metrics_port_option
def serve_jobs(host: str, metrics_port: int | None) -> None:
    """Run one job worker."""
    asyncio.run(run_worker(*prepare_process(host, metrics_port)))


async def grant_admin_role(settings: Settings, request: StaffAccountRequest) -> None:
    now = SystemClock().now()
    async with begin_transaction(settings) as session:
        user = await get_or_create_user(session, request.email, now)
        await assign_roles(session, request.email, [*map(StaffRole, user.roles), *request.roles], now)
        user.display_name = request.display_name


@main.command("create-admin")
@click.argument("email")
@click.argument("name")
@report_expected_errors()
def create_admin(email: str, name: str) -> None:
    """Give EMAIL the admin role. That person then adds other staff in the console."""
    try:
        request = StaffAccountRequest(email=email, display_name=name, roles=[StaffRole.ADMIN])
        asyncio.run(grant_admin_role(load_settings(), request))
    except ValidationError as error:
        raise click.ClickException(describe_validation_error(error)) from None
    click.echo(f"{request.email} is an admin")


async def commit_key_rotation(previous: Settings, settings: Settings) -> int:
    async with begin_transaction(settings) as session:
        return await rotate_data_key(session, previous, settings, SystemClock().now())


@main.command("rotate-data-key")
@report_expected_errors()
def replace_data_key() -> None:
    """Re-encrypt stored data with a new key.

    PREVIOUS_DATA_ENCRYPTION_KEY holds the key to replace, and DATA_ENCRYPTION_KEY the new one.
    """
    settings = load_settings()
    if settings.previous_data_encryption_key in (None, settings.data_encryption_key):
        raise click.ClickException(
            "PREVIOUS_DATA_ENCRYPTION_KEY must be set, and differ from DATA_ENCRYPTION_KEY"
        )
    previous = settings.model_copy(update={"data_encryption_key": settings.previous_data_encryption_key})
    row_count = asyncio.run(commit_key_rotation(previous, settings))
    key_id = calculate_key_id(settings.data_encryption_key)
    click.echo(f"re-encrypted row_count={row_count}; the database now needs key_id={key_id}")
