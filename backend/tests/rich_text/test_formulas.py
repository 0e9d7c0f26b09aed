import csv
import json
import re

import pytest
from fontTools.pens.boundsPen import BoundsPen
from fontTools.pens.pointInsidePen import PointInsidePen
from fontTools.svgLib.path import parse_path

from kasauti.rich_text import typesetting
from kasauti.rich_text.errors import MalformedFormulaError, RichTextTooLargeError
from kasauti.rich_text.service import (
    MAX_FORMULA_COUNT,
    MAX_SOURCE_LENGTH,
    extract_plain_text,
    render_lenient,
    render_strict,
    render_with_errors,
)


async def render_formula(tex):
    (paragraph,) = await render_strict(f"${tex}$")
    return paragraph["children"][0]


@pytest.mark.parametrize(
    "tex",
    [
        r"\ce{2H2 + O2 <=>[\Delta] 2H2O}",
        r"\boldsymbol{\alpha} \in \mathbb{R}, \mathcal{L}",
        r"\boxed{x}",
        r"\cancel{x}",
        r"\begin{array}{|c|c|}\hline a & b \\ \hline\end{array}",
        r"\left(\begin{matrix} 1 \\ 2 \\ 3 \\ 4 \\ 5 \end{matrix}\right)",
        r"\overrightarrow{ABCD}",
        r"\text{क्षमता} = \frac{कार्य}{समय}",
        r"\llap{x}y",
        r"\begin{align} a &= b \\ &= c \end{align}",
    ],
)
async def test_outline_lies_inside_its_box(tex):
    for part in (await render_formula(tex))["parts"]:
        pen = BoundsPen(None)
        parse_path(part["path"], pen)
        left, top, right, bottom = pen.bounds

        assert 0 <= left < right <= part["width"]
        assert -part["ascent"] <= top < bottom <= part["descent"]


@pytest.mark.parametrize(
    "tex", [r"\boxed{\phantom{x}}", r"\begin{array}{|c|}\hline \quad \\ \hline\end{array}"]
)
async def test_frame_is_hollow(tex):
    (part,) = (await render_formula(tex))["parts"]
    pen = PointInsidePen(None, (part["width"] / 2, -50))
    parse_path(part["path"], pen)

    assert part["path"].count("M") == 4
    assert not pen.getResult()


async def test_devanagari_conjunct_is_one_glyph():
    (conjunct,) = (await render_formula(r"\text{क्ष}"))["parts"]
    (letters,) = (await render_formula(r"\text{कष}"))["parts"]

    assert conjunct["width"] < letters["width"]


async def test_long_formula_has_line_break_points():
    formula = await render_formula("+".join(f"x_{index}" for index in range(10)))

    assert len(formula["parts"]) >= 3


async def test_short_bracket_has_no_line_break_point():
    assert len((await render_formula("123456789(x - 1)"))["parts"]) == 1


async def test_formula_alone_is_larger_than_in_a_sentence():
    (alone,) = (await render_formula(r"\frac{1}{2}"))["parts"]
    (paragraph,) = await render_strict(r"$\frac{1}{2}$ of it")

    assert alone["ascent"] > paragraph["children"][0]["parts"][0]["ascent"]


async def test_formula_has_linear_text():
    assert (await render_formula(r"\frac{a+b}{2} = \sqrt{x^2}"))["text"] == "(a+b)/2=√(x²)"


@pytest.mark.parametrize(
    "source",
    [
        r"$\frac{1}{$",
        r"$\undefinedcommand$",
        r"$\frac{1}{2} is never closed",
        r"\frac{1}{2}",
        r"$\href{javascript:alert(1)}{x}$",
        r"$\def\a{\a\a}\a$",
        r"$\rule{9999em}{9999em}$",
        r"$\text{😀}$",
        pytest.param("$" + "{" * 990 + "x" + "}" * 990 + "$", id="deep_nesting"),
        pytest.param("$" + "x+" * 1001 + "x$", id="too_long"),
    ],
)
async def test_malformed_formula_is_named_when_strict_and_text_when_lenient(source):
    with pytest.raises(MalformedFormulaError) as raised:
        await render_strict(source)

    assert raised.value.formula == source
    assert extract_plain_text(await render_lenient(source)) == source


@pytest.mark.parametrize(
    "definition", [r"\DeclareMathOperator{\tan}{no}", r"\renewcommand{\tan}{no}", r"\let\tan\cos"]
)
async def test_definition_does_not_affect_later_formulas(definition):
    value = await render_lenient(f"${definition}$\n\n$\\tan {len(definition)}$")

    assert extract_plain_text(value[1:]) == f"tan {len(definition)}"


def test_worker_is_replaced_after_a_timeout(monkeypatch):
    pool = typesetting.TypesetterPool(1)
    with monkeypatch.context() as patch:
        patch.setattr(typesetting, "CPU_TIMEOUT_SEC", 0.001)
        assert "timeout" in pool.run_in_worker("x+" * 900 + "x", is_display=False)["error"]

    assert pool.run_in_worker("y", is_display=False)["text"] == "y"


@pytest.mark.parametrize(
    "source",
    ["a" * (MAX_SOURCE_LENGTH + 1), "$x$ " * (MAX_FORMULA_COUNT + 1)],
    ids=["length", "formula_count"],
)
async def test_source_past_a_limit_is_refused(source):
    with pytest.raises(RichTextTooLargeError):
        await render_strict(source)


def read_sources(directory):
    for path in sorted(directory.glob("*.jsonl")):
        for question in map(json.loads, path.read_text().splitlines()):
            yield from [question["text"], *question["options"]]
    with (directory / "jee_paper_75.csv").open() as file:
        for row in csv.reader(file):
            yield from row


@pytest.mark.real_data
async def test_every_well_formed_formula_of_past_papers_typesets(real_data_directory):
    syntax_errors = ("Missing", "Extra", "Misplaced")
    malformed_source_count = 0
    sources = set(read_sources(real_data_directory / "questions"))
    for source in sources:
        value, errors = await render_with_errors(source)
        malformed_source_count += bool(errors)

        assert all(error.reason.startswith(syntax_errors) for error in errors), errors
        assert errors or not re.search(r"[\\$]", extract_plain_text(value)), source

    assert malformed_source_count < len(sources) / 100
