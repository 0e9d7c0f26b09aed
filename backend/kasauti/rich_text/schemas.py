from typing import Annotated

from pydantic import Field

from kasauti.core.schemas import ApiModel
from kasauti.rich_text.service import MAX_SOURCE_LENGTH, RichText

MAX_STUDENT_SOURCE_LENGTH = 5000
MAX_PREVIEW_SOURCE_COUNT = 16


class RichTextPreviewRequest(ApiModel):
    source: str = Field(max_length=MAX_STUDENT_SOURCE_LENGTH)


class RichTextPreview(ApiModel):
    value: RichText


class StaffRichTextPreviewRequest(ApiModel):
    sources: list[Annotated[str, Field(max_length=MAX_SOURCE_LENGTH)]] = Field(
        max_length=MAX_PREVIEW_SOURCE_COUNT
    )


class FormulaProblem(ApiModel):
    formula: str
    reason: str


class StaffRichTextPreview(RichTextPreview):
    errors: list[FormulaProblem]


class StaffRichTextPreviews(ApiModel):
    previews: list[StaffRichTextPreview]
