import pytest
from sqlalchemy import select

from kasauti.moderation.hiding import NOTIFIED_EXCERPT_LENGTH
from kasauti.moderation.jobs import CASE_RETENTION
from kasauti.notifications.kinds import NotificationCategory
from kasauti.notifications.models import Notification
from tests.support.chat import create_chat, store_message
from tests.support.community import ask_question, create_answer, create_comment, create_post, open_case
from tests.support.notifications import list_notification_kinds, list_notifications

TEXT = "Buy my answer key"


@pytest.fixture
def hide_target(student, editor):
    async def hide(target_type, target_id):
        case_path = await open_case(student, editor, target_type, target_id)
        assert (await editor.post(f"{case_path}/hide")).is_success
        return case_path

    return hide


async def create_target(backend, reporter, author, target_type):
    """Return the id of a new target with `TEXT`."""
    match target_type:
        case "post":
            return (await create_post(author, TEXT))["id"]
        case "comment":
            return (await create_comment(author, await create_post(reporter), TEXT))["id"]
        case "question":
            return (await ask_question(author, TEXT))["id"]
        case "answer":
            return (await create_answer(author, await ask_question(reporter), TEXT))["id"]
        case "message":
            return (
                await store_message(backend, author, await create_chat(backend, reporter, author), TEXT)
            ).id


async def list_hiding_notifications(user):
    return [item for item in await list_notifications(user) if item["kind"] == "content_hidden"]


async def list_excerpts(user):
    return [item["parameters"]["excerpt"] for item in await list_hiding_notifications(user)]


@pytest.mark.parametrize("target_type", ["post", "comment", "question", "answer", "message"])
async def test_author_notification_holds_only_the_hidden_content(
    backend, student, offender, hide_target, target_type
):
    target_id = await create_target(backend, student, offender, target_type)

    await hide_target(target_type, target_id)

    [notification] = await list_hiding_notifications(offender)
    parameters = {name: value for name, value in notification["parameters"].items() if value is not None}
    assert parameters == {"targetType": target_type, "targetId": str(target_id), "excerpt": TEXT}
    assert notification["actor"] is None


async def test_user_is_notified_when_their_name_is_replaced(offender, hide_target):
    await hide_target("profile", offender.id)

    assert await list_excerpts(offender) == ["Rude Name"]


async def test_long_text_is_truncated(offender, hide_target):
    await hide_target("post", (await create_post(offender, "a" * 500))["id"])

    assert await list_excerpts(offender) == ["a" * NOTIFIED_EXCERPT_LENGTH + "…"]


async def test_notification_cannot_be_muted(offender, hide_target):
    changes = {"mutedNotificationCategories": list(NotificationCategory)}
    assert (await offender.patch("/me", json=changes)).is_success

    await hide_target("post", (await create_post(offender))["id"])

    assert await list_notification_kinds(offender) == ["content_hidden"]


async def test_author_who_deleted_the_target_is_not_notified(student, editor, offender):
    post = await create_post(offender)
    case_path = await open_case(student, editor, "post", post["id"])
    await offender.delete(f"/posts/{post['id']}")

    assert (await editor.post(f"{case_path}/hide")).is_success

    assert await list_notifications(offender) == []


async def test_restoring_retracts_only_the_notification_of_that_target(editor, offender, hide_target):
    await hide_target("post", (await create_post(offender, "Still hidden"))["id"])
    case_path = await hide_target("post", (await create_post(offender, "Restored"))["id"])

    await editor.post(f"{case_path}/restore")

    assert await list_excerpts(offender) == ["Still hidden"]


async def test_expiry_erases_the_excerpt(backend, offender, hide_target):
    await hide_target("post", (await create_post(offender))["id"])

    await backend.advance_to(backend.clock.now() + CASE_RETENTION)

    assert await backend.fetch_all(select(Notification)) == []
