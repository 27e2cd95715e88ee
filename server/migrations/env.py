"""Runs migrations on the engine passed by Database.migrate, or on the configured database."""

from typing import Literal

from alembic import context

import tidemark.main  # noqa: F401  Importing the routes registers every model on Base.metadata.
from tidemark.database import Base, Database, UtcDateTime
from tidemark.settings import StorageSettings


def render_item(item_type: str, item: object, _context: object) -> str | Literal[False]:
    """Keep generated revisions independent of application column types."""
    return "sa.DateTime()" if item_type == "type" and isinstance(item, UtcDateTime) else False


engine = context.config.attributes.get("engine") or Database(StorageSettings().database_path).engine

with engine.connect() as connection:
    # Batch operations recreate tables, which would otherwise trigger ON DELETE CASCADE.
    connection.exec_driver_sql("PRAGMA foreign_keys = OFF")
    # sqlite3 opens no transaction for DDL, so a failed upgrade would otherwise be half applied.
    connection.exec_driver_sql("BEGIN IMMEDIATE")
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        render_as_batch=True,
        render_item=render_item,
    )
    context.run_migrations()
    connection.commit()
    connection.exec_driver_sql("PRAGMA foreign_keys = ON")
