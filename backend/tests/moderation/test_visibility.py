"""Blocks and hiding, on every surface of the feed, the forum and search."""

from operator import itemgetter

import pytest
from sqlalchemy import event

from tests.support.backend import read_error, read_json
from tests.support.community import (
    ask_question,
    create_answer,
    create_comment,
    create_post,
    list_ids,
    list_items,
    open_case,
)
from tests.support.connections import connect_users, insert_block
from tests.support.uploads import upload_image


@pytest.fixture
async def author(backend):
    return await backend.create_student(display_name="Projectile Fan")


async def create_saved_post(backend, viewer, author):
    await connect_users(backend, viewer, author)
    post = await create_post(author, kind="resource", imageId=(await upload_image(author))["id"])
    await viewer.put(f"/posts/{post['id']}/save")
    return post


async def check_post_surfaces(viewer, post):
    """Return whether each surface shows `post`."""
    path = f"/posts/{post['id']}"
    lists = [
        *[
            await list_ids(viewer, "/posts", filter=name)
            for name in ("for_you", "resources", "connections", "saved")
        ],
        await list_ids(viewer, "/posts", authorId=post["author"]["id"]),
        await list_ids(viewer, "/search/posts", q="projectile"),
    ]
    responses = [
        *[await viewer.get(url) for url in (path, f"{path}/comments", post["image"]["url"])],
        await viewer.put(f"{path}/like"),
        await viewer.post(f"{path}/comments", json={"text": "Hello"}),
    ]
    return {post["id"] in ids for ids in lists} | {response.status_code != 404 for response in responses}


async def check_question_surfaces(viewer, question):
    path = f"/forum/questions/{question['id']}"
    lists = [
        await list_ids(viewer, "/forum/questions"),
        await list_ids(viewer, "/forum/questions", authorId=question["author"]["id"]),
        await list_ids(viewer, "/search/questions", q="projectile"),
        await list_ids(viewer, "/search/similar-questions", q="projectile motion"),
    ]
    responses = [
        *[await viewer.get(url) for url in (path, f"{path}/answers")],
        await viewer.put(f"{path}/upvote"),
        await viewer.post(f"{path}/answers", json={"text": "Hello"}),
    ]
    return {question["id"] in ids for ids in lists} | {response.status_code != 404 for response in responses}


@pytest.mark.parametrize("is_viewer_blocker", [True, False])
async def test_block_hides_content_in_both_directions(backend, student, author, is_viewer_blocker):
    post, question = await create_saved_post(backend, student, author), await ask_question(author)
    bystander = await backend.create_student()
    other_post, other_question = await create_post(bystander), await ask_question(bystander)
    await create_comment(author, other_post)
    answer = await create_answer(author, other_question)
    assert await check_post_surfaces(student, post) | await check_question_surfaces(student, question) == {
        True
    }

    blocker, blocked = (student, author) if is_viewer_blocker else (author, student)
    assert (await blocker.post("/blocks", json={"userId": str(blocked.id)})).is_success

    assert await check_post_surfaces(student, post) | await check_question_surfaces(student, question) == {
        False
    }
    assert await list_ids(student, f"/posts/{other_post['id']}/comments") == []
    assert await list_ids(student, f"/forum/questions/{other_question['id']}/answers") == []
    assert read_error(await student.put(f"/forum/answers/{answer['id']}/upvote")) == (404, "not_found")
    assert await list_ids(student, "/search/people", q="projectile") == []
    assert await list_ids(bystander, "/search/people", q="projectile") == [str(author.id)]


async def test_hidden_post_is_gone_everywhere_until_restored(backend, student, editor, author):
    post = await create_saved_post(backend, student, author)
    case_path = await open_case(student, editor, "post", post["id"])

    await editor.post(f"{case_path}/hide")
    assert await check_post_surfaces(student, post) == {False}

    await editor.post(f"{case_path}/restore")
    assert await check_post_surfaces(student, post) == {True}


async def test_hidden_question_is_gone_everywhere(student, editor, author):
    question = await ask_question(author)

    await editor.post(f"{await open_case(student, editor, 'question', question['id'])}/hide")

    assert await check_question_surfaces(student, question) == {False}


async def test_hidden_replies_leave_their_lists_counts_and_search(student, editor, author):
    post, question = await create_post(student), await ask_question(student)
    comment, answer = (
        await create_comment(author, post),
        await create_answer(author, question, "Buy my course"),
    )
    await student.put(f"/forum/answers/{answer['id']}/acceptance")

    for target_type, target in (("comment", comment), ("answer", answer)):
        await editor.post(f"{await open_case(student, editor, target_type, target['id'])}/hide")

    assert await list_ids(student, f"/posts/{post['id']}/comments") == []
    assert await list_ids(student, f"/forum/questions/{question['id']}/answers") == []
    assert await list_ids(student, "/search/questions", q="course") == []
    assert read_json(await student.get(f"/posts/{post['id']}"))["commentCount"] == 0
    assert read_json(await student.get(f"/forum/questions/{question['id']}"))["answerCount"] == 0


@pytest.mark.parametrize("is_viewer_blocker", [True, False])
async def test_comment_count_omits_comments_across_a_block(backend, student, author, is_viewer_blocker):
    bystander = await backend.create_student()
    post = await create_post(bystander)
    for commenter in (author, author, bystander):
        await create_comment(commenter, post)

    await insert_block(backend, *((student, author) if is_viewer_blocker else (author, student)))

    assert [item["commentCount"] for item in await list_items(student, "/posts")] == [1]
    assert [item["commentCount"] for item in await list_items(bystander, "/posts")] == [3]


async def test_answer_summary_omits_answers_across_a_block(backend, student):
    asker, expert = await backend.create_student(), await backend.create_staff("expert")
    question = await ask_question(asker)
    await create_answer(asker, question)
    await asker.put(f"/forum/answers/{(await create_answer(expert, question))['id']}/acceptance")

    await insert_block(backend, student, expert)

    get_summary = itemgetter("answerCount", "hasExpertAnswer", "isSolved")
    assert list(map(get_summary, await list_items(student, "/forum/questions"))) == [(1, False, False)]
    assert list(map(get_summary, await list_items(asker, "/forum/questions"))) == [(2, True, True)]


async def test_answers_across_a_block_add_no_statement_per_question(app, backend, student, author):
    await insert_block(backend, student, author)
    for _ in range(3):
        await create_answer(author, await ask_question(await backend.create_student()))
    engine = app.state.runtime.engine.sync_engine

    async def count_summary_statements(limit):
        statements = []

        def record_statement(statement, **_):
            statements.append(statement)

        event.listen(engine, "before_cursor_execute", record_statement, named=True)
        questions = await list_items(student, "/forum/questions", limit=limit)
        event.remove(engine, "before_cursor_execute", record_statement)
        assert [question["answerCount"] for question in questions] == [0] * limit
        return sum("forum_answers" in statement for statement in statements)

    assert await count_summary_statements(limit=3) == await count_summary_statements(limit=1)


async def test_answer_across_a_block_does_not_prevent_deleting_the_question(backend, student, author):
    question = await ask_question(student)
    await create_answer(author, question)

    await insert_block(backend, student, author)

    assert (await student.delete(f"/forum/questions/{question['id']}")).status_code == 204


async def test_block_outlasts_the_blocked_account(backend, student, author):
    post = await create_post(student)
    await create_comment(author, post)
    await insert_block(backend, student, author)

    assert (await author.delete("/me")).is_success

    assert await list_ids(student, f"/posts/{post['id']}/comments") == []
