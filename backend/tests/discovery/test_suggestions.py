from operator import attrgetter, itemgetter

from kasauti.discovery import suggestions
from tests.support.attempts import insert_attempt
from tests.support.backend import read_json
from tests.support.connections import connect_users, insert_block
from tests.support.exam_papers import create_scheduled_paper

get_reasons = itemgetter("sharedTestCount", "sharedExam", "sharedInterests", "sharedLanguage")


async def fetch_suggestions(user, **parameters):
    return read_json(await user.get("/people/suggestions", params=parameters))


async def test_suggestions_are_ranked_and_give_their_reasons(backend, student):
    participant = await backend.create_student(display_name="Same test")
    await backend.create_student(display_name="Same interest")
    await backend.create_student(display_name="Same exam", interests=["Chemistry"], language="hi")
    await backend.create_student(display_name="Other exam", target_exam="UPSC", interests=[])
    paper = await create_scheduled_paper(backend)
    for user in (student, participant):
        await insert_attempt(backend, user, paper)

    items = (await fetch_suggestions(student))["items"]

    assert [(item["user"]["displayName"], *get_reasons(item)) for item in items] == [
        ("Same test", 1, "JEE", ["Physics"], "en"),
        ("Same interest", 0, "JEE", ["Physics"], "en"),
        ("Same exam", 0, "JEE", [], None),
    ]


async def test_suggestions_omit_known_blocked_and_unavailable_users(backend, student):
    await connect_users(backend, student, await backend.create_student())
    await (await backend.create_student()).post("/connections", json={"toId": str(student.id)})
    await insert_block(backend, student, await backend.create_student())
    await insert_block(backend, await backend.create_student(), student)
    await backend.create_student(deleted_at=backend.clock.now())
    await backend.create_student(suspended_at=backend.clock.now())
    await backend.create_staff("expert", target_exam="JEE")
    stranger = await backend.create_student()

    assert [item["user"]["id"] for item in (await fetch_suggestions(student))["items"]] == [str(stranger.id)]


async def test_suggestions_page_without_repeats(backend, student):
    expected_ids = {str((await backend.create_student()).id) for _ in range(4)}

    first_page = await fetch_suggestions(student, limit=2)
    second_page = await fetch_suggestions(student, limit=2, cursor=first_page["nextCursor"])

    assert {item["user"]["id"] for item in first_page["items"] + second_page["items"]} == expected_ids


async def test_user_without_a_target_exam_gets_no_suggestions(backend, student):
    newcomer = await backend.create_student(display_name=None, target_exam=None, interests=[])

    assert (await fetch_suggestions(newcomer))["items"] == []


async def test_participants_of_a_large_test_are_sampled_around_the_viewer(backend, monkeypatch):
    monkeypatch.setattr(suggestions, "CANDIDATE_COUNT_PER_PAPER", 2)
    monkeypatch.setattr(suggestions, "CANDIDATE_COUNT_PER_LANGUAGE", 0)
    paper = await create_scheduled_paper(backend)
    participants = sorted([await backend.create_student() for _ in range(5)], key=attrgetter("id"))
    for participant in participants:
        await insert_attempt(backend, participant, paper)

    items = (await fetch_suggestions(participants[3]))["items"]

    assert {item["user"]["id"] for item in items} == {str(participants[2].id), str(participants[4].id)}
