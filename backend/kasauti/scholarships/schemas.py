from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from kasauti.accounts.models import TargetExam
from kasauti.core.schemas import ApiModel
from kasauti.exam_papers.staff_schemas import ScheduleTime
from kasauti.scholarships.models import ApplicationStatus

ShortText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=3, max_length=150)]


class OfferRequest(ApiModel):
    institution: ShortText
    benefit: ShortText
    benefit_hi: ShortText | None = None
    exam: TargetExam
    min_percentile: Decimal = Field(ge=0, lt=100, decimal_places=2)
    min_tests: int = Field(ge=1, le=100)
    seats: int = Field(ge=1, le=100_000)
    closes_at: ScheduleTime


class OfferSummary(ApiModel):
    id: UUID
    institution: str
    benefit: str
    benefit_hi: str | None
    exam: TargetExam
    min_percentile: float
    min_tests: int
    seats: int
    awarded_count: int
    closes_at: datetime


class StudentOffer(OfferSummary):
    best_percentile: float | None
    test_count: int
    is_eligible: bool
    application_status: ApplicationStatus | None


class StaffOffer(OfferSummary):
    undecided_count: int


class OwnApplication(ApiModel):
    id: UUID
    offer: OfferSummary
    status: ApplicationStatus
    created_at: datetime
    decided_at: datetime | None


class ApplicantContact(ApiModel):
    display_name: str | None
    email: str | None
    phone: str | None


class Applicant(ApiModel):
    id: UUID
    user: ApplicantContact
    status: ApplicationStatus
    best_percentile: float
    average_percentile: float
    test_count: int
    created_at: datetime
