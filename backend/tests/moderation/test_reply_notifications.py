"""A notification does not outlast the reply, post or question that it opens."""

from datetime import timedelta

import pytest

from tests.support.community import ask_question, create_answer, create_comment, create_post, open_case
from tests.support.notifications import list_notification_kinds, list_notifications

COLLECTION_PATHS = {"post": "/posts", "comment": "/comments", "answer": "/forum/answers"}


@pytest.fixture
def hide_content(backend, editor):
    async def hide(_author, target_type, target):
        case_path = await open_case(await backend.create_student(), editor, target_type, target["id"])
        assert (await editor.post(f"{case_path}/hide")).is_success

    return hide


async def delete_content(author, target_type, target):
    assert (await author.delete(f"{COLLECTION_PATHS[target_type]}/{target['id']}")).is_success


@pytest.fixture(params=["hidden", "deleted"])
def remove_content(request, hide_content):
    return hide_content if request.param == "hidden" else delete_content


@pytest.fixture
async def replier(backend):
    return await backend.create_student()


async def list_reply_notifications(user):
    return [item for item in await list_notifications(user) if item["kind"] != "content_hidden"]


async def create_accepted_answer(asker, replier, question):
    answer = await create_answer(replier, question)
    assert (await asker.put(f"/forum/answers/{answer['id']}/acceptance")).is_success
    return answer


async def test_removed_comment_retracts_only_its_own_notification(backend, student, replier, remove_content):
    post = await create_post(student)
    removed_comment = await create_comment(replier, post)
    backend.clock.time += timedelta(seconds=1)
    kept_comment = await create_comment(replier, post)

    await remove_content(replier, "comment", removed_comment)

    assert [item["createdAt"] for item in await list_reply_notifications(student)] == [
        kept_comment["createdAt"]
    ]


async def test_removed_post_retracts_the_notifications_of_its_comments(student, replier, remove_content):
    removed_post, kept_post = await create_post(student), await create_post(student)
    for post in (removed_post, kept_post):
        await create_comment(replier, post)

    await remove_content(student, "post", removed_post)

    assert [item["parameters"]["postId"] for item in await list_reply_notifications(student)] == [
        kept_post["id"]
    ]


async def test_removed_answer_retracts_the_notifications_of_both_users(student, replier, remove_content):
    answer = await create_accepted_answer(student, replier, await ask_question(student))

    await remove_content(replier, "answer", answer)

    assert await list_reply_notifications(student) == await list_reply_notifications(replier) == []


async def test_hidden_question_retracts_the_notifications_of_both_users(student, replier, hide_content):
    question = await ask_question(student)
    await create_accepted_answer(student, replier, question)

    await hide_content(student, "question", question)

    assert await list_reply_notifications(student) == await list_reply_notifications(replier) == []


async def test_accepting_another_answer_retracts_the_first_acceptance(backend, student, replier):
    question, second_replier = await ask_question(student), await backend.create_student()
    await create_accepted_answer(student, replier, question)

    await create_accepted_answer(student, second_replier, question)

    assert await list_notification_kinds(replier) == []
    assert await list_notification_kinds(second_replier) == ["answer_accepted"]
