from datetime import timedelta

from fastapi import APIRouter

from kasauti.accounts.dependencies import CommunityMember
from kasauti.core.dependencies import DatabaseSession, Now
from kasauti.core.rate_limits import RateLimit, enforce_rate_limit
from kasauti.rich_text.schemas import RichTextPreview, RichTextPreviewRequest
from kasauti.rich_text.service import render_lenient

PREVIEW_RATE_LIMIT = RateLimit("rich_text_preview", max_count=30, window=timedelta(minutes=1))

router = APIRouter(tags=["rich_text"])


@router.post("/rich-text/preview")
async def preview_rich_text(
    body: RichTextPreviewRequest, user: CommunityMember, session: DatabaseSession, now: Now
) -> RichTextPreview:
    await enforce_rate_limit(session, PREVIEW_RATE_LIMIT, user.id, now)
    # Return the connection to the pool before waiting for the typesetter.
    await session.commit()
    return RichTextPreview(value=await render_lenient(body.source))
