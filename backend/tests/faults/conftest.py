import pytest

from tests.faults.deployment import Deployment, create_current_clock


@pytest.fixture
def deployment(backend, settings, tmp_path):
    backend.clock.time = create_current_clock().now()
    with Deployment(settings, tmp_path) as deployment:
        yield deployment
