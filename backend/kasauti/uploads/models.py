from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kasauti.core.database import Base, UuidPrimaryKey


class Upload(Base):
    """An image file. A student's upload is kept while a foreign key refers to it."""

    __tablename__ = "uploads"

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    is_staff: Mapped[bool] = mapped_column(default=False)
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(index=True)
