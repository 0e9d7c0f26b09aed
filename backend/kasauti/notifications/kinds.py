"""Every kind of notification, with the category that mutes it and the parameters that it requires."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from kasauti.core.schemas import ApiModel


class NotificationCategory(StrEnum):
    """The values of `User.muted_notification_categories`."""

    TESTS = "tests"
    RESULTS = "results"
    WALLET = "wallet"
    SCHOLARSHIPS = "scholarships"
    CONNECTIONS = "connections"
    REPLIES = "replies"
    # Chat messages have no inbox entry. The app applies this category to its local alerts.
    MESSAGES = "messages"


class NotificationKind(StrEnum):
    TEST_CANCELLED = "test_cancelled"
    TEST_RESCHEDULED = "test_rescheduled"
    RESULT_PUBLISHED = "result_published"
    CHALLENGE_RESOLVED = "challenge_resolved"
    KEY_CORRECTED = "key_corrected"
    PRIZE_CREDITED = "prize_credited"
    PAYMENT_REFUNDED = "payment_refunded"
    WITHDRAWAL_UPDATED = "withdrawal_updated"
    SCHOLARSHIP_DECIDED = "scholarship_decided"
    CONNECTION_REQUESTED = "connection_requested"
    CONNECTION_ACCEPTED = "connection_accepted"
    POST_COMMENTED = "post_commented"
    QUESTION_ANSWERED = "question_answered"
    ANSWER_ACCEPTED = "answer_accepted"
    CONTENT_HIDDEN = "content_hidden"


class NotificationParameters(ApiModel):
    """The type of every parameter. `KIND_DEFINITIONS` lists which of them each kind has."""

    test_id: UUID | None = None
    test_title: str | None = None
    test_title_hi: str | None = None
    start_at: datetime | None = None
    attempt_id: UUID | None = None
    percentile: float | None = None
    is_accepted: bool | None = None
    amount_inr: int | None = None
    # `card` or `wallet`.
    method: str | None = None
    withdrawal_id: UUID | None = None
    # The new status of the withdrawal or of the scholarship application.
    status: str | None = None
    offer_id: UUID | None = None
    institution: str | None = None
    post_id: UUID | None = None
    question_id: UUID | None = None
    # The hidden content, identified as in an abuse report, and the start of its text, which can be empty.
    target_type: str | None = None
    target_id: str | None = None
    excerpt: str | None = None


@dataclass(frozen=True)
class KindDefinition:
    # None for a kind that cannot be muted.
    category: NotificationCategory | None
    parameter_names: tuple[str, ...] = ()


OPTIONAL_PARAMETER_NAMES = {"test_title_hi"}
KIND_DEFINITIONS = {
    NotificationKind.TEST_CANCELLED: KindDefinition(NotificationCategory.TESTS, ("test_id", "test_title")),
    NotificationKind.TEST_RESCHEDULED: KindDefinition(
        NotificationCategory.TESTS, ("test_id", "test_title", "start_at")
    ),
    NotificationKind.RESULT_PUBLISHED: KindDefinition(
        NotificationCategory.RESULTS, ("attempt_id", "test_title", "percentile")
    ),
    NotificationKind.CHALLENGE_RESOLVED: KindDefinition(
        NotificationCategory.RESULTS, ("attempt_id", "test_title", "is_accepted")
    ),
    NotificationKind.KEY_CORRECTED: KindDefinition(
        NotificationCategory.RESULTS, ("attempt_id", "test_title")
    ),
    NotificationKind.PRIZE_CREDITED: KindDefinition(
        NotificationCategory.WALLET, ("test_title", "amount_inr")
    ),
    NotificationKind.PAYMENT_REFUNDED: KindDefinition(
        NotificationCategory.WALLET, ("test_id", "test_title", "amount_inr", "method")
    ),
    NotificationKind.WITHDRAWAL_UPDATED: KindDefinition(
        NotificationCategory.WALLET, ("withdrawal_id", "amount_inr", "status")
    ),
    NotificationKind.SCHOLARSHIP_DECIDED: KindDefinition(
        NotificationCategory.SCHOLARSHIPS, ("offer_id", "institution", "status")
    ),
    NotificationKind.CONNECTION_REQUESTED: KindDefinition(NotificationCategory.CONNECTIONS),
    NotificationKind.CONNECTION_ACCEPTED: KindDefinition(NotificationCategory.CONNECTIONS),
    NotificationKind.POST_COMMENTED: KindDefinition(NotificationCategory.REPLIES, ("post_id",)),
    NotificationKind.QUESTION_ANSWERED: KindDefinition(NotificationCategory.REPLIES, ("question_id",)),
    NotificationKind.ANSWER_ACCEPTED: KindDefinition(NotificationCategory.REPLIES, ("question_id",)),
    NotificationKind.CONTENT_HIDDEN: KindDefinition(None, ("target_type", "target_id", "excerpt")),
}


def check_parameter_names(kind: NotificationKind, names: Iterable[str]) -> None:
    actual_names = sorted(set(names) - OPTIONAL_PARAMETER_NAMES)
    expected_names = sorted(KIND_DEFINITIONS[kind].parameter_names)
    if actual_names != expected_names:
        raise ValueError(f"kind={kind} requires parameters={expected_names}, not {actual_names}")
