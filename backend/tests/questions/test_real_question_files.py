"""Question files that other people published, each with the outcome that it must have."""

import csv

import pytest
from sqlalchemy import select

from kasauti.questions.models import Question
from tests.support.backend import read_json
from tests.support.questions import answer_import, commit_import, upload_question_file

pytestmark = pytest.mark.real_data

POSITIONAL_COLUMNS = ["question", "option_a", "option_b", "option_c", "option_d", "answer"]


@pytest.fixture
def upload(backend, author, real_data_directory):
    async def upload_file(name):
        content = (real_data_directory / name).read_bytes()
        return await upload_question_file(backend, author, content, defaultSubject="Physics")

    return upload_file


@pytest.fixture
def commit(backend, author):
    async def commit_and_fetch(question_import, **body):
        read_json(await commit_import(author, question_import, **body))
        return await backend.fetch_all(select(Question).order_by(Question.number))

    return commit_and_fetch


@pytest.fixture
def confirm_columns(backend, author):
    async def confirm_suggestion(question_import):
        assert get_required_input(question_import) == "columns"
        return await answer_import(
            backend, author, question_import, columns=question_import["analysis"]["columns"]
        )

    return confirm_suggestion


def get_required_input(question_import):
    assert question_import["status"] == "needs_input"
    return question_import["analysis"]["requiredInput"]


def list_error_rows(question_import):
    assert question_import["status"] == "invalid"
    return [error["row"] for error in question_import["errors"]]


def read_rows(path, **dialect):
    with path.open(encoding="utf-8-sig", newline="") as file:
        return list(csv.reader(file, **dialect))


async def test_aiken_question_with_two_options_is_invalid(upload, commit):
    result = await upload("imports/moodle.aiken.txt")

    assert list_error_rows(result) == [8]
    assert "2 options" in result["errors"][0]["message"]
    assert [question.correct_index for question in await commit(result, skipInvalidRows=True)] == [1]


async def test_each_malformed_aiken_block_is_named_by_line(upload):
    result = await upload("imports/moodle_errors.aiken.txt")

    assert list_error_rows(result) == [1, 5, 7, 9, 14, 18, 23]
    assert "line 3" in result["errors"][0]["message"]
    assert result["questionCount"] == 0


async def test_unknown_headers_import_after_mapping(upload, confirm_columns, commit, real_data_directory):
    name = "imports/bom_semicolon_portuguese.csv"
    questions = await commit(await confirm_columns(await upload(name)))

    rows = read_rows(real_data_directory / name, delimiter=";")[1:]
    assert len(questions) == 15
    assert [question.correct_index for question in questions] == ["abcd".index(row[5]) for row in rows]


async def test_headerless_file_imports_with_keys_from_zero(
    upload, confirm_columns, commit, real_data_directory
):
    name = "imports/semicolon_noheader_index0.csv"
    questions = await commit(await confirm_columns(await upload(name)))

    rows = read_rows(real_data_directory / name, delimiter=";")
    assert len(questions) == 35
    assert [question.correct_index for question in questions] == [int(row[5]) for row in rows]


async def test_interleaved_bilingual_columns_import_with_proven_key_base(upload, commit):
    questions = await commit(await upload("imports/jee_bilingual_index0.csv"))

    assert [question.correct_index for question in questions] == [1, 0, 1]
    assert all(question.languages == ["en", "hi"] for question in questions)
    assert all(all(question.source["hi"]["options"]) for question in questions)
    assert questions[0].topic == "Work, Energy and Power"


async def test_rows_with_unquoted_commas_are_errors(upload, confirm_columns, commit):
    result = await confirm_columns(await upload("imports/noheader_unquoted_commas.csv"))

    assert result["analysis"]["columns"] == [None, *POSITIONAL_COLUMNS]
    assert list_error_rows(result) == [3, 8]
    assert len(await commit(result, skipInvalidRows=True)) == 13


async def test_unprovable_key_base_is_asked(backend, author, upload, commit):
    result = await upload("imports/choice_index1.xlsx")

    assert get_required_input(result) == "key_format"
    questions = await commit(await answer_import(backend, author, result, keyFormat="index1"))
    assert [question.correct_index for question in questions] == [1, 2, 2, 2, 1]


async def test_digit_in_a_file_of_text_keys_is_text(upload, commit):
    questions = await commit(await upload("imports/answer_text_ambiguous.xlsx"))

    assert [question.correct_index for question in questions] == [2, 1, 3, 1, 2]


async def test_five_options_below_title_rows_are_named_by_row(upload):
    result = await upload("imports/title_rows_five_options.xlsx")

    assert list_error_rows(result) == [5, 6, 7, 8, 9]
    assert all("5 options" in error["message"] for error in result["errors"])


async def test_jee_paper_imports_completely(upload, commit, real_data_directory):
    result = await upload("questions/jee_paper_75.csv")

    assert (result["status"], result["errors"]) == ("ready", [])
    keys = [
        str(question.numeric_min) if question.correct_index is None else "ABCD"[question.correct_index]
        for question in await commit(result)
    ]
    assert keys == [row[-1] for row in read_rows(real_data_directory / "questions/jee_paper_75.csv")[1:]]
