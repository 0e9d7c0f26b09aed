"""Creates a withdrawal and holds its amount."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, exists, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import CodePurpose, User
from kasauti.accounts.one_time_codes import consume_code
from kasauti.accounts.users import lock_active_user
from kasauti.core.data_key import require_current_data_key
from kasauti.core.settings import Settings
from kasauti.wallet.errors import InsufficientBalanceError
from kasauti.wallet.ledger import get_balance, post_transaction
from kasauti.wallet.models import TransactionType
from kasauti.withdrawals import destinations
from kasauti.withdrawals.destinations import Destination
from kasauti.withdrawals.errors import (
    ConfirmationRequiredError,
    IdempotencyKeyReusedError,
    WithdrawalAlreadyPendingError,
    WithdrawalBelowMinimumError,
)
from kasauti.withdrawals.models import OPEN_STATUSES, REVERSED_STATUSES, Withdrawal, WithdrawalStatus
from kasauti.withdrawals.schemas import WithdrawalRequest

MIN_WITHDRAWAL_INR = 100
MAX_UNCONFIRMED_SESSION_AGE = timedelta(days=1)


def select_open_withdrawals(user_id: UUID) -> Select[Withdrawal]:
    return select(Withdrawal).where(Withdrawal.user_id == user_id, Withdrawal.status.in_(OPEN_STATUSES))


async def has_open_withdrawal(session: AsyncSession, user_id: UUID) -> bool:
    """Call this before reading the balance: a rejection between the two reads then shows in the balance."""
    return bool(await session.scalar(select(exists(select_open_withdrawals(user_id)))))


async def has_closing_withdrawal(session: AsyncSession, user_id: UUID) -> bool:
    """Whether the user has taken the exception to the minimum, and the amount has not come back."""
    condition = exists().where(
        Withdrawal.user_id == user_id,
        Withdrawal.is_closing_account,
        Withdrawal.status.not_in(REVERSED_STATUSES),
    )
    return bool(await session.scalar(select(condition)))


async def fetch_last_failures(session: AsyncSession, user_id: UUID) -> dict[bytes, Withdrawal]:
    """Map a destination's fingerprint to its latest withdrawal, if that was rejected or returned."""
    latest_withdrawals = await session.scalars(
        select(Withdrawal)
        .where(Withdrawal.user_id == user_id, Withdrawal.status != WithdrawalStatus.CANCELLED)
        .ext(distinct_on(Withdrawal.destination_fingerprint))
        .order_by(Withdrawal.destination_fingerprint, Withdrawal.number.desc())
    )
    return {
        withdrawal.destination_fingerprint: withdrawal
        for withdrawal in latest_withdrawals
        if withdrawal.status in REVERSED_STATUSES
    }


def get_confirmation_address(user: User) -> str:
    return str(user.phone or user.email)


async def resolve_destination(
    session: AsyncSession, settings: Settings, user_id: UUID, request: WithdrawalRequest
) -> Destination:
    if request.destination_id is None:
        return Destination.model_validate(request.model_dump())
    saved = await destinations.get_saved_destination(session, user_id, request.destination_id)
    return destinations.decrypt_destination(settings, saved)


async def find_repeated_withdrawal(
    session: AsyncSession,
    settings: Settings,
    user_id: UUID,
    request: WithdrawalRequest,
    destination: Destination,
) -> Withdrawal | None:
    if request.idempotency_key is None:
        return None
    withdrawal = await session.scalar(
        select(Withdrawal).filter_by(user_id=user_id, idempotency_key=request.idempotency_key)
    )
    if withdrawal and (
        withdrawal.amount_inr != request.amount_inr
        or destinations.decrypt_destination(settings, withdrawal) != destination
    ):
        raise IdempotencyKeyReusedError(
            f"idempotency_key belongs to withdrawal id={withdrawal.id}, whose amount or destination differs"
        )
    return withdrawal


async def require_no_pending_withdrawal(session: AsyncSession, user_id: UUID) -> None:
    pending_id = await session.scalar(
        select(Withdrawal.id).filter_by(user_id=user_id, status=WithdrawalStatus.PENDING)
    )
    if pending_id:
        raise WithdrawalAlreadyPendingError(
            f"withdrawal id={pending_id} is pending", withdrawal_id=pending_id
        )


def check_amount(amount_inr: int, balance_inr: int, *, is_closing_account: bool) -> None:
    is_closing_balance = is_closing_account and amount_inr == balance_inr
    if amount_inr < MIN_WITHDRAWAL_INR and not is_closing_balance:
        raise WithdrawalBelowMinimumError(
            f"amount_inr={amount_inr} is below min_withdrawal_inr={MIN_WITHDRAWAL_INR}",
            min_withdrawal_inr=MIN_WITHDRAWAL_INR,
        )
    # The ledger checks this again under its lock. Here it precedes the request for a confirmation code.
    if amount_inr > balance_inr:
        raise InsufficientBalanceError(amount_inr, balance_inr)


async def hold_withdrawal(
    session: AsyncSession, settings: Settings, withdrawal: Withdrawal, destination: Destination
) -> Withdrawal:
    """Insert `withdrawal` as pending, payable to `destination`, and debit its amount."""
    await require_current_data_key(session, settings)
    for name, value in destinations.encrypt_destination(settings, withdrawal.user_id, destination).items():
        setattr(withdrawal, name, value)
    withdrawal.status = WithdrawalStatus.PENDING
    session.add(withdrawal)
    await session.flush()
    await post_transaction(
        session,
        withdrawal.user_id,
        TransactionType.WITHDRAWAL,
        -withdrawal.amount_inr,
        withdrawal.id,
        withdrawal.created_at,
        description=destination.institution_name,
    )
    return withdrawal


async def request_withdrawal(
    session: AsyncSession,
    settings: Settings,
    user_id: UUID,
    request: WithdrawalRequest,
    now: datetime,
    *,
    signed_in_at: datetime,
    is_closing_account: bool = False,
) -> Withdrawal:
    user = await lock_active_user(session, user_id)
    destination = await resolve_destination(session, settings, user_id, request)
    if repeated := await find_repeated_withdrawal(session, settings, user_id, request, destination):
        return repeated
    await require_no_pending_withdrawal(session, user_id)
    balance_inr = await get_balance(session, user_id)
    check_amount(request.amount_inr, balance_inr, is_closing_account=is_closing_account)

    is_saved = await destinations.is_destination_saved(session, settings, user_id, destination)
    if not is_saved and now - signed_in_at > MAX_UNCONFIRMED_SESSION_AGE:
        if request.confirmation_code is None:
            raise ConfirmationRequiredError(
                "a new destination requires confirmationCode; request one from /withdrawals/confirmation-code"
            )
        address = get_confirmation_address(user)
        await consume_code(session, settings, address, CodePurpose.WITHDRAWAL, request.confirmation_code, now)
    if is_saved or request.should_save_destination:
        await destinations.save_destination(session, settings, user_id, destination, now)

    withdrawal = Withdrawal(
        user_id=user_id,
        amount_inr=request.amount_inr,
        idempotency_key=request.idempotency_key,
        is_closing_account=is_closing_account,
        created_at=now,
    )
    return await hold_withdrawal(session, settings, withdrawal, destination)
