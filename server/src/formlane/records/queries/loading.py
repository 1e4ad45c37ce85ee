"""Loads records as plain data."""

import dataclasses
from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Executable,
    Select,
    Subquery,
    Text,
    any_,
    bindparam,
    cast,
    select,
    type_coerce,
)
from sqlalchemy.types import NullType

from formlane.core.database import fetch_rows
from formlane.core.models import get_table
from formlane.records.definitions import RecordData
from formlane.records.models import Record

RECORD_TABLE = get_table(Record)
RECORD_COLUMN_NAMES = [field.name for field in dataclasses.fields(RecordData)]


def get_result_column(name: str) -> ColumnElement[Any]:
    """The driver returns an array as a finished list. Without its type, SQLAlchemy does not copy it in Python."""
    column = RECORD_TABLE.c[name]
    return type_coerce(column, NullType()) if isinstance(column.type, ARRAY) else column


# The columns are in the order of RecordData's attributes.
RECORDS_STATEMENT = select(*map(get_result_column, RECORD_COLUMN_NAMES))
RECORDS_BY_ID_STATEMENT = RECORDS_STATEMENT.where(RECORD_TABLE.c.id == any_(bindparam("record_ids")))

# In the order of SerializedRecord's attributes.
SERIALIZED_COLUMN_NAMES = ["id", "process_id", "state_json", "values_json", "history"]
SERIALIZED_ROWS_STATEMENT = select(*(RECORD_TABLE.c[name] for name in SERIALIZED_COLUMN_NAMES))


def select_serialized_records(rows: Subquery, *leading_columns: ColumnElement[Any]) -> Select[*tuple[Any, ...]]:
    """Select `leading_columns`, followed by the arguments of SerializedRecord.

    `rows` is SERIALIZED_ROWS_STATEMENT with a limit, so that only the returned rows are converted to text.
    """
    return select(*leading_columns, *(cast(rows.c[name], Text) for name in SERIALIZED_COLUMN_NAMES))


def load_records(statement: Executable, parameters: dict[str, Any] | None = None) -> list[RecordData]:
    """`statement` is RECORDS_STATEMENT with a predicate, an order and a limit."""
    return [RecordData(*row) for row in fetch_rows(statement, parameters)]


def load_records_by_id(record_ids: Collection[UUID]) -> list[RecordData]:
    """Checks no access and no workspace."""
    return load_records(RECORDS_BY_ID_STATEMENT, {"record_ids": list(record_ids)})
