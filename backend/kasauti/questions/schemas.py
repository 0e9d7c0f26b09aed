from datetime import datetime
from typing import Annotated, Any, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from kasauti.accounts.models import Language, TargetExam
from kasauti.accounts.schemas import UserSummary
from kasauti.core.schemas import ApiModel
from kasauti.questions.drafts import QuestionDraft, QuestionIssue
from kasauti.questions.models import Difficulty, QuestionType, ReviewStatus

MAX_COMMENT_LENGTH = 2_000

RevisionNumber = Annotated[int, Field(ge=1)]
ReviewComment = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_COMMENT_LENGTH)]


class QuestionSummary(ApiModel):
    id: UUID
    number: int
    exam: TargetExam
    subject: str
    topic: str | None
    type: QuestionType
    difficulty: Difficulty
    status: ReviewStatus
    languages: list[Language]
    excerpt: str
    author: UserSummary
    updated_at: datetime


class QuestionReviewEntry(ApiModel):
    id: int
    revision: int
    decision: ReviewStatus
    comment: str | None
    reviewer: UserSummary
    created_at: datetime


class QuestionDetail(QuestionSummary):
    draft: QuestionDraft
    revision: int
    last_editor: UserSummary
    can_review: bool
    reviews: list[QuestionReviewEntry]


class QuestionRevisionEntry(ApiModel):
    revision: int
    draft: QuestionDraft
    editor: UserSummary
    created_at: datetime


class QuestionEditRequest(ApiModel):
    revision: RevisionNumber
    draft: QuestionDraft


class QuestionReviewRequest(ApiModel):
    revision: RevisionNumber
    decision: Literal[ReviewStatus.APPROVED, ReviewStatus.CHANGES_REQUESTED]
    comment: ReviewComment | None = None

    @model_validator(mode="after")
    def require_comment(self) -> Self:
        if self.decision == ReviewStatus.CHANGES_REQUESTED and not self.comment:
            raise ValueError("decision=changes_requested requires a comment")
        return self


class QuestionPreviewRequest(ApiModel):
    draft: QuestionDraft
    # The question being edited, which is not its own duplicate.
    question_id: UUID | None = None


class QuestionPreview(ApiModel):
    content: dict[str, Any]
    solution: dict[str, Any]
    errors: list[QuestionIssue]
    warnings: list[QuestionIssue]
    duplicates: list[QuestionSummary]


class QuestionBankOverview(ApiModel):
    question_count: int
    awaiting_my_review_count: int
    my_changes_requested_count: int
    authors: list[UserSummary]
