"""A second API process. Arguments: the database URL and the file descriptor of a listening socket."""

import socket
import sys

import uvicorn

from dev.settings import build_development_settings
from kasauti.app import create_app
from tests.conftest import build_fake_services
from tests.fakes.clock import FakeClock

if __name__ == "__main__":
    app = create_app(build_development_settings(sys.argv[1]), build_fake_services(FakeClock()))
    server = uvicorn.Server(uvicorn.Config(app, ws="websockets-sansio", log_level="warning"))
    server.run([socket.socket(fileno=int(sys.argv[2]))])
