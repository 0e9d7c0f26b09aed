from fastapi import APIRouter

from kasauti.accounts.dependencies import CurrentUser
from kasauti.core.dependencies import DatabaseSession
from kasauti.wallet.ledger import get_balance

router = APIRouter(tags=["wallet"])


@router.get("/wallet")
async def get_wallet(user: CurrentUser, session: DatabaseSession) -> dict[str, int]:
    return {"balanceInr": await get_balance(session, user.id)}
