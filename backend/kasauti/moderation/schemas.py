from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from kasauti.accounts.schemas import UserSummary
from kasauti.chat.schemas import MAX_MESSAGE_ID
from kasauti.core.schemas import ApiModel
from kasauti.moderation.models import CaseStatus, ReportReason, TargetType
from kasauti.notifications.events import SocketEvent
from kasauti.rich_text.service import RichText

Explanation = Annotated[str, StringConstraints(strip_whitespace=True, max_length=500)]


class AbuseReportRequest(ApiModel):
    target_type: TargetType
    target_id: UUID | Annotated[int, Field(ge=1, le=MAX_MESSAGE_ID)]
    reason: ReportReason
    details: Explanation = ""

    @model_validator(mode="after")
    def check_target_id_type(self) -> Self:
        if isinstance(self.target_id, int) != (self.target_type == TargetType.MESSAGE):
            raise ValueError("targetId is an integer for a message and a UUID for any other targetType")
        return self


class ContextEntry(ApiModel):
    """The parent of a reply, a message before a reported one, or a recent post of a reported user."""

    author_id: UUID
    text: str
    created_at: datetime


class TargetSnapshot(ApiModel):
    # The title of a question, or the display name of a profile.
    title: str | None = None
    body: RichText = Field(default_factory=list)
    excerpt: str = ""
    link_url: str | None = None
    created_at: datetime
    context: list[ContextEntry] = Field(default_factory=list)


class ModeratedUser(UserSummary):
    is_suspended: bool
    roles: list[str]
    created_at: datetime


class CaseSummary(ApiModel):
    id: UUID
    target_type: TargetType
    status: CaseStatus
    status_changed_at: datetime
    report_count: int
    author: ModeratedUser
    snapshot: TargetSnapshot


class AbuseReportResponse(ApiModel):
    reporter: UserSummary
    reason: ReportReason
    details: str
    created_at: datetime


class CaseDetail(CaseSummary):
    image_url: str | None
    # Set when the text was edited after `snapshot` was taken.
    current_version: TargetSnapshot | None
    # The newest reports.
    reports: list[AbuseReportResponse]
    # How many other cases about this author ended in hiding.
    author_hidden_count: int
    # The users whom `snapshot.context` names.
    context_users: list[UserSummary]


class SuspensionRequest(ApiModel):
    reason: Annotated[Explanation, StringConstraints(min_length=1)]


class SuspensionResponse(ApiModel):
    user: ModeratedUser
    editor: UserSummary
    reason: str
    created_at: datetime


class ProfileChangedEvent(SocketEvent):
    """Tells a user to reload their profile, because a moderator changed their suspension or name."""

    type: Literal["profile.changed"] = "profile.changed"
