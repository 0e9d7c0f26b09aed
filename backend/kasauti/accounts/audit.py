"""Records every staff write in the transaction of that write."""

from fastapi import Request
from fastapi.encoders import jsonable_encoder
from pydantic.alias_generators import to_camel
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.dependencies import StaffMember
from kasauti.accounts.models import AuditEntry
from kasauti.core.dependencies import DatabaseSession, Now

# `openapi_extra` of a POST route that only computes a preview, and so is not audited.
READ_ONLY_ROUTE = {"x-read-only": True}


async def record_staff_write(
    request: Request, actor: StaffMember, session: DatabaseSession, now: Now
) -> None:
    """Dependency of every /staff route. The entry's action is the name of the route function."""
    route = request.scope["route"]
    if request.method == "GET" or route.openapi_extra == READ_ONLY_ROUTE:
        return
    entry = AuditEntry(actor_id=actor.id, action=route.name, details={}, created_at=now)
    session.add(entry)
    session.info["audit_entry"] = entry
    add_audit_details(session, **request.path_params)


def add_audit_details(session: AsyncSession, **details: object) -> None:
    """Add values such as a reason or an amount to the audit entry of the current staff request."""
    entry: AuditEntry = session.info["audit_entry"]
    entry.details = entry.details | {
        to_camel(name): jsonable_encoder(value) for name, value in details.items()
    }
