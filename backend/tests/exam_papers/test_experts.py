from kasauti.exam_papers.experts import list_paper_experts
from tests.support.backend import read_error, read_json
from tests.support.exam_papers import create_draft_paper, create_scheduled_paper


async def test_profile_shows_credentials_and_scheduled_tests_only(backend, student):
    expert = await backend.create_staff("expert", credentials="MSc Physics", biography="Teaches optics.")
    paper = await create_scheduled_paper(backend, author=expert, questions=[{}, {"subject": "Chemistry"}])
    await create_draft_paper(backend, author=expert, questions=3)

    profile = read_json(await student.get(f"/experts/{expert.id}"))

    assert [test["id"] for test in profile.pop("recentTests")] == [str(paper.id)]
    assert profile == {
        "id": str(expert.id),
        "displayName": "Staff",
        "credentials": "MSc Physics",
        "biography": "Teaches optics.",
        "subjects": ["Chemistry", "Physics"],
        "questionCount": 2,
        "testCount": 1,
    }


async def test_user_without_scheduled_question_has_no_expert_profile(backend, student):
    finance_reviewer = await backend.create_staff("finance")

    assert read_error(await student.get(f"/experts/{finance_reviewer.id}")) == (404, "not_found")


async def test_experts_of_a_paper_are_ordered_by_question_count(backend):
    main_author = await backend.create_staff("expert")
    second_author = await backend.create_staff("expert")
    paper = await create_scheduled_paper(
        backend, author=main_author, questions=[{"author_id": second_author.id}, {}, {}]
    )

    async with backend.begin_transaction() as session:
        experts = await list_paper_experts(session, paper.id)

    assert [(expert.id, expert.question_count) for expert in experts] == [
        (main_author.id, 2),
        (second_author.id, 1),
    ]
