"""Statements for a page of records.

SQLAlchemy's processing of each parameter would take longer than SQLite's own work.
"""

from functools import cache
from itertools import chain

from sqlalchemy import JSON, Table, bindparam, func, select
from sqlalchemy.dialects import sqlite
from sqlalchemy.orm import Session

from tidemark.sync.rows import Row

ROWS_PER_STATEMENT = 25

# A subquery for `in_`. Its one parameter, `ids`, is a list.
SELECT_IDS = select(func.json_each(bindparam("ids", type_=JSON)).table_valued("value"))


@cache
def compile_upsert(table: Table, column_count: int, row_count: int) -> str:
    columns = table.columns.values()[:column_count]
    placeholder_row = {column.key: None for column in columns}
    statement = sqlite.insert(table).values([placeholder_row] * row_count)
    assignments = {
        column: statement.excluded[column.key] for column in columns if not column.primary_key
    }
    upsert = statement.on_conflict_do_update(index_elements=table.primary_key, set_=assignments)
    return str(upsert.compile(dialect=sqlite.dialect()))


def upsert_rows(session: Session, table: Table, rows: list[Row]) -> None:
    """Insert or update `rows`, which hold the table's leading columns in their declared order."""
    batched_count = len(rows) - len(rows) % ROWS_PER_STATEMENT
    batches = [
        tuple(chain.from_iterable(rows[start : start + ROWS_PER_STATEMENT]))
        for start in range(0, batched_count, ROWS_PER_STATEMENT)
    ]
    for row_count, parameters in ((ROWS_PER_STATEMENT, batches), (1, rows[batched_count:])):
        if parameters:
            sql = compile_upsert(table, len(rows[0]), row_count)
            session.connection().exec_driver_sql(sql, parameters)
