"""Publishes socket events to users on any API process, through PostgreSQL NOTIFY."""

from collections.abc import Iterable
from secrets import token_hex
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
    """Split `<user ids> <frame>` into payloads of `<number of payloads that follow> <nonce> <chunk>`.

    PostgreSQL drops a payload that equals an earlier one of the transaction, which the nonce prevents.
    """
    text = f"{','.join(map(str, user_ids))} {event.encode()}"
    chunks = [
        text[start : start + CHUNK_CHARACTER_COUNT] for start in range(0, len(text), CHUNK_CHARACTER_COUNT)
    ]
    nonce = token_hex(8)
    return [f"{len(chunks) - number} {nonce} {chunk}" for number, chunk in enumerate(chunks, start=1)]


class PayloadDecoder:
    """Reverses `encode_payloads`. PostgreSQL delivers one transaction's payloads together and in order."""

    def __init__(self) -> None:
        self.chunks: list[str] = []

    def decode_payload(self, payload: str) -> tuple[list[UUID], str] | None:
        """Return the recipients and the frame once `payload` completes an event."""
        remaining_count, _, chunk = payload.split(" ", 2)
        self.chunks.append(chunk)
        if remaining_count != "0":
            return None
        user_ids, _, frame = "".join(self.chunks).partition(" ")
        self.chunks.clear()
        return list(map(UUID, user_ids.split(","))), frame


async def publish_events(session: AsyncSession, events: Iterable[tuple[list[UUID], SocketEvent]]) -> None:
    """Send each event to every open socket of its user ids when the transaction commits."""
    payloads = [
        payload for user_ids, event in events if user_ids for payload in encode_payloads(user_ids, event)
    ]
    if payloads:
        await session.execute(NOTIFY_STATEMENT, {"payloads": payloads})


async def publish_event(session: AsyncSession, user_ids: list[UUID], event: SocketEvent) -> None:
    await publish_events(session, [(user_ids, event)])
