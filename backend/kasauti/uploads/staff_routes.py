from datetime import timedelta

from fastapi import APIRouter, UploadFile

from kasauti.accounts.audit import add_audit_details
from kasauti.accounts.dependencies import Expert
from kasauti.core.dependencies import AppRuntime, DatabaseSession, Now
from kasauti.core.rate_limits import RateLimit, enforce_rate_limit
from kasauti.uploads.images import MAX_BYTE_COUNT
from kasauti.uploads.schemas import UploadResponse
from kasauti.uploads.service import create_upload

STAFF_UPLOAD_RATE_LIMIT = RateLimit("staff_upload", max_count=600, window=timedelta(hours=1))

router = APIRouter(tags=["staff: uploads"])


@router.post("/uploads", status_code=201)
async def upload_staff_image(
    file: UploadFile, staff: Expert, session: DatabaseSession, runtime: AppRuntime, now: Now
) -> UploadResponse:
    """Store a question figure or the image of a curated post."""
    await enforce_rate_limit(session, STAFF_UPLOAD_RATE_LIMIT, staff.id, now)
    upload = await create_upload(session, runtime.settings, staff, await file.read(MAX_BYTE_COUNT + 1), now)
    add_audit_details(session, upload_id=upload.id)
    return UploadResponse.model_validate(upload)
