from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Computed, ForeignKey, Index, and_, exists, false, text
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from kasauti.accounts.models import TargetExam
from kasauti.contributions.models import Contribution, build_image_index, build_search_vector_sql

SEARCH_VECTOR_SQL = " || ".join(
    f"setweight({build_search_vector_sql(column_name)}, '{weight}')"
    for column_name, weight in (("title", "A"), ("plain_text", "B"), ("accepted_answer_text", "C"))
)


class ForumQuestion(Contribution):
    __tablename__ = "forum_questions"
    __table_args__ = (
        Index(None, "exam", "number"),
        Index(None, "exam", "subject", "number"),
        Index(None, "exam", "vote_count", "number"),
        Index(None, "exam", "subject", "vote_count", "number"),
        Index("ix_forum_questions_unanswered", "exam", "number", postgresql_where=text("answer_count = 0")),
        Index(None, "author_id", "number"),
        Index(None, "test_question_id", postgresql_where=text("test_question_id IS NOT NULL")),
        Index(None, "search_vector", postgresql_using="gin"),
        build_image_index(),
    )
    resource_name = "forum question"

    exam: Mapped[TargetExam]
    subject: Mapped[str]
    title: Mapped[str]
    rich_title: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # The published test question that this question discusses.
    exam_paper_id: Mapped[UUID | None] = mapped_column(ForeignKey("exam_papers.id"))
    test_question_id: Mapped[UUID | None]
    # `refresh_answer_summary` derives these from the listed answers.
    answer_count: Mapped[int] = mapped_column(server_default="0")
    has_expert_answer: Mapped[bool] = mapped_column(server_default=false())
    is_solved: Mapped[bool] = mapped_column(server_default=false())
    accepted_answer_text: Mapped[str] = mapped_column(server_default="", deferred=True)
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR, Computed(SEARCH_VECTOR_SQL, persisted=True), deferred=True
    )

    def erase_content(self, now: datetime) -> None:
        super().erase_content(now)
        self.title = self.accepted_answer_text = ""
        self.rich_title = []


class ForumAnswer(Contribution):
    __tablename__ = "forum_answers"
    __table_args__ = (
        Index(None, "question_id"),
        Index(None, "author_id", "question_id"),
        Index("uq_forum_answers_accepted", "question_id", unique=True, postgresql_where=text("is_accepted")),
        build_image_index(),
    )
    resource_name = "answer"

    question_id: Mapped[UUID] = mapped_column(ForeignKey("forum_questions.id"))
    is_accepted: Mapped[bool] = mapped_column(server_default=false())

    @classmethod
    def is_visible_to(cls, viewer_id: UUID) -> ColumnElement[bool]:
        is_question_visible = exists().where(
            ForumQuestion.id == cls.question_id, ForumQuestion.is_visible_to(viewer_id)
        )
        return and_(super().is_visible_to(viewer_id), is_question_visible)
