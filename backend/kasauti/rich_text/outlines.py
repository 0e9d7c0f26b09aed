"""Filled outlines as compact SVG path data."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache

from fontTools.misc.transform import Transform
from fontTools.pens.areaPen import AreaPen
from fontTools.pens.recordingPen import RecordingPen
from fontTools.pens.reverseContourPen import ReverseContourPen
from fontTools.pens.transformPen import TransformPen
from fontTools.svgLib.path import parse_path

Point = tuple[float, float]
Bounds = tuple[float, float, float, float]
UNBOUNDED: Bounds = (-math.inf, -math.inf, math.inf, math.inf)
PATH_COMMANDS = {"moveTo": "m", "lineTo": "l", "curveTo": "c", "qCurveTo": "q"}


@dataclass(frozen=True)
class Outline:
    """`commands` are relative to `start`, so every copy of a glyph is the same, compressible string."""

    start: tuple[int, int]
    commands: str
    bounds: Bounds


def join_numbers(numbers: Sequence[int]) -> str:
    return " ".join(map(str, numbers)).replace(" -", "-")


def record_contours(path: str, transform: Transform) -> RecordingPen:
    """Give every outline one winding direction, so that overlapping outlines leave no hole."""
    recording, area_pen = RecordingPen(), AreaPen()
    parse_path(path, TransformPen(recording, transform))
    recording.value = [
        ("closePath" if name == "endPath" else name, points) for name, points in recording.value
    ]
    recording.replay(area_pen)
    if area_pen.value >= 0:
        return recording
    reversed_recording = RecordingPen()
    recording.replay(ReverseContourPen(reversed_recording))
    return reversed_recording


@lru_cache(maxsize=4096)
def build_outline(path: str, transform: Transform, clip: Bounds) -> Outline | None:
    """Clipping clamps coordinates, which is exact for the straight extenders that MathJax clips."""
    left, top, right, bottom = clip
    commands: list[str] = []
    visited: list[tuple[int, int]] = []
    start = current = contour_start = (0, 0)
    previous_command = ""
    for name, exact_points in record_contours(path, transform).value:
        if name == "closePath":
            commands.append("z")
            current, previous_command = contour_start, "z"
            continue
        points = [(round(min(max(x, left), right)), round(min(max(y, top), bottom))) for x, y in exact_points]
        command = PATH_COMMANDS[name]
        if visited:
            numbers = join_numbers([value for x, y in points for value in (x - current[0], y - current[1])])
            separator = "" if numbers.startswith("-") else " "
            commands.append((separator if command == previous_command else command) + numbers)
        else:
            start = points[0]
        if command == "m":
            contour_start = points[0]
        current, previous_command = points[-1], command
        visited.extend(points)
    if not visited:
        return None
    xs, ys = zip(*visited, strict=True)
    return Outline(start, "".join(commands), (min(xs), min(ys), max(xs), max(ys)))


def build_stroke_path(start: Point, end: Point, thickness: float) -> str:
    """Return the rectangle that a line with square caps covers."""
    (x1, y1), (x2, y2) = start, end
    angle = math.atan2(y2 - y1, x2 - x1)
    dx, dy = math.cos(angle) * thickness / 2, math.sin(angle) * thickness / 2
    corners = [
        (x1 - dx - dy, y1 - dy + dx),
        (x2 + dx - dy, y2 + dy + dx),
        (x2 + dx + dy, y2 + dy - dx),
        (x1 - dx + dy, y1 - dy - dx),
    ]
    return "M" + "L".join(f"{x:.1f} {y:.1f}" for x, y in corners) + "Z"
