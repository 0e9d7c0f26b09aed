"""Writes questions in the import's columns."""

from collections.abc import Iterable
from decimal import Decimal
from typing import Annotated

from fastapi import Query, Response
from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from kasauti.accounts.models import Language, TargetExam
from kasauti.questions.drafts import (
    QuestionDraft,
    QuestionText,
    list_source_fields,
)
from kasauti.questions.errors import ExportTooLargeError
from kasauti.questions.imports.columns import ImportField
from kasauti.questions.imports.limits import MAX_QUESTION_COUNT
from kasauti.questions.models import OPTION_LETTERS, Difficulty, Question, QuestionType
from kasauti.spreadsheets.downloads import SpreadsheetFormat, build_spreadsheet_response

FileFormatQuery = Annotated[SpreadsheetFormat, Query(alias="format")]

TEMPLATE_DRAFTS = [
    QuestionDraft(
        exam=TargetExam.JEE,
        subject="Physics",
        topic="Laws of Motion",
        difficulty=Difficulty.EASY,
        source={
            Language.ENGLISH: QuestionText(
                text="Sample: a force $F$ acts on a mass $m$. Its acceleration is",
                options=["$Fm$", r"$\frac{F}{m}$", r"$\frac{m}{F}$", "zero"],
                solution="By the second law, $F = ma$.",
            ),
            Language.HINDI: QuestionText(
                text="नमूना: द्रव्यमान $m$ पर बल $F$ लगता है। उसका त्वरण है",
                options=["", "", "", "शून्य"],
                solution="दूसरे नियम से, $F = ma$।",
            ),
        },
        correct_index=1,
    ),
    QuestionDraft(
        exam=TargetExam.JEE,
        subject="Chemistry",
        topic="Some Basic Concepts in Chemistry",
        type=QuestionType.NUMERIC,
        source={
            Language.ENGLISH: QuestionText(text=r"Sample: the molar mass of $\ce{H2O}$ in g/mol is ____.")
        },
        numeric_min=Decimal("17.9"),
        numeric_max=Decimal("18.1"),
    ),
]


def format_key(draft: QuestionDraft) -> str:
    if draft.correct_index is not None:
        return OPTION_LETTERS[draft.correct_index]
    if draft.numeric_min == draft.numeric_max:
        return f"{draft.numeric_min:f}"
    return f"{draft.numeric_min:f} to {draft.numeric_max:f}"


def build_export_row(draft: QuestionDraft) -> list[str]:
    cells = {
        "subject": draft.subject,
        "topic": draft.topic or "",
        "type": draft.type.value,
        "difficulty": draft.difficulty.value,
        "answer": format_key(draft),
        **list_source_fields(draft),
    }
    return [cells.get(field, "") for field in ImportField]


async def build_drafts_response(
    drafts: Iterable[QuestionDraft], file_stem: str, file_format: SpreadsheetFormat
) -> Response:
    rows = [[field.value for field in ImportField], *map(build_export_row, drafts)]
    return await build_spreadsheet_response(rows, file_stem, file_format)


async def build_export_response(
    session: AsyncSession, statement: Select[Question], file_format: SpreadsheetFormat
) -> Response:
    """An export has the limit of an import, so that every export can be imported."""
    statement = statement.options(defer(Question.content), defer(Question.solution))
    questions = (await session.scalars(statement.limit(MAX_QUESTION_COUNT + 1))).all()
    if len(questions) > MAX_QUESTION_COUNT:
        raise ExportTooLargeError(
            f"export exceeds max_count={MAX_QUESTION_COUNT} questions", max_count=MAX_QUESTION_COUNT
        )
    return await build_drafts_response(map(QuestionDraft.model_validate, questions), "questions", file_format)
