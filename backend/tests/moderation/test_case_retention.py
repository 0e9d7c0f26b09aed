from datetime import timedelta

import pytest
from sqlalchemy import select

from kasauti.chat.models import ChatMessage
from kasauti.feed.models import Post
from kasauti.moderation.jobs import CASE_RETENTION
from kasauti.moderation.models import AbuseReport, ModerationCase
from kasauti.uploads.models import Upload
from tests.support.chat import create_chat, store_message
from tests.support.community import create_post, open_case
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
