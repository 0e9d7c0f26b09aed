from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from kasauti.accounts.models import TargetExam
from kasauti.contributions.schemas import ContributionRequest, OptionalText, SubjectName, UpvotedContribution
from kasauti.rich_text.service import RichText

MAX_TITLE_LENGTH = 150


class ForumSort(StrEnum):
    NEWEST = "newest"
    TOP = "top"
    UNANSWERED = "unanswered"


class DiscussionRequest(ContributionRequest):
    title: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=10, max_length=MAX_TITLE_LENGTH)
    ]
    text: OptionalText = ""


class ForumQuestionRequest(DiscussionRequest):
    subject: SubjectName


class ForumQuestionResponse(UpvotedContribution):
    exam: TargetExam
    subject: str
    title: str
    rich_title: RichText
    test_id: UUID | None
    test_question_id: UUID | None
    answer_count: int
    has_expert_answer: bool
    is_solved: bool


class ForumAnswerResponse(UpvotedContribution):
    question_id: UUID
    is_accepted: bool
    # The author's qualifications, for an expert.
    credentials: str | None
