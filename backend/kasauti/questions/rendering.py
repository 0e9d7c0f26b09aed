"""Renders a draft's source text to the rich text that students see."""

from dataclasses import dataclass, field
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.questions.drafts import (
    FIELD_SUFFIXES,
    OPTION_FIELDS,
    QuestionDraft,
    QuestionIssue,
    resolve_options,
)
from kasauti.rich_text.service import MalformedFormulaError, RichText, render_lenient, render_strict


@dataclass
class RenderedDraft:
    """`content` and `solution` have the shape of the `Question` columns."""

    content: dict[str, Any] = field(default_factory=dict)
    solution: dict[str, Any] = field(default_factory=dict)
    errors: list[QuestionIssue] = field(default_factory=list)


async def render_draft(session: AsyncSession, draft: QuestionDraft) -> RenderedDraft:
    """Render a normalised draft. A field with a malformed formula keeps it as text and adds an error."""
    rendered = RenderedDraft()
    rich_text_by_source: dict[str, RichText] = {"": []}

    async def render_field(field_name: str, source: str) -> RichText:
        if source not in rich_text_by_source:
            try:
                rich_text_by_source[source] = await render_strict(source)
            except MalformedFormulaError as error:
                rendered.errors.append(QuestionIssue(field=field_name, message=error.message))
                rich_text_by_source[source] = await render_lenient(source)
        return rich_text_by_source[source]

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
