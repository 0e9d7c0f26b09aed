"""What publishing a paper pays, and its full result list."""

from collections import Counter
from collections.abc import Iterator, Sequence
from datetime import datetime
from itertools import chain

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import User
from kasauti.exam_papers.marks import calculate_score
from kasauti.exam_papers.models import ExamPaper
from kasauti.exam_papers.prizes import get_prize_bands
from kasauti.registrations.counters import get_registered_count
from kasauti.results.challenges import calculate_challenge_deadline, count_open_challenges
from kasauti.results.errors import PayoutChangedError
from kasauti.results.models import AttemptResult, PaperEvaluation
from kasauti.results.score_distribution import build_score_distribution
from kasauti.results.staff_schemas import PrizeBandOutcome, PublicationStatus, PublishPreview
from kasauti.spreadsheets.downloads import CellValue

EXPORT_HEADERS = (
    *("rank", "display_name", "score", "percentile", "prize_inr"),
    *("correct", "wrong", "skipped", "user_id", "attempt_id"),
)


def build_publication_status(paper: ExamPaper, now: datetime) -> PublicationStatus:
    return PublicationStatus(
        id=paper.id,
        state=paper.get_state(now),
        is_held=paper.is_results_held,
        is_due=now >= paper.results_at,
        results_at=paper.results_at,
        published_at=paper.published_at,
    )


async def fetch_publish_preview(session: AsyncSession, paper: ExamPaper, now: datetime) -> PublishPreview:
    evaluation = await session.get(PaperEvaluation, paper.id)
    score_counts = evaluation.score_counts if evaluation else []
    evaluated_at = evaluation.evaluated_at if evaluation else None
    registered_count = await get_registered_count(session, paper.id)
    winner_groups = await session.execute(
        select(AttemptResult.percentile, func.count(), func.sum(AttemptResult.prize_inr))
        .where(AttemptResult.exam_paper_id == paper.id, AttemptResult.prize_inr > 0)
        .group_by(AttemptResult.percentile)
    )

    bands = get_prize_bands(paper)
    winner_counts: Counter[float] = Counter()
    payout_inr = 0
    for percentile, winner_count, prize_total_inr in winner_groups:
        band_minimum = next(band.min_percentile for band in bands if band.min_percentile <= float(percentile))
        winner_counts[band_minimum] += winner_count
        payout_inr += prize_total_inr

    return PublishPreview(
        **dict(build_publication_status(paper, now)),
        evaluated_at=evaluated_at,
        challenge_deadline=calculate_challenge_deadline(paper, evaluated_at),
        registered_count=registered_count,
        participant_count=evaluation.participant_count if evaluation else 0,
        open_challenge_count=await count_open_challenges(session, paper.id),
        fees_inr=registered_count * paper.fee_inr,
        payout_inr=payout_inr,
        bands=[
            PrizeBandOutcome(**dict(band), winner_count=winner_counts[band.min_percentile]) for band in bands
        ],
        distribution=build_score_distribution(paper, score_counts) if score_counts else None,
    )


async def require_payout(session: AsyncSession, paper: ExamPaper, expected_payout_inr: int) -> None:
    """The caller holds the lock of `paper`, so no correction can follow the check."""
    payout = select(func.coalesce(func.sum(AttemptResult.prize_inr), 0))
    payout_inr = await session.scalar(payout.where(AttemptResult.exam_paper_id == paper.id))
    if payout_inr != expected_payout_inr:
        raise PayoutChangedError(
            f"test id={paper.id} has payoutInr={payout_inr}, not expectedPayoutInr={expected_payout_inr}"
        )


async def fetch_export_rows(session: AsyncSession, paper: ExamPaper) -> Iterator[Sequence[CellValue]]:
    """Return a lazy iterator, so that the thread that writes the file also builds the rows."""
    rows = await session.execute(
        select(AttemptResult.__table__, User.display_name)
        .join(User, User.id == AttemptResult.user_id)
        .where(AttemptResult.exam_paper_id == paper.id)
        .order_by(AttemptResult.rank, AttemptResult.attempt_id)
    )
    cells = (
        (
            row.rank,
            row.display_name,
            calculate_score(paper, row.score_numerator),
            row.percentile,
            row.prize_inr,
            row.correct_count,
            row.wrong_count,
            paper.question_count - row.correct_count - row.wrong_count,
            str(row.user_id),
            str(row.attempt_id),
        )
        for row in rows
    )
    return chain([EXPORT_HEADERS], cells)
