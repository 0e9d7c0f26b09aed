import re


class FakeMessageSender:
    """Records e-mail and SMS as (address, text) pairs."""

    def __init__(self):
        self.messages = []

    async def send_email(self, recipient, subject, body):
        self.messages.append((recipient, body))

    async def send_sms(self, phone, text):
        self.messages.append((phone, text))

    def get_latest_code(self):
        return re.search(r"[0-9]{6}", self.messages[-1][1])[0]
