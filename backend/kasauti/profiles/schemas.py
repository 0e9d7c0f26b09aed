from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from kasauti.accounts.display_names import DisplayName
from kasauti.accounts.models import Language, StaffRole, TargetExam
from kasauti.core.schemas import ApiModel
from kasauti.notifications.kinds import NotificationCategory
from kasauti.syllabus.service import SUBJECTS


def normalize_interests(interests: list[str]) -> list[str]:
    subjects_by_key = {subject.casefold(): subject for subject in SUBJECTS}
    try:
        return list(dict.fromkeys(subjects_by_key[interest.strip().casefold()] for interest in interests))
    except KeyError as error:
        raise ValueError(f"interest={error} is not one of subjects={SUBJECTS}") from None


class OwnProfile(ApiModel):
    id: UUID
    display_name: str | None
    email: str | None
    phone: str | None
    target_exam: TargetExam | None
    interests: list[str]
    language: Language
    roles: list[StaffRole]
    is_onboarded: bool
    is_suspended: bool
    is_on_leaderboards: bool
    are_results_public: bool
    muted_notification_categories: list[NotificationCategory]
    created_at: datetime


class ProfileUpdate(ApiModel):
    """An omitted or null field stays unchanged."""

    display_name: DisplayName | None = None
    target_exam: TargetExam | None = None
    interests: Annotated[list[str], Field(max_length=20), AfterValidator(normalize_interests)] | None = None
    language: Language | None = None
    is_on_leaderboards: bool | None = None
    are_results_public: bool | None = None
    muted_notification_categories: Annotated[list[NotificationCategory], Field(max_length=20)] | None = None


class DeletionBlocker(StrEnum):
    UNPUBLISHED_TEST = "unpublished_test"
    PENDING_REFUND = "pending_refund"
    OPEN_WITHDRAWAL = "open_withdrawal"
    WALLET_BALANCE = "wallet_balance"


class DeletionCheck(ApiModel):
    blockers: list[DeletionBlocker]
    balance_inr: int
