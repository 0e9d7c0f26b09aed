"""Fixtures for the real app on a migrated scratch database, which is emptied before each test."""

import os
from pathlib import Path

import httpx
import pytest
from asgi_lifespan import LifespanManager

from dev.databases import create_scratch_database
from dev.settings import build_development_settings
from kasauti.app import create_app
from kasauti.insights.engine import StatisticalInsightEngine
from kasauti.services import Services
from tests.fakes.clock import INITIAL_TIME, FakeClock
from tests.fakes.payment_gateway import FakePaymentGateway
from tests.fakes.senders import FakeMessageSender
from tests.support.backend import Backend
from tests.support.database import delete_all_rows


def build_fake_services(clock):
    sender = FakeMessageSender()
    return Services(
        clock=clock,
        email_sender=sender,
        sms_sender=sender,
        payment_gateway=FakePaymentGateway(),
        insight_engine=StatisticalInsightEngine(),
    )


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_scratch_database() as database_url:
        yield build_development_settings(database_url, upload_directory=tmp_path_factory.mktemp("uploads"))


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings, build_fake_services(FakeClock()))
    async with LifespanManager(app, startup_timeout=60, shutdown_timeout=60):
        yield app


@pytest.fixture
async def backend(app):
    runtime = app.state.runtime
    await delete_all_rows(runtime.engine)
    runtime.clock.time = INITIAL_TIME
    app.state.services = build_fake_services(runtime.clock)
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://test") as client:
        yield Backend(app, client)


@pytest.fixture
async def student(backend):
    return await backend.create_student()


@pytest.fixture
def real_data_directory():
    if not os.environ.get("REAL_DATA_DIR"):
        pytest.skip("REAL_DATA_DIR is unset")
    return Path(os.environ["REAL_DATA_DIR"])
