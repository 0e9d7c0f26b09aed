from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from kasauti.accounts.schemas import UserSummary
from kasauti.core.schemas import ApiModel
from kasauti.rich_text.service import RichText

MAX_TEXT_LENGTH = 2000

OptionalText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_TEXT_LENGTH)]
RequiredText = Annotated[OptionalText, StringConstraints(min_length=1)]
SubjectName = Annotated[str, StringConstraints(max_length=50)]


class ContributionRequest(ApiModel):
    text: RequiredText
    # The `id` of one of the author's uploads.
    image_id: UUID | None = None
    # A creation that is repeated with the same key returns the first result.
    idempotency_key: str | None = Field(default=None, min_length=1, max_length=100)


class AttachedImage(ApiModel):
    id: UUID
    url: str
    width: int
    height: int


class ContributionResponse(ApiModel):
    id: UUID
    text: str
    body: RichText
    excerpt: str
    image: AttachedImage | None
    created_at: datetime
    edited_at: datetime | None


class UpvotedContribution(ContributionResponse):
    author: UserSummary
    upvotes: int
    is_upvoted: bool
