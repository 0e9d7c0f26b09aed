import asyncio

from sqlalchemy import select

from kasauti.accounts.models import AuditEntry
from kasauti.moderation.cases import REPORT_RATE_LIMIT
from tests.support.backend import read_error, read_json
from tests.support.chat import create_chat, list_messages, store_message
from tests.support.community import (
    ask_question,
    create_answer,
    create_post,
    list_ids,
    list_items,
    open_case,
    post_report,
)
from tests.support.uploads import upload_image


async def test_concurrent_reports_make_one_case_with_one_report_per_user(backend, student, editor, offender):
    post = await create_post(offender)
    reporters = [student, student, await backend.create_student()]

    await asyncio.gather(*(post_report(reporter, "post", post["id"]) for reporter in reporters))

    [case] = await list_items(editor, "/staff/moderation-cases")
    assert case["reportCount"] == 2
    assert read_json(await editor.get("/staff/moderation-cases/count")) == {"count": 1}


async def test_case_keeps_content_image_and_context_after_deletion(student, editor, offender):
    question = await ask_question(student)
    answer = await create_answer(
        offender, question, "Rude text", imageId=(await upload_image(offender))["id"]
    )
    case_path = await open_case(student, editor, "answer", answer["id"])

    await offender.delete(f"/forum/answers/{answer['id']}")

    case = read_json(await editor.get(case_path))
    assert case["snapshot"]["excerpt"] == "Rude text"
    assert [entry["text"] for entry in case["snapshot"]["context"]] == [question["title"]]
    assert (await editor.get(case["imageUrl"])).status_code == 200


async def test_only_the_recipient_reports_a_message_and_hiding_removes_its_text(
    backend, student, editor, offender
):
    chat_id = await create_chat(backend, student, offender)
    await store_message(backend, student, chat_id, "Earlier")
    message = await store_message(backend, offender, chat_id, "Rude text")
    assert read_error(await post_report(await backend.create_student(), "message", message.id))[0] == 404
    case_path = await open_case(student, editor, "message", message.id)

    await editor.post(f"{case_path}/hide")

    context = read_json(await editor.get(case_path))["snapshot"]["context"]
    assert [entry["text"] for entry in context] == ["Earlier"]
    assert {item["text"] for item in await list_messages(student, chat_id)} == {"Earlier", None}


async def test_hiding_a_profile_replaces_its_name_until_restored(student, editor, offender):
    case_path = await open_case(student, editor, "profile", offender.id)

    await editor.post(f"{case_path}/hide")
    assert read_json(await offender.get("/me"))["displayName"].startswith("Student ")

    await editor.post(f"{case_path}/restore")
    assert read_json(await offender.get("/me"))["displayName"] == "Rude Name"


async def test_dismissed_case_reopens_only_for_a_new_reporter(backend, student, editor, offender):
    post = await create_post(offender)
    case_path = await open_case(student, editor, "post", post["id"])
    await editor.post(f"{case_path}/dismiss")

    await post_report(student, "post", post["id"])
    assert read_json(await editor.get(case_path))["status"] == "dismissed"

    await post_report(await backend.create_student(), "post", post["id"])
    assert read_json(await editor.get(case_path))["status"] == "open"


async def test_decisions_are_audited_and_need_the_right_status(backend, student, editor, offender):
    post = await create_post(offender)
    case_path = await open_case(student, editor, "post", post["id"])

    assert read_error(await editor.post(f"{case_path}/restore")) == (409, "invalid_case_status")
    await editor.post(f"{case_path}/hide")
    await editor.post(f"{case_path}/restore")
    await editor.put(f"/staff/suspensions/{offender.id}", json={"reason": "Spam"})

    entries = await backend.fetch_all(select(AuditEntry).order_by(AuditEntry.id))
    assert [entry.action for entry in entries] == [
        "hide_reported_content",
        "restore_hidden_content",
        "suspend_user",
    ]
    assert (entries[0].details["targetId"], entries[2].details["reason"]) == (post["id"], "Spam")


async def test_suspension_blocks_posting_but_not_wallet_or_tests(editor, offender):
    path = f"/staff/suspensions/{offender.id}"
    await editor.put(path, json={"reason": "Spam"})

    assert read_error(await offender.post("/posts", json={"text": "Hi"})) == (403, "account_suspended")
    assert [(await offender.get(url)).status_code for url in ("/wallet", "/tests", "/posts")] == [200] * 3
    assert [item["reason"] for item in await list_items(editor, "/staff/suspensions")] == ["Spam"]

    await editor.delete(path)
    assert (await create_post(offender))["id"]
    assert await list_ids(editor, "/staff/suspensions") == []


async def test_only_an_editor_suspends_and_never_staff(backend, editor, offender):
    expert = await backend.create_staff("expert")
    body = {"reason": "Spam"}

    assert read_error(await expert.put(f"/staff/suspensions/{offender.id}", json=body))[0] == 403
    response = await editor.put(f"/staff/suspensions/{expert.id}", json=body)
    assert read_error(response) == (409, "staff_not_suspendable")


async def test_own_content_cannot_be_reported(student):
    post = await create_post(student)

    assert read_error(await post_report(student, "post", post["id"])) == (409, "own_contribution")


async def test_reporting_is_rate_limited(student, offender):
    for _ in range(REPORT_RATE_LIMIT.max_count):
        await post_report(student, "profile", offender.id)

    assert read_error(await post_report(student, "profile", offender.id)) == (429, "rate_limit_exceeded")


async def test_reopened_case_has_a_new_image_url(student, editor, offender):
    images = [{"imageId": (await upload_image(offender))["id"]} for _ in range(2)]
    answer = await create_answer(offender, await ask_question(student), **images[0])
    case_path = await open_case(student, editor, "answer", answer["id"])
    first_url = read_json(await editor.get(case_path))["imageUrl"]
    await editor.post(f"{case_path}/dismiss")

    await offender.put(f"/forum/answers/{answer['id']}", json={"text": "Edited", **images[1]})
    await post_report(student, "answer", answer["id"])

    assert read_json(await editor.get(case_path))["imageUrl"] != first_url


async def test_case_shows_an_edit_made_after_the_report(student, editor, offender):
    answer = await create_answer(offender, await ask_question(student), "Mild text")
    case_path = await open_case(student, editor, "answer", answer["id"])
    assert read_json(await editor.get(case_path))["currentVersion"] is None

    await offender.put(f"/forum/answers/{answer['id']}", json={"text": "Rude text"})

    case = read_json(await editor.get(case_path))
    assert (case["snapshot"]["excerpt"], case["currentVersion"]["excerpt"]) == ("Mild text", "Rude text")
