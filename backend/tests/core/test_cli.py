import asyncio

import pytest
from click.testing import CliRunner
from sqlalchemy import select

from dev.processes import build_environment
from kasauti.accounts.models import User
from kasauti.cli import main


@pytest.fixture
def environment(settings):
    return build_environment(settings)


@pytest.mark.parametrize("command", ["api", "worker"])
@pytest.mark.parametrize("secret", [None, "short", "a" * 64])
def test_entry_refuses_a_missing_or_weak_secret(environment, command, secret):
    result = CliRunner().invoke(main, [command], env=environment | {"SECRET_KEY": secret})

    assert (result.exit_code, "SECRET_KEY:" in result.output) == (1, True)


def test_settings_error_prints_no_secret(environment):
    result = CliRunner().invoke(main, ["api"], env=environment | {"SMTP_HOST": None})

    assert result.output == "Error: invalid environment variables\nSMTP_HOST: Field required\n"


async def test_create_admin_creates_the_first_admin(backend, environment):
    arguments = ["create-admin", "Admin@Example.com", "First Admin"]

    await asyncio.to_thread(CliRunner().invoke, main, arguments, env=environment)

    [user] = await backend.fetch_all(select(User))
    assert (user.email, user.roles) == ("admin@example.com", ["admin"])


async def test_production_app_has_no_development_route(backend):
    response = await backend.client.post("/dev/sign-in", json={"email": "student@kasauti.example"})

    assert response.status_code == 404
