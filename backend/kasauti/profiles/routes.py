from fastapi import APIRouter

from kasauti.accounts.dependencies import CurrentAuthSession, CurrentUser, Student
from kasauti.accounts.users import lock_active_user
from kasauti.core.dependencies import AppRuntime, DatabaseSession, Now
from kasauti.profiles import public_routes
from kasauti.profiles.deletion import check_deletion, delete_account, require_final_balance
from kasauti.profiles.schemas import DeletionCheck, OwnProfile, ProfileUpdate
from kasauti.withdrawals.schemas import WithdrawalRequest, WithdrawalResponse, build_withdrawal_response
from kasauti.withdrawals.service import request_withdrawal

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


@router.post("/me/closing-withdrawal", status_code=201)
async def create_closing_withdrawal(
    body: WithdrawalRequest,
    auth_session: CurrentAuthSession,
    session: DatabaseSession,
    runtime: AppRuntime,
    now: Now,
) -> WithdrawalResponse:
    """Withdraw the whole balance, even below the minimum. Until it is reversed, registration is refused."""
    await require_final_balance(session, auth_session.user_id)
    withdrawal = await request_withdrawal(
        session,
        runtime.settings,
        auth_session.user_id,
        body,
        now,
        signed_in_at=auth_session.created_at,
        is_closing_account=True,
    )
    return build_withdrawal_response(runtime.settings, withdrawal)


@router.delete("/me", status_code=204)
async def delete_own_account(student: Student, session: DatabaseSession, now: Now) -> None:
    await delete_account(session, student.id, now)
