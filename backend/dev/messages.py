"""Receives the e-mail and SMS that the server sends, and logs them."""

import asyncio
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session


class MessageLog:
    def __init__(self) -> None:
        self.latest_text_by_address: dict[str, str] = {}

    def record_message(self, address: str, text: str) -> None:
        self.latest_text_by_address[address] = text
        print(f"Message to {address}: {text}", flush=True)


class FakeSmsSender:
    def __init__(self, message_log: MessageLog) -> None:
        self.message_log = message_log

    async def send_sms(self, phone: str, text: str) -> None:
        self.message_log.record_message(phone, text)


class LoggingSmtpHandler:
    def __init__(self, message_log: MessageLog) -> None:
        self.message_log = message_log

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        self.message_log.record_message(envelope.rcpt_tos[0], message.get_content().strip())
        return "250 OK"


async def start_smtp_receiver(message_log: MessageLog) -> asyncio.Server:
    """Listen on a free loopback port."""
    handler = LoggingSmtpHandler(message_log)
    loop = asyncio.get_running_loop()
    return await loop.create_server(lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", 0)
