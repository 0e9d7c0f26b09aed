from kasauti.core.errors import ApiError


class InsufficientBalanceError(ApiError):
    code = "insufficient_balance"

    def __init__(self, amount_inr: int, balance_inr: int) -> None:
        super().__init__(
            f"amount_inr={amount_inr} exceeds balance_inr={balance_inr}",
            amount_inr=amount_inr,
            balance_inr=balance_inr,
        )
