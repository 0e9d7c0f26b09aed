"""Loads the questions of `sample_papers/` into the bank."""

import asyncio
import tomllib
from datetime import datetime
from decimal import Decimal
from pathlib import Path
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import SeedAccounts
from dev.seed.sample_figure import draw_velocity_graph
from kasauti.accounts.models import Language, TargetExam
from kasauti.core.settings import Settings
from kasauti.questions.drafts import QuestionDraft, QuestionText, normalize_draft
from kasauti.questions.models import OPTION_LETTERS, Difficulty, Question, QuestionType
from kasauti.questions.review import approve_questions
from kasauti.questions.service import insert_questions, render_valid_draft
from kasauti.rich_text.service import render_strict
from kasauti.uploads.service import create_upload

SAMPLE_DIRECTORY = Path(__file__).parent / "sample_papers"
# The reviewer's account writes these subjects and the expert's account the others.
REVIEWER_SUBJECTS = {"Chemistry", "CSAT"}


class SampleQuestion(BaseModel, extra="forbid"):
    subject: str
    topic: str
    difficulty: Difficulty
    text: str
    text_hi: str
    options: list[str] = []
    options_hi: list[str] = []
    answer: str
    solution: str
    solution_hi: str
    is_in_review: bool = False

    def build_draft(self, exam: TargetExam) -> QuestionDraft:
        draft = QuestionDraft(
            exam=exam,
            subject=self.subject,
            topic=self.topic,
            difficulty=self.difficulty,
            type=QuestionType.SINGLE if self.options else QuestionType.NUMERIC,
            source={
                Language.ENGLISH: QuestionText(text=self.text, options=self.options, solution=self.solution),
                Language.HINDI: QuestionText(
                    text=self.text_hi, options=self.options_hi, solution=self.solution_hi
                ),
            },
            correct_index=OPTION_LETTERS.index(self.answer) if self.options else None,
            numeric_min=None if self.options else Decimal(self.answer),
        )
        return normalize_draft(draft)


def load_sample_questions(exam: TargetExam, figure_id: UUID) -> list[SampleQuestion]:
    text = (SAMPLE_DIRECTORY / f"{exam.lower()}.toml").read_text(encoding="utf-8")
    entries = tomllib.loads(text.replace("{figure_id}", str(figure_id)))["questions"]
    return [SampleQuestion.model_validate(entry) for entry in entries]


async def typeset_concurrently(drafts: list[QuestionDraft]) -> None:
    """Fill the formula cache on every typesetting worker. Rendering a draft uses one at a time."""
    versions = [version for draft in drafts for version in draft.source.values()]
    sources = {
        source for version in versions for source in (version.text, version.solution, *version.options)
    }
    await asyncio.gather(*map(render_strict, sources))


async def seed_sample_questions(
    session: AsyncSession, settings: Settings, accounts: SeedAccounts, created_at: datetime
) -> dict[TargetExam, list[Question]]:
    figure = await create_upload(session, settings, accounts.expert, draw_velocity_graph(), created_at)
    questions_by_exam: dict[TargetExam, list[Question]] = {exam: [] for exam in TargetExam}
    for exam, questions in questions_by_exam.items():
        samples = load_sample_questions(exam, figure.id)
        drafts = [sample.build_draft(exam) for sample in samples]
        await typeset_concurrently(drafts)
        for sample, draft in zip(samples, drafts, strict=True):
            author, reviewer = accounts.expert, accounts.reviewer
            if sample.subject in REVIEWER_SUBJECTS:
                author, reviewer = reviewer, author
            rendered = await render_valid_draft(session, draft)
            [question] = await insert_questions(session, [(draft, rendered)], author.id, created_at)
            if not sample.is_in_review:
                await approve_questions(session, [question.id], reviewer.id, created_at)
            questions.append(question)
    return questions_by_exam
