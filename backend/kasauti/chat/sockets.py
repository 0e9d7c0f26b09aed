"""The open sockets of one process. None of them holds a database connection."""

import asyncio
import contextlib
from collections.abc import Iterable, Iterator
from enum import IntEnum
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect

MAX_PENDING_FRAME_COUNT = 1_000
FRAME_WINDOW_SEC = 10
MAX_FRAME_COUNT_PER_WINDOW = 300
MAX_SOCKET_COUNT_PER_USER = 10


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401
    CONNECT_TIMEOUT = 4408
    LIMIT_EXCEEDED = 4429


class SocketClosedError(Exception):
    """The server decided to close the socket with `close_code`."""

    def __init__(self, close_code: CloseCode) -> None:
        super().__init__(f"socket closed with close_code={close_code.name}")
        self.close_code = close_code


async def receive_frame(websocket: WebSocket) -> str | bytes:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or message.get("bytes") or ""


class UserSocket:
    """An authenticated socket. `send` and `close` never wait, so a slow client delays nobody else."""

    def __init__(self, websocket: WebSocket, user_id: UUID, auth_session_id: UUID) -> None:
        self.websocket = websocket
        self.user_id = user_id
        self.auth_session_id = auth_session_id
        self.close_code: CloseCode | None = None
        self.pending_frames: list[str] = []
        # Exists only while frames are pending, which keeps an idle socket small.
        self.writer_task: asyncio.Task[None] | None = None
        self.receive_timeout: asyncio.Timeout | None = None
        self.window_ends_at = 0.0
        self.window_frame_count = 0

    def send(self, frame: str) -> None:
        if len(self.pending_frames) >= MAX_PENDING_FRAME_COUNT:
            self.close(CloseCode.TRY_AGAIN_LATER)
        if self.close_code is None:
            self.pending_frames.append(frame)
            self.writer_task = self.writer_task or asyncio.create_task(self.write_pending_frames())

    async def write_pending_frames(self) -> None:
        # Both errors mean that the socket has closed, which `receive` reports.
        with contextlib.suppress(WebSocketDisconnect, RuntimeError):
            while self.pending_frames:
                await self.websocket.send_text(self.pending_frames.pop(0))
            self.writer_task = None

    def close(self, close_code: CloseCode) -> None:
        """Make `receive` raise `SocketClosedError`, at once if it is waiting."""
        if self.close_code is None:
            self.close_code = close_code
            if self.receive_timeout:
                self.receive_timeout.reschedule(0)

    async def receive(self) -> str | bytes:
        frame: str | bytes = ""
        if self.close_code is None:
            with contextlib.suppress(TimeoutError):
                async with asyncio.timeout(None) as self.receive_timeout:
                    frame = await receive_frame(self.websocket)
            self.receive_timeout = None
            self.count_frame()
        if self.close_code is not None:
            raise SocketClosedError(self.close_code)
        return frame

    def count_frame(self) -> None:
        """Limit frames of every type, including those that the message rate limit never counts."""
        time = asyncio.get_running_loop().time()
        if time >= self.window_ends_at:
            self.window_ends_at = time + FRAME_WINDOW_SEC
            self.window_frame_count = 0
        self.window_frame_count += 1
        if self.window_frame_count > MAX_FRAME_COUNT_PER_WINDOW:
            self.close(CloseCode.LIMIT_EXCEEDED)


class SocketRegistry:
    def __init__(self) -> None:
        self.sockets_by_user_id: dict[UUID, list[UserSocket]] = {}

    def __iter__(self) -> Iterator[UserSocket]:
        return (socket for sockets in self.sockets_by_user_id.values() for socket in sockets)

    def add(self, socket: UserSocket) -> None:
        """Past the limit per user, close the oldest socket, which is the most likely to be dead."""
        sockets = self.sockets_by_user_id.setdefault(socket.user_id, [])
        sockets.append(socket)
        for excess_socket in sockets[:-MAX_SOCKET_COUNT_PER_USER]:
            excess_socket.close(CloseCode.LIMIT_EXCEEDED)

    def remove(self, socket: UserSocket) -> None:
        sockets = self.sockets_by_user_id[socket.user_id]
        sockets.remove(socket)
        if not sockets:
            del self.sockets_by_user_id[socket.user_id]
        if socket.writer_task:
            socket.writer_task.cancel()

    def send_to_users(self, user_ids: Iterable[UUID], frame: str) -> None:
        for user_id in user_ids:
            for socket in self.sockets_by_user_id.get(user_id, ()):
                socket.send(frame)

    def close_auth_sessions(self, auth_session_ids: set[UUID]) -> None:
        for socket in self:
            if socket.auth_session_id in auth_session_ids:
                socket.close(CloseCode.UNAUTHENTICATED)
