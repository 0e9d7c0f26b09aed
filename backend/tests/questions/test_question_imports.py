import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from kasauti.exam_papers.models import MAX_QUESTION_COUNT as MAX_PAPER_QUESTION_COUNT
from kasauti.questions.imports import processing
from kasauti.questions.imports.limits import MAX_FILE_SIZE_BYTES
from kasauti.questions.models import Question
from kasauti.rich_text.service import extract_plain_text
from tests.support.backend import read_error, read_json
from tests.support.exam_papers import create_draft_paper, create_scheduled_paper
from tests.support.questions import (
    answer_import,
    build_question_body,
    build_question_csv,
    build_question_row,
    commit_import,
    list_paper_questions,
    upload_question_file,
)


def build_numbered_csv(question_count):
    return build_question_csv(
        [
            build_question_row(question=f"Question {index}", answer="ABCD"[index % 4])
            for index in range(question_count)
        ]
    )


async def fetch_questions(backend):
    return await backend.fetch_all(select(Question).order_by(Question.number))


async def start_import(author, content):
    response = await author.post("/staff/question-imports", files={"file": content}, data={"exam": "JEE"})
    return read_json(response)


async def test_commit_appends_to_the_paper_in_file_order(backend, author):
    paper = await create_draft_paper(backend, questions=1)
    result = await upload_question_file(backend, author, build_numbered_csv(12), paper_id=paper.id)

    assert (result["status"], result["questionCount"], result["errors"]) == ("ready", 12, [])
    read_json(await commit_import(author, result))
    questions = await list_paper_questions(author, paper)
    assert [question["correctIndex"] for question in questions] == [0, *[0, 1, 2, 3] * 3]
    assert {question["status"] for question in questions[1:]} == {"in_review"}


async def test_nothing_is_written_before_commit(backend, author):
    await upload_question_file(backend, author, build_numbered_csv(2))

    assert await fetch_questions(backend) == []


async def test_concurrent_commits_write_each_question_once(backend, author):
    result = await upload_question_file(backend, author, build_numbered_csv(3))

    responses = await asyncio.gather(*(commit_import(author, result) for _ in range(3)))

    assert [read_json(response)["committedCount"] for response in responses] == [3, 3, 3]
    assert len(await fetch_questions(backend)) == 3


async def test_file_with_an_error_commits_only_when_its_rows_are_skipped(backend, author):
    content = build_question_csv([build_question_row(), build_question_row(question="Other", answer="E")])
    result = await upload_question_file(backend, author, content)

    assert (result["status"], result["questionCount"]) == ("invalid", 1)
    assert read_error(await commit_import(author, result)) == (409, "import_not_ready")
    assert await fetch_questions(backend) == []
    assert read_json(await commit_import(author, result, skipInvalidRows=True))["committedCount"] == 1


async def test_malformed_formula_names_its_row_column_and_source(backend, author):
    content = build_question_csv([build_question_row(), build_question_row(option_c=r"$\frac{1}{$")])

    [error] = (await upload_question_file(backend, author, content))["errors"]

    assert (error["row"], error["column"]) == (3, "option_c")
    assert r"\frac{1}{" in error["message"]


async def test_text_that_resembles_markup_reaches_the_student_as_typed(backend, author):
    text = "It cost $ 1000 billion, x < y and 2*3*4 is ____.\n1. First\n2. Second"
    result = await upload_question_file(
        backend, author, build_question_csv([build_question_row(question=text)])
    )
    read_json(await commit_import(author, result))

    [question] = await fetch_questions(backend)

    assert extract_plain_text(question.content["en"]["text"]) == text


async def test_ambiguous_keys_cannot_be_committed_until_answered(backend, author):
    result = await upload_question_file(backend, author, build_question_csv([build_question_row(answer="2")]))

    assert result["status"] == "needs_input"
    assert read_error(await commit_import(author, result, skipInvalidRows=True)) == (409, "import_not_ready")
    read_json(await commit_import(author, await answer_import(backend, author, result, keyFormat="index0")))
    assert [question.correct_index for question in await fetch_questions(backend)] == [2]


async def test_options_of_a_committed_import_cannot_change(backend, author):
    result = await upload_question_file(backend, author, build_numbered_csv(1))
    await commit_import(author, result)

    response = await author.put(f"/staff/question-imports/{result['id']}/options", json={})

    assert read_error(response) == (409, "import_already_committed")


async def test_import_into_a_scheduled_paper_is_refused(backend, author):
    paper = await create_scheduled_paper(backend)

    response = await author.post(f"/staff/tests/{paper.id}/question-imports", files={"file": b"question"})

    assert read_error(response) == (409, "invalid_test_state")


async def test_commit_beyond_the_paper_limit_writes_nothing(backend, author):
    paper = await create_draft_paper(backend, questions=MAX_PAPER_QUESTION_COUNT)
    result = await upload_question_file(backend, author, build_numbered_csv(1), paper_id=paper.id)

    assert read_error(await commit_import(author, result)) == (409, "too_many_questions")
    assert len(await fetch_questions(backend)) == MAX_PAPER_QUESTION_COUNT


async def test_import_is_private_to_its_author(backend, author, reviewer):
    result = await upload_question_file(backend, author, build_numbered_csv(1))
    path = f"/staff/question-imports/{result['id']}"

    responses = [
        await reviewer.get(path),
        await reviewer.get(f"{path}/rows"),
        await reviewer.put(f"{path}/options", json={}),
        await commit_import(reviewer, result),
    ]

    assert {read_error(response) for response in responses} == {(404, "not_found")}


async def test_oversized_file_is_refused_at_upload(author):
    response = await author.post(
        "/staff/question-imports", files={"file": b"x" * (MAX_FILE_SIZE_BYTES + 1)}, data={"exam": "JEE"}
    )

    assert read_error(response) == (413, "import_file_too_large")


async def test_step_interrupted_by_a_crash_is_repeated(backend, author, monkeypatch):
    started = await start_import(author, build_numbered_csv(15))
    path = f"/staff/question-imports/{started['id']}"
    for _ in range(2):
        await processing.process_next_import_step(backend.runtime)

    async def cancel_rendering(*_arguments):
        raise asyncio.CancelledError

    with monkeypatch.context() as patch:
        patch.setattr(processing, "render_drafts", cancel_rendering)
        with pytest.raises(asyncio.CancelledError):
            await processing.process_next_import_step(backend.runtime)
    interrupted = read_json(await author.get(path))
    await backend.run_jobs()
    recovered = read_json(await author.get(path))

    assert (interrupted["status"], interrupted["processedRowCount"]) == ("processing", 10)
    assert (recovered["status"], recovered["questionCount"]) == ("ready", 15)


async def test_unexpected_error_ends_the_import_instead_of_blocking_the_queue(backend, author, monkeypatch):
    async def fail_rendering(*_arguments):
        raise RuntimeError

    monkeypatch.setattr(processing, "render_drafts", fail_rendering)
    result = await upload_question_file(backend, author, build_numbered_csv(1))

    assert (result["status"], result["errors"][0]["message"]) == ("invalid", processing.FAILURE_MESSAGE)


async def test_concurrent_workers_return_only_when_the_import_is_complete(backend, author):
    started = await start_import(author, build_numbered_csv(35))

    async def run_worker():
        await backend.run_jobs()
        result = read_json(await author.get(f"/staff/question-imports/{started['id']}"))
        return result["status"], result["questionCount"]

    assert await asyncio.gather(run_worker(), run_worker()) == [("ready", 35)] * 2


async def test_preview_lists_rendered_rows(backend, author):
    result = await upload_question_file(backend, author, build_numbered_csv(2))

    rows = read_json(await author.get(f"/staff/question-imports/{result['id']}/rows"))["items"]

    assert [(row["row"], row["draft"]["correctIndex"]) for row in rows] == [(2, 0), (3, 1)]
    assert len(rows[0]["content"]["en"]["options"]) == 4


async def test_old_import_is_deleted_and_its_questions_stay(backend, author):
    result = await upload_question_file(backend, author, build_numbered_csv(1))
    await commit_import(author, result)

    await backend.advance_to(backend.clock.now() + timedelta(days=8))

    author = await backend.sign_in(author.user)
    assert read_error(await author.get(f"/staff/question-imports/{result['id']}")) == (404, "not_found")
    assert len(await fetch_questions(backend)) == 1


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
async def test_template_imports_without_errors_or_warnings(backend, author, file_format):
    template = await author.get("/staff/question-template", params={"format": file_format})

    result = await upload_question_file(backend, author, template.content)

    assert (result["status"], result["questionCount"], result["warnings"]) == ("ready", 2, [])


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
async def test_export_imports_back_unchanged(backend, author, file_format):
    hindi = {"text": "बल का मात्रक?", "options": ["", "न्यूटन", "", ""], "solution": "परिभाषा से"}
    bodies = [
        build_question_body(text='Statements:\n1. x < y; "z"\n2. 2*3*4', options=["=1+1", "-2", "@a", "007"]),
        build_question_body(
            text="It cost $ 1000 billion ____", options=["B", "A", "AB", "O"], difficulty="hard"
        ),
        build_question_body(source=build_question_body()["source"] | {"hi": hindi}, topic="Kinematics"),
        build_question_body(source={"hi": hindi | {"options": ["1", "2", "3", "4"]}}),
        build_question_body(type="numeric", numericMin="-7"),
        build_question_body(type="numeric", numericMin="-2.50", numericMax="0"),
    ]
    expected = [read_json(await author.post("/staff/questions", json=body))["draft"] for body in bodies]

    export = await author.get("/staff/question-export", params={"format": file_format})
    result = await upload_question_file(backend, author, export.content)

    rows = read_json(await author.get(f"/staff/question-imports/{result['id']}/rows"))["items"]
    assert result["status"] == "ready"
    assert [row["draft"] for row in rows] == expected


async def test_paper_export_holds_only_its_questions_in_order(backend, author):
    await create_draft_paper(backend, questions=[{"text": "Elsewhere"}])
    paper = await create_draft_paper(backend, questions=2)

    export = await author.get(f"/staff/tests/{paper.id}/question-export", params={"format": "csv"})

    assert [line.split(",")[4] for line in export.text.splitlines()] == [
        "question",
        "Question 1",
        "Question 2",
    ]
