from datetime import timedelta

import pytest
from sqlalchemy import select

from kasauti.chat.models import ChatMessage
from kasauti.feed.models import Post
from kasauti.moderation.cases import get_case
from kasauti.moderation.jobs import CASE_RETENTION
from kasauti.moderation.models import AbuseReport, ModerationCase
from kasauti.moderation.snapshots import capture_target
from kasauti.uploads.models import Upload
from tests.support.chat import create_chat, store_message
from tests.support.community import create_post, open_case, post_report
from tests.support.uploads import upload_image


@pytest.fixture
async def case_path(student, editor, offender):
    image_id = (await upload_image(offender))["id"]
    post = await create_post(offender, "Rude text", imageId=image_id, linkUrl="https://example.com")
    return await open_case(student, editor, "post", post["id"])


async def advance_by(backend, duration):
    await backend.advance_to(backend.clock.now() + duration)


async def count_cases(backend):
    return len(await backend.fetch_all(select(ModerationCase)))


@pytest.mark.parametrize("decision", ["hide", "dismiss"])
async def test_decided_case_expires_with_its_reports(backend, editor, case_path, decision):
    await editor.post(f"{case_path}/{decision}")

    await advance_by(backend, CASE_RETENTION - timedelta(seconds=1))
    assert await count_cases(backend) == 1

    await advance_by(backend, timedelta(seconds=1))
    assert await count_cases(backend) == 0
    assert await backend.fetch_all(select(AbuseReport)) == []


@pytest.mark.usefixtures("case_path")
async def test_open_case_outlasts_the_retention_and_the_account(backend, offender):
    assert (await offender.delete("/me")).is_success

    await advance_by(backend, CASE_RETENTION)

    assert await count_cases(backend) == 1


@pytest.mark.parametrize(("decision", "expected_count"), [("hide", 1), ("dismiss", 0)])
async def test_account_deletion_expires_only_a_dismissed_case(
    backend, editor, offender, case_path, decision, expected_count
):
    await editor.post(f"{case_path}/{decision}")

    await offender.delete("/me")
    await backend.run_jobs()

    assert await count_cases(backend) == expected_count


async def test_expiry_erases_a_hidden_post_and_its_image(backend, editor, case_path):
    await editor.post(f"{case_path}/hide")

    await advance_by(backend, CASE_RETENTION)

    [post] = await backend.fetch_all(select(Post))
    assert (post.text, post.body, post.link_url) == ("", [], None)
    assert await backend.fetch_all(select(Upload)) == []


async def test_expiry_keeps_a_restored_post(backend, editor, case_path):
    await editor.post(f"{case_path}/hide")
    await editor.post(f"{case_path}/restore")

    await advance_by(backend, CASE_RETENTION)

    assert await backend.fetch_all(select(Post.text)) == ["Rude text"]


async def test_expiry_erases_only_the_hidden_message(backend, student, editor, offender):
    chat_id = await create_chat(backend, student, offender)
    await store_message(backend, offender, chat_id, "Hello")
    message = await store_message(backend, offender, chat_id, "Rude text")
    await editor.post(f"{await open_case(student, editor, 'message', message.id)}/hide")

    await advance_by(backend, CASE_RETENTION)

    assert await backend.fetch_all(select(ChatMessage.text).order_by(ChatMessage.id)) == ["Hello", None]


async def test_expiry_keeps_a_restored_message(backend, student, editor, offender):
    message = await store_message(backend, offender, await create_chat(backend, student, offender), "Hello")
    case_path = await open_case(student, editor, "message", message.id)
    await editor.post(f"{case_path}/hide")
    await editor.post(f"{case_path}/restore")

    await advance_by(backend, CASE_RETENTION)

    assert await backend.fetch_all(select(ChatMessage.text)) == ["Hello"]


async def test_hiding_again_restarts_the_retention(backend, editor, case_path):
    await editor.post(f"{case_path}/hide")
    await editor.post(f"{case_path}/restore")
    await advance_by(backend, timedelta(hours=1))
    await editor.post(f"{case_path}/hide")

    await advance_by(backend, CASE_RETENTION - timedelta(seconds=1))

    assert await backend.fetch_all(select(Post.text)) == ["Rude text"]


async def test_expiry_keeps_an_image_that_a_visible_post_also_uses(backend, editor, offender, case_path):
    [image_id] = await backend.fetch_all(select(Upload.id))
    await create_post(offender, "Polite text", imageId=str(image_id))
    await editor.post(f"{case_path}/hide")

    await advance_by(backend, CASE_RETENTION)

    assert await backend.fetch_all(select(Post.text).order_by(Post.number)) == ["", "Polite text"]
    assert await backend.fetch_all(select(Upload.id)) == [image_id]


async def test_expiry_skips_a_case_that_an_editor_is_restoring(backend, editor, case_path):
    await editor.post(f"{case_path}/hide")
    [case_id] = await backend.fetch_all(select(ModerationCase.id))

    async with backend.begin_transaction() as session:
        await get_case(session, case_id, is_locked=True)
        await advance_by(backend, CASE_RETENTION)

    assert await backend.fetch_all(select(Post.text)) == ["Rude text"]


async def test_report_that_races_with_hiding_leaves_the_case_hidden(backend, editor, case_path, monkeypatch):
    """An open case could be dismissed, and its hidden target would then be neither restored nor erased."""

    async def capture_then_hide(*arguments):
        target = await capture_target(*arguments)
        await editor.post(f"{case_path}/hide")
        return target

    monkeypatch.setattr("kasauti.moderation.cases.capture_target", capture_then_hide)
    [post_id] = await backend.fetch_all(select(Post.id))

    assert (await post_report(await backend.create_student(), "post", post_id)).is_success

    assert await backend.fetch_all(select(ModerationCase.status)) == ["hidden"]
