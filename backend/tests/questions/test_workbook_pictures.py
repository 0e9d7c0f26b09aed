import base64
import io

import pytest
from openpyxl.chart import BarChart
from openpyxl.drawing.fill import Blip, RelativeRect
from openpyxl.drawing.geometry import PositiveSize2D, Transform2D
from openpyxl.drawing.image import Image as SheetImage
from openpyxl.drawing.picture import PictureFrame
from openpyxl.drawing.spreadsheet_drawing import AnchorMarker, TwoCellAnchor
from openpyxl.utils.units import pixels_to_EMU
from PIL import Image
from sqlalchemy import select

from kasauti.questions.drafts import list_source_fields
from kasauti.questions.imports import pictures
from kasauti.questions.imports.figures import UNREADABLE_PICTURE_MESSAGE
from kasauti.uploads import images
from kasauti.uploads.models import Upload
from tests.support.backend import read_json
from tests.support.question_files import (
    CELLS,
    HEADER,
    build_workbook,
    list_error_locations,
    parse_file,
    read_drafts,
    save_workbook,
)
from tests.support.questions import commit_import, upload_question_file

PICTURE_WIDTH, PICTURE_HEIGHT = 200, 100


def add_picture(workbook, anchor, left_color="black"):
    """The left half of the picture has `left_color`, and the right half is white."""
    image = Image.new("RGB", (PICTURE_WIDTH, PICTURE_HEIGHT), "white")
    image.paste(left_color, (0, 0, PICTURE_WIDTH // 2, PICTURE_HEIGHT))
    buffer = io.BytesIO()
    image.save(buffer, "PNG")
    workbook.active.add_image(SheetImage(buffer), anchor)


def build_anchor(rows=((1, 0), (1, 0)), columns=((0, 0), (0, 0)), crop=None, **orientation):
    """`rows` and `columns` give the (index, offset in pixels) of the picture's start and end."""
    start, end = (
        AnchorMarker(column, pixels_to_EMU(column_offset), row, pixels_to_EMU(row_offset))
        for (row, row_offset), (column, column_offset) in zip(rows, columns, strict=True)
    )
    frame = PictureFrame()
    frame.blipFill.blip = Blip()
    frame.blipFill.srcRect = crop
    size = PositiveSize2D(pixels_to_EMU(PICTURE_WIDTH), pixels_to_EMU(PICTURE_HEIGHT))
    frame.spPr.xfrm = Transform2D(ext=size, **orientation)
    return TwoCellAnchor(_from=start, to=end, pic=frame)


def build_picture_file(*anchors, rows=(CELLS,), header=HEADER):
    workbook = build_workbook(*rows, header=header)
    for anchor in anchors:
        add_picture(workbook, anchor)
    return save_workbook(workbook)


def list_figure_fields(draft):
    return [field for field, source in list_source_fields(draft).items() if "](upload:" in source]


async def import_physics_file(backend, author, content):
    return await upload_question_file(backend, author, content, defaultSubject="Physics")


async def import_figure(backend, author, anchor):
    """Return the image that the import's preview shows."""
    result = await import_physics_file(backend, author, build_picture_file(anchor))
    [row] = read_json(await author.get(f"/staff/question-imports/{result['id']}/rows"))["items"]
    _paragraph, figure = row["content"]["en"]["text"]
    return Image.open(io.BytesIO(base64.b64decode(figure["uri"].partition(",")[2]))).convert("1")


@pytest.mark.parametrize(
    ("cell", "expected_field"),
    [("A2", "question"), ("C2", "option_b"), ("F2", "solution"), ("K2", "question")],
)
def test_picture_belongs_to_the_text_of_its_cell(cell, expected_field):
    [draft] = read_drafts(build_picture_file(cell))

    assert list_figure_fields(draft) == [expected_field]


@pytest.mark.parametrize(
    ("header", "expected_field"),
    [
        ("Figure", "question"),
        ("चित्र", "question"),
        ("Option C image", "option_c"),
        ("Solution diagram", "solution"),
        ("Answer picture", "solution"),
        ("Rough working", "solution"),
    ],
)
def test_picture_in_an_extra_column_follows_its_header(header, expected_field):
    [draft] = read_drafts(build_picture_file("G2", header=f"{HEADER},{header}"))

    assert list_figure_fields(draft) == [expected_field]


def test_question_and_options_may_be_pictures_alone():
    content = build_picture_file("A2", "B2", "C2", "D2", "E2", rows=[[*[None] * 5, "4"]])

    [draft] = read_drafts(content)

    assert (draft.type, draft.correct_index, len(list_figure_fields(draft))) == ("single", 3, 5)


def test_picture_shows_in_both_languages():
    content = build_picture_file("A2", rows=[[*CELLS, "बल"]], header=f"{HEADER},question_hi")

    assert list_figure_fields(read_drafts(content)[0]) == ["question", "question_hi"]


def test_each_language_keeps_its_own_picture():
    workbook = build_workbook([*CELLS, "बल"], header=f"{HEADER},question_hi")
    add_picture(workbook, "A2")
    add_picture(workbook, "G2", "red")

    [draft] = read_drafts(save_workbook(workbook))

    [english_figure], [hindi_figure] = (text.text.split("\n\n")[1:] for text in draft.source.values())
    assert english_figure != hindi_figure


@pytest.mark.parametrize(
    ("cells", "header"), [(["बल", *CELLS[1:]], HEADER), ([None, *CELLS[1:], "बल"], f"{HEADER},question_hi")]
)
def test_hindi_only_question_with_a_picture_stays_hindi_only(cells, header):
    [draft] = read_drafts(build_picture_file("K2", rows=[cells], header=header))

    assert (list(draft.source), list_figure_fields(draft)) == (["hi"], ["question_hi"])


@pytest.mark.parametrize(
    ("rows", "expected_fields"),
    [
        pytest.param([(1, 0), (6, 0)], [["question"], []], id="pasted at the corner of a short row"),
        pytest.param([(1, 40), (2, 15)], [["question"], []], id="mostly in the first row"),
        pytest.param([(1, 110), (2, 85)], [[], ["question"]], id="mostly in the second row"),
    ],
)
def test_picture_over_a_border_belongs_to_one_row(rows, expected_fields):
    drafts = read_drafts(build_picture_file(build_anchor(rows), rows=[CELLS, CELLS]))

    assert list(map(list_figure_fields, drafts)) == expected_fields


def test_picture_across_several_questions_is_an_error_in_each():
    content = build_picture_file(build_anchor([(1, 15), (6, 15)]), rows=[CELLS, CELLS])

    assert list_error_locations(content) == [(2, None), (3, None)]


def test_picture_across_several_options_is_an_error():
    [row] = parse_file(build_picture_file(build_anchor(columns=[(1, 30), (4, 38)]))).rows

    assert [error.message for error in row.errors] == [pictures.SEVERAL_COLUMNS_MESSAGE]


def test_picture_outside_the_questions_is_reported():
    [warning] = parse_file(build_picture_file("A9")).analysis.file_warnings

    assert (warning.row, warning.message) == (9, pictures.OUTSIDE_QUESTION_MESSAGE)


def test_picture_of_another_sheet_is_ignored():
    workbook = build_workbook(CELLS)
    workbook.active = workbook.create_sheet("Notes")
    add_picture(workbook, "A2")

    assert list_figure_fields(read_drafts(save_workbook(workbook))[0]) == []


def test_chart_in_a_question_row_is_an_error():
    workbook = build_workbook(CELLS)
    workbook.active.add_chart(BarChart(), "A2")

    [row] = parse_file(save_workbook(workbook)).rows

    assert [error.message for error in row.errors] == [pictures.SHAPE_MESSAGE]


def test_picture_placed_in_a_cell_is_an_error_that_names_the_fix():
    [row] = parse_file(save_workbook(build_workbook([*CELLS, "#VALUE!"], header=f"{HEADER},Figure"))).rows

    assert [(error.column, "Place over Cells" in error.message) for error in row.errors] == [("Figure", True)]


@pytest.mark.parametrize(
    ("edits", "expected_size", "is_corner_white"),
    [
        ({}, (200, 100), False),
        ({"crop": RelativeRect(l=60_000)}, (80, 100), True),
        ({"flipH": True}, (200, 100), True),
        ({"rot": 270 * 60_000}, (100, 200), True),
    ],
)
async def test_figure_is_stored_as_the_sheet_shows_it(backend, author, edits, expected_size, is_corner_white):
    image = await import_figure(backend, author, build_anchor(**edits))

    assert (image.size, bool(image.getpixel((0, 0)))) == (expected_size, is_corner_white)


async def test_workbook_imported_again_has_duplicates_and_no_new_upload(backend, author, reviewer):
    await commit_import(author, await import_physics_file(backend, author, build_picture_file("A2")))

    result = await import_physics_file(backend, reviewer, build_picture_file("A2"))

    assert (result["duplicateCount"], len(await backend.fetch_all(select(Upload)))) == (1, 1)


async def test_questions_that_are_different_pictures_are_not_similar(backend, author):
    workbook = build_workbook([None, *CELLS[1:]], [None, *CELLS[1:]])
    add_picture(workbook, "A2")
    add_picture(workbook, "A3", "red")
    await commit_import(author, await import_physics_file(backend, author, save_workbook(workbook)))
    question_id = read_json(await author.get("/staff/questions"))["items"][0]["id"]
    draft = read_json(await author.get(f"/staff/questions/{question_id}"))["draft"]

    preview = await author.post("/staff/question-previews", json={"draft": draft, "questionId": question_id})

    assert read_json(preview)["duplicates"] == []


async def test_unreadable_picture_is_an_error_in_its_row_alone(backend, author, monkeypatch):
    monkeypatch.setattr(images, "ACCEPTED_FORMATS", ("JPEG",))

    result = await import_physics_file(
        backend, author, build_picture_file("A3", rows=[CELLS, ["Q", *CELLS[1:]]])
    )

    assert result["questionCount"] == 1
    assert result["errors"] == [{"row": 3, "column": None, "message": UNREADABLE_PICTURE_MESSAGE}]
