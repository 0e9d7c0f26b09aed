import io
import zipfile
from datetime import date
from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from openpyxl.xml.constants import SHARED_STRINGS, SHEET_MAIN_NS

from kasauti.questions.imports.limits import MAX_QUESTION_COUNT
from kasauti.spreadsheets.workbooks import MAX_UNCOMPRESSED_SIZE_BYTES
from tests.support.question_files import (
    CELLS,
    HEADER,
    ROW,
    build_workbook,
    list_error_locations,
    parse_file,
    read_drafts,
    save_workbook,
)
from tests.support.questions import OPTIONS, build_question_csv, build_question_row

NO_OPTIONS = dict.fromkeys(["option_a", "option_b", "option_c", "option_d"], "")


def build_key_csv(keys, options=OPTIONS):
    cells = dict(zip(NO_OPTIONS, options, strict=True))
    return build_question_csv([build_question_row(answer=key, **cells) for key in keys])


@pytest.mark.parametrize(
    "content",
    [
        f"\ufeff{HEADER}\r\n{ROW}\r\n",
        f"{HEADER}\r{ROW}",
        HEADER.replace(",", ";") + "\n" + ";".join(CELLS),
        HEADER.replace(",", "\t") + "\n" + "\t".join(CELLS),
        f"Mock test, set A\n\nPhysics\n{HEADER}\n\n,,,,,\n{ROW}\n\n",
        f"id,{HEADER},notes\n1,{ROW},checked",
        f"{HEADER}\n{ROW},,",
        f"{HEADER}\n{ROW}\n{HEADER}",
        f"Question Text,Option A,Option B,Option C,Option D,Correct Answer\n{ROW}",
        f"QUESTION,option1,option2,option3,option4,correct_answer\n{ROW}",
        f"प्रश्न,विकल्प A,विकल्प B,विकल्प C,विकल्प D,उत्तर\n{ROW}",
        *(
            f"{HEADER}\n{ROW[:-1]}{key}"
            for key in ["b", "(B)", "Option B", "option2", "ख", "newton", "B) Newton"]
        ),
        "Unit of force, in SI?\nA. Joule\nB. Newton\nC. Watt\nD. Pascal\nANSWER: B\n",
        "Unit of force, in SI?\r\n\r\n(a) Joule\r\n(b) Newton\r\n(c) Watt\r\n(d) Pascal\r\n\r\nAnswer: b",
    ],
)
def test_variant_reads_like_the_clean_file(content):
    assert read_drafts(content) == read_drafts(f"{HEADER}\n{ROW}")


@pytest.mark.parametrize(
    "header", ["option_a_hi", "optA_Hi", "optionAHindi", "Option A (Hindi)", "hi_option1"]
)
def test_hindi_header_spelling_is_recognized(header):
    [draft] = read_drafts(f"{HEADER},question_hi,{header}\n{ROW},बल,जूल")

    assert draft.source["hi"].options[0] == "जूल"


def test_hindi_text_in_unsuffixed_columns_is_a_hindi_question():
    [draft] = read_drafts(f"{HEADER}\nबल $F = ma$ का मात्रक,1,2,3,4,A")

    assert list(draft.source) == ["hi"]


@pytest.mark.parametrize(
    "text",
    [
        "Statements:\n1. First\n2. Second",
        "$ 1000 billion",
        "x < y",
        "2*3*4",
        "____",
        r"\(x\) and \[y\]",
        'a "b"',
    ],
)
def test_source_text_is_kept_as_typed(text):
    [draft] = read_drafts(build_question_csv([build_question_row(question=text)]))

    assert draft.source["en"].text == text


@pytest.mark.parametrize(
    ("keys", "options", "expected_indexes"),
    [
        (["0", "2"], OPTIONS, [0, 2]),
        (["4", "2"], OPTIONS, [3, 1]),
        (["4.0", "2"], ["1", "2", "3", "4"], [3, 1]),
        (["10", "2"], ["2", "4", "8", "$10$"], [3, 0]),
        (["A", "C"], ["B", "A", "AB", "O"], [0, 2]),
        (["A", "Watt"], OPTIONS, [0, 2]),
        (["CO"], ["Co", "CO", "C", "O"], [1]),
    ],
)
def test_key_format_that_the_file_proves_is_used(keys, options, expected_indexes):
    assert [draft.correct_index for draft in read_drafts(build_key_csv(keys, options))] == expected_indexes


@pytest.mark.parametrize(
    ("keys", "options"),
    [
        (["2", "3"], OPTIONS),
        (["0", "4"], OPTIONS),
        (["A", "2"], OPTIONS),
        (["4"], ["2", "4", "6", "8"]),
        (["A"], ["B", "A", "AB", "O"]),
    ],
)
def test_ambiguous_key_is_never_guessed(keys, options):
    assert parse_file(build_key_csv(keys, options)).analysis.required_input == "key_format"


def test_key_outside_the_chosen_format_is_an_error():
    assert list_error_locations(build_key_csv(["0", "4"]), key_format="index1") == [(2, "answer")]


@pytest.mark.parametrize("key", ["E", "A,B", "A B", "B) Watt", "7", ""])
def test_unreadable_key_is_an_error(key):
    assert list_error_locations(build_key_csv(["A", key])) == [(3, "answer")]


@pytest.mark.parametrize(
    ("key", "expected_bounds"),
    [("0", "0 0"), ("-7", "-7 -7"), ("−2.5", "-2.5 -2.5"), ("2.4 to 2.6", "2.4 2.6"), ("-3--1", "-3 -1")],
)
def test_numeric_key_is_read(key, expected_bounds):
    [draft] = read_drafts(build_question_csv([build_question_row(answer=key, **NO_OPTIONS)]))

    assert [draft.numeric_min, draft.numeric_max] == [Decimal(bound) for bound in expected_bounds.split()]


@pytest.mark.parametrize("key", ["-", "1,000", "3 to 2", "NaN", "1e40", "0.12345678"])
def test_invalid_numeric_key_is_an_error(key):
    content = build_question_csv([build_question_row(type="numeric", answer=key, **NO_OPTIONS)])

    assert list_error_locations(content) == [(2, "answer")]


@pytest.mark.parametrize(
    "content",
    [ROW, f"frage,w,x,y,z,richtig\n{ROW}", f"question,w,x,y,z,answer\n{ROW[:-1]}2", f"{HEADER},key\n{ROW},C"],
)
def test_unknown_or_repeated_columns_are_asked(content):
    assert parse_file(content).analysis.required_input == "columns"


def test_missing_subject_is_asked():
    assert parse_file(f"{HEADER}\n{ROW}", default_subject=None).analysis.required_input == "subject"


def test_subject_and_unit_take_their_syllabus_spelling():
    [draft] = read_drafts(
        build_question_csv([build_question_row(subject="PHY", topic="work, energy & power")])
    )

    assert (draft.subject, draft.topic) == ("Physics", "Work, Energy and Power")


def test_error_names_the_spreadsheet_row_and_the_files_own_header():
    content = 'Title\nQuestion,Opt 1,Opt 2,Opt 3,Opt 4,Key\n"Two\nlines",1,2,3,4,A\n\nQ,1,,3,4,A'

    assert list_error_locations(content) == [(5, "Opt 2")]


def test_error_in_a_hindi_only_question_names_the_unsuffixed_column():
    assert list_error_locations(f"{HEADER}\nबल का मात्रक,1,,3,4,A") == [(2, "option_b")]


def test_unquoted_separator_is_an_error():
    assert list_error_locations(f"{HEADER}\n{ROW}\nPoint (1,2),1,2,3,A,B") == [(3, None)]


def test_aiken_question_keeps_its_own_lettered_list():
    text = "Match:\nA. Force\nB. Power\nChoose one."

    [draft] = read_drafts(f"{text}\nA) 1\nB) 2\nC) 3\nD) 4\nANSWER: D")

    assert (draft.source["en"].text, draft.correct_index) == (text, 3)


def test_workbook_cells_read_as_the_spreadsheet_shows_them():
    workbook = build_workbook(["Q", 10, 0.1 + 0.2, 0.5, 2.5, "A"])
    workbook.active["D2"].number_format = "0%"
    workbook.active["E2"].number_format = "0.00"

    text = read_drafts(save_workbook(workbook))[0].source["en"]

    assert text.options == ["10", "0.3", "50%", "2.50"]


def test_superscript_formatting_becomes_a_tag():
    # Spreadsheets keep formatted text in the shared strings, which openpyxl does not write.
    inline_cell = b't="inlineStr"><is><t>exponent</t></is>'
    runs = '<r><t>10</t></r><r><rPr><vertAlign val="superscript"/></rPr><t>-3</t></r>'
    content_type = f'<Override PartName="/xl/strings.xml" ContentType="{SHARED_STRINGS}"/><Override'
    buffer = io.BytesIO()
    with (
        zipfile.ZipFile(io.BytesIO(save_workbook(build_workbook(["exponent", *CELLS[1:]])))) as source,
        zipfile.ZipFile(buffer, "w") as archive,
    ):
        archive.writestr("xl/strings.xml", f'<sst xmlns="{SHEET_MAIN_NS}"><si>{runs}</si></sst>')
        for name in source.namelist():
            content = source.read(name).replace(inline_cell, b't="s"><v>0</v>')
            archive.writestr(name, content.replace(b"<Override", content_type.encode(), 1))

    assert read_drafts(buffer.getvalue())[0].source["en"].text == "10<sup>-3</sup>"


@pytest.mark.parametrize("value", [date(2027, 2, 1), "#NAME?"])
def test_cell_that_the_spreadsheet_changed_is_an_error(value):
    assert list_error_locations(save_workbook(build_workbook(["Q", value, 2, 3, 4, "B"]))) == [
        (2, "option_a")
    ]


def test_workbook_with_two_question_sheets_asks_which():
    workbook = build_workbook(CELLS)
    copy = workbook.copy_worksheet(workbook.active)
    copy["F2"] = "D"

    assert parse_file(save_workbook(workbook)).analysis.required_input == "sheet"
    assert read_drafts(save_workbook(workbook), sheet=copy.title)[0].correct_index == 3


def build_oversized_archive():
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("sheet.xml", b" " * (MAX_UNCOMPRESSED_SIZE_BYTES + 1))
    return buffer.getvalue()


@pytest.mark.parametrize(
    ("build_content", "expected_text"),
    [
        (lambda: "", "no questions"),
        (lambda: HEADER, "no questions"),
        (lambda: f"{HEADER}\n{ROW}".encode("utf-16"), "CSV UTF-8"),
        (lambda: f'{HEADER}\n"Unclosed,1,2,3,4,A', "quotation mark"),
        (lambda: b"PK\x03\x04damaged", "damaged"),
        (lambda: HEADER + f"\n{ROW}" * (MAX_QUESTION_COUNT + 1), "more than 1,000 questions"),
        (build_oversized_archive, "more than 30 MB"),
    ],
)
def test_unreadable_file_names_the_cause(build_content, expected_text):
    [error] = parse_file(build_content()).analysis.file_errors

    assert expected_text in error.message


@settings(max_examples=200, deadline=None)
@given(
    st.lists(
        st.sampled_from([HEADER, ROW, *'\n\n\r,,;"A2 -', "A) x", "B) y", "ANSWER: A", "बल"]), max_size=30
    )
)
def test_any_text_has_an_outcome(fragments):
    parsed = parse_file("".join(fragments))

    assert parsed.rows or parsed.analysis.required_input or parsed.analysis.file_errors
    assert all(row.draft or row.errors for row in parsed.rows)
