"""A scratch PostgreSQL cluster that a test may crash. It listens only on a Unix socket in its directory."""

import contextlib
import os
import shutil
import subprocess
import tempfile
from pathlib import Path

# PostgreSQL refuses to run as root.
CLUSTER_USER = "nobody" if os.geteuid() == 0 else None


def find_binary_directory():
    """Debian keeps the server's programs outside PATH. Return None when they are not installed."""
    debian_directories = sorted(map(str, Path("/usr/lib/postgresql").glob("*/bin")), reverse=True)
    initdb_path = shutil.which("initdb", path=os.pathsep.join([*debian_directories, *os.get_exec_path()]))
    return initdb_path and Path(initdb_path).resolve().parent


class Cluster:
    def __init__(self, directory):
        self.directory = directory
        self.database_url = f"postgresql://postgres@/postgres?host={directory}&port=5432"

    def run_program(self, name, *arguments, check=True):
        command = [find_binary_directory() / name, f"--pgdata={self.directory}/data", *arguments]
        subprocess.run(command, cwd=self.directory, user=CLUSTER_USER, stdout=subprocess.DEVNULL, check=check)

    def start(self):
        options = f"-c listen_addresses='' -c unix_socket_directories={self.directory} -c port=5432"
        self.run_program("pg_ctl", "start", "--wait", "--log=server.log", f"--options={options}")

    def crash(self, *, check=True):
        """An immediate stop writes no checkpoint and discards unflushed WAL, so the next start recovers."""
        self.run_program("pg_ctl", "stop", "--wait", "--mode=immediate", check=check)


@contextlib.contextmanager
def run_cluster():
    # pytest's own directories are private to their owner, and too long for the path of a Unix socket.
    with tempfile.TemporaryDirectory(prefix="kasauti-cluster-") as directory:
        if CLUSTER_USER:
            shutil.chown(directory, CLUSTER_USER)
        cluster = Cluster(directory)
        cluster.run_program(
            "initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync"
        )
        cluster.start()
        try:
            yield cluster
        finally:
            cluster.crash(check=False)
