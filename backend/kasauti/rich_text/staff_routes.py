import asyncio

from fastapi import APIRouter

from kasauti.accounts.audit import READ_ONLY_ROUTE
from kasauti.accounts.dependencies import Expert
from kasauti.core.dependencies import AppRuntime, DatabaseSession
from kasauti.rich_text.schemas import (
    FormulaProblem,
    StaffRichTextPreview,
    StaffRichTextPreviewRequest,
    StaffRichTextPreviews,
)
from kasauti.rich_text.service import embed_figures, render_with_errors

router = APIRouter(tags=["staff: rich_text"])


@router.post("/rich-text/preview", openapi_extra=READ_ONLY_ROUTE)
async def preview_staff_rich_text(
    body: StaffRichTextPreviewRequest, _staff: Expert, session: DatabaseSession, runtime: AppRuntime
) -> StaffRichTextPreviews:
    """Return one preview per source, in order."""
    # Return the connection to the pool before waiting for the typesetter.
    await session.commit()
    previews = [
        StaffRichTextPreview(
            value=await embed_figures(session, runtime.settings, value),
            errors=[FormulaProblem.model_validate(error) for error in errors],
        )
        for value, errors in await asyncio.gather(*map(render_with_errors, body.sources))
    ]
    return StaffRichTextPreviews(previews=previews)
