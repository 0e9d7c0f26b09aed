"""Shapes the text that the math font lacks, such as Devanagari."""

import uharfbuzz
from fontTools.pens.svgPathPen import SVGPathPen
from fontTools.pens.transformPen import TransformPen

UNITS_PER_EM = 1000
# Noto Sans is larger than the math font at one nominal size.
SCALED_UNITS_PER_EM = 880
ASCENT_EM = 0.8
DESCENT_EM = 0.25


class UnsupportedFormulaError(Exception):
    """The formula is valid LaTeX, but cannot be drawn."""


class FallbackFont:
    def __init__(self, font_data: bytes) -> None:
        self.font = uharfbuzz.Font(uharfbuzz.Face(font_data))
        self.font.scale = (SCALED_UNITS_PER_EM, SCALED_UNITS_PER_EM)

    def shape_text(self, text: str) -> uharfbuzz.Buffer:
        buffer = uharfbuzz.Buffer()
        buffer.add_str(text)
        buffer.guess_segment_properties()
        uharfbuzz.shape(self.font, buffer)
        return buffer

    def measure_text(self, text: str) -> dict[str, float]:
        """Return MathJax's width, height and depth of `text`, in em."""
        advance = sum(position.x_advance for position in self.shape_text(text).glyph_positions or [])
        return {"w": advance / UNITS_PER_EM, "h": ASCENT_EM, "d": DESCENT_EM}

    def draw_text(self, text: str) -> str:
        """Return `text` as path data with the y axis pointing down, as in an SVG text element."""
        buffer = self.shape_text(text)
        pen, x = SVGPathPen(None), 0
        for glyph, position in zip(buffer.glyph_infos, buffer.glyph_positions, strict=True):
            if glyph.codepoint == 0:
                raise UnsupportedFormulaError(f"no font has the character {text[glyph.cluster]!r}")
            placement = (1, 0, 0, -1, x + position.x_offset, -position.y_offset)
            self.font.draw_glyph_with_pen(glyph.codepoint, TransformPen(pen, placement))
            x += position.x_advance
        return str(pen.getCommands())
