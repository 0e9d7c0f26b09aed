import asyncio

import pytest

from tests.support.backend import read_error, read_json
from tests.support.community import (
    ask_question,
    collect_ids,
    create_answer,
    list_ids,
    list_items,
    list_paged_ids,
)
from tests.support.notifications import list_notification_kinds
from tests.support.uploads import upload_image


@pytest.fixture
async def question(student):
    return await ask_question(student)


@pytest.fixture
async def answerer(backend):
    return await backend.create_student()


async def fetch_question(user, question):
    return read_json(await user.get(f"/forum/questions/{question['id']}"))


async def test_list_filters_by_exam_and_subject_and_sorts(backend, student, answerer):
    top, answered = await ask_question(student), await ask_question(student)
    chemistry = await ask_question(student, subject="Chemistry")
    await ask_question(await backend.create_student(target_exam="NEET"))
    await answerer.put(f"/forum/questions/{top['id']}/upvote")
    await create_answer(answerer, answered)

    async def list_question_ids(**parameters):
        return await list_paged_ids(student, "/forum/questions", limit=1, **parameters)

    assert await list_question_ids() == collect_ids([chemistry, answered, top])
    assert await list_question_ids(sort="top") == collect_ids([top, chemistry, answered])
    assert await list_question_ids(sort="unanswered") == collect_ids([chemistry, top])
    assert await list_question_ids(subject="Chemistry") == [chemistry["id"]]
    assert await list_question_ids(authorId=str(answerer.id)) == []


@pytest.mark.parametrize("fields", [{"title": "Too short"}, {"title": "x" * 151}, {"subject": "Biology"}])
async def test_invalid_question_is_refused(student, fields):
    body = {"title": "A valid question title", "subject": "Physics", **fields}

    assert read_error(await student.post("/forum/questions", json=body)) == (422, "invalid_request")


async def test_concurrent_upvotes_by_one_user_count_once(student, answerer, question):
    answer = await create_answer(answerer, question)

    await asyncio.gather(*(student.put(f"/forum/answers/{answer['id']}/upvote") for _ in range(6)))

    [listed] = await list_items(student, f"/forum/questions/{question['id']}/answers")
    assert (listed["upvotes"], listed["isUpvoted"]) == (1, True)


async def test_author_cannot_upvote_own_question(student, question):
    response = await student.put(f"/forum/questions/{question['id']}/upvote")

    assert read_error(response) == (409, "own_contribution")


async def test_answers_sort_accepted_then_upvoted_then_oldest(student, answerer, question):
    oldest, newer, upvoted, accepted = [await create_answer(answerer, question) for _ in range(4)]
    await student.put(f"/forum/answers/{upvoted['id']}/upvote")
    await student.put(f"/forum/answers/{accepted['id']}/acceptance")

    answer_ids = await list_paged_ids(student, f"/forum/questions/{question['id']}/answers", limit=1)

    assert answer_ids == collect_ids([accepted, upvoted, oldest, newer])


async def test_only_the_asker_accepts_and_both_are_notified(student, answerer, question):
    path = f"/forum/answers/{(await create_answer(answerer, question))['id']}/acceptance"

    assert read_error(await answerer.put(path)) == (403, "asker_required")
    await student.put(path)
    await student.put(path)

    assert (await fetch_question(student, question))["isSolved"]
    assert await list_notification_kinds(student) == ["question_answered"]
    assert await list_notification_kinds(answerer) == ["answer_accepted"]


async def test_concurrent_acceptances_leave_one_accepted_answer(student, answerer, question):
    answers = [await create_answer(answerer, question) for _ in range(4)]

    responses = await asyncio.gather(
        *(student.put(f"/forum/answers/{answer['id']}/acceptance") for answer in answers)
    )

    assert {response.status_code for response in responses} == {204}
    listed = await list_items(student, f"/forum/questions/{question['id']}/answers")
    assert [answer["isAccepted"] for answer in listed] == [True, False, False, False]


async def test_deleting_the_accepted_answer_reopens_the_question(student, answerer, question):
    path = f"/forum/answers/{(await create_answer(answerer, question))['id']}"
    await student.put(f"{path}/acceptance")

    await answerer.delete(path)

    assert not (await fetch_question(student, question))["isSolved"]
    assert await list_ids(student, "/forum/questions", sort="unanswered") == [question["id"]]


async def test_expert_answer_carries_badge_and_credentials(backend, student, question):
    expert = await backend.create_staff("expert", credentials="M.Sc. Physics")

    answer = await create_answer(expert, question)

    assert (answer["author"]["isExpert"], answer["credentials"]) == (True, "M.Sc. Physics")
    assert (await fetch_question(student, question))["hasExpertAnswer"]


async def test_only_the_author_edits_a_question(student, answerer, question):
    path = f"/forum/questions/{question['id']}"
    image_id = (await upload_image(student))["id"]
    body = {"title": "What is the range at $45^\\circ$?", "subject": "Mathematics"}

    assert read_error(await answerer.put(path, json=body)) == (404, "not_found")
    edited = read_json(await student.put(path, json=body | {"imageId": image_id}))

    assert (edited["title"], edited["subject"]) == (body["title"], "Mathematics")
    assert edited["editedAt"] is not None
    assert (await answerer.get(edited["image"]["url"])).status_code == 200


async def test_only_the_author_edits_an_answer(student, answerer, question):
    path = f"/forum/answers/{(await create_answer(answerer, question))['id']}"

    assert read_error(await student.put(path, json={"text": "Changed"})) == (404, "not_found")
    assert read_json(await answerer.put(path, json={"text": "Changed"}))["excerpt"] == "Changed"


async def test_question_is_deletable_until_another_user_answers(student, answerer, question):
    unanswered = await ask_question(student)
    await create_answer(answerer, question)

    response = await student.delete(f"/forum/questions/{question['id']}")
    await student.delete(f"/forum/questions/{unanswered['id']}")

    assert read_error(response) == (409, "question_already_answered")
    assert await list_ids(student, "/forum/questions") == [question["id"]]


async def test_unanswered_sort_ignores_answers_across_a_block(backend, student, question):
    blocked, blocker, other = [await backend.create_student() for _ in range(3)]
    answered_by_blocker, answered_by_both, unanswered = [await ask_question(student) for _ in range(3)]
    await create_answer(blocked, question)
    await create_answer(blocker, answered_by_blocker)
    for author in (blocked, other):
        await create_answer(author, answered_by_both)

    await student.post("/blocks", json={"userId": str(blocked.id)})
    await blocker.post("/blocks", json={"userId": str(student.id)})

    expected_ids = collect_ids([unanswered, answered_by_blocker, question])
    assert await list_paged_ids(student, "/forum/questions", sort="unanswered") == expected_ids
    assert await list_ids(other, "/forum/questions", sort="unanswered") == [unanswered["id"]]
