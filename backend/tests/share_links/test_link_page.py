from uuid import uuid4

import pytest

from tests.support.community import create_post


@pytest.mark.parametrize("collection", ["posts", "questions", "tests"])
async def test_page_links_to_the_app_without_a_token(backend, collection):
    path = f"{collection}/{uuid4()}"

    response = await backend.client.get(f"/links/{path}")

    assert response.headers["content-type"] == "text/html; charset=utf-8"
    assert f'href="kasauti://{path}"' in response.text


async def test_page_of_an_existing_post_equals_that_of_a_missing_one(backend, student):
    post_ids = [(await create_post(student))["id"], str(uuid4())]

    pages = [(await backend.client.get(f"/links/posts/{post_id}")).text for post_id in post_ids]

    assert pages[0].replace(*post_ids) == pages[1]


@pytest.mark.parametrize("path", [f"wallet/{'0' * 32}", "posts/not-an-id"])
async def test_other_paths_are_refused(backend, path):
    assert (await backend.client.get(f"/links/{path}")).status_code == 422
