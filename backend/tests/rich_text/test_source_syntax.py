import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kasauti.rich_text.errors import MalformedFormulaError
from kasauti.rich_text.nodes import iterate_nodes
from kasauti.rich_text.parsing import SourceParser
from kasauti.rich_text.service import extract_plain_text, render_lenient, render_strict


def build_paragraph(text, **marks):
    return {"type": "paragraph", "children": [{"type": "text", "text": text, **marks}]}


def list_nodes(value, node_type):
    return [node for node in iterate_nodes(value) if node["type"] == node_type]


@pytest.mark.parametrize(
    "source",
    [
        "$ 1000 billion",
        "It rose from $ 1000 billion to $ 2000 billion.",
        "US$ 5 or US$ 10",
        "$5-$10",
        "Between $ 5 billion and ____ or $ 7 billion",
        "x < y and y > z",
        "a<b>c",
        "2*3*4",
        "2 * 3 * 4",
        "2**3**4",
        "(a+b)*(c+d)*e",
        "The ____ of ____ is ___x___",
        "____",
        "x_1 + y_",
        "> 5",
        "- 5",
        "# of moles",
        "1947. A year",
        "1.",
        "[A]: 0.1 M",
        "AT&T; R&D",
        "<script>alert(1)</script>",
        "<img src=x onerror=alert(1)>",
        "[open](javascript:alert(1))",
        "First line\nsecond line",
        "निम्नलिखित में से कौन-सा सही है?",
    ],
)
async def test_literal_text_is_unchanged(source):
    value = await render_strict(source)

    assert extract_plain_text(value) == source
    assert all(node.keys() == {"type", "text"} for node in list_nodes(value, "text"))
    assert not list_nodes(value, "formula")


@pytest.mark.parametrize(
    ("source", "marks"),
    [
        ("**x**", {"bold": True}),
        ("*x*", {"italic": True}),
        ("## x", {"bold": True}),
        ("`x`", {"code": True}),
        ("```\nx\n```", {"code": True}),
        (r"\textbf{x}", {"bold": True}),
        (r"\textbf{\textit{x}}", {"bold": True, "italic": True}),
        ("<sub>x</sub>", {"script": "sub"}),
        ("<sup>x</sup>", {"script": "super"}),
        ("[x](https://example.com/a)", {"href": "https://example.com/a"}),
    ],
)
async def test_style_becomes_a_mark(source, marks):
    assert await render_strict(source) == [build_paragraph("x", **marks)]


async def test_bare_url_is_a_link_without_the_full_stop():
    value = await render_lenient("See https://example.com/a_b_c.")

    assert [node.get("href") for node in value[0]["children"]] == [None, "https://example.com/a_b_c", None]


@pytest.mark.parametrize("source", ["$x^2$", "$ x^2 $", r"\(x^2\)", "$$x^2$$", "\\[\nx^2\n\\]"])
async def test_each_delimiter_yields_a_formula(source):
    value = await render_strict(source)

    assert [node["text"] for node in list_nodes(value, "formula")] == ["x²"]
    assert not list_nodes(value, "text")


async def test_currency_sign_does_not_consume_a_later_formula():
    assert (
        extract_plain_text(await render_strict("It costs $5 when $x^2$ is 4")) == "It costs $5 when x² is 4"
    )


async def test_code_hides_formula_delimiters():
    assert await render_strict("`$x$`") == [build_paragraph("$x$", code=True)]


async def test_statement_labels_are_kept_as_written():
    value = await render_strict("Consider:\r\n2. Two\r\n(iv) Four\r\n- Dash\r\nWhich is true?")

    assert [block.get("marker") for block in value] == [None, "2.", "(iv)", "•", None]


@pytest.mark.parametrize(
    "source",
    [
        "| List I | List II |\n|---|---|\n| (P) $|x|$ | 5% |",
        "\\begin{center}\n\n\\begin{tabular}{|c|c|}\n\n\\hline\n\nList I & List II \\\\\n\n"
        "(P) $|x|$ & 5\\% \\\\\n\n\\hline\n\n\\end{tabular}\n\n\\end{center}",
    ],
)
async def test_table_has_rows_of_cells(source):
    (table,) = await render_strict(source)

    cell_texts = [[extract_plain_text([cell]) for cell in row["children"]] for row in table["children"]]
    assert cell_texts == [["List I", "List II"], ["(P) |x|", "5%"]]


async def test_table_past_the_cell_limit_stays_text():
    source = "|a" * 100 + "|\n" + "|-" * 100 + "|" + "\nb" * 100

    value = await render_lenient(source)

    assert not list_nodes(value, "table")
    assert extract_plain_text(value) == source


async def test_multicolumn_cell_has_a_span():
    value = await render_strict(r"\begin{tabular}{cc}\multicolumn{2}{|c|}{Both} \\ a & b\end{tabular}")

    assert [cell.get("span") for cell in list_nodes(value, "cell")] == [2, None, None]


SYNTAX_PIECES = [
    *"$*_`|\n\\{}[]()&#- a1\x00\ufdd0\ufdd1",
    *["$$", "<b>", "</b>", "<br>", "![", "](https://a.b)", "|-|\n", "## ", "&#xfdd0;", "\\textbf{", "\\item"],
    *["\\begin{tabular}{c}", "\\end{tabular}", "\\begin{itemize}", "\\end{itemize}", "```\n", "\n```"],
]


@settings(deadline=None, max_examples=300)
@given(st.lists(st.sampled_from(SYNTAX_PIECES), max_size=30).map("".join))
def test_any_source_parses_to_blocks_without_placeholders(source):
    value = SourceParser(allows_figures=True).parse_source(source)

    assert {block["type"] for block in value} <= {"paragraph", "item", "table"}
    assert "\ufdd0" not in extract_plain_text(value)


@pytest.mark.parametrize("source", [r"5\times10^3", r"angle \theta", r"\includegraphics[width=2cm]{a.png}"])
async def test_command_outside_a_formula_is_malformed(source):
    with pytest.raises(MalformedFormulaError):
        await render_strict(source)


async def test_table_row_wider_than_its_header_loses_no_text():
    value = await render_strict("| List I | List II |\n|---|---|\n| P. |x| | modulus |")

    assert "modulus" in extract_plain_text(value)
