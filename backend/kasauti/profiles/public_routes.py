from uuid import UUID

from fastapi import APIRouter

from kasauti.accounts.dependencies import CurrentUser
from kasauti.connections.service import get_visible_user
from kasauti.core.dependencies import DatabaseSession
from kasauti.profiles.public_profiles import PublicProfile, build_public_profile

router = APIRouter(prefix="/users", tags=["profiles"])


@router.get("/{user_id}")
async def get_public_profile(user_id: UUID, viewer: CurrentUser, session: DatabaseSession) -> PublicProfile:
    return await build_public_profile(session, viewer, await get_visible_user(session, viewer.id, user_id))
