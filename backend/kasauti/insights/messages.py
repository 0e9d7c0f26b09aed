"""The English and Hindi sentences of a report."""

from importlib.resources import files

from pydantic import TypeAdapter

from kasauti.accounts.models import Language
from kasauti.insights.schemas import ReportPassage
from kasauti.syllabus.service import HINDI_NAMES

# Language -> key -> template. A key with the suffix `_one` is the form for a `count` of 1.
TEMPLATES = {
    language: TypeAdapter(dict[str, ReportPassage]).validate_json(
        (files("kasauti.insights") / "locales" / f"{language}.json").read_bytes()
    )
    for language in Language
}


def format_value(name: str, value: str | float, language: Language) -> str:
    if not isinstance(value, str):
        return f"{round(value, 2):g}"
    is_translated = language == Language.HINDI and name in ("subject", "unit")
    return HINDI_NAMES.get(value, value) if is_translated else value


def format_passage(language: Language, key: str, **values: str | float) -> ReportPassage:
    templates = TEMPLATES[language]
    template = templates.get(f"{key}_one", templates[key]) if values.get("count") == 1 else templates[key]
    texts = {name: format_value(name, value, language) for name, value in values.items()}
    return ReportPassage(title=template.title.format(**texts), body=template.body.format(**texts))
