from contextlib import suppress
from datetime import timedelta

import aiofiles.os
from sqlalchemy import delete, exists, select

from kasauti.core.database import Base
from kasauti.core.jobs import Job
from kasauti.core.runtime import Runtime
from kasauti.uploads.models import Upload
from kasauti.uploads.service import get_image_path

UNREFERENCED_RETENTION = timedelta(days=7)
BATCH_SIZE = 500


async def delete_unreferenced_uploads(runtime: Runtime) -> int:
    """Staff uploads are kept, because a figure is referenced from text and not by a foreign key."""
    is_unreferenced = [
        ~exists().where(foreign_key.parent == Upload.id)
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.target_fullname == "uploads.id"
    ]
    created_before = runtime.clock.now() - UNREFERENCED_RETENTION
    due_ids = (
        select(Upload.id)
        .where(~Upload.is_staff, Upload.created_at <= created_before, *is_unreferenced)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with runtime.session_factory.begin() as session:
        upload_ids = (await session.scalars(due_ids)).all()
        await session.execute(delete(Upload).where(Upload.id.in_(upload_ids)))
    for upload_id in upload_ids:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(get_image_path(runtime.settings, upload_id))
    return len(upload_ids)


JOBS = [Job("delete_unreferenced_uploads", interval_sec=6 * 3600, run=delete_unreferenced_uploads)]
