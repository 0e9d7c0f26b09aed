"""Normalisation of e-mail addresses and Indian mobile numbers."""

import re
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

PHONE_SEPARATORS = re.compile(r"[\s().-]")
PHONE_PATTERN = re.compile(r"(?:\+91|0091|91)?0?([6-9][0-9]{9})")
EMAIL_PATTERN = r"^[A-Za-z0-9._%+'-]+@[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+$"


def normalize_phone(phone: str) -> str:
    """Return `phone` in E.164 format."""
    match = PHONE_PATTERN.fullmatch(PHONE_SEPARATORS.sub("", phone))
    if match is None:
        raise ValueError("expected a 10-digit Indian mobile number that starts with 6, 7, 8 or 9")
    return f"+91{match[1]}"


PhoneNumber = Annotated[str, StringConstraints(max_length=30), AfterValidator(normalize_phone)]
EmailAddress = Annotated[
    str, StringConstraints(strip_whitespace=True, to_lower=True, max_length=254, pattern=EMAIL_PATTERN)
]


def is_email_address(address: str) -> bool:
    return "@" in address
