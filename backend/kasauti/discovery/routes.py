from fastapi import APIRouter

from kasauti.accounts.dependencies import CurrentUser
from kasauti.core.dependencies import DatabaseSession
from kasauti.core.pagination import Page, Pagination
from kasauti.discovery import discussion_routes, search_routes
from kasauti.discovery.suggestions import SuggestedUser, fetch_suggestions

router = APIRouter(tags=["discovery"])
router.include_router(search_routes.router)
router.include_router(discussion_routes.router)


@router.get("/people/suggestions")
async def list_suggested_users(
    user: CurrentUser, session: DatabaseSession, page: Pagination
) -> Page[SuggestedUser]:
    return await fetch_suggestions(session, user, page)
