"""Renders Markdown with LaTeX to the node tree that clients draw."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

from kasauti.rich_text.errors import MalformedFormulaError, RichTextTooLargeError
from kasauti.rich_text.figures import embed_figures, require_figures
from kasauti.rich_text.nodes import Node, RichText, build_text_node, extract_plain_text, iterate_nodes
from kasauti.rich_text.parsing import SourceParser
from kasauti.rich_text.typesetting import STAFF_POOL, STUDENT_POOL, typeset_formula

__all__ = [
    "MAX_SOURCE_LENGTH",
    "MalformedFormulaError",
    "RichText",
    "embed_figures",
    "extract_plain_text",
    "render_lenient",
    "render_strict",
    "render_with_errors",
    "require_figures",
]

MAX_SOURCE_LENGTH = 20_000
MAX_FORMULA_COUNT = 300
LENIENT_TIMEOUT_SEC = 20
# One thread, because each further thread would compete with the event loop for the GIL.
PARSER_EXECUTOR = ThreadPoolExecutor(1, thread_name_prefix="markdown")
STRAY_LATEX_REASON = "Missing $, or a command that is not supported outside a formula"


async def parse_source(parser: SourceParser, source: str) -> tuple[RichText, list[Node]]:
    """Return the node tree and its formula nodes."""
    if len(source) > MAX_SOURCE_LENGTH:
        raise RichTextTooLargeError(f"length={len(source)} exceeds max_length={MAX_SOURCE_LENGTH}")
    value = await asyncio.wrap_future(PARSER_EXECUTOR.submit(parser.parse_source, source))
    return value, [node for node in iterate_nodes(value) if node["type"] == "formula"]


def complete_formula(formula: Node, result: Node | None) -> None:
    """Turn a parsed formula node into its typeset form, or into its source text."""
    source = formula["source"]
    formula.clear()
    formula.update({"type": "formula", **result} if result and "parts" in result else build_text_node(source))


async def render_with_errors(source: str) -> tuple[RichText, list[MalformedFormulaError]]:
    """Render a staff member's source. Each malformed formula stays text and is reported."""
    parser = SourceParser(allows_figures=True)
    value, formulas = await parse_source(parser, source)
    if len(formulas) > MAX_FORMULA_COUNT:
        raise RichTextTooLargeError(f"formula_count={len(formulas)} exceeds max_count={MAX_FORMULA_COUNT}")
    results = await asyncio.gather(
        *(typeset_formula(STAFF_POOL, formula["tex"], formula["isDisplay"]) for formula in formulas)
    )
    errors = []
    for formula, result in zip(formulas, results, strict=True):
        if "error" in result:
            errors.append(MalformedFormulaError(formula["source"], result["error"]))
        complete_formula(formula, result)
    if parser.stray_latex:
        errors.append(MalformedFormulaError(parser.stray_latex, STRAY_LATEX_REASON))
    return value, errors


async def render_strict(source: str) -> RichText:
    """Render a question or solution. Raises MalformedFormulaError or RichTextTooLargeError."""
    value, errors = await render_with_errors(source)
    if errors:
        raise errors[0]
    return value


async def render_lenient(source: str) -> RichText:
    """Render a student's text. Figures, and formulas that are malformed or past a limit, stay text."""
    value, formulas = await parse_source(SourceParser(allows_figures=False), source)
    results = {}
    # One formula at a time, so that concurrent sources take turns in the pool.
    with suppress(TimeoutError):
        async with asyncio.timeout(LENIENT_TIMEOUT_SEC):
            for index, formula in enumerate(formulas[:MAX_FORMULA_COUNT]):
                results[index] = await typeset_formula(STUDENT_POOL, formula["tex"], formula["isDisplay"])
    for index, formula in enumerate(formulas):
        complete_formula(formula, results.get(index))
    return value
