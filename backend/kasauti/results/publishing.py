"""Makes the results of a paper final, credits its prizes and notifies its participants."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.exam_papers.models import ExamPaper, ExamPaperState
from kasauti.exam_papers.service import lock_paper, require_state
from kasauti.notifications.kinds import NotificationKind
from kasauti.notifications.service import notify_users
from kasauti.results.bulk_queries import raise_work_memory
from kasauti.results.challenges import build_title_columns, count_open_challenges
from kasauti.results.errors import OpenChallengesError
from kasauti.results.models import AttemptResult
from kasauti.wallet.ledger import post_credits
from kasauti.wallet.models import TransactionType


async def publish_paper(session: AsyncSession, paper: ExamPaper, now: datetime) -> None:
    """Publish an evaluated paper in the caller's transaction. Repeating the call changes nothing."""
    paper = await lock_paper(session, paper.id)
    if paper.stored_state == ExamPaperState.PUBLISHED:
        return
    require_state(paper, now, ExamPaperState.EVALUATED)
    if open_count := await count_open_challenges(session, paper.id):
        raise OpenChallengesError(
            f"test id={paper.id} has open_challenge_count={open_count}", open_challenge_count=open_count
        )

    await raise_work_memory(session)
    participants = select(AttemptResult.user_id).where(AttemptResult.exam_paper_id == paper.id)
    winners = participants.where(AttemptResult.prize_inr > 0)
    titles = build_title_columns(paper)
    await notify_users(
        session,
        participants.add_columns(AttemptResult.attempt_id, *titles, AttemptResult.percentile),
        NotificationKind.RESULT_PUBLISHED,
        now,
    )
    await notify_users(
        session,
        winners.add_columns(*titles, AttemptResult.prize_inr.label("amount_inr")),
        NotificationKind.PRIZE_CREDITED,
        now,
    )
    # Credits come last, so that the winners' wallets stay locked for the shortest time.
    prizes = winners.add_columns(AttemptResult.prize_inr, AttemptResult.attempt_id)
    await post_credits(session, TransactionType.PRIZE, prizes, now, exam_paper=paper)

    paper.stored_state = ExamPaperState.PUBLISHED
    paper.published_at = now
    paper.is_results_held = False
    await session.flush()
