"""The WebSocket endpoint."""

import asyncio
import contextlib

import sqlalchemy.exc
from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from kasauti.accounts.auth_sessions import authenticate_token
from kasauti.accounts.errors import UnauthenticatedError
from kasauti.chat.frames import (
    CLIENT_FRAME_ADAPTER,
    ClientFrame,
    ConnectFrame,
    ErrorEvent,
    FrameReference,
    MessageAckEvent,
    PingFrame,
    PongEvent,
    ReadyEvent,
    TypingFrame,
)
from kasauti.chat.hub import ChatHub, run_chat_hub
from kasauti.chat.sending import SendRequest, send_typing
from kasauti.chat.sockets import CloseCode, SocketClosedError, UserSocket, receive_frame
from kasauti.core.error_handlers import DATABASE_RETRY_AFTER_SEC
from kasauti.core.errors import ApiError, InvalidRequestError, RequestTooLargeError, ServiceUnavailableError
from kasauti.notifications.events import SocketEvent

HANDSHAKE_TIMEOUT_SEC = 10
MAX_FRAME_LENGTH = 32_768
DATABASE_OUTAGE_ERRORS = (sqlalchemy.exc.OperationalError, sqlalchemy.exc.TimeoutError)

router = APIRouter(lifespan=run_chat_hub)


async def authenticate_socket(websocket: WebSocket, hub: ChatHub) -> UserSocket:
    runtime = hub.runtime
    try:
        async with asyncio.timeout(HANDSHAKE_TIMEOUT_SEC):
            frame = ConnectFrame.model_validate_json(await receive_frame(websocket))
            await hub.is_listening.wait()
        async with runtime.session_factory() as session:
            auth_session = await authenticate_token(
                session, runtime.settings, frame.token, runtime.clock.now()
            )
            return UserSocket(websocket, auth_session.user_id, auth_session.id)
    except (ValidationError, UnauthenticatedError) as error:
        raise SocketClosedError(CloseCode.UNAUTHENTICATED) from error
    except TimeoutError as error:
        raise SocketClosedError(CloseCode.CONNECT_TIMEOUT) from error
    except DATABASE_OUTAGE_ERRORS as error:
        raise SocketClosedError(CloseCode.TRY_AGAIN_LATER) from error


def parse_frame(data: str | bytes) -> ClientFrame:
    if len(data) > MAX_FRAME_LENGTH:
        raise RequestTooLargeError(f"frame length={len(data)} exceeds max_length={MAX_FRAME_LENGTH}")
    try:
        return CLIENT_FRAME_ADAPTER.validate_json(data)
    except ValidationError as error:
        issues = [
            f"{'.'.join(map(str, issue['loc'])) or 'frame'}: {issue['msg']}" for issue in error.errors()
        ]
        raise InvalidRequestError("; ".join(issues)) from error


def build_error_event(data: str | bytes, error: ApiError) -> ErrorEvent:
    try:
        client_id = FrameReference.model_validate_json(data).client_id
    except ValidationError:
        client_id = None
    return ErrorEvent(client_id=client_id, code=error.code, message=error.message, details=error.details)


async def handle_frame(hub: ChatHub, socket: UserSocket, data: str | bytes) -> SocketEvent | None:
    """Return the reply. A message is acknowledged only after its commit."""
    try:
        frame = parse_frame(data)
        if isinstance(frame, PingFrame):
            return PongEvent()
        if isinstance(frame, TypingFrame):
            async with hub.runtime.session_factory.begin() as session:
                await send_typing(session, socket.user_id, frame.chat_id)
            return None
        message = await hub.message_batcher.execute(SendRequest(socket.user_id, frame))
        return MessageAckEvent(client_id=frame.client_id, message=message)
    except ApiError as error:
        return build_error_event(data, error)
    except DATABASE_OUTAGE_ERRORS:
        outage = ServiceUnavailableError("database is unavailable", retry_after_sec=DATABASE_RETRY_AFTER_SEC)
        return build_error_event(data, outage)


async def serve_socket(websocket: WebSocket, hub: ChatHub) -> None:
    socket = await authenticate_socket(websocket, hub)
    socket.send(ReadyEvent(user_id=socket.user_id).encode())
    hub.add_socket(socket)
    try:
        while True:
            if reply := await handle_frame(hub, socket, await socket.receive()):
                socket.send(reply.encode())
    finally:
        hub.remove_socket(socket)


@router.websocket("/ws")
async def open_chat_socket(websocket: WebSocket) -> None:
    with contextlib.suppress(WebSocketDisconnect):
        await websocket.accept()
        try:
            await serve_socket(websocket, websocket.app.state.chat_hub)
        except SocketClosedError as error:
            await websocket.close(error.close_code, error.close_code.name.lower())
