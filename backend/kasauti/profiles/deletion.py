"""Account deletion. The user row stays, anonymised, so that ranks and the ledger stay valid."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, exists, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.auth_sessions import revoke_auth_sessions
from kasauti.accounts.models import AuthSession, User
from kasauti.accounts.users import lock_active_user
from kasauti.attempts.models import Attempt
from kasauti.chat.service import erase_user_messages
from kasauti.connections.service import delete_user_connections
from kasauti.exam_papers.models import ExamPaper, ExamPaperState
from kasauti.feed.models import SavedPost
from kasauti.insights.reports import delete_user_performance_reports
from kasauti.notifications.service import delete_user_notifications
from kasauti.payments.gateway import ChargeStatus
from kasauti.payments.models import Payment
from kasauti.payments.refunds import has_unfinished_refund
from kasauti.profiles.errors import AccountDeletionBlockedError, BalanceNotFinalError
from kasauti.profiles.schemas import DeletionBlocker, DeletionCheck
from kasauti.registrations.models import Registration, RegistrationStatus
from kasauti.results.models import KeyChallenge, QuestionBookmark
from kasauti.scholarships.service import delete_undecided_applications
from kasauti.wallet.ledger import get_balance
from kasauti.withdrawals.destinations import erase_saved_destinations
from kasauti.withdrawals.service import has_open_withdrawal


async def has_unpublished_test(session: AsyncSession, user_id: UUID) -> bool:
    """Whether a test can still refund its fee or credit a prize, which a free test can do too."""
    condition = exists().where(
        Registration.user_id == user_id,
        Registration.status == RegistrationStatus.REGISTERED,
        Registration.exam_paper_id == ExamPaper.id,
        ExamPaper.stored_state != ExamPaperState.PUBLISHED,
        or_(ExamPaper.fee_inr > 0, func.jsonb_array_length(ExamPaper.prize_bands) > 0),
    )
    return bool(await session.scalar(select(condition)))


async def has_unsettled_payment(session: AsyncSession, user_id: UUID) -> bool:
    condition = exists().where(Payment.user_id == user_id, Payment.status == ChargeStatus.PENDING)
    return bool(await session.scalar(select(condition)))


async def check_deletion(session: AsyncSession, user_id: UUID) -> DeletionCheck:
    # Read in the order in which money moves, so that a concurrent transfer is seen on one of its sides.
    has_payment = await has_unsettled_payment(session, user_id)
    is_blocked = {
        DeletionBlocker.UNPUBLISHED_TEST: await has_unpublished_test(session, user_id),
        DeletionBlocker.PENDING_REFUND: has_payment or await has_unfinished_refund(session, user_id),
        DeletionBlocker.OPEN_WITHDRAWAL: await has_open_withdrawal(session, user_id),
    }
    balance_inr = await get_balance(session, user_id)
    is_blocked[DeletionBlocker.WALLET_BALANCE] = balance_inr > 0
    return DeletionCheck(
        blockers=[blocker for blocker in DeletionBlocker if is_blocked[blocker]], balance_inr=balance_inr
    )


async def require_final_balance(session: AsyncSession, user_id: UUID) -> None:
    """Refuse a closing withdrawal while a prize or a refund can still reach the wallet."""
    await lock_active_user(session, user_id)
    if await has_unsettled_payment(session, user_id) or await has_unpublished_test(session, user_id):
        raise BalanceNotFinalError(f"user id={user_id} has a pending payment or an unpublished test")


async def erase_challenge_reasons(session: AsyncSession, user_id: UUID) -> None:
    attempt_ids = select(Attempt.id).where(Attempt.user_id == user_id)
    await session.execute(
        update(KeyChallenge).where(KeyChallenge.attempt_id.in_(attempt_ids)).values(reason="")
    )


def anonymize_user(user: User, now: datetime) -> None:
    user.email = user.phone = user.display_name = user.credentials = user.biography = None
    user.target_exam = None
    user.interests = []
    user.is_on_leaderboards = user.are_results_public = False
    user.deleted_at = now


async def delete_account(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    user = await lock_active_user(session, user_id)
    check = await check_deletion(session, user_id)
    if check.blockers:
        raise AccountDeletionBlockedError(
            f"deletion has blockers={', '.join(check.blockers)}", **check.model_dump()
        )

    await erase_saved_destinations(session, user_id)
    await erase_user_messages(session, user_id, now)
    await delete_user_connections(session, user_id)
    await delete_user_notifications(session, user_id)
    await delete_undecided_applications(session, user_id)
    await session.execute(delete(QuestionBookmark).where(QuestionBookmark.user_id == user_id))
    await session.execute(delete(SavedPost).where(SavedPost.user_id == user_id))
    await delete_user_performance_reports(session, user_id)
    await erase_challenge_reasons(session, user_id)
    await revoke_auth_sessions(session, AuthSession.user_id == user_id)
    anonymize_user(user, now)
