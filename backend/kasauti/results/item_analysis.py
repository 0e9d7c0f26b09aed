"""How each question performed, and whether its key is suspect."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.exam_papers.models import ExamPaper, FrozenQuestion
from kasauti.results.challenges import IS_OPEN
from kasauti.results.models import KeyChallenge, PaperEvaluation, QuestionStatistics
from kasauti.results.response_sheet import QUESTION_COLUMNS, STATISTICS_JOIN_CONDITION, fetch_corrections
from kasauti.results.schemas import AnswerKey
from kasauti.results.staff_schemas import AnalyzedQuestion, ItemAnalysis, SuspectKeyReason

# With fewer answers, chance alone would flag many sound keys.
MIN_ANSWER_COUNT = 10
SUSPECT_DISCRIMINATION = -0.05


def list_suspect_key_reasons(key: AnswerKey, statistics: QuestionStatistics) -> list[SuspectKeyReason]:
    if key.is_voided or statistics.correct_count + statistics.wrong_count < MIN_ANSWER_COUNT:
        return []
    upper_counts = statistics.upper_choice_counts
    upper_accepted_count = sum(upper_counts[choice] for choice in key.accepted_choices)
    checks = {
        SuspectKeyReason.NO_CORRECT_ANSWER: statistics.correct_count == 0,
        SuspectKeyReason.NEGATIVE_DISCRIMINATION: statistics.discrimination < SUSPECT_DISCRIMINATION,
        SuspectKeyReason.UPPER_GROUP_PREFERS_OTHER_OPTION: max(upper_counts) > upper_accepted_count,
    }
    return [reason for reason, applies in checks.items() if applies]


async def fetch_item_analysis(session: AsyncSession, paper: ExamPaper) -> ItemAnalysis:
    evaluation = await session.get_one(PaperEvaluation, paper.id)
    corrections = await fetch_corrections(session, paper)
    open_challenge_count = (
        select(func.count())
        .where(
            KeyChallenge.exam_paper_id == FrozenQuestion.exam_paper_id,
            KeyChallenge.question_id == FrozenQuestion.question_id,
            IS_OPEN,
        )
        .scalar_subquery()
    )
    rows = await session.execute(
        select(*QUESTION_COLUMNS, open_challenge_count.label("open_challenge_count"), QuestionStatistics)
        .outerjoin_from(FrozenQuestion, QuestionStatistics, STATISTICS_JOIN_CONDITION)
        .where(FrozenQuestion.exam_paper_id == paper.id)
        .order_by(FrozenQuestion.position)
    )

    items = []
    for row in rows:
        key = AnswerKey.model_validate(row)
        fields = row._asdict() | {"key": key, "corrections": corrections.get(row.question_id, [])}
        if statistics := row.QuestionStatistics:
            fields |= vars(statistics) | {"suspect_key_reasons": list_suspect_key_reasons(key, statistics)}
        items.append(AnalyzedQuestion.model_validate(fields))
    return ItemAnalysis(
        has_statistics=evaluation.has_statistics, participant_count=evaluation.participant_count, items=items
    )
