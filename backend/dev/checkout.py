"""A fake card processor with a checkout page and test cards."""

from fastapi import APIRouter

from kasauti.core.settings import Settings

router = APIRouter(prefix="/dev", tags=["dev"])


class FakeCheckoutGateway:
    def __init__(self, settings: Settings, api_url: str) -> None:
        self.api_url = api_url
