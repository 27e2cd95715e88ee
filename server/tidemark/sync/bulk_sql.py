"""Statements for a page of records.

SQLAlchemy's processing of each parameter would take longer than SQLite's own work.
"""

from collections.abc import Sequence
from functools import cache
from typing import Any

from sqlalchemy import JSON, Table, bindparam, func, select
from sqlalchemy.dialects import sqlite
from sqlalchemy.orm import Session

# A subquery for `in_`. Its one parameter, `ids`, is a list.
SELECT_IDS = select(func.json_each(bindparam("ids", type_=JSON)).table_valued("value"))


@cache
def compile_upsert(table: Table, column_count: int) -> str:
    columns = table.columns.values()[:column_count]
    statement = sqlite.insert(table)
    assignments = {
        column: statement.excluded[column.key] for column in columns if not column.primary_key
    }
    upsert = statement.on_conflict_do_update(index_elements=table.primary_key, set_=assignments)
    column_keys = [column.key for column in columns]
    return str(upsert.compile(dialect=sqlite.dialect(), column_keys=column_keys))


def upsert_rows(session: Session, table: Table, rows: Sequence[tuple[Any, ...]]) -> None:
    """Insert or update `rows`, which hold the table's leading columns in their declared order."""
    if rows:
        session.connection().exec_driver_sql(compile_upsert(table, len(rows[0])), rows)
