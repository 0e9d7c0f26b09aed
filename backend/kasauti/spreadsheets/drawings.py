"""Reads the pictures and shapes that lie over a worksheet's cells.

openpyxl's own reader is not used: it needs the whole workbook in memory, and drops without an error both
the pictures that it cannot decode and every picture of a sheet that has a shape it does not know.
"""

import io
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from functools import cache
from xml.etree.ElementTree import Element
from zipfile import ZipFile

from openpyxl.packaging.relationship import Relationship, get_dependents, get_rels_path
from openpyxl.reader.excel import ExcelReader
from openpyxl.xml.constants import DRAWING_NS, REL_NS, SHEET_DRAWING_NS
from openpyxl.xml.functions import fromstring

from kasauti.spreadsheets.tables import MAX_COLUMN_COUNT, MAX_ROW_COUNT, UnreadableFileError
from kasauti.spreadsheets.workbooks import translate_workbook_errors

MAX_DRAWING_COUNT = 2_000
NAMESPACES = {"": SHEET_DRAWING_NS, "a": DRAWING_NS}
# In EMU, 12,700 to a point. An edge this close to a cell's border counts as on the border.
BORDER_TOLERANCE = 6 * 12_700
CROP_UNITS_PER_SIDE = 100_000
ROTATION_UNITS_PER_DEGREE = 60_000
TRUE_VALUES = ("1", "true")


@dataclass(frozen=True)
class PictureTransform:
    """The edits that the sheet shows. The stored image has none of them."""

    # The fractions that are cut from the left, top, right and bottom.
    crop: tuple[float, ...] = (0, 0, 0, 0)
    is_flipped_horizontally: bool = False
    is_flipped_vertically: bool = False
    clockwise_degrees: float = 0


@dataclass(frozen=True)
class Picture:
    content: bytes
    transform: PictureTransform


@dataclass(frozen=True)
class Drawing:
    # The rows and columns that it may belong to: one of each, unless it lies across several.
    row_numbers: range
    column_indexes: range
    # None for a shape, chart, equation, group or linked picture.
    picture: Picture | None


def read_relationships(archive: ZipFile, part_path: str) -> list[Relationship]:
    path = get_rels_path(part_path)  # type: ignore[no-untyped-call]
    return list(get_dependents(archive, path)) if path in archive.namelist() else []


def read_integer(element: Element, path: str) -> int:
    return int(element.findtext(path, "0", NAMESPACES))


def read_attributes(element: Element, path: str) -> dict[str, str]:
    match = element.find(path, NAMESPACES)
    return {} if match is None else match.attrib


def read_position(anchor: Element) -> list[int]:
    return [read_integer(anchor, f"from/{name}") for name in ("row", "rowOff", "col", "colOff")]


def find_covered_indexes(anchor: Element, axis: str, size: int) -> range:
    """`axis` is `row` or `col`, and `size` is the drawing's extent along it, or 0 if that is unknown."""
    start_index, end_index = read_integer(anchor, f"from/{axis}"), read_integer(anchor, f"to/{axis}")
    start_offset, end_offset = read_integer(anchor, f"from/{axis}Off"), read_integer(anchor, f"to/{axis}Off")
    # A pasted picture starts at its cell's corner, however far it extends.
    if start_offset <= BORDER_TOLERANCE or end_index <= start_index:
        return range(start_index, start_index + 1)
    if size and end_index == start_index + 1:
        index = end_index if 2 * end_offset > size else start_index
        return range(index, index + 1)
    return range(start_index, end_index + (end_offset > BORDER_TOLERANCE))


def read_transform(anchor: Element) -> PictureTransform:
    crop = read_attributes(anchor, "pic/blipFill/a:srcRect")
    orientation = read_attributes(anchor, "pic/spPr/a:xfrm")
    return PictureTransform(
        crop=tuple(max(int(crop.get(side, 0)), 0) / CROP_UNITS_PER_SIDE for side in "ltrb"),
        is_flipped_horizontally=orientation.get("flipH") in TRUE_VALUES,
        is_flipped_vertically=orientation.get("flipV") in TRUE_VALUES,
        clockwise_degrees=int(orientation.get("rot", 0)) / ROTATION_UNITS_PER_DEGREE,
    )


def read_drawing(anchor: Element, image_paths: dict[str, str], read_part: Callable[[str], bytes]) -> Drawing:
    size = read_attributes(anchor, ".//a:xfrm/a:ext")
    rows = find_covered_indexes(anchor, "row", int(size.get("cy", 0)))
    columns = find_covered_indexes(anchor, "col", int(size.get("cx", 0)))
    image_path = image_paths.get(read_attributes(anchor, "pic/blipFill/a:blip").get(f"{{{REL_NS}}}embed", ""))
    return Drawing(
        row_numbers=range(rows.start + 1, rows.stop + 1)[:MAX_ROW_COUNT],
        column_indexes=columns[:MAX_COLUMN_COUNT],
        picture=Picture(read_part(image_path), read_transform(anchor)) if image_path else None,
    )


def read_drawing_part(archive: ZipFile, part_path: str) -> Iterator[Drawing]:
    image_paths = {
        relationship.id: relationship.target
        for relationship in read_relationships(archive, part_path)
        if relationship.TargetMode != "External"
    }
    anchors = fromstring(archive.read(part_path)).findall("*[from]", NAMESPACES)
    if len(anchors) > MAX_DRAWING_COUNT:
        raise UnreadableFileError(f"The sheet has more than {MAX_DRAWING_COUNT:,} pictures. Split it.")
    # Copies of a picture share one part.
    read_part = cache(archive.read)
    for anchor in sorted(anchors, key=read_position):
        if read_attributes(anchor, ".//cNvPr").get("hidden") not in TRUE_VALUES:
            yield read_drawing(anchor, image_paths, read_part)


def read_drawings(content: bytes, sheet_name: str) -> list[Drawing]:
    """Return a sheet's drawings from top to bottom. `read_workbook` has accepted `content`."""
    with translate_workbook_errors():
        reader = ExcelReader(io.BytesIO(content))
        reader.read_manifest()
        reader.read_workbook()
        sheet_paths = {sheet.name: relationship.target for sheet, relationship in reader.parser.find_sheets()}
        for relationship in read_relationships(reader.archive, sheet_paths[sheet_name]):
            if relationship.Type == f"{REL_NS}/drawing":
                return list(read_drawing_part(reader.archive, relationship.target))
    return []
