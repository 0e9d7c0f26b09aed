from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, HttpUrl, model_validator

from kasauti.accounts.models import Language, TargetExam
from kasauti.accounts.schemas import UserSummary
from kasauti.contributions.schemas import (
    ContributionRequest,
    ContributionResponse,
    OptionalText,
    SubjectName,
    UpvotedContribution,
)
from kasauti.feed.models import NO_SUBJECT, PostKind


def refuse_credentials(url: HttpUrl) -> HttpUrl:
    """`https://ncert.nic.in@example.com` would disguise its host."""
    if url.username or url.password:
        raise ValueError("a link cannot contain a user name or password")
    return url


class FeedFilter(StrEnum):
    FOR_YOU = "for_you"
    RESOURCES = "resources"
    CONNECTIONS = "connections"
    SAVED = "saved"


class PostContent(ContributionRequest):
    text: OptionalText = ""
    link_url: Annotated[HttpUrl, AfterValidator(refuse_credentials)] | None = None
    subject: SubjectName | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not (self.text or self.image_id or self.link_url):
            raise ValueError("one of text, imageId and linkUrl is required")
        return self

    def build_post_columns(self) -> dict[str, str | None]:
        link_url = str(self.link_url) if self.link_url else None
        return {"link_url": link_url, "subject": self.subject or NO_SUBJECT}


class PostRequest(PostContent):
    kind: Literal[PostKind.POST, PostKind.RESOURCE] = PostKind.POST


class CuratedPostRequest(PostContent):
    exam: TargetExam
    language: Language


class PostSummary(ContributionResponse):
    kind: PostKind
    exam: TargetExam
    language: Language
    subject: str | None
    link_url: str | None
    like_count: int
    comment_count: int


class PostResponse(PostSummary):
    # Null for a curated post.
    author: UserSummary | None
    is_liked: bool
    is_saved: bool


class CuratedPostResponse(PostSummary):
    editor: UserSummary
    is_hidden: bool


class CommentResponse(UpvotedContribution):
    post_id: UUID
