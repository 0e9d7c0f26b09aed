"""Assigns a sheet's pictures to the texts of its questions, as figures."""

import re
from collections import defaultdict
from collections.abc import Sequence

from kasauti.questions.imports.columns import FIELDS_BY_HEADER, ColumnMapping, ImportField, normalize_name
from kasauti.questions.imports.figures import derive_figure_id
from kasauti.questions.imports.records import TEXT_FIELDS, QuestionRecord
from kasauti.questions.imports.schemas import ImportIssue
from kasauti.spreadsheets.drawings import Drawing

PICTURE_WORD_PATTERN = re.compile("(?:image|img|figure|fig|diagram|picture|photo)s?|चित्र|आकृति")
SOLUTION_WORD_PATTERN = re.compile("sol|ans|expl|hint|working|key|हल|उत्तर|व्याख्या")
OUTSIDE_QUESTION_MESSAGE = "A picture or shape is in no question's row, so it is not imported."
SHAPE_MESSAGE = "A shape, chart, equation or group cannot be imported. Paste it as a picture, or delete it."
SEVERAL_ROWS_MESSAGE = "A picture lies across this question and another. Move it into one row."
SEVERAL_COLUMNS_MESSAGE = "A picture lies across several columns. Move it into one cell."


def is_picture_header(header: str) -> bool:
    return PICTURE_WORD_PATTERN.search(normalize_name(header)) is not None


def find_figure_field(field: ImportField | None, header: str) -> str:
    """Return the text that shows a column's pictures. One that may give the answer away is a solution's."""
    name = PICTURE_WORD_PATTERN.sub("", normalize_name(header))
    field = field or FIELDS_BY_HEADER.get(name)
    if field and field.removesuffix("_hi") in TEXT_FIELDS:
        return field.value
    is_solution = field == ImportField.ANSWER if field else SOLUTION_WORD_PATTERN.search(name)
    return "solution" if is_solution else "question"


def append_figures(cells: dict[str, str], figures_by_field: dict[str, list[str]]) -> None:
    """A text without a picture of its own shows those of its translation."""
    for name in TEXT_FIELDS:
        hindi_name = f"{name}_hi"
        english_figures, hindi_figures = figures_by_field.get(name, []), figures_by_field.get(hindi_name, [])
        if name in cells and not english_figures:
            english_figures = hindi_figures
        elif hindi_name in cells and not hindi_figures:
            hindi_figures = english_figures
            if name == "question" and name not in cells:
                # A figure alone is no English version of a question in Hindi only.
                english_figures = []
        for field, figures in [(name, english_figures), (hindi_name, hindi_figures)]:
            if figures:
                cells[field] = "\n\n".join([cells.get(field, ""), *figures]).strip()


def attach_pictures(
    records: Sequence[QuestionRecord], drawings: Sequence[Drawing], mapping: ColumnMapping, headers: list[str]
) -> list[ImportIssue]:
    """Add figures and errors to `records`, and return a warning for each drawing that is in no record."""
    records_by_row = {record.row_number: record for record in records}
    fields_by_column = dict(enumerate(map(find_figure_field, mapping, headers)))
    figures_by_row: dict[int, dict[str, list[str]]] = defaultdict(lambda: defaultdict(list))
    warnings = []
    for drawing in drawings:
        row_numbers = [number for number in drawing.row_numbers if number in records_by_row]
        fields = {fields_by_column.get(index, "question") for index in drawing.column_indexes}
        if not row_numbers:
            warnings.append(ImportIssue(row=drawing.row_numbers.start, message=OUTSIDE_QUESTION_MESSAGE))
        elif drawing.picture is None:
            records_by_row[row_numbers[0]].errors.setdefault(None, SHAPE_MESSAGE)
        elif len(row_numbers) > 1:
            for number in row_numbers:
                records_by_row[number].errors.setdefault(None, SEVERAL_ROWS_MESSAGE)
        elif len(fields) > 1:
            records_by_row[row_numbers[0]].errors.setdefault(None, SEVERAL_COLUMNS_MESSAGE)
        else:
            figure = f"![](upload:{derive_figure_id(drawing.picture)})"
            figures_by_row[row_numbers[0]][fields.pop()].append(figure)
    for number, figures_by_field in figures_by_row.items():
        append_figures(records_by_row[number].cells, figures_by_field)
    return warnings
