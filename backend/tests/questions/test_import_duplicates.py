from sqlalchemy import select

from kasauti.questions.models import Question
from tests.support.backend import read_json
from tests.support.exam_papers import create_draft_paper
from tests.support.questions import (
    build_question_body,
    build_question_csv,
    build_question_row,
    commit_import,
    list_paper_questions,
    upload_question_file,
)


async def test_duplicates_are_flagged_and_can_be_reused(backend, author):
    existing = read_json(await author.post("/staff/questions", json=build_question_body()))
    paper = await create_draft_paper(backend)
    rows = [build_question_row(), build_question_row(question="New"), build_question_row(question="new")]
    result = await upload_question_file(backend, author, build_question_csv(rows), paper_id=paper.id)

    assert [warning["message"] for warning in result["warnings"]] == [
        f"The question repeats Q{existing['number']} in the bank.",
        "The question repeats row 3.",
    ]
    read_json(await commit_import(author, result, reuseDuplicates=True))
    first, _second = await list_paper_questions(author, paper)
    assert first["id"] == existing["id"]
    assert len(await backend.fetch_all(select(Question))) == 2


async def test_repeated_question_with_another_answer_is_not_replaced_by_the_banks(backend, author):
    existing = read_json(await author.post("/staff/questions", json=build_question_body()))
    paper = await create_draft_paper(backend)
    content = build_question_csv([build_question_row(answer="C")])
    result = await upload_question_file(backend, author, content, paper_id=paper.id)

    read_json(await commit_import(author, result, reuseDuplicates=True))

    assert [question["correctIndex"] for question in await list_paper_questions(author, paper)] == [2]
    assert [warning["message"] for warning in result["warnings"]] == [
        f"The question repeats Q{existing['number']} in the bank, but with a different answer."
    ]


async def test_reordered_options_with_the_same_answer_are_a_duplicate(backend, author):
    rows = [build_question_row(), build_question_row(option_a="Newton", option_b="Joule", answer="A")]

    result = await upload_question_file(backend, author, build_question_csv(rows))

    assert result["duplicateCount"] == 1
