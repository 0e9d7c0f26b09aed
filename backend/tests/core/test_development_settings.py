"""Tests empty their database, so they must stay on it in a shell that has production settings."""

import pytest

from dev.processes import build_environment
from dev.settings import build_development_settings
from kasauti.core.settings import Settings

SCRATCH_URL = "postgresql:///scratch"


@pytest.fixture(autouse=True)
def production_variables(monkeypatch):
    monkeypatch.setenv("DATABASE_POOLER_URL", "postgresql:///production")
    monkeypatch.setenv("PAYMENT_GATEWAY", "production:Gateway")


def test_development_settings_ignore_an_inherited_pooler():
    assert build_development_settings(SCRATCH_URL).database_pooler_url is None


def test_child_process_inherits_no_pooler_or_gateway(monkeypatch):
    for name, value in build_environment(build_development_settings(SCRATCH_URL)).items():
        monkeypatch.setenv(name, value)

    settings = Settings()

    assert (settings.database_pooler_url, settings.payment_gateway) == (None, None)
