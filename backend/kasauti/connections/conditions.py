"""SQL conditions on the relation between two users, for the queries of other packages."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    SQLColumnExpression,
    and_,
    exists,
    or_,
    select,
    union_all,
)

from kasauti.connections.models import ConnectionStatus, UserBlock, UserConnection

UserId = UUID | SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None]


def is_unblocked(user_id: UserId, other_id: UserId) -> ColumnElement[bool]:
    """True unless either user blocked the other. A null `other_id` is unblocked."""
    return and_(
        *(
            ~exists()
            .where(UserBlock.blocker_id == blocker_id, UserBlock.blocked_id == blocked_id)
            .correlate_except(UserBlock)
            for blocker_id, blocked_id in ((user_id, other_id), (other_id, user_id))
        )
    )


def select_blocked_user_ids(user_id: UUID) -> CompoundSelect[UUID]:
    """The users on the other side of a block, whichever of the two placed it."""
    return union_all(
        select(UserBlock.blocked_id).where(UserBlock.blocker_id == user_id),
        select(UserBlock.blocker_id).where(UserBlock.blocked_id == user_id),
    )


def is_party(user_id: UserId) -> ColumnElement[bool]:
    """Match every `UserConnection` that the user sent or received."""
    return or_(UserConnection.from_id == user_id, UserConnection.to_id == user_id)


def is_between(user_id: UserId, other_id: UserId) -> ColumnElement[bool]:
    """Match the `UserConnection` of two users, in either direction and with any status."""
    return or_(
        and_(UserConnection.from_id == user_id, UserConnection.to_id == other_id),
        and_(UserConnection.from_id == other_id, UserConnection.to_id == user_id),
    )


def is_connected(user_id: UserId, other_id: UserId) -> ColumnElement[bool]:
    """True for an accepted connection, which implies `is_unblocked`."""
    return (
        exists()
        .where(is_between(user_id, other_id), UserConnection.status == ConnectionStatus.ACCEPTED)
        .correlate_except(UserConnection)
    )


def select_connected_user_ids(user_id: UUID) -> CompoundSelect[UUID]:
    """For `column.in_(...)`, which is faster than `is_connected` over a large table."""
    is_accepted = UserConnection.status == ConnectionStatus.ACCEPTED
    return union_all(
        select(UserConnection.to_id).where(UserConnection.from_id == user_id, is_accepted).correlate(None),
        select(UserConnection.from_id).where(UserConnection.to_id == user_id, is_accepted).correlate(None),
    )
