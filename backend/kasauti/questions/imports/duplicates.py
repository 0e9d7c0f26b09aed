"""Finds the rows of an import that repeat a bank question or an earlier row."""

from collections.abc import Hashable, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import TargetExam
from kasauti.questions.drafts import QuestionDraft, calculate_fingerprint, describe_answer
from kasauti.questions.imports.models import QuestionImport
from kasauti.questions.imports.parser import ParsedRow
from kasauti.questions.imports.schemas import ImportIssue
from kasauti.questions.rendering import RenderedDraft
from kasauti.questions.search import find_questions_by_fingerprint
from kasauti.questions.service import insert_questions


def build_duplicate_key(draft: QuestionDraft) -> Hashable:
    """A repeated question with another answer is no duplicate: it may be the correction."""
    return calculate_fingerprint(draft), describe_answer(draft)


async def flag_duplicates(session: AsyncSession, exam: TargetExam, rows: Sequence[ParsedRow]) -> set[int]:
    """Warn about each row that repeats a question, and return the row numbers of the duplicates."""
    valid_rows = [(row, row.draft) for row in rows if row.draft and not row.errors]
    fingerprints = [calculate_fingerprint(draft) for _, draft in valid_rows]
    originals_by_key: dict[Hashable, str] = {}
    originals_by_fingerprint: dict[str, str] = {}

    def add_original(draft: QuestionDraft, label: str) -> None:
        originals_by_key.setdefault(build_duplicate_key(draft), label)
        originals_by_fingerprint.setdefault(calculate_fingerprint(draft), label)

    for question in await find_questions_by_fingerprint(session, exam, fingerprints):
        add_original(QuestionDraft.model_validate(question), f"Q{question.number} in the bank")

    duplicate_row_numbers = set()
    for (row, draft), fingerprint in zip(valid_rows, fingerprints, strict=True):
        if original := originals_by_key.get(build_duplicate_key(draft)):
            row.warnings.append(ImportIssue(row=row.row_number, message=f"The question repeats {original}."))
            duplicate_row_numbers.add(row.row_number)
        elif original := originals_by_fingerprint.get(fingerprint):
            message = f"The question repeats {original}, but with a different answer."
            row.warnings.append(ImportIssue(row=row.row_number, message=message))
        add_original(draft, f"row {row.row_number}")
    return duplicate_row_numbers


async def insert_missing_questions(
    session: AsyncSession,
    question_import: QuestionImport,
    drafts: list[tuple[QuestionDraft, RenderedDraft]],
    now: datetime,
) -> list[UUID]:
    """Return one question id per distinct draft, inserting only those that the bank lacks."""
    drafts_by_key: dict[Hashable, tuple[QuestionDraft, RenderedDraft]] = {}
    for draft, rendered in drafts:
        drafts_by_key.setdefault(build_duplicate_key(draft), (draft, rendered))
    fingerprints = [calculate_fingerprint(draft) for draft, _ in drafts]
    ids_by_key: dict[Hashable, UUID] = {}
    for question in await find_questions_by_fingerprint(session, question_import.exam, fingerprints):
        ids_by_key.setdefault(build_duplicate_key(QuestionDraft.model_validate(question)), question.id)

    missing_drafts = {key: pair for key, pair in drafts_by_key.items() if key not in ids_by_key}
    questions = await insert_questions(session, list(missing_drafts.values()), question_import.author_id, now)
    ids_by_key |= {key: question.id for key, question in zip(missing_drafts, questions, strict=True)}
    return [ids_by_key[key] for key in drafts_by_key]
