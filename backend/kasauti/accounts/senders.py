"""The interfaces that deliver e-mail and SMS, and their SMTP and Kannel implementations."""

from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib
import httpx

from kasauti.core.settings import Settings


class DeliveryError(Exception):
    """The mail server or SMS gateway did not accept the message."""


class EmailSender(Protocol):
    async def send_email(self, recipient: str, subject: str, body: str) -> None: ...


class SmsSender(Protocol):
    async def send_sms(self, phone: str, text: str) -> None: ...


class SmtpEmailSender:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    async def send_email(self, recipient: str, subject: str, body: str) -> None:
        settings = self.settings
        message = EmailMessage()
        message["From"] = settings.smtp_sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=settings.smtp_host)
        message.set_content(body)
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise DeliveryError(f"SMTP delivery failed: {type(error).__name__}") from error


class KannelSmsSender:
    """Sends through the `sendsms` endpoint of a Kannel smsbox."""

    def __init__(self, url: str, settings: Settings) -> None:
        self.url = url
        self.settings = settings
        # Loading the CA bundle blocks the event loop, so it happens once.
        self.ssl_context = httpx.create_ssl_context()

    async def send_sms(self, phone: str, text: str) -> None:
        parameters = {
            "username": self.settings.kannel_username,
            "password": self.settings.kannel_password.get_secret_value(),
            "from": self.settings.kannel_sender,
            "to": phone,
            "text": text,
        }
        if not text.isascii():
            parameters |= {"coding": "2", "charset": "UTF-8"}
        try:
            # `CodeDelivery` sets the timeout. A proxy from the environment would see the password and code.
            async with httpx.AsyncClient(verify=self.ssl_context, timeout=None, trust_env=False) as client:
                (await client.get(self.url, params=parameters)).raise_for_status()
        except httpx.HTTPError as error:
            # The httpx message contains the URL, and with it the password and the code.
            raise DeliveryError(f"Kannel delivery failed: {type(error).__name__}") from None
