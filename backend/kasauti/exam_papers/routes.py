from uuid import UUID

from fastapi import APIRouter

from kasauti.accounts.dependencies import CurrentUser
from kasauti.core.dependencies import DatabaseSession, Now
from kasauti.exam_papers.experts import ExpertProfile, fetch_expert_profile

router = APIRouter(tags=["exam_papers"])


@router.get("/experts/{expert_id}")
async def get_expert_profile(
    expert_id: UUID, _user: CurrentUser, session: DatabaseSession, now: Now
) -> ExpertProfile:
    return await fetch_expert_profile(session, expert_id, now)
