"""FastAPI dependencies that authenticate the caller and check what they may do."""

from collections.abc import Awaitable, Callable
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from kasauti.accounts.auth_sessions import authenticate_token
from kasauti.accounts.code_delivery import CodeDelivery
from kasauti.accounts.errors import (
    AccountSuspendedError,
    RoleRequiredError,
    StudentRequiredError,
    UnauthenticatedError,
)
from kasauti.accounts.models import AuthSession, StaffRole, User
from kasauti.core.dependencies import AppRuntime, DatabaseSession, Now

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_auth_session(
    credentials: BearerCredentials, session: DatabaseSession, runtime: AppRuntime, now: Now
) -> AuthSession:
    if credentials is None:
        raise UnauthenticatedError("Authorization header has no bearer token")
    return await authenticate_token(session, runtime.settings, credentials.credentials, now)


CurrentAuthSession = Annotated[AuthSession, Depends(get_auth_session)]


async def get_current_user(auth_session: CurrentAuthSession) -> User:
    return auth_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def require_student(user: CurrentUser) -> User:
    if user.roles:
        raise StudentRequiredError(f"a user with roles={user.roles} cannot use this route")
    return user


async def require_unsuspended_user(user: CurrentUser) -> User:
    if user.is_suspended:
        raise AccountSuspendedError(f"user id={user.id} is suspended from the community")
    return user


def require_any_role(*roles: StaffRole) -> Callable[[User], Awaitable[User]]:
    async def check_roles(user: CurrentUser) -> User:
        if not any(role in user.roles for role in roles):
            raise RoleRequiredError(f"route requires one of roles={[role.value for role in roles]}")
        return user

    return check_roles


async def get_code_delivery(request: Request) -> CodeDelivery:
    services = request.app.state.services
    return CodeDelivery(services.email_sender, services.sms_sender)


Student = Annotated[User, Depends(require_student)]
CommunityMember = Annotated[User, Depends(require_unsuspended_user)]
StaffMember = Annotated[User, Depends(require_any_role(*StaffRole))]
Expert = Annotated[User, Depends(require_any_role(StaffRole.EXPERT, StaffRole.EDITOR))]
Editor = Annotated[User, Depends(require_any_role(StaffRole.EDITOR))]
FinanceReviewer = Annotated[User, Depends(require_any_role(StaffRole.FINANCE))]
Admin = Annotated[User, Depends(require_any_role(StaffRole.ADMIN))]
AppCodeDelivery = Annotated[CodeDelivery, Depends(get_code_delivery)]
