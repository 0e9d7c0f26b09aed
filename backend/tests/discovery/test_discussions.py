from tests.support.backend import read_error, read_json
from tests.support.community import list_ids
from tests.support.exam_papers import fetch_question_ids
from tests.support.results import CORRECT, create_evaluated_paper, create_published_paper

DISCUSSION = {"title": "Why is option B wrong here?"}


async def build_question_path(backend, paper):
    question_ids = await fetch_question_ids(backend, paper)
    return f"/tests/{paper.id}/questions/{question_ids[0]}"


async def test_published_question_lists_its_discussions_without_the_key(backend, student):
    published = await create_published_paper(backend, [[CORRECT]], students=[student])
    path = await build_question_path(backend, published.paper)
    reader = await backend.create_student()

    discussion = read_json(await student.post(f"{path}/discussions", json=DISCUSSION))

    assert await list_ids(reader, f"{path}/discussions") == [discussion["id"]]
    assert await list_ids(reader, "/forum/questions") == [discussion["id"]]
    question = read_json(await reader.get(path))
    assert (question["number"], question["attemptId"]) == (1, None)
    assert question["content"]["en"].keys() == {"text", "options"}
    assert read_json(await student.get(path))["attemptId"] is not None


async def test_unpublished_question_cannot_be_read_or_discussed(backend, student):
    evaluated = await create_evaluated_paper(backend, [[CORRECT]], students=[student])
    path = await build_question_path(backend, evaluated.paper)

    responses = [
        await student.get(path),
        await student.get(f"{path}/discussions"),
        await student.post(f"{path}/discussions", json=DISCUSSION),
    ]

    assert set(map(read_error, responses)) == {(404, "not_found")}
