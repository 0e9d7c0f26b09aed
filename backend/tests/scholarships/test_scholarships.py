import asyncio
from datetime import timedelta

import pytest

from tests.support.backend import read_error, read_json
from tests.support.notifications import list_notification_kinds
from tests.support.results import build_answer_rows, create_evaluated_paper, create_published_paper

OFFER_FIELDS = {
    "institution": "Sample College",
    "benefit": "Free tuition",
    "exam": "JEE",
    "minPercentile": 50,
    "minTests": 1,
    "seats": 1,
}


@pytest.fixture
async def students(backend):
    """Four students with the published percentiles 75, 50, 25 and 0."""
    students = [await backend.create_student() for _ in range(4)]
    await create_published_paper(backend, build_answer_rows(3, 2, 1, 0), students=students, prize_bands=[])
    return students


@pytest.fixture
async def reviewer(backend, students):
    return await backend.create_staff("finance")


def build_offer(backend, **fields):
    return OFFER_FIELDS | {"closesAt": (backend.clock.now() + timedelta(days=7)).isoformat()} | fields


async def create_offer(backend, reviewer, **fields):
    return read_json(await reviewer.post("/staff/scholarships", json=build_offer(backend, **fields)))["id"]


async def post_application(student, offer_id):
    return await student.post(f"/scholarships/{offer_id}/applications")


async def create_application_path(student, offer_id):
    application = read_json(await post_application(student, offer_id))
    return f"/staff/scholarships/{offer_id}/applications/{application['id']}"


async def read_offer(student):
    [offer] = read_json(await student.get("/scholarships"))["items"]
    return offer


async def test_percentile_at_the_minimum_is_eligible(backend, students, reviewer):
    await create_offer(backend, reviewer)

    assert [(await read_offer(student))["isEligible"] for student in students] == [True, True, False, False]


async def test_too_few_tests_is_reported_as_progress(backend, students, reviewer):
    await create_offer(backend, reviewer, minTests=3)

    offer = await read_offer(students[0])

    assert (offer["isEligible"], offer["testCount"], offer["bestPercentile"]) == (False, 1, 75)


async def test_unpublished_percentile_is_neither_counted_nor_revealed(backend, students, reviewer):
    await create_offer(backend, reviewer)
    await create_evaluated_paper(backend, build_answer_rows(1, 0), students=[students[3]])

    assert (await read_offer(students[3]))["bestPercentile"] == 0


async def test_percentile_in_another_exam_is_not_eligible(backend, students, reviewer):
    offer_id = await create_offer(backend, reviewer, exam="NEET")

    assert read_error(await post_application(students[0], offer_id)) == (409, "scholarship_not_eligible")


async def test_closed_offer_refuses_applications(backend, students, reviewer):
    offer_id = await create_offer(backend, reviewer)
    backend.clock.advance(days=7)

    assert read_error(await post_application(students[0], offer_id)) == (409, "scholarship_closed")


async def test_concurrent_applications_by_one_student_make_one(backend, students, reviewer):
    offer_id = await create_offer(backend, reviewer)

    responses = await asyncio.gather(*(post_application(students[0], offer_id) for _ in range(5)))

    assert len({read_json(response)["id"] for response in responses}) == 1


async def test_applicants_are_ranked_by_percentile(backend, students, reviewer):
    offer_id = await create_offer(backend, reviewer)
    await post_application(students[1], offer_id)
    await post_application(students[0], offer_id)

    applicants = read_json(await reviewer.get(f"/staff/scholarships/{offer_id}/applications"))["items"]

    assert [applicant["bestPercentile"] for applicant in applicants] == [75, 50]


async def test_two_reviewers_awarding_the_last_seat_make_one_award(backend, students, reviewer):
    offer_id = await create_offer(backend, reviewer)
    first_path, second_path = [await create_application_path(student, offer_id) for student in students[:2]]
    other_reviewer = await backend.create_staff("finance")

    responses = await asyncio.gather(
        reviewer.post(f"{first_path}/award"), other_reviewer.post(f"{second_path}/award")
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_repeated_award_notifies_once(backend, students, reviewer):
    path = await create_application_path(students[0], await create_offer(backend, reviewer, seats=2))

    await reviewer.post(f"{path}/award")
    await reviewer.post(f"{path}/award")

    assert (await list_notification_kinds(students[0])).count("scholarship_decided") == 1


async def test_declined_application_cannot_be_awarded(backend, students, reviewer):
    path = await create_application_path(students[0], await create_offer(backend, reviewer))
    await reviewer.post(f"{path}/decline")

    assert read_error(await reviewer.post(f"{path}/award")) == (409, "application_decided")


async def test_criteria_freeze_at_the_first_application(backend, students, reviewer):
    offer_id = await create_offer(backend, reviewer)
    await post_application(students[0], offer_id)

    response = await reviewer.put(
        f"/staff/scholarships/{offer_id}", json=build_offer(backend, minPercentile=90)
    )

    assert read_error(response) == (409, "scholarship_terms_frozen")


async def test_seats_cannot_be_reduced_below_the_awards(backend, students, reviewer):
    offer_id = await create_offer(backend, reviewer, seats=2)
    for student in students[:2]:
        await reviewer.post(f"{await create_application_path(student, offer_id)}/award")

    response = await reviewer.put(f"/staff/scholarships/{offer_id}", json=build_offer(backend, seats=1))

    assert read_error(response) == (409, "seats_below_awards")


async def test_offer_without_a_free_seat_refuses_applications(backend, students, reviewer):
    offer_id = await create_offer(backend, reviewer)
    await reviewer.post(f"{await create_application_path(students[0], offer_id)}/award")

    assert read_error(await post_application(students[1], offer_id)) == (409, "scholarship_full")


async def test_account_deletion_withdraws_an_undecided_application(backend, students, reviewer):
    await post_application(students[0], await create_offer(backend, reviewer))

    await students[0].delete("/me")

    assert read_json(await reviewer.get("/staff/scholarships/undecided-count")) == {"count": 0}


async def test_declining_the_remaining_applications_keeps_awards(backend, students, reviewer):
    offer_id = await create_offer(backend, reviewer, minPercentile=0)
    paths = [await create_application_path(student, offer_id) for student in students[:3]]
    await reviewer.post(f"{paths[0]}/award")

    response = await reviewer.post(f"/staff/scholarships/{offer_id}/decline-remaining")

    assert read_json(response) == {"count": 2}
    statuses = [(await read_offer(student))["applicationStatus"] for student in students[:3]]
    assert statuses == ["awarded", "declined", "declined"]
    assert (await list_notification_kinds(students[1])).count("scholarship_decided") == 1


@pytest.mark.parametrize("closes_at", ["0001-01-01T00:00:00+05:30", "9999-12-31T23:59:59-05:30"])
async def test_closing_time_outside_the_supported_years_is_refused(backend, closes_at):
    reviewer = await backend.create_staff("finance")

    response = await reviewer.post("/staff/scholarships", json=build_offer(backend, closesAt=closes_at))

    assert read_error(response) == (422, "invalid_request")
