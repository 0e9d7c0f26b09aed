"""Publishes socket events to users on any API process, through PostgreSQL NOTIFY."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.core.schemas import ApiModel

EVENT_CHANNEL = "user_events"
# A NOTIFY payload holds 7,999 bytes, and a character takes up to 4.
CHUNK_CHARACTER_COUNT = 1_990
NOTIFY_STATEMENT = select(
    func.pg_notify(EVENT_CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)


class SocketEvent(ApiModel):
    """A frame from the server. Each subclass declares a literal `type`."""

    def encode(self) -> str:
        return self.model_dump_json(by_alias=True)


def encode_payloads(user_ids: Iterable[UUID], event: SocketEvent) -> list[str]:
    """Split `<user ids> <frame>` into payloads, each prefixed with the number of payloads that follow it."""
    text = f"{','.join(map(str, user_ids))} {event.encode()}"
    chunks = [
        text[start : start + CHUNK_CHARACTER_COUNT] for start in range(0, len(text), CHUNK_CHARACTER_COUNT)
    ]
    return [f"{len(chunks) - number} {chunk}" for number, chunk in enumerate(chunks, start=1)]


class PayloadDecoder:
    """Reverses `encode_payloads`. PostgreSQL delivers one transaction's payloads together and in order."""

    def __init__(self) -> None:
        self.chunks: list[str] = []

    def decode_payload(self, payload: str) -> tuple[list[UUID], str] | None:
        """Return the recipients and the frame once `payload` completes an event."""
        remaining_count, _, chunk = payload.partition(" ")
        self.chunks.append(chunk)
        if remaining_count != "0":
            return None
        user_ids, _, frame = "".join(self.chunks).partition(" ")
        self.chunks.clear()
        return list(map(UUID, user_ids.split(","))), frame


async def publish_event(session: AsyncSession, user_ids: list[UUID], event: SocketEvent) -> None:
    """Send `event` to every open socket of `user_ids` when the transaction commits."""
    if user_ids:
        await session.execute(NOTIFY_STATEMENT, {"payloads": encode_payloads(user_ids, event)})
