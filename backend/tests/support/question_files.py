"""Builds question files, and parses them without a database."""

import io

from openpyxl import Workbook

from kasauti.accounts.models import TargetExam
from kasauti.questions.imports.parser import parse_question_file
from kasauti.questions.imports.schemas import ImportOptions
from tests.support.questions import OPTIONS

HEADER = "question,option_a,option_b,option_c,option_d,answer"
ROW = '"Unit of force, in SI?",Joule,Newton,Watt,Pascal,B'
CELLS = ["Unit of force, in SI?", *OPTIONS, "B"]


def parse_file(content, **options):
    data = content.encode() if isinstance(content, str) else content
    return parse_question_file(
        data, TargetExam.JEE, ImportOptions(**{"default_subject": "Physics"} | options)
    )


def read_drafts(content, **options):
    parsed = parse_file(content, **options)
    assert (parsed.analysis.required_input, parsed.analysis.file_errors) == (None, [])
    assert [error for row in parsed.rows for error in row.errors] == []
    return [row.draft for row in parsed.rows]


def list_error_locations(content, **options):
    return [(error.row, error.column) for row in parse_file(content, **options).rows for error in row.errors]


def build_workbook(*rows, header=HEADER):
    workbook = Workbook()
    for row in (header.split(","), *rows):
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()
