from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kasauti.accounts.models import TargetExam, User
from kasauti.core.database import Base, UuidPrimaryKey


class ApplicationStatus(StrEnum):
    APPLIED = "applied"
    AWARDED = "awarded"
    DECLINED = "declined"


class ScholarshipOffer(Base):
    __tablename__ = "scholarship_offers"
    __table_args__ = (
        CheckConstraint("awarded_count <= seats", name="awards_within_seats"),
        Index(None, "exam", "closes_at"),
    )

    id: Mapped[UuidPrimaryKey]
    institution: Mapped[str]
    benefit: Mapped[str]
    benefit_hi: Mapped[str | None]
    exam: Mapped[TargetExam]
    min_percentile: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    min_tests: Mapped[int]
    seats: Mapped[int]
    awarded_count: Mapped[int] = mapped_column(default=0)
    closes_at: Mapped[datetime]


class ScholarshipApplication(Base):
    __tablename__ = "scholarship_applications"
    __table_args__ = (
        UniqueConstraint("user_id", "offer_id"),
        Index(
            "ix_scholarship_applications_ranking", "offer_id", "best_percentile", "average_percentile", "id"
        ),
        Index(None, "status", "offer_id"),
    )

    id: Mapped[UuidPrimaryKey]
    offer_id: Mapped[UUID] = mapped_column(ForeignKey("scholarship_offers.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[ApplicationStatus]
    # The student's record when they applied. Applicants are ranked by it.
    best_percentile: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    average_percentile: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    test_count: Mapped[int]
    created_at: Mapped[datetime]
    decided_at: Mapped[datetime | None]

    offer: Mapped[ScholarshipOffer] = relationship(lazy="raise")
    user: Mapped[User] = relationship(lazy="raise")
