from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from kasauti.accounts.dependencies import AppCodeDelivery, CurrentAuthSession, CurrentUser
from kasauti.accounts.models import CodePurpose
from kasauti.accounts.one_time_codes import CODE_LIFETIME, issue_code
from kasauti.core.dependencies import AppRuntime, DatabaseSession, Now
from kasauti.core.errors import NotFoundError
from kasauti.core.pagination import Page, Pagination, fetch_page
from kasauti.wallet.history import fetch_prize_totals
from kasauti.wallet.ledger import get_balance
from kasauti.withdrawals import destinations, service
from kasauti.withdrawals.banks import BANK_NAMES
from kasauti.withdrawals.models import Withdrawal
from kasauti.withdrawals.schemas import (
    ConfirmationCodeResponse,
    SavedDestinationResponse,
    WalletSummary,
    WithdrawalOptions,
    WithdrawalRequest,
    WithdrawalResponse,
    build_withdrawal_response,
)
from kasauti.withdrawals.transitions import cancel_pending_withdrawal, lock_withdrawal

router = APIRouter(tags=["withdrawals"])


@router.get("/wallet")
async def get_wallet(user: CurrentUser, session: DatabaseSession, runtime: AppRuntime) -> WalletSummary:
    statement = service.select_open_withdrawals(user.id).order_by(Withdrawal.number.desc())
    open_withdrawals = (await session.scalars(statement)).all()
    total_won_inr, prize_count = await fetch_prize_totals(session, user.id)
    return WalletSummary(
        balance_inr=await get_balance(session, user.id),
        on_hold_inr=sum(withdrawal.amount_inr for withdrawal in open_withdrawals),
        total_won_inr=total_won_inr,
        prize_count=prize_count,
        min_withdrawal_inr=service.MIN_WITHDRAWAL_INR,
        open_withdrawals=[build_withdrawal_response(runtime.settings, row) for row in open_withdrawals],
    )


@router.get("/withdrawals/options")
async def get_withdrawal_options(
    user: CurrentUser, session: DatabaseSession, runtime: AppRuntime
) -> WithdrawalOptions:
    last_failures = await service.fetch_last_failures(session, user.id)
    saved_destinations = [
        SavedDestinationResponse(
            id=row.id,
            last_failure=last_failures.get(row.destination_fingerprint),
            **destinations.decrypt_destination(runtime.settings, row).describe(is_masked=True),
        )
        for row in await session.scalars(destinations.select_saved_destinations(user.id))
    ]
    return WithdrawalOptions(
        saved_destinations=saved_destinations,
        bank_names=BANK_NAMES,
        wallet_provider_names=destinations.WALLET_PROVIDER_NAMES,
    )


@router.delete("/withdrawals/destinations/{destination_id}", status_code=204)
async def delete_saved_destination(destination_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await session.delete(await destinations.get_saved_destination(session, user.id, destination_id))


@router.post("/withdrawals/confirmation-code")
async def request_withdrawal_code(
    user: CurrentUser, session: DatabaseSession, runtime: AppRuntime, delivery: AppCodeDelivery, now: Now
) -> ConfirmationCodeResponse:
    address = service.get_confirmation_address(user)
    code = await issue_code(session, runtime.settings, address, CodePurpose.WITHDRAWAL, now)
    # Delivery can take seconds, and must not hold the connection.
    await session.commit()
    await delivery.send_code(address, code, CodePurpose.WITHDRAWAL, user.language)
    return ConfirmationCodeResponse(address=address, expires_in_sec=CODE_LIFETIME // timedelta(seconds=1))


@router.post("/withdrawals", status_code=201)
async def create_withdrawal(
    body: WithdrawalRequest,
    auth_session: CurrentAuthSession,
    session: DatabaseSession,
    runtime: AppRuntime,
    now: Now,
) -> WithdrawalResponse:
    withdrawal = await service.request_withdrawal(
        session, runtime.settings, auth_session.user_id, body, now, signed_in_at=auth_session.created_at
    )
    return build_withdrawal_response(runtime.settings, withdrawal)


@router.get("/withdrawals")
async def list_withdrawals(
    user: CurrentUser, session: DatabaseSession, runtime: AppRuntime, pagination: Pagination
) -> Page[WithdrawalResponse]:
    statement = select(Withdrawal).filter_by(user_id=user.id)
    withdrawals, next_cursor = await fetch_page(session, statement, pagination, [Withdrawal.number])
    items = [build_withdrawal_response(runtime.settings, withdrawal) for withdrawal in withdrawals]
    return Page(items=items, next_cursor=next_cursor)


@router.get("/withdrawals/{withdrawal_id}")
async def get_withdrawal(
    withdrawal_id: UUID, user: CurrentUser, session: DatabaseSession, runtime: AppRuntime
) -> WithdrawalResponse:
    withdrawal = await session.scalar(select(Withdrawal).filter_by(id=withdrawal_id, user_id=user.id))
    if withdrawal is None:
        raise NotFoundError("withdrawal", withdrawal_id)
    return build_withdrawal_response(runtime.settings, withdrawal)


@router.post("/withdrawals/{withdrawal_id}/cancel")
async def cancel_withdrawal(
    withdrawal_id: UUID, user: CurrentUser, session: DatabaseSession, runtime: AppRuntime, now: Now
) -> WithdrawalResponse:
    withdrawal = await lock_withdrawal(session, withdrawal_id, Withdrawal.user_id == user.id)
    await cancel_pending_withdrawal(session, withdrawal, now)
    return build_withdrawal_response(runtime.settings, withdrawal)
