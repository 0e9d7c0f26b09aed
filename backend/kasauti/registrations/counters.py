"""Keeps the registered count of each paper, so that reading it never scans registrations."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.registrations.models import RegistrationCounter


async def add_to_registered_count(session: AsyncSession, exam_paper_id: UUID, increment: int) -> None:
    """Call this last in a transaction: every registration for the paper waits for the row."""
    await session.execute(
        insert(RegistrationCounter)
        .values(exam_paper_id=exam_paper_id, registered_count=increment)
        .on_conflict_do_update(
            index_elements=[RegistrationCounter.exam_paper_id],
            set_={"registered_count": RegistrationCounter.registered_count + increment},
        )
    )


async def get_registered_count(session: AsyncSession, exam_paper_id: UUID) -> int:
    statement = select(RegistrationCounter.registered_count).filter_by(exam_paper_id=exam_paper_id)
    return await session.scalar(statement) or 0
