"""Renders a draft's source text to the rich text that students see."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import Language
from kasauti.core.settings import Settings
from kasauti.questions.drafts import (
    QuestionDraft,
    QuestionIssue,
    list_source_fields,
    resolve_options,
)
from kasauti.rich_text.errors import FigureNotFoundError, RichTextTooLargeError
from kasauti.rich_text.nodes import build_text_node
from kasauti.rich_text.service import (
    RichText,
    embed_figures,
    extract_plain_text,
    render_with_errors,
    require_figures,
)

# More would queue other experts' previews behind an import.
MAX_CONCURRENT_SOURCE_COUNT = 6
EXCERPT_LENGTH = 200
FIGURE_ONLY_EXCERPT = "(Figure)"


@dataclass
class RenderedDraft:
    """`content` and `solution` have the shape of the `Question` columns."""

    content: dict[str, Any] = field(default_factory=dict)
    solution: dict[str, Any] = field(default_factory=dict)
    errors: list[QuestionIssue] = field(default_factory=list)


# The rich text, in which a malformed formula stays text, and the error messages.
RenderedSource = tuple[RichText, list[str]]


async def render_source(source: str, semaphore: asyncio.Semaphore) -> RenderedSource:
    try:
        async with semaphore:
            value, errors = await render_with_errors(source)
    except RichTextTooLargeError as error:
        paragraph = {"type": "paragraph", "children": [build_text_node(source)]}
        return [paragraph], [f"The text is too complex ({error.message})."]
    return value, [f"The formula {error.formula} is malformed: {error.reason}." for error in errors]


def assemble_draft(draft: QuestionDraft, results_by_source: dict[str, RenderedSource]) -> RenderedDraft:
    rendered = RenderedDraft()
    for language, text in draft.source.items():
        options = resolve_options(draft, language)
        rendered.content[language] = {
            "text": results_by_source[text.text][0],
            "options": [results_by_source[option][0] for option in options],
        }
        if text.solution:
            rendered.solution[language] = results_by_source[text.solution][0]
    for field_name, source in list_source_fields(draft).items():
        if messages := results_by_source[source][1]:
            rendered.errors.append(QuestionIssue(field=field_name, message=" ".join(messages)))
    return rendered


async def render_drafts(session: AsyncSession, drafts: Sequence[QuestionDraft]) -> list[RenderedDraft]:
    """Render normalised drafts concurrently, which keeps every typesetter process busy."""
    sources = list({source for draft in drafts for source in list_source_fields(draft).values()})
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_SOURCE_COUNT)
    results = await asyncio.gather(*(render_source(source, semaphore) for source in sources))
    for value, messages in results:
        try:
            await require_figures(session, value)
        except FigureNotFoundError as error:
            messages.append(f"The figure upload:{error.details['uploadId']} does not exist. Add it again.")
    results_by_source = dict(zip(sources, results, strict=True))
    return [assemble_draft(draft, results_by_source) for draft in drafts]


def build_excerpt(content: dict[str, Any]) -> str:
    """Return the start of the question as plain text, in English where it exists."""
    text: RichText = next((content[language]["text"] for language in Language if language in content), [])
    return " ".join(extract_plain_text(text).split())[:EXCERPT_LENGTH] or FIGURE_ONLY_EXCERPT


async def embed_content_figures(
    session: AsyncSession, settings: Settings, content: dict[str, Any]
) -> dict[str, Any]:
    return {
        language: {
            "text": await embed_figures(session, settings, version["text"]),
            "options": [await embed_figures(session, settings, option) for option in version["options"]],
        }
        for language, version in content.items()
    }


async def embed_solution_figures(
    session: AsyncSession, settings: Settings, solution: dict[str, Any]
) -> dict[str, Any]:
    return {language: await embed_figures(session, settings, value) for language, value in solution.items()}
