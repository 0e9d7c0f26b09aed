"""Flattens MathJax's SVG to plain paths, because react-native-svg cannot draw nested `svg` elements."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field
from itertools import pairwise
from typing import Any

from fontTools.misc.transform import Transform

from kasauti.rich_text.fallback_font import FallbackFont, UnsupportedFormulaError
from kasauti.rich_text.nodes import Node
from kasauti.rich_text.outlines import (
    UNBOUNDED,
    Bounds,
    Outline,
    build_outline,
    build_stroke_path,
    join_numbers,
)

Element = dict[str, Any]
PlacedOutline = tuple[int, int, Outline]

UNITS_PER_EM = 200
SCALE = UNITS_PER_EM / 1000
RULE_THICKNESS = 50
MIN_PART_WIDTH = 4 * UNITS_PER_EM
MIN_PART_WIDTH_IN_BRACKETS = 9 * UNITS_PER_EM
MAX_PART_SIZE = 100 * UNITS_PER_EM
MAX_PATH_LENGTH = 150_000
# The space that `<mjx-break size>` stands for, in em.
BREAK_WIDTHS_EM = [0, 0.111, 0.167, 0.222, 0.278, 0.333]
# The change in nesting depth for ( [ ) ], by the hexadecimal code point in a glyph's `data-c`.
BRACKET_DEPTH_CHANGES = {"28": 1, "5B": 1, "29": -1, "5D": -1}
NUMBER = re.compile(r"-?\d*\.?\d+(?:e-?\d+)?")
TRANSFORM = re.compile(r"(translate|scale|matrix)\(([^)]*)\)")


def parse_numbers(text: object) -> list[float]:
    return [float(number) for number in NUMBER.findall(str(text))]


def read_numbers(element: Element, *names: str) -> list[float]:
    return [(parse_numbers(element["attributes"].get(name)) or [0])[0] for name in names]


def apply_transform_attribute(transform: Transform, element: Element) -> Transform:
    for name, arguments in TRANSFORM.findall(element["attributes"].get("transform", "")):
        numbers = parse_numbers(arguments)
        transform = transform.transform(numbers) if name == "matrix" else getattr(transform, name)(*numbers)
    return transform


def list_shape_paths(element: Element, font: FallbackFont) -> list[str]:
    tag, attributes = element["tag"], element["attributes"]
    thickness = read_numbers(element, "stroke-width")[0] or RULE_THICKNESS
    if tag == "path":
        return [attributes.get("d", "")]
    if tag == "text":
        return [font.draw_text(child["attributes"]["value"]) for child in element["children"]]
    if tag == "line":
        x1, y1, x2, y2 = read_numbers(element, "x1", "y1", "x2", "y2")
        return [build_stroke_path((x1, y1), (x2, y2), thickness)]
    if tag != "rect":
        raise UnsupportedFormulaError(f"SVG element <{tag}> is not supported")
    x, y, width, height = read_numbers(element, "x", "y", "width", "height")
    if attributes.get("fill") == "none" or "data-frame" in attributes:
        corners = [(x, y), (x + width, y), (x + width, y + height), (x, y + height), (x, y)]
        return [build_stroke_path(start, end, thickness) for start, end in pairwise(corners)]
    return [f"M{x} {y}h{width}v{height}h{-width}Z"]


def collect_outlines(
    parent: Element, parent_transform: Transform, clip: Bounds, font: FallbackFont
) -> Iterator[PlacedOutline]:
    for element in parent["children"]:
        transform = apply_transform_attribute(parent_transform, element)
        if element["tag"] == "g":
            yield from collect_outlines(element, transform, clip, font)
        elif element["tag"] == "svg":
            x, y, width, height = read_numbers(element, "x", "y", "width", "height")
            view_x, view_y, *_ = parse_numbers(element["attributes"].get("viewBox", "0 0"))
            (x1, y1), (x2, y2) = transform.transformPoints([(x, y), (x + width, y + height)])
            viewport = (min(x1, x2), min(y1, y2), max(x1, x2), max(y1, y2))
            yield from collect_outlines(element, transform.translate(x - view_x, y - view_y), viewport, font)
        else:
            # Without its translation, the outline of a glyph is shared through the cache.
            x, y = round(transform.dx), round(transform.dy)
            local_clip = (clip[0] - x, clip[1] - y, clip[2] - x, clip[3] - y)
            for path in list_shape_paths(element, font):
                if outline := build_outline(path, Transform(*transform[:4]), local_clip):
                    yield x, y, outline


@dataclass
class Part:
    """A run of a formula that is never broken across lines. The baseline is y=0."""

    width: float = 0
    outlines: list[PlacedOutline] = field(default_factory=list)

    def serialize(self) -> Node:
        """Size the box by the outlines, so that an overhanging glyph is never clipped."""
        left, top, right, bottom = 0.0, 0.0, self.width, 0.0
        for x, y, outline in self.outlines:
            left, top = min(left, x + outline.bounds[0]), min(top, y + outline.bounds[1])
            right, bottom = max(right, x + outline.bounds[2]), max(bottom, y + outline.bounds[3])
        if max(right - left, bottom - top) > MAX_PART_SIZE:
            raise UnsupportedFormulaError(f"formula is larger than {MAX_PART_SIZE // UNITS_PER_EM} em")
        path = "".join(
            f"M{join_numbers([round(x + outline.start[0] - left), y + outline.start[1]])}{outline.commands}"
            for x, y, outline in self.outlines
        )
        width = max(round(right - left), 1)
        return {"path": path, "width": width, "ascent": round(-top) + 2, "descent": round(bottom) + 2}


def read_break_width(element: Element) -> float:
    attributes = element["attributes"]
    if "size" in attributes:
        return BREAK_WIDTHS_EM[int(attributes["size"])] * UNITS_PER_EM
    # Any other width is given as a letter spacing, relative to a 1 em space.
    return sum(1 + spacing for spacing in parse_numbers(attributes.get("style", ""))) * UNITS_PER_EM


def count_unclosed_brackets(element: Element) -> int:
    depth_change = BRACKET_DEPTH_CHANGES.get(element["attributes"].get("data-c"), 0)
    return depth_change + sum(map(count_unclosed_brackets, element["children"]))


def flatten_formula(elements: list[Element], font: FallbackFont) -> list[Node]:
    """Return the parts of a formula. A narrow run joins the next one, so that `(x - 1)` stays whole."""
    parts = [Part()]
    bracket_depth = 0
    for element in elements:
        if element["tag"] != "svg":
            parts[-1].width += read_break_width(element)
            continue
        if "viewBox" not in element["attributes"]:
            raise UnsupportedFormulaError("full-width environments are not supported; use aligned")
        if parts[-1].width >= (MIN_PART_WIDTH_IN_BRACKETS if bracket_depth > 0 else MIN_PART_WIDTH):
            parts.append(Part())
        bracket_depth += count_unclosed_brackets(element)
        part = parts[-1]
        view_x, _, view_width, _ = parse_numbers(element["attributes"]["viewBox"])
        transform = Transform(SCALE, 0, 0, SCALE, part.width - view_x * SCALE, 0)
        part.outlines.extend(collect_outlines(element, transform, UNBOUNDED, font))
        part.width += view_width * SCALE

    serialized_parts = [part.serialize() for part in parts]
    if sum(len(part["path"]) for part in serialized_parts) > MAX_PATH_LENGTH:
        raise UnsupportedFormulaError(f"path data exceeds {MAX_PATH_LENGTH} characters; split the formula")
    return serialized_parts
