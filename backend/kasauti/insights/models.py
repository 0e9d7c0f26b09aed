from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Double, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kasauti.accounts.models import Language
from kasauti.core.database import Base


class PaperCalibration(Base):
    """The item-response parameters of a published paper, in question order."""

    __tablename__ = "paper_calibrations"

    exam_paper_id: Mapped[UUID] = mapped_column(ForeignKey("exam_papers.id"), primary_key=True)
    slopes: Mapped[list[float]] = mapped_column(ARRAY(Double))
    intercepts: Mapped[list[float]] = mapped_column(ARRAY(Double))


class PerformanceReportStatus(StrEnum):
    GENERATING = "generating"
    READY = "ready"
    FAILED = "failed"


class PerformanceReport(Base):
    """Created by the first request for an attempt's report in one language."""

    __tablename__ = "performance_reports"
    __table_args__ = (
        Index("ix_performance_reports_due", "due_at", postgresql_where=text("status = 'generating'")),
        CheckConstraint("(status = 'ready') = (content IS NOT NULL)", name="content_when_ready"),
    )

    attempt_id: Mapped[UUID] = mapped_column(ForeignKey("attempts.id"), primary_key=True)
    language: Mapped[Language] = mapped_column(primary_key=True)
    status: Mapped[PerformanceReportStatus]
    # A worker that claims the report moves this to the end of its lease.
    due_at: Mapped[datetime]
    # A `ReportContent` value.
    content: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
