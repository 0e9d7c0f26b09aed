from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from kasauti.core.database import Base, UuidPrimaryKey


class Chat(Base):
    """The conversation of two users. Its row lock makes message ids increase in commit order."""

    __tablename__ = "chats"
    __table_args__ = (
        UniqueConstraint("first_user_id", "second_user_id"),
        CheckConstraint("first_user_id < second_user_id", name="users_in_order"),
    )

    id: Mapped[UuidPrimaryKey]
    first_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    second_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # 0 until the first message.
    last_message_id: Mapped[int] = mapped_column(BigInteger, server_default="0")
    created_at: Mapped[datetime]


class ChatMember(Base):
    """One user's side of a chat."""

    __tablename__ = "chat_members"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    chat_id: Mapped[UUID] = mapped_column(ForeignKey("chats.id"), primary_key=True)
    other_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    last_read_message_id: Mapped[int] = mapped_column(BigInteger, server_default="0")


class ChatMessage(Base):
    __tablename__ = "chat_messages"
    __table_args__ = (
        UniqueConstraint("sender_id", "chat_id", "client_id"),
        Index(None, "chat_id", "id"),
        Index("ix_chat_messages_unread", "chat_id", "sender_id", "id"),
        Index(None, "image_id", postgresql_where=text("image_id IS NOT NULL")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    chat_id: Mapped[UUID] = mapped_column(ForeignKey("chats.id"))
    # The id of the chat's preceding message, or 0. A client that lacks that message has missed one.
    previous_id: Mapped[int] = mapped_column(BigInteger)
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str]
    text: Mapped[str | None]
    image_id: Mapped[UUID | None] = mapped_column(ForeignKey("uploads.id"))
    # No foreign key: each reader fetches the post, which may since have been deleted or hidden.
    post_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    # Set by moderation, which keeps the content, and by deletion, which erases it.
    hidden_at: Mapped[datetime | None]

    @property
    def is_erased(self) -> bool:
        return self.text is None and self.image_id is None and self.post_id is None


class UserPresence(Base):
    """Says that a process has an open socket of a user. Each heartbeat rewrites it, so it needs no WAL."""

    __tablename__ = "user_presences"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    process_id: Mapped[UUID] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]
