"""The development entry: the API and the jobs in one process, with fakes for the external services."""

import asyncio
import contextlib
import logging
import os

import click
import structlog
import uvicorn

from dev import checkout, insight_engine, routes
from dev.card_processor import FakeCardProcessor
from dev.clock import OffsetClock
from dev.databases import create_scratch_database, get_database_url, prepare_database
from dev.messages import FakeSmsSender, MessageLog, start_smtp_receiver
from dev.schedule_sample_test import schedule_sample_tests
from dev.seed import seed_database
from dev.settings import build_development_settings
from kasauti.accounts.senders import SmtpEmailSender
from kasauti.app import UVICORN_OPTIONS, create_app
from kasauti.jobs import create_scheduler
from kasauti.services import Services, create_insight_engine


async def serve_development_api(database_url: str) -> None:
    host = os.environ.get("HOST", "127.0.0.1")
    port = int(os.environ.get("PORT", "8000"))
    api_url = os.environ.get("API_URL", f"http://localhost:{port}")

    message_log = MessageLog()
    smtp_receiver = await start_smtp_receiver(message_log)
    settings = build_development_settings(database_url, smtp_receiver.sockets[0].getsockname()[1])
    clock = OffsetClock()
    services = Services(
        clock=clock,
        email_sender=SmtpEmailSender(settings),
        sms_sender=FakeSmsSender(message_log),
        payment_gateway=FakeCardProcessor(api_url),
        insight_engine=insight_engine.SwitchableInsightEngine(create_insight_engine(settings)),
    )
    app = create_app(settings, services)
    app.state.message_log = message_log
    app.include_router(routes.router)
    app.include_router(checkout.router)
    app.include_router(insight_engine.router)

    if os.environ.get("SEED_DATA") != "0":
        await seed_database(app.state.runtime)
        await schedule_sample_tests(app.state.runtime)
    create_scheduler(app.state.runtime, services).start()
    print(f"API ready at {api_url}", flush=True)
    await uvicorn.Server(uvicorn.Config(app, host, port, log_level="warning", **UVICORN_OPTIONS)).serve()


@click.command()
@click.option("--scratch-database", is_flag=True, help="Use a new database and drop it on exit.")
def main(scratch_database: bool) -> None:
    # A line per request would bury the sign-in codes.
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger("warning"))
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    with contextlib.ExitStack() as stack:
        stack.enter_context(contextlib.suppress(KeyboardInterrupt))
        if scratch_database:
            database_url = stack.enter_context(create_scratch_database())
        else:
            database_url = get_database_url()
            prepare_database(database_url)
        asyncio.run(serve_development_api(database_url))


if __name__ == "__main__":
    main()
