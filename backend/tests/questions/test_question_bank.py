import asyncio
from uuid import uuid4

import pytest

from tests.support.backend import read_error, read_json
from tests.support.exam_papers import create_draft_paper, create_scheduled_paper, fetch_frozen_questions
from tests.support.questions import build_question_body, create_question


async def post_question(user, **fields):
    return read_json(await user.post("/staff/questions", json=build_question_body(**fields)))


async def put_question(user, question, **fields):
    body = {"revision": question["revision"], "draft": build_question_body(**fields)}
    return await user.put(f"/staff/questions/{question['id']}", json=body)


async def post_review(user, question, decision="approved", **fields):
    body = {"revision": question["revision"], "decision": decision} | fields
    return await user.post(f"/staff/questions/{question['id']}/reviews", json=body)


async def post_preview(user, question_id=None, **fields):
    body = {"draft": build_question_body(**fields), "questionId": question_id}
    return read_json(await user.post("/staff/question-previews", json=body))


async def list_excerpts(user, **params):
    return [item["excerpt"] for item in read_json(await user.get("/staff/questions", params=params))["items"]]


async def test_new_question_awaits_a_second_expert(author, reviewer):
    question = await post_question(author)

    assert (question["status"], question["revision"], question["canReview"]) == ("in_review", 1, False)
    assert read_json(await reviewer.get(f"/staff/questions/{question['id']}"))["canReview"]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"text": " "}, "question"),
        ({"subject": ""}, "subject"),
        ({"options": ["1", "2", "3"]}, "option_d"),
        ({"correctIndex": None}, "answer"),
        ({"type": "numeric"}, "answer"),
        ({"type": "numeric", "numericMin": "3", "numericMax": "2"}, "answer"),
        ({"solution": r"$\frac{1}{$"}, "solution"),
        ({"text": f"![](upload:{uuid4()})"}, "question"),
        ({"source": {"hi": {"text": "बल", "options": ["1", "", "3", "4"]}}}, "option_b_hi"),
    ],
)
async def test_broken_question_is_refused_by_field(author, fields, expected_field):
    response = await author.post("/staff/questions", json=build_question_body(**fields))

    assert read_error(response) == (422, "invalid_question")
    assert list(response.json()["details"]["fields"]) == [expected_field]


async def test_excerpt_is_plain_text(author):
    assert (await post_question(author, text="**Find**\n$\\theta$"))["excerpt"] == "Find θ"


async def test_zero_is_a_numeric_key(author):
    draft = (await post_question(author, type="numeric", numericMin="0"))["draft"]

    assert (draft["numericMin"], draft["numericMax"], draft["correctIndex"]) == ("0", "0", None)


async def test_blank_hindi_option_shows_the_english_one(author):
    source = build_question_body()["source"] | {"hi": {"text": "बल", "options": ["जूल"]}}

    content = (await post_preview(author, source=source))["content"]

    assert content["hi"]["options"][1:] == content["en"]["options"][1:]
    assert content["hi"]["options"][0] != content["en"]["options"][0]


async def test_preview_renders_an_incomplete_question_with_its_problems(author):
    preview = await post_preview(author, text="Find $x^2$", options=["1", "1", "2"], topic="Cooking")

    assert preview["content"]["en"]["text"][0]["children"][1]["type"] == "formula"
    assert [issue["field"] for issue in preview["errors"]] == ["option_d"]
    assert [issue["field"] for issue in preview["warnings"]] == ["topic", "option_b"]


async def test_preview_warns_of_a_near_duplicate_other_than_itself(author):
    text = "A ball is thrown upwards with a speed of 20 m/s. How high does it rise above the ground?"
    question = await post_question(author, text=text)
    reworded = text.replace("upwards", "up")

    assert [item["id"] for item in (await post_preview(author, text=reworded))["duplicates"]] == [
        question["id"]
    ]
    assert (await post_preview(author, question["id"], text=reworded))["duplicates"] == []
    assert (await post_preview(author, text="Name a noble gas."))["duplicates"] == []


async def test_author_cannot_approve(author):
    assert read_error(await post_review(author, await post_question(author))) == (403, "self_review")


async def test_last_editor_cannot_approve(author, reviewer, editor):
    edited = read_json(await put_question(reviewer, await post_question(author), text="Edited"))

    assert read_error(await post_review(reviewer, edited)) == (403, "self_review")
    assert read_json(await post_review(editor, edited))["status"] == "approved"


async def test_requesting_changes_needs_a_comment(author, reviewer):
    question = await post_question(author)

    assert read_error(await post_review(reviewer, question, "changes_requested", comment=" "))[0] == 422
    reviewed = read_json(await post_review(reviewer, question, "changes_requested", comment="Check B"))
    assert (reviewed["status"], reviewed["reviews"][0]["comment"]) == ("changes_requested", "Check B")


async def test_editing_an_approved_question_sends_it_back_to_review(author, reviewer):
    approved = read_json(await post_review(reviewer, await post_question(author)))

    edited = read_json(await put_question(author, approved, correctIndex=2))

    assert (edited["status"], edited["revision"]) == ("in_review", 2)


@pytest.mark.parametrize(
    ("decision", "expected_status"), [("approved",) * 2, ("changes_requested", "in_review")]
)
async def test_saving_without_changes_adds_no_revision(author, reviewer, decision, expected_status):
    reviewed = read_json(await post_review(reviewer, await post_question(author), decision, comment="Seen"))

    saved = read_json(await put_question(author, reviewed))

    assert (saved["status"], saved["revision"]) == (expected_status, 1)


async def test_approval_of_a_stale_revision_is_refused(author, reviewer):
    question = await post_question(author)
    await put_question(author, question, correctIndex=3)

    assert read_error(await post_review(reviewer, question)) == (409, "stale_revision")


async def test_only_one_of_two_concurrent_edits_is_saved(author, reviewer):
    question = await post_question(author)

    responses = await asyncio.gather(
        put_question(author, question, text="First"), put_question(reviewer, question, text="Second")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_exam_of_a_saved_question_cannot_change(author):
    response = await put_question(author, await post_question(author), exam="NEET")

    assert read_error(response) == (422, "invalid_question")


async def test_revisions_keep_each_version_and_its_editor(author, reviewer):
    question = await post_question(author, text="First")
    await put_question(reviewer, question, text="Second")

    revisions = read_json(await author.get(f"/staff/questions/{question['id']}/revisions"))["items"]

    assert [(item["draft"]["source"]["en"]["text"], item["editor"]["displayName"]) for item in revisions] == [
        ("Second", "Reviewer"),
        ("First", "Author"),
    ]


async def test_edit_leaves_a_scheduled_paper_unchanged(backend, author):
    paper = await create_scheduled_paper(backend, questions=1)
    [frozen] = await fetch_frozen_questions(backend, paper)

    read_json(await put_question(author, {"id": frozen.question_id, "revision": 1}, text="Edited"))

    assert (await fetch_frozen_questions(backend, paper))[0].content == frozen.content


async def test_bulk_approval_skips_last_edits_and_requested_changes(backend, author, reviewer):
    questions = [
        {"status": "in_review"},
        {"status": "in_review", "last_editor_id": reviewer.id},
        {"status": "changes_requested"},
    ]
    paper = await create_draft_paper(backend, questions=questions, author=author)

    read_json(await reviewer.post(f"/staff/tests/{paper.id}/approve"))

    items = read_json(await reviewer.get(f"/staff/tests/{paper.id}/questions"))["items"]
    assert [item["status"] for item in items] == ["approved", "in_review", "changes_requested"]


@pytest.mark.parametrize(
    ("columns", "params"),
    [
        ({"exam": "NEET"}, {"exam": "NEET"}),
        ({"subject": "Chemistry"}, {"subject": "Chemistry"}),
        ({"topic": "Optics"}, {"topic": "Optics"}),
        ({"difficulty": "hard"}, {"difficulty": "hard"}),
        ({"type": "numeric"}, {"type": "numeric"}),
        ({"languages": ("en", "hi")}, {"language": "hi"}),
        ({"status": "in_review"}, {"status": "in_review"}),
        ({"status": "in_review"}, {"awaitsMyReview": True}),
    ],
)
async def test_filter_selects_matching_questions(backend, author, reviewer, columns, params):
    await create_question(backend, author, text="Other")
    await create_question(backend, author, text="Match", **columns)

    assert await list_excerpts(reviewer, **params) == ["Match"]


async def test_filter_by_author(author, reviewer):
    await post_question(author, text="Mine")
    await post_question(reviewer, text="Theirs")

    assert await list_excerpts(author, authorId=str(author.id)) == ["Mine"]


async def test_search_matches_words_hindi_and_numbers_literally(author):
    lens = await post_question(author, text="A convex Lens absorbs 5% of light")
    await post_question(author, source={"hi": {"text": "उत्तल दर्पण", "options": list("1234")}})

    assert await list_excerpts(author, search="lens convex") == [lens["excerpt"]]
    assert await list_excerpts(author, search="%") == [lens["excerpt"]]
    assert await list_excerpts(author, search=f"Q{lens['number']}") == [lens["excerpt"]]
    assert await list_excerpts(author, search="दर्पण") == ["उत्तल दर्पण"]


async def test_overview_counts_the_callers_work(backend, author, reviewer):
    await create_question(backend, author, status="changes_requested")
    await create_question(backend, author, status="in_review")
    await create_question(backend, reviewer, status="in_review")

    overview = read_json(await author.get("/staff/question-bank"))

    assert (overview["awaitingMyReviewCount"], overview["myChangesRequestedCount"]) == (1, 1)
    assert [user["displayName"] for user in overview["authors"]] == ["Author", "Reviewer"]
    assert read_json(await author.get("/staff/question-bank/review-count")) == {"count": 1}


async def test_only_the_author_or_an_editor_deletes(author, reviewer, editor):
    path = f"/staff/questions/{(await post_question(author))['id']}"

    assert read_error(await reviewer.delete(path)) == (403, "question_owner_required")
    assert (await editor.delete(path)).status_code == 204
    assert read_error(await author.get(path)) == (404, "not_found")


async def test_question_in_a_paper_cannot_be_deleted(backend, editor):
    [frozen] = await fetch_frozen_questions(backend, await create_scheduled_paper(backend, questions=1))

    assert read_error(await editor.delete(f"/staff/questions/{frozen.question_id}")) == (
        409,
        "question_in_use",
    )


async def test_preview_warns_of_hindi_options_in_another_order(author):
    source = {
        "en": {"text": "Find x.", "options": ["1", "2", "3", "4"]},
        "hi": {"text": "x ज्ञात कीजिए।", "options": ["2", "1", "3", "4"]},
    }

    warnings = (await post_preview(author, source=source))["warnings"]

    assert [warning["field"] for warning in warnings] == ["option_a_hi", "option_b_hi"]


async def test_numeric_key_longer_than_the_keypad_entry_is_refused(author):
    body = build_question_body(type="numeric", numericMin="1234567.123456")

    assert read_error(await author.post("/staff/questions", json=body)) == (422, "invalid_question")


async def test_short_search_word_matches_only_the_start_of_a_word(author):
    acid = await post_question(author, text="Find the pH of the acid")
    await post_question(author, text="Name the sulphur acid")
    force = await post_question(author, source={"hi": {"text": "बल ज्ञात कीजिए", "options": list("1234")}})

    assert await list_excerpts(author, search="बल") == [force["excerpt"]]
    assert await list_excerpts(author, search="ph acid") == [acid["excerpt"]]


@pytest.mark.parametrize("picture", ["![](https://example.com/graph.png)", '<img src="graph.png">'])
async def test_preview_warns_of_a_picture_that_is_not_uploaded(author, picture):
    warnings = (await post_preview(author, text=f"Read the graph. {picture}"))["warnings"]

    assert [warning["field"] for warning in warnings] == ["question"]
