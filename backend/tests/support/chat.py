"""Builders for chats, and a WebSocket client."""

import asyncio
import json
from uuid import uuid4

from kasauti.chat.frames import SendFrame
from kasauti.chat.sending import SendRequest, send_messages
from tests.support.backend import read_json
from tests.support.connections import connect_users

RECEIVE_TIMEOUT_SEC = 20


async def create_chat(backend, user, other):
    """Connect two users and return the id of their chat."""
    await connect_users(backend, user, other)
    return read_json(await user.post("/chats", json={"userId": str(other.id)}))["id"]


def build_send_frame(chat_id, text="Hello", **fields):
    return {"type": "message.send", "chatId": chat_id, "clientId": str(uuid4()), "text": text, **fields}


async def store_message(backend, sender, chat_id, text="Hello", **fields):
    """Send a message without a socket, and return its `MessageResponse`."""
    frame = SendFrame.model_validate(build_send_frame(chat_id, text, **fields))
    async with backend.begin_transaction() as session:
        [outcome] = await send_messages(session, [SendRequest(sender.id, frame)], backend.clock.now())
    if isinstance(outcome, Exception):
        raise outcome
    return outcome


async def list_messages(user, chat_id, **parameters):
    return read_json(await user.get(f"/chats/{chat_id}/messages", params=parameters))["items"]


class SocketClient:
    def __init__(self, connection):
        self.connection = connection
        self.unclaimed_events = []

    async def send_frame(self, frame):
        await self.connection.send(json.dumps(frame))

    async def receive_event(self, *types, **fields):
        """Return the first event that has one of `types` and all of `fields`, and keep the others."""
        async with asyncio.timeout(RECEIVE_TIMEOUT_SEC):
            while True:
                for event in self.unclaimed_events:
                    if event["type"] in types and event.items() >= fields.items():
                        self.unclaimed_events.remove(event)
                        return event
                self.unclaimed_events.append(json.loads(await self.connection.recv()))

    async def send_message(self, chat_id, text="Hello", **fields):
        """Return the `message.ack` or `error` event."""
        await self.send_frame(build_send_frame(chat_id, text, **fields))
        return await self.receive_event("message.ack", "error")

    async def wait_for_close_code(self):
        async with asyncio.timeout(RECEIVE_TIMEOUT_SEC):
            await self.connection.wait_closed()
        return self.connection.close_code
