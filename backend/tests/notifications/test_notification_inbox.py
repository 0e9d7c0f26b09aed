from decimal import Decimal
from uuid import uuid4

import pytest
from sqlalchemy import literal, select

from kasauti.accounts.models import User
from kasauti.notifications.kinds import (
    KIND_DEFINITIONS,
    OPTIONAL_PARAMETER_NAMES,
    NotificationKind,
    NotificationParameters,
)
from kasauti.notifications.service import notify_user, notify_users
from tests.support.backend import read_json
from tests.support.notifications import list_notification_kinds, list_notifications

PRIZE_PARAMETERS = {"test_title": "Full Syllabus Test 7", "amount_inr": 500}


async def send_notification(
    backend, user, kind=NotificationKind.PRIZE_CREDITED, parameters=PRIZE_PARAMETERS, **options
):
    async with backend.begin_transaction() as session:
        await notify_user(session, user.id, kind, parameters, backend.clock.now(), **options)


async def count_unread(user):
    return read_json(await user.get("/notifications/unread-count"))["unreadCount"]


def test_every_kind_has_a_definition_with_typed_parameters():
    assert set(KIND_DEFINITIONS) == set(NotificationKind)
    names = {name for definition in KIND_DEFINITIONS.values() for name in definition.parameter_names}
    assert names | OPTIONAL_PARAMETER_NAMES == set(NotificationParameters.model_fields)


async def test_inbox_returns_kind_and_parameters_to_the_recipient_only(backend, student):
    await send_notification(backend, student)

    [notification] = await list_notifications(student)
    assert notification["kind"] == "prize_credited"
    assert (
        notification["parameters"].items() >= {"testTitle": "Full Syllabus Test 7", "amountInr": 500}.items()
    )
    assert await list_notifications(await backend.create_student()) == []


async def test_missing_parameter_is_rejected(backend, student):
    with pytest.raises(ValueError, match="requires parameters"):
        await send_notification(backend, student, parameters={"amount_inr": 500})


async def test_muted_category_creates_no_notification(backend):
    student = await backend.create_student(muted_notification_categories=["wallet"])

    await send_notification(backend, student)
    await send_notification(backend, student, NotificationKind.POST_COMMENTED, {"post_id": uuid4()})

    assert await list_notification_kinds(student) == ["post_commented"]


async def test_own_action_creates_no_notification(backend, student):
    await send_notification(
        backend, student, NotificationKind.POST_COMMENTED, {"post_id": uuid4()}, actor_id=student.id
    )

    assert await list_notifications(student) == []


async def test_set_based_notification_skips_muted_users(backend, student):
    muted_student = await backend.create_student(muted_notification_categories=["results"])
    recipients = select(
        User.id.label("user_id"),
        User.id.label("attempt_id"),
        literal("Test 7").label("test_title"),
        literal(Decimal("92.50")).label("percentile"),
    )

    async with backend.begin_transaction() as session:
        await notify_users(session, recipients, NotificationKind.RESULT_PUBLISHED, backend.clock.now())

    [notification] = await list_notifications(student)
    assert notification["parameters"].items() >= {"attemptId": str(student.id), "percentile": 92.5}.items()
    assert await list_notifications(muted_student) == []


async def test_marking_a_range_read_leaves_newer_and_foreign_notifications_unread(backend, student):
    other = await backend.create_student()
    for user in (other, student, student, student):
        await send_notification(backend, user)
    _newest, middle, _oldest = await list_notifications(student)

    await student.post("/notifications/read", json={"lastId": middle["id"]})

    assert (await count_unread(student), await count_unread(other)) == (1, 1)
