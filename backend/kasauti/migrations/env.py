import os

from alembic import context

import kasauti.jobs
import kasauti.routers  # noqa: F401  (the jobs and routers import every model)
from kasauti.core.database import Base
from kasauti.migrations import create_migration_engine

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_migration_engine(database_url).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
