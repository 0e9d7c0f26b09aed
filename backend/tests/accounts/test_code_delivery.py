import asyncio

import pytest

from dev.messages import MessageLog, start_smtp_receiver
from dev.ports import find_free_port
from kasauti.accounts import code_delivery
from kasauti.accounts.senders import KannelSmsSender, SmtpEmailSender
from tests.support.backend import read_error

EMAIL = "riya@example.com"


@pytest.fixture
async def unresponsive_port(monkeypatch):
    """A server that accepts connections and never answers."""
    monkeypatch.setattr(code_delivery, "DELIVERY_TIMEOUT_SEC", 0.2)
    server = await asyncio.get_running_loop().create_server(asyncio.Protocol, "127.0.0.1", 0)
    yield server.sockets[0].getsockname()[1]
    server.close()


def use_smtp_port(backend, smtp_port):
    settings = backend.runtime.settings.model_copy(update={"smtp_port": smtp_port})
    backend.replace_services(email_sender=SmtpEmailSender(settings))


async def request_code(backend, **body):
    return await backend.client.post("/auth/request-code", json=body)


async def test_code_arrives_by_smtp_in_the_requested_language(backend):
    message_log = MessageLog()
    async with await start_smtp_receiver(message_log) as receiver:
        use_smtp_port(backend, receiver.sockets[0].getsockname()[1])

        await request_code(backend, email=EMAIL, language="hi")

    assert "कसौटी साइन-इन कोड" in message_log.latest_text_by_address[EMAIL]


async def test_stopped_mail_server_gives_a_clear_error(backend):
    use_smtp_port(backend, find_free_port())

    assert read_error(await request_code(backend, email=EMAIL)) == (503, "code_delivery_failed")


async def test_unresponsive_mail_server_times_out(backend, unresponsive_port):
    use_smtp_port(backend, unresponsive_port)

    assert read_error(await request_code(backend, email=EMAIL)) == (503, "code_delivery_failed")


async def test_unresponsive_sms_gateway_times_out(backend, unresponsive_port):
    sender = KannelSmsSender(f"http://127.0.0.1:{unresponsive_port}", backend.runtime.settings)
    backend.replace_services(sms_sender=sender)

    assert read_error(await request_code(backend, phone="9876543210")) == (503, "code_delivery_failed")


@pytest.mark.parametrize(
    "template", [template for texts in code_delivery.MESSAGES.values() for template in texts.values()]
)
def test_code_message_fits_one_sms(template):
    text = template.format(code="123456")

    assert len(text) <= (160 if text.isascii() else 70)
