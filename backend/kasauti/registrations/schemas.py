from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, NonNegativeInt, StringConstraints

from kasauti.core.schemas import ApiModel
from kasauti.exam_papers.coverage import SubjectCoverage
from kasauti.exam_papers.experts import PaperExpert
from kasauti.exam_papers.models import ExamPaperState
from kasauti.exam_papers.prizes import PrizeBandProjection
from kasauti.exam_papers.schemas import ExamPaperSummary
from kasauti.payments.models import PaymentMethod
from kasauti.payments.schemas import PaymentResponse
from kasauti.registrations.models import RegistrationStatus


class RegistrationRequest(ApiModel):
    test_id: UUID
    method: PaymentMethod | None = None
    expected_fee_inr: NonNegativeInt | None = Field(
        default=None, description="The fee that the student saw. Any other fee is refused."
    )


class RegistrationResponse(ApiModel):
    id: UUID
    test_id: UUID = Field(validation_alias="exam_paper_id")
    status: RegistrationStatus
    payment_id: UUID | None
    checkout_url: str | None = Field(description="Null while the processor has not answered.")
    paid_at: datetime | None
    expires_at: datetime | None
    payment: PaymentResponse | None


class CatalogFilter(StrEnum):
    ALL = "all"
    REGISTERED = "registered"
    FULL_SYLLABUS = "full_syllabus"


class CatalogItem(ExamPaperSummary):
    waiting_room_opens_at: datetime
    registered_count: int
    registration: RegistrationResponse | None


class CatalogDetail(CatalogItem):
    prize_projections: list[PrizeBandProjection]
    coverage: list[SubjectCoverage]
    experts: list[PaperExpert]
    is_card_payment_available: bool


class CancellationRequest(ApiModel):
    reason: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500)]


class CancellationResponse(ApiModel):
    id: UUID
    state: ExamPaperState
    refund_count: int
    refund_inr: int
