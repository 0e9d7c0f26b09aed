"""Sends through real Kannel processes to Kannel's own fake SMS centre."""

import re
import subprocess
from contextlib import ExitStack
from pathlib import Path
from urllib.parse import unquote_to_bytes

import pytest
from pydantic import SecretStr

from dev.ports import find_free_port, wait_until_listening
from kasauti.accounts.senders import DeliveryError, KannelSmsSender

FAKE_SMSC_PATH = Path("/usr/lib/kannel/test/fakesmsc")
RECEIVED_MESSAGE = re.compile(r"Got message \d+: <\S+ (\S+) (text|ucs-2) (.*)>")
CONFIG_TEMPLATE = """
group = core
admin-port = {admin}
admin-interface = 127.0.0.1
admin-password = admin
smsbox-port = {box}
smsbox-interface = 127.0.0.1

group = smsc
smsc = fake
port = {smsc}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = {sendsms}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = kasauti
password = secret
max-messages = 3
concatenation = true

group = sms-service
keyword = default
max-messages = 0
text = ""
"""

pytestmark = pytest.mark.skipif(
    not FAKE_SMSC_PATH.exists(), reason="kannel and kannel-extras are not installed"
)


class KannelGateway:
    def __init__(self, url, smsc_process):
        self.url = url
        self.smsc_process = smsc_process

    def read_message(self):
        """Return the recipient and text of the next message that reaches the SMS centre."""
        match = next(filter(None, map(RECEIVED_MESSAGE.search, self.smsc_process.stderr)))
        recipient, coding, text = match.groups()
        if coding == "ucs-2":
            text = unquote_to_bytes(text.replace("+", " ")).decode("utf-16-be")
        return recipient, text


@pytest.fixture(scope="module")
def gateway(tmp_path_factory):
    ports = {name: find_free_port() for name in ("admin", "box", "smsc", "sendsms")}
    config_path = tmp_path_factory.mktemp("kannel") / "kannel.conf"
    config_path.write_text(CONFIG_TEMPLATE.format(**ports))

    with ExitStack() as stack:

        def start_process(*command, stderr=subprocess.DEVNULL):
            process = stack.enter_context(
                subprocess.Popen(command, stdin=subprocess.DEVNULL, stderr=stderr, text=True)
            )
            stack.callback(process.kill)
            return process

        start_process("/usr/sbin/bearerbox", config_path)
        wait_until_listening(ports["box"])
        start_process("/usr/sbin/smsbox", config_path)
        wait_until_listening(ports["sendsms"])
        smsc_options = ["-H", "127.0.0.1", "-r", str(ports["smsc"]), "-m", "0", "1 2 text unused"]
        smsc_process = start_process(FAKE_SMSC_PATH, *smsc_options, stderr=subprocess.PIPE)
        yield KannelGateway(f"http://127.0.0.1:{ports['sendsms']}/cgi-bin/sendsms", smsc_process)


def build_sender(gateway, settings, password="secret"):
    credentials = {"kannel_username": "kasauti", "kannel_password": SecretStr(password)}
    return KannelSmsSender(gateway.url, settings.model_copy(update=credentials))


@pytest.mark.parametrize("text", ["123456 is your code & more", "123456 आपका कसौटी कोड है।"])
async def test_message_arrives_unchanged(gateway, settings, text):
    await build_sender(gateway, settings).send_sms("+919876543210", text)

    assert gateway.read_message() == ("+919876543210", text)


async def test_rejected_request_raises_an_error_without_the_password_or_text(gateway, settings):
    with pytest.raises(DeliveryError) as error:
        await build_sender(gateway, settings, password="incorrect").send_sms("+919876543210", "123456")

    assert str(error.value) == "Kannel delivery failed: HTTPStatusError"
