"""The production entries refuse a broken installation with one line instead of failing later."""

import pytest
from click.testing import CliRunner

from dev.processes import build_environment
from kasauti import cli


@pytest.fixture
def run_command(settings):
    def run(*arguments, **variables):
        result = CliRunner().invoke(cli.main, arguments, env=build_environment(settings) | variables)
        assert result.exit_code == 1
        return result.output

    return run


@pytest.mark.parametrize("command", ["api", "worker"])
def test_entry_refuses_a_wheel_without_the_typesetter_bundle(run_command, command, monkeypatch, tmp_path):
    monkeypatch.setattr(cli, "TYPESETTER_BUNDLE", tmp_path / "typesetter.bundle.js")

    assert "run `npm ci` before building the wheel" in run_command(command)


@pytest.mark.parametrize("command", ["api", "worker"])
def test_entry_refuses_a_missing_upload_directory(run_command, command, tmp_path):
    assert "is not a writable directory" in run_command(command, UPLOAD_DIRECTORY=str(tmp_path / "unmounted"))


def test_entry_refuses_a_database_url_of_another_scheme(run_command):
    assert "DATABASE_URL: Value error, expected postgresql://" in run_command(
        "api", DATABASE_URL="localhost/kasauti"
    )


@pytest.mark.parametrize("arguments", [["migrate"], ["create-admin", "admin@example.com", "First Admin"]])
def test_command_reports_an_unreachable_database(run_command, arguments, tmp_path):
    output = run_command(*arguments, DATABASE_URL=f"postgresql:///kasauti?host={tmp_path}")

    assert output.startswith("Error: database is unavailable")
