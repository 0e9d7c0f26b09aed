import os

from alembic import context
from sqlalchemy import NullPool, create_engine

import kasauti.jobs
import kasauti.routers  # noqa: F401  (the jobs and routers import every model)
from kasauti.core.database import Base, build_sqlalchemy_url

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_engine(build_sqlalchemy_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
