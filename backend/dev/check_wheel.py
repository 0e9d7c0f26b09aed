"""Builds the wheel, installs it in a new virtual environment, and tests its production entries."""

import os
import subprocess
import sys
import tempfile
import venv
from importlib.metadata import distributions
from pathlib import Path

from dev.processes import BACKEND_DIRECTORY


def install_wheel(directory: Path) -> Path:
    """Return the installed `kasauti` command. Dependencies get the versions of the current environment."""
    subprocess.run(
        ["poetry", "build", "--quiet", "--format=wheel", f"--output={directory}"],
        cwd=BACKEND_DIRECTORY,
        check=True,
    )
    constraints_path = directory / "constraints.txt"
    constraints_path.write_text(
        "".join(f"{package.name}=={package.version}\n" for package in distributions())
    )
    venv.create(directory / "venv", with_pip=True)
    binary_directory = directory / "venv" / "bin"
    [wheel_path] = directory.glob("*.whl")
    options = ["--quiet", "--no-compile", "--disable-pip-version-check", f"--constraint={constraints_path}"]
    subprocess.run([binary_directory / "pip", "install", *options, wheel_path], check=True)
    return binary_directory / "kasauti"


if __name__ == "__main__":
    with tempfile.TemporaryDirectory(prefix="kasauti-wheel-") as directory_name:
        executable = install_wheel(Path(directory_name))
        result = subprocess.run(
            [sys.executable, "-m", "pytest", "-q", "tests/faults/test_production_entries.py"],
            cwd=BACKEND_DIRECTORY,
            # The first process compiles only the modules that it imports, and the others reuse them.
            env=os.environ | {"KASAUTI_EXECUTABLE": str(executable), "PYTHONDONTWRITEBYTECODE": ""},
        )
    sys.exit(result.returncode)
