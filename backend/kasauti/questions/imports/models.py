from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kasauti.accounts.models import TargetExam
from kasauti.core.database import Base, UuidPrimaryKey


class ImportStatus(StrEnum):
    PROCESSING = "processing"
    READY = "ready"
    NEEDS_INPUT = "needs_input"
    INVALID = "invalid"


class QuestionImport(Base):
    __tablename__ = "question_imports"

    id: Mapped[UuidPrimaryKey]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    exam: Mapped[TargetExam]
    # None for an import into the bank alone. No foreign key, because papers are a higher layer.
    exam_paper_id: Mapped[UUID | None]
    file_name: Mapped[str]
    file_content: Mapped[bytes] = mapped_column(deferred=True, deferred_raiseload=True)
    status: Mapped[ImportStatus] = mapped_column(index=True)
    # A serialised `ImportOptions`.
    options: Mapped[dict[str, Any]]
    # A serialised `ImportAnalysis`. Empty until the file is parsed.
    analysis: Mapped[dict[str, Any]] = mapped_column(default=dict)
    row_count: Mapped[int] = mapped_column(default=0)
    processed_row_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(index=True)
    committed_at: Mapped[datetime | None]
    committed_count: Mapped[int | None]


class QuestionImportRow(Base):
    __tablename__ = "question_import_rows"

    import_id: Mapped[UUID] = mapped_column(
        ForeignKey("question_imports.id", ondelete="CASCADE"), primary_key=True
    )
    row_number: Mapped[int] = mapped_column(primary_key=True)
    # A serialised `QuestionDraft`. Empty if the cells cannot form one.
    draft: Mapped[dict[str, Any]]
    content: Mapped[dict[str, Any]] = mapped_column(default=dict)
    solution: Mapped[dict[str, Any]] = mapped_column(default=dict)
    # Serialised `ImportIssue` lists.
    errors: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    warnings: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    is_duplicate: Mapped[bool] = mapped_column(default=False)
