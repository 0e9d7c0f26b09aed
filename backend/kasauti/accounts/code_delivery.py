"""Words a one-time code in the user's language and sends it by e-mail or SMS."""

import asyncio
from dataclasses import dataclass

from kasauti.accounts.addresses import is_email_address
from kasauti.accounts.errors import CodeDeliveryError, SmsUnavailableError
from kasauti.accounts.models import CodePurpose, Language
from kasauti.accounts.senders import DeliveryError, EmailSender, SmsSender

DELIVERY_TIMEOUT_SEC = 10

SUBJECTS = {Language.ENGLISH: "Your Kasauti code", Language.HINDI: "आपका कसौटी कोड"}
MESSAGES = {
    CodePurpose.SIGN_IN: {
        Language.ENGLISH: "{code} is your Kasauti sign-in code. It expires in 10 minutes. Do not share it.",
        Language.HINDI: "{code} कसौटी साइन-इन कोड है। 10 मिनट तक मान्य। किसी को न बताएँ।",
    },
    CodePurpose.WITHDRAWAL: {
        Language.ENGLISH: (
            "{code} confirms a withdrawal from your Kasauti wallet to a new account. Do not share it."
        ),
        Language.HINDI: "{code} से कसौटी वॉलेट से नए खाते में निकासी होगी। किसी को न बताएँ।",
    },
}


@dataclass(frozen=True)
class CodeDelivery:
    email_sender: EmailSender
    sms_sender: SmsSender | None

    async def send_code(self, address: str, code: str, purpose: CodePurpose, language: Language) -> None:
        text = MESSAGES[purpose][language].format(code=code)
        try:
            async with asyncio.timeout(DELIVERY_TIMEOUT_SEC):
                if is_email_address(address):
                    await self.email_sender.send_email(address, SUBJECTS[language], text)
                elif self.sms_sender:
                    await self.sms_sender.send_sms(address, text)
                else:
                    raise SmsUnavailableError("no SMS gateway is configured")
        except TimeoutError as error:
            raise CodeDeliveryError(f"delivery exceeded timeout_sec={DELIVERY_TIMEOUT_SEC}") from error
        except DeliveryError as error:
            raise CodeDeliveryError(str(error)) from error
