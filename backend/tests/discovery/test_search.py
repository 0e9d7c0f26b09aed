import pytest

from kasauti.discovery import search
from tests.support.community import (
    ask_question,
    collect_ids,
    create_answer,
    create_post,
    list_ids,
    list_items,
    list_paged_ids,
)


@pytest.mark.parametrize(
    ("text", "query"),
    [
        ("Solving equations of motion", "the equation solved"),
        ("Notes on thermodynamics", "notes thermo"),
        ("Newton's third law", "newton's law"),
        ("Take g = 9.8 for this one", "9.8"),
        ("Schrödinger equation", "schrödinger"),
        ("रासायनिक समीकरणों का संतुलन।", "समीकरण की संतुलन"),
        ("सबसे ज़्यादा अंक यहाँ मिलते हैं", "ज्यादा यहां"),
        ("Integration के सवाल", "सवालों integration"),
    ],
)
async def test_post_is_found_by_inflected_or_respelled_words(student, text, query):
    post = await create_post(student, text)
    await create_post(student, "Unrelated remark")

    assert await list_ids(student, "/search/posts", q=query) == [post["id"]]


@pytest.mark.parametrize("query", ["the of", "' & !(:* | \\", "%_", "का की", "\u093c\u093c", "very"])
@pytest.mark.parametrize("collection", ["posts", "questions", "similar-questions", "people"])
async def test_operators_and_stop_words_match_nothing(backend, student, collection, query):
    author = await backend.create_student()
    await create_post(author)
    await ask_question(author)

    assert await list_ids(student, f"/search/{collection}", q=query) == []


@pytest.mark.parametrize("window_row_count", [2, 1000])
async def test_paging_returns_each_match_once_by_scan_or_index(student, monkeypatch, window_row_count):
    monkeypatch.setattr(search, "SCAN_WINDOW_ROW_COUNT", window_row_count)
    matches = []
    for _ in range(5):
        matches.insert(0, await create_post(student, "Optics revision"))
        await create_post(student, "Unrelated remark")

    assert await list_paged_ids(student, "/search/posts", q="optics", limit=2) == collect_ids(matches)


async def test_question_is_found_by_its_accepted_answer(backend, student):
    question = await ask_question(student)
    answer = await create_answer(await backend.create_student(), question, "Gravity alone acts on it.")
    await student.put(f"/forum/answers/{answer['id']}/acceptance")

    assert await list_ids(student, "/search/questions", q="gravity") == [question["id"]]


async def test_similar_questions_rank_by_shared_terms(student):
    closest = await ask_question(student, "Acceleration of a sphere rolling down an incline")
    related = await ask_question(student, "Kinetic energy of a rolling sphere")
    await ask_question(student, "Surface area of a sphere by integration")

    similar_ids = await list_ids(student, "/search/similar-questions", q="Why do spheres roll on inclines?")

    assert similar_ids == collect_ids([closest, related])


async def test_people_match_any_part_of_a_name_with_prefixes_first(backend, student):
    for name in ("Anil Kumar", "Kumari S.", "मीरा शर्मा"):
        await backend.create_student(display_name=name)
    await backend.create_student(display_name="Kumar Suspended", suspended_at=backend.clock.now())

    people = await list_items(student, "/search/people", q="kumar")

    assert [person["displayName"] for person in people] == ["Kumari S.", "Anil Kumar"]
    assert not {"email", "phone"} & people[0].keys()
    assert len(await list_paged_ids(student, "/search/people", q="kumar", limit=1)) == 2
    assert len(await list_ids(student, "/search/people", q="शर्मा")) == 1


@pytest.mark.parametrize("limit", [1, 2, 3, 5])
async def test_people_pages_continue_from_prefix_matches_to_other_matches(backend, student, limit):
    names = ["kumar a.", "Kumar B.", "Kumari S.", "anil Kumar", "Bala Kumar"]
    users = [await backend.create_student(display_name=name) for name in names]

    ids = await list_paged_ids(student, "/search/people", q="KUMAR", limit=limit)

    assert ids == [str(user.id) for user in users]
