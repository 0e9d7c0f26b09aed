from fastapi import APIRouter

from kasauti.accounts.dependencies import CurrentUser
from kasauti.core.dependencies import DatabaseSession
from kasauti.core.pagination import Page, Pagination
from kasauti.discovery.suggestions import SuggestedUser, fetch_suggestions

router = APIRouter(tags=["discovery"])


@router.get("/people/suggestions")
async def list_suggested_users(
    user: CurrentUser, session: DatabaseSession, page: Pagination
) -> Page[SuggestedUser]:
    return await fetch_suggestions(session, user, page)
