from tests.support.backend import read_error, read_json
from tests.support.connections import connect_users, insert_block
from tests.support.results import build_answer_rows, create_evaluated_paper, create_published_paper


async def fetch_profile(viewer, user):
    return read_json(await viewer.get(f"/users/{user.id}"))


async def test_profile_has_no_contact_details(backend, student):
    other = await backend.create_student(email="meera@example.com", phone="+919876543210")

    response = await student.get(f"/users/{other.id}")

    assert read_json(response)["targetExam"] == "JEE"
    assert "meera@" not in response.text
    assert "9876543210" not in response.text


async def test_profile_has_the_viewers_connection_only(backend, student):
    other, outsider = await backend.create_student(), await backend.create_student()
    await connect_users(backend, student, other)

    assert (await fetch_profile(student, other))["connection"]["status"] == "accepted"
    profile = await fetch_profile(outsider, other)
    assert (profile["connection"], profile["connectionCount"]) == (None, 1)


async def test_results_are_shown_only_after_opting_in(backend, student):
    public_student = await backend.create_student(are_results_public=True)
    await create_published_paper(backend, build_answer_rows(3, 1), students=[public_student, student])

    profile = await fetch_profile(student, public_student)

    results = profile["results"]
    assert (profile["sharedTestCount"], results["testCount"], results["bestPercentile"]) == (1, 1, 50)
    assert [(result["rank"], result["participantCount"]) for result in results["recent"]] == [(1, 2)]
    assert (await fetch_profile(public_student, student))["results"] is None


async def test_unpublished_results_are_not_shown(backend, student):
    public_student = await backend.create_student(are_results_public=True)
    await create_evaluated_paper(backend, build_answer_rows(3), students=[public_student])

    results = (await fetch_profile(student, public_student))["results"]

    assert results == {"testCount": 0, "bestPercentile": None, "recent": []}


async def test_block_hides_the_profile_in_both_directions(backend, student):
    other = await backend.create_student()
    await insert_block(backend, student, other)

    assert read_error(await student.get(f"/users/{other.id}")) == (404, "not_found")
    assert read_error(await other.get(f"/users/{student.id}")) == (404, "not_found")
