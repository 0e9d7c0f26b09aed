"""Builders for posts, forum questions and reports, through the API."""

from tests.support.backend import read_json


async def create_post(author, text="A note on projectile motion", **fields):
    return read_json(await author.post("/posts", json={"text": text, **fields}))


async def create_curated_post(editor, text="A tip from the editors", **fields):
    body = {"text": text, "exam": "JEE", "language": "en", **fields}
    return read_json(await editor.post("/staff/curated-posts", json=body))


async def create_comment(author, post, text="Thank you"):
    return read_json(await author.post(f"/posts/{post['id']}/comments", json={"text": text}))


async def ask_question(author, title="Why is projectile motion parabolic?", **fields):
    body = {"title": title, "subject": "Physics", **fields}
    return read_json(await author.post("/forum/questions", json=body))


async def create_answer(author, question, text="The acceleration is constant.", **fields):
    path = f"/forum/questions/{question['id']}/answers"
    return read_json(await author.post(path, json={"text": text, **fields}))


async def list_items(user, path, **parameters):
    return read_json(await user.get(path, params=parameters))["items"]


async def list_ids(user, path, **parameters):
    return collect_ids(await list_items(user, path, **parameters))


async def list_paged_ids(user, path, *, after_page=None, **parameters):
    """Follow every cursor, and await `after_page()` between requests."""
    ids = []
    while True:
        page = read_json(await user.get(path, params=parameters))
        ids += collect_ids(page["items"])
        if not page["nextCursor"]:
            return ids
        parameters["cursor"] = page["nextCursor"]
        if after_page:
            await after_page()


def collect_ids(items):
    return [item["id"] for item in items]


async def post_report(reporter, target_type, target_id, **fields):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": "spam", **fields}
    if target_type == "message":
        body["targetId"] = target_id
    return await reporter.post("/abuse-reports", json=body)


async def open_case(reporter, editor, target_type, target_id):
    """Report a target and return the path of its case."""
    assert (await post_report(reporter, target_type, target_id)).status_code == 204
    [case_id] = await list_ids(editor, "/staff/moderation-cases", targetType=target_type)
    return f"/staff/moderation-cases/{case_id}"
