"""Normalisation of the name that other users see."""

import unicodedata
from typing import Annotated

from pydantic import BeforeValidator, StringConstraints

# The zero-width non-joiner and joiner select letter forms inside a Devanagari word.
JOINERS = "\u200c\u200d"


def normalize_display_name(name: object) -> object:
    """Collapse whitespace, and remove the format characters that hide a name or reverse the text after it."""
    if not isinstance(name, str):
        return name
    visible_name = "".join(
        character for character in name if character in JOINERS or unicodedata.category(character) != "Cf"
    )
    words = (word.strip(JOINERS) for word in visible_name.split())
    return " ".join(word for word in words if word)


DisplayName = Annotated[
    str, StringConstraints(min_length=3, max_length=30), BeforeValidator(normalize_display_name)
]
