from fastapi import APIRouter

from kasauti.accounts.dependencies import CurrentUser, Student
from kasauti.accounts.users import lock_active_user
from kasauti.core.dependencies import DatabaseSession, Now
from kasauti.profiles import public_routes
from kasauti.profiles.deletion import check_deletion, delete_account
from kasauti.profiles.schemas import DeletionCheck, OwnProfile, ProfileUpdate

router = APIRouter(tags=["profiles"])
router.include_router(public_routes.router)


@router.get("/me")
async def get_own_profile(user: CurrentUser) -> OwnProfile:
    return OwnProfile.model_validate(user)


@router.patch("/me")
async def update_own_profile(body: ProfileUpdate, user: CurrentUser, session: DatabaseSession) -> OwnProfile:
    await lock_active_user(session, user.id)
    for name, value in body.model_dump(exclude_none=True).items():
        setattr(user, name, value)
    return OwnProfile.model_validate(user)


@router.get("/me/deletion-check")
async def check_own_account_deletion(student: Student, session: DatabaseSession) -> DeletionCheck:
    return await check_deletion(session, student.id)


@router.delete("/me", status_code=204)
async def delete_own_account(student: Student, session: DatabaseSession, now: Now) -> None:
    await delete_account(session, student.id, now)
