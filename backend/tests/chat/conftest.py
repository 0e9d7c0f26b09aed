import asyncio
import contextlib
import socket
import subprocess
import sys
from pathlib import Path

import pytest
import uvicorn
from websockets.asyncio.client import connect

from kasauti.notifications.events import SocketEvent, publish_event
from tests.support.chat import SocketClient, create_chat

BACKEND_DIRECTORY = Path(__file__).parents[2]
STARTUP_TIMEOUT_SEC = 120


class MarkerEvent(SocketEvent):
    type: str = "marker"


def build_socket_url(listener):
    return f"ws://127.0.0.1:{listener.getsockname()[1]}/ws"


@pytest.fixture(scope="module")
async def socket_url(app):
    """Serve the shared app, whose lifespan is already running, on a loopback port."""
    listener = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(app, ws="websockets-sansio", lifespan="off", log_config=None))
    task = asyncio.create_task(server.serve([listener]))
    yield build_socket_url(listener)
    server.should_exit = True
    await task


@pytest.fixture
def peer_socket_url(settings):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        descriptor = listener.fileno()
        command = [sys.executable, "-m", "tests.chat.peer_server", settings.database_url, str(descriptor)]
        with subprocess.Popen(command, cwd=BACKEND_DIRECTORY, pass_fds=[descriptor]) as process:
            yield build_socket_url(listener)
            process.kill()


@pytest.fixture
async def open_socket(backend, socket_url):
    """Return a function that opens a socket, and authenticates it when given a user."""
    async with contextlib.AsyncExitStack() as exit_stack:

        async def open_client(user=None, url=socket_url):
            connection = connect(url, open_timeout=STARTUP_TIMEOUT_SEC, max_queue=None, proxy=None)
            client = SocketClient(await exit_stack.enter_async_context(connection))
            if user:
                await client.send_frame({"type": "connect", "token": user.token})
                await client.receive_event("ready", userId=str(user.id))
            return client

        yield open_client


@pytest.fixture
def list_delivered_types(backend):
    """Return a function that lists the unclaimed events published to a socket so far."""

    async def list_types(user, client):
        async with backend.begin_transaction() as session:
            await publish_event(session, [user.id], MarkerEvent())
        await client.receive_event("marker")
        return [event["type"] for event in client.unclaimed_events]

    return list_types


@pytest.fixture
async def friend(backend):
    return await backend.create_student(display_name="Arjun K.")


@pytest.fixture
async def chat_id(backend, student, friend):
    return await create_chat(backend, student, friend)
