from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from kasauti.accounts.dependencies import CommunityMember, CurrentUser
from kasauti.core.dependencies import AppRuntime, DatabaseSession, Now
from kasauti.core.rate_limits import RateLimit, enforce_rate_limit
from kasauti.uploads.images import MAX_BYTE_COUNT
from kasauti.uploads.schemas import UploadResponse
from kasauti.uploads.service import build_image_response, create_upload, get_owned_upload

UPLOAD_RATE_LIMIT = RateLimit("upload", max_count=30, window=timedelta(hours=1))

router = APIRouter(tags=["uploads"])


@router.post("/uploads", status_code=201)
async def upload_image(
    file: UploadFile, user: CommunityMember, session: DatabaseSession, runtime: AppRuntime, now: Now
) -> UploadResponse:
    await enforce_rate_limit(session, UPLOAD_RATE_LIMIT, user.id, now)
    # A refused file counts too, and no connection is held while the image is decoded.
    await session.commit()
    upload = await create_upload(session, runtime.settings, user, await file.read(MAX_BYTE_COUNT + 1), now)
    return UploadResponse.model_validate(upload)


@router.get("/uploads/{upload_id}", response_class=Response)
async def get_own_image(
    upload_id: UUID, user: CurrentUser, session: DatabaseSession, runtime: AppRuntime
) -> Response:
    upload = await get_owned_upload(session, user.id, upload_id)
    return await build_image_response(runtime.settings, upload.id)
