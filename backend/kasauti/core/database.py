"""SQLAlchemy engine, session factory and declarative base."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID, uuid4

import psycopg
import sqlalchemy.exc
from sqlalchemy import URL, DateTime, Enum, MetaData, Text, func, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

CONNECT_TIMEOUT_SEC = 5
POOL_TIMEOUT_SEC = 10
# The TCP options detect a database host that stopped responding without closing the connection.
CONNECTION_OPTIONS = {
    "connect_timeout": CONNECT_TIMEOUT_SEC,
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "tcp_user_timeout": 25_000,
}
# With its default keepalive, PostgreSQL keeps the locks of a client host that lost power for two hours.
DIRECT_OPTIONS = {
    "options": "-c timezone=UTC -c jit=off "
    "-c tcp_keepalives_idle=10 -c tcp_keepalives_interval=5 -c tcp_keepalives_count=3"
}
# Transaction pooling keeps no session state, so it supports neither startup options nor prepared statements.
POOLER_OPTIONS = {"prepare_threshold": None}
# A lost connection, a server that refuses work, or an exhausted pool. A later retry can succeed.
DATABASE_OUTAGE_ERRORS = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
    psycopg.OperationalError,
)

SessionFactory = async_sessionmaker[AsyncSession]
UuidPrimaryKey = Annotated[
    UUID, mapped_column(primary_key=True, default=uuid4, server_default=func.gen_random_uuid())
]


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=list_enum_values),
    }


def build_sqlalchemy_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, pool_size: int, *, is_pooler: bool = False) -> AsyncEngine:
    return create_async_engine(
        build_sqlalchemy_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SEC,
        hide_parameters=True,
        connect_args={**CONNECTION_OPTIONS, **(POOLER_OPTIONS if is_pooler else DIRECT_OPTIONS)},
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)
