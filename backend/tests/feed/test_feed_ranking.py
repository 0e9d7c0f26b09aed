from datetime import timedelta

import pytest

from kasauti.core.pagination import encode_cursor
from tests.support.backend import read_error
from tests.support.community import collect_ids, create_curated_post, create_post, list_ids, list_paged_ids
from tests.support.connections import connect_users


async def test_feed_orders_by_exam_then_language(backend, student):
    audiences = [("JEE", "en"), ("JEE", "hi"), ("NEET", "en"), ("UPSC", "hi")]
    posts = []
    for exam, language in audiences:
        posts.append(await create_post(await backend.create_student(target_exam=exam, language=language)))
        backend.clock.time += timedelta(days=2)

    assert await list_ids(student, "/posts") == collect_ids(posts)


async def test_interest_outranks_recency_for_one_day(backend, student):
    author = await backend.create_student()
    old_interest = await create_post(author, subject="Physics")
    backend.clock.time += timedelta(hours=20)
    recent_interest = await create_post(author, subject="Physics")
    backend.clock.time += timedelta(hours=5)
    newest = await create_post(author, subject="Chemistry")

    assert await list_ids(student, "/posts") == collect_ids([recent_interest, newest, old_interest])


async def test_own_new_post_is_first(backend, student):
    other_post = await create_post(await backend.create_student(), subject="Physics")
    own_post = await create_post(student, "आज का अभ्यास पूरा हुआ")

    assert own_post["language"] == "hi"
    assert await list_ids(student, "/posts") == collect_ids([own_post, other_post])


@pytest.mark.parametrize("feed_filter", ["for_you", "resources", "connections"])
async def test_posts_arriving_during_paging_cause_no_repeat_or_gap(backend, student, feed_filter):
    authors = [
        await backend.create_student(target_exam=exam, language=language)
        for exam, language in [("JEE", "en"), ("JEE", "hi"), ("NEET", "en")]
    ]
    for author in authors:
        await connect_users(backend, student, author)

    async def add_posts():
        for author in [*authors, student]:
            await create_post(author, kind="resource", subject="Physics")
            await create_post(author, kind="resource")

    await add_posts()
    backend.clock.time += timedelta(hours=24)
    await add_posts()
    expected_ids = await list_ids(student, "/posts", filter=feed_filter, limit=100)

    paged_ids = await list_paged_ids(student, "/posts", after_page=add_posts, filter=feed_filter, limit=3)

    assert len(expected_ids) >= 12
    assert paged_ids == expected_ids


async def test_filters_select_resources_connections_saved_and_author(backend, student):
    friend, stranger = await backend.create_student(), await backend.create_student()
    await connect_users(backend, friend, student)
    friend_post = await create_post(friend)
    resource = await create_post(stranger, kind="resource", linkUrl="https://ncert.nic.in/textbook.php")
    curated = await create_curated_post(await backend.create_staff("editor"))
    await student.put(f"/posts/{curated['id']}/save")

    assert await list_ids(student, "/posts", filter="resources") == [resource["id"]]
    assert await list_ids(student, "/posts", filter="connections") == [friend_post["id"]]
    assert await list_ids(student, "/posts", filter="saved") == [curated["id"]]
    assert await list_ids(student, "/posts", authorId=str(stranger.id)) == [resource["id"]]


@pytest.mark.parametrize(
    "values", [[1], [9, "2027-01-01T00:00:00Z", 1, 1], [3, "0001-01-01T00:00:00Z", 1, 1]]
)
async def test_malformed_cursor_is_refused(student, values):
    response = await student.get("/posts", params={"cursor": encode_cursor(values)})

    assert read_error(response) == (422, "invalid_request")
