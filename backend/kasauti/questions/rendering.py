"""Renders a draft's source text to the rich text that students see."""

from dataclasses import dataclass, field
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.core.settings import Settings
from kasauti.questions.drafts import (
    FIELD_SUFFIXES,
    OPTION_FIELDS,
    QuestionDraft,
    QuestionIssue,
    resolve_options,
)
from kasauti.rich_text.errors import FigureNotFoundError, RichTextTooLargeError
from kasauti.rich_text.nodes import build_text_node
from kasauti.rich_text.service import RichText, embed_figures, render_with_errors, require_figures


@dataclass
class RenderedDraft:
    """`content` and `solution` have the shape of the `Question` columns."""

    content: dict[str, Any] = field(default_factory=dict)
    solution: dict[str, Any] = field(default_factory=dict)
    errors: list[QuestionIssue] = field(default_factory=list)


async def render_source(session: AsyncSession, source: str) -> tuple[RichText, list[str]]:
    """Return the rich text, in which a malformed formula stays text, and the error messages."""
    try:
        value, errors = await render_with_errors(source)
    except RichTextTooLargeError as error:
        paragraph = {"type": "paragraph", "children": [build_text_node(source)]}
        return [paragraph], [f"The text is too complex ({error.message})."]
    messages = [f"The formula {error.formula} is malformed: {error.reason}." for error in errors]
    try:
        await require_figures(session, value)
    except FigureNotFoundError as error:
        messages.append(f"The figure upload:{error.details['uploadId']} does not exist. Add it again.")
    return value, messages


async def render_draft(session: AsyncSession, draft: QuestionDraft) -> RenderedDraft:
    rendered = RenderedDraft()
    values_by_source: dict[str, RichText] = {"": []}

    async def render_field(field_name: str, source: str) -> RichText:
        if source not in values_by_source:
            values_by_source[source], messages = await render_source(session, source)
            if messages:
                rendered.errors.append(QuestionIssue(field=field_name, message=" ".join(messages)))
        return values_by_source[source]

    for language, text in draft.source.items():
        suffix = FIELD_SUFFIXES[language]
        options = zip(OPTION_FIELDS, resolve_options(draft, language), strict=False)
        rendered.content[language] = {
            "text": await render_field(f"question{suffix}", text.text),
            "options": [await render_field(name + suffix, option) for name, option in options],
        }
        if text.solution:
            rendered.solution[language] = await render_field(f"solution{suffix}", text.solution)
    return rendered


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
