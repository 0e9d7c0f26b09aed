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
    ("display_name", "expected_name"),
    [(" Riya\n\n\nS. ", "Riya S."), ("\u202eRiya S.", "Riya S."), ("लक्\u200dष्मी", "लक्\u200dष्मी")],
)
async def test_display_name_is_normalized(student, display_name, expected_name):
    profile = read_json(await student.patch("/me", json={"displayName": display_name}))

    assert profile["displayName"] == expected_name


@pytest.mark.parametrize(
    "changes",
    [
        {"displayName": "\u200b\u200d\u200d\u200d"},
        {"displayName": 123},
        {"displayName": " ab "},
        {"displayName": "x" * 31},
        {"displayName": "Ri\x00ya"},
        {"interests": ["Art"]},
    ],
)
async def test_invalid_change_is_refused(student, changes):
    assert read_error(await student.patch("/me", json=changes)) == (422, "invalid_request")


async def test_student_cannot_grant_themselves_a_role(student):
    assert read_json(await student.patch("/me", json={"roles": ["admin"]}))["roles"] == []
