"""The interface to the operator's card processor."""

from typing import Protocol


class PaymentGateway(Protocol): ...
