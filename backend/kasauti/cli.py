"""The `kasauti` command: the production entries and their administration."""

import asyncio
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from importlib import resources

import click
import prometheus_client
import sqlalchemy.exc
import uvicorn
from pydantic import ValidationError

from kasauti.accounts.models import StaffRole
from kasauti.accounts.schemas import StaffAccountRequest
from kasauti.accounts.staff import assign_roles
from kasauti.accounts.users import get_or_create_user
from kasauti.app import UVICORN_OPTIONS, create_app
from kasauti.core.clock import SystemClock
from kasauti.core.errors import ApiError
from kasauti.core.logging import configure_logging
from kasauti.core.runtime import create_runtime
from kasauti.core.settings import Settings
from kasauti.migrations import upgrade_database
from kasauti.services import create_production_services
from kasauti.worker import run_worker

TYPESETTER_BUNDLE = resources.files("kasauti.rich_text") / "typesetter.bundle.js"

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
def report_database_outage() -> Iterator[None]:
    try:
        yield
    except sqlalchemy.exc.OperationalError as error:
        raise click.ClickException(f"database is unavailable: {error.orig}") from None


def start_observability(host: str, metrics_port: int | None) -> None:
    configure_logging()
    if metrics_port is not None:
        prometheus_client.start_http_server(metrics_port, host)


@click.group()
def main() -> None:
    """Run and administer the Kasauti server. Settings come from environment variables."""


@main.command("migrate")
@report_database_outage()
def migrate_database() -> None:
    """Bring the database schema up to date."""
    upgrade_database(load_settings().database_url)


@main.command("api")
@host_option
@click.option("--port", default=8000, show_default=True)
@click.option(
    "--trusted-proxy",
    "trusted_proxies",
    multiple=True,
    help="An address or network whose X-Forwarded-For is trusted.",
)
@metrics_port_option
def serve_api(host: str, port: int, trusted_proxies: tuple[str, ...], metrics_port: int | None) -> None:
    """Run one API process."""
    settings = load_settings()
    check_installation(settings)
    start_observability(host, metrics_port)
    uvicorn.run(
        create_app(settings, create_production_services(settings)),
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
    settings = load_settings()
    check_installation(settings)
    start_observability(host, metrics_port)
    asyncio.run(run_worker(settings, create_production_services(settings)))


async def grant_admin_role(settings: Settings, request: StaffAccountRequest) -> None:
    runtime = create_runtime(settings, SystemClock())
    now = runtime.clock.now()
    async with runtime.session_factory.begin() as session:
        user = await get_or_create_user(session, request.email, now)
        await assign_roles(session, request.email, [*map(StaffRole, user.roles), *request.roles], now)
        user.display_name = request.display_name
    await runtime.engine.dispose()


@main.command("create-admin")
@click.argument("email")
@click.argument("name")
@report_database_outage()
def create_admin(email: str, name: str) -> None:
    """Give EMAIL the admin role. That person then adds other staff in the console."""
    try:
        request = StaffAccountRequest(email=email, display_name=name, roles=[StaffRole.ADMIN])
        asyncio.run(grant_admin_role(load_settings(), request))
    except ValidationError as error:
        raise click.ClickException(describe_validation_error(error)) from None
    except ApiError as error:
        raise click.ClickException(error.message) from None
    click.echo(f"{request.email} is an admin")
