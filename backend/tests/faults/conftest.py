from datetime import UTC, datetime

import pytest

from tests.faults.deployment import Deployment


@pytest.fixture
def deployment(backend, settings, tmp_path):
    """The production entries read the system clock, so the test's clock starts at the same time."""
    backend.clock.time = datetime.now(UTC)
    with Deployment(settings, tmp_path) as deployment:
        yield deployment
