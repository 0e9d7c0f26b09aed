import pytest

from tests.support.backend import read_error, read_json


async def test_name_and_exam_complete_onboarding(backend):
    student = await backend.create_student(display_name=None, target_exam=None)

    profile = read_json(await student.patch("/me", json={"displayName": "रिया", "targetExam": "NEET"}))

    assert profile["isOnboarded"] is True


async def test_omitted_fields_stay_unchanged(student):
    await student.patch("/me", json={"language": "hi"})

    profile = read_json(await student.get("/me"))

    assert (profile["language"], profile["targetExam"]) == ("hi", "JEE")


@pytest.mark.parametrize(
    "changes",
    [{"displayName": " ab "}, {"displayName": "x" * 31}, {"displayName": "Ri\x00ya"}, {"interests": ["Art"]}],
)
async def test_invalid_change_is_refused(student, changes):
    assert read_error(await student.patch("/me", json=changes)) == (422, "invalid_request")


async def test_student_cannot_grant_themselves_a_role(student):
    assert read_json(await student.patch("/me", json={"roles": ["admin"]}))["roles"] == []
