import asyncio
from datetime import timedelta

import pytest

from kasauti.contributions.writing import POST_RATE_LIMIT
from kasauti.rich_text.nodes import iterate_nodes
from tests.support.backend import read_error, read_json
from tests.support.community import create_comment, create_curated_post, create_post, list_ids, list_items
from tests.support.connections import insert_block
from tests.support.notifications import list_notification_kinds
from tests.support.uploads import upload_image


async def fetch_post(user, post):
    return read_json(await user.get(f"/posts/{post['id']}"))


async def test_post_has_typeset_formula_and_image_that_others_can_read(backend, student):
    upload = await upload_image(student)
    post = await create_post(student, "Use $v^2 = u^2 + 2as$", imageId=upload["id"])
    reader = await backend.create_student()

    assert "formula" in [node["type"] for node in iterate_nodes(post["body"])]
    assert (await reader.get(post["image"]["url"])).headers["content-type"] == "image/webp"


async def test_script_unsafe_link_and_malformed_formula_stay_text(student):
    source = r"<script>alert(1)</script> [tap](javascript:alert(1)) $\frac{1}{$"
    post = await create_post(student, source)

    nodes = list(iterate_nodes(post["body"]))
    assert {node["type"] for node in nodes} == {"paragraph", "text"}
    assert not any("href" in node for node in nodes)
    assert post["excerpt"] == source


@pytest.mark.parametrize(
    "body",
    [
        {"text": "  "},
        {"text": "x" * 2001},
        {"text": "a\x00b", "subject": "\x00"},
        {"text": "Hello", "kind": "curated"},
        {"text": "Hello", "subject": "Biology"},
        {"linkUrl": "javascript:alert(1)"},
        {"linkUrl": "https://ncert.nic.in@example.com"},
    ],
)
async def test_invalid_post_is_refused(student, body):
    assert read_error(await student.post("/posts", json=body)) == (422, "invalid_request")


async def test_post_cannot_attach_the_upload_of_another_user(backend, student):
    upload = await upload_image(await backend.create_student())

    assert read_error(await student.post("/posts", json={"imageId": upload["id"]})) == (404, "not_found")


async def test_repeated_idempotency_key_creates_one_post(student):
    posts = await asyncio.gather(*(create_post(student, idempotencyKey="draft-1") for _ in range(3)))

    assert await list_ids(student, "/posts") == list({post["id"] for post in posts})


async def test_concurrent_likes_by_one_user_count_once(backend, student):
    post = await create_post(student)
    likers = [await backend.create_student() for _ in range(2)]
    path = f"/posts/{post['id']}/like"

    await asyncio.gather(*(liker.put(path) for liker in likers for _ in range(4)))
    assert (await fetch_post(student, post))["likeCount"] == 2

    await asyncio.gather(*(likers[0].delete(path) for _ in range(4)))
    seen_posts = [await fetch_post(liker, post) for liker in likers]
    assert [(seen["likeCount"], seen["isLiked"]) for seen in seen_posts] == [(1, False), (1, True)]


async def test_only_the_author_deletes_a_post(backend, student):
    post = await create_post(student)
    other = await backend.create_student()

    assert read_error(await other.delete(f"/posts/{post['id']}")) == (404, "not_found")
    assert (await student.delete(f"/posts/{post['id']}")).status_code == 204
    assert read_error(await other.get(f"/posts/{post['id']}")) == (404, "not_found")
    assert await list_ids(student, "/posts") == []


async def test_concurrent_comments_and_deletions_are_counted(backend, student):
    post = await create_post(student)
    commenter = await backend.create_student()
    comments = await asyncio.gather(*(create_comment(commenter, post) for _ in range(3)))
    assert (await fetch_post(student, post))["commentCount"] == 3

    await asyncio.gather(*(commenter.delete(f"/comments/{comment['id']}") for comment in comments[1:]))

    assert (await fetch_post(student, post))["commentCount"] == 1
    assert await list_ids(student, f"/posts/{post['id']}/comments") == [comments[0]["id"]]


async def test_comment_notifies_the_author_of_the_post(backend, student):
    await create_comment(await backend.create_student(), await create_post(student))

    assert await list_notification_kinds(student) == ["post_commented"]


async def test_posting_is_rate_limited_until_the_window_ends(backend, student):
    for _ in range(POST_RATE_LIMIT.max_count):
        await create_post(student)

    assert read_error(await student.post("/posts", json={"text": "More"})) == (429, "rate_limit_exceeded")
    backend.clock.time += POST_RATE_LIMIT.window + timedelta(seconds=1)
    assert (await create_post(student, "More"))["text"] == "More"


async def test_post_of_deleted_account_stays_without_a_name(backend, student):
    author = await backend.create_student(display_name="Arjun K.")
    await create_post(author)

    assert (await author.delete("/me")).is_success

    [post] = await list_items(student, "/posts")
    assert (post["author"]["displayName"], post["author"]["isDeleted"]) == (None, True)


async def test_curated_post_names_no_editor_and_survives_a_block(backend, student):
    editor = await backend.create_staff("editor")
    await create_curated_post(editor)
    await insert_block(backend, student, editor)

    [post] = await list_items(student, "/posts")
    assert (post["kind"], post["author"]) == ("curated", None)
    assert await list_ids(await backend.create_student(), "/posts", authorId=str(editor.id)) == []


async def test_another_editor_edits_a_curated_post_and_keeps_its_image(backend, student):
    editor, other_editor = await backend.create_staff("editor"), await backend.create_staff("editor")
    image_id = (await upload_image(editor))["id"]
    path = f"/staff/curated-posts/{(await create_curated_post(editor, imageId=image_id))['id']}"
    body = {"text": "नया सुझाव", "exam": "NEET", "language": "hi", "subject": "Biology", "imageId": image_id}

    post = read_json(await other_editor.put(path, json=body))

    edited_post = await fetch_post(student, post)
    assert (edited_post["text"], edited_post["image"]["id"]) == ("नया सुझाव", image_id)


async def test_curated_posts_are_filtered_by_audience(backend):
    editor = await backend.create_staff("editor")
    post = await create_curated_post(editor, exam="NEET", language="hi", subject="Biology")

    assert await list_ids(editor, "/staff/curated-posts", exam="NEET", subject="Biology") == [post["id"]]
    assert await list_ids(editor, "/staff/curated-posts", language="en") == []


async def test_only_an_editor_deletes_a_curated_post(backend, student):
    editor = await backend.create_staff("editor")
    path = f"/staff/curated-posts/{(await create_curated_post(editor))['id']}"

    assert read_error(await student.delete(path)) == (403, "role_required")
    await editor.delete(path)
    assert await list_ids(student, "/posts") == []


async def test_user_without_onboarding_posts_and_reads_the_feed(backend):
    author, reader = [await backend.create_student(target_exam=None, display_name=None) for _ in range(2)]

    post = await create_post(author, kind="post")

    assert await list_ids(reader, "/posts") == [post["id"]]
