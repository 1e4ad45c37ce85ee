"""Loads records as plain data."""

import dataclasses
from collections.abc import Collection
from typing import Any
from uuid import UUID

import msgspec
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Executable,
    Subquery,
    Text,
    any_,
    bindparam,
    cast,
    func,
    select,
    text,
    type_coerce,
)
from sqlalchemy.types import NullType

from formlane.core.database import fetch_rows
from formlane.core.models import get_table
from formlane.records.definitions import RecordData
from formlane.records.models import Record
from formlane.records.outgoing import OutgoingRecord

RECORD_TABLE = get_table(Record)
RECORD_COLUMN_NAMES = [field.name for field in dataclasses.fields(RecordData)]


def get_result_column(name: str) -> ColumnElement[Any]:
    """The driver returns an array as a finished list. Without its type, SQLAlchemy does not copy it in Python."""
    column = RECORD_TABLE.c[name]
    return type_coerce(column, NullType()) if isinstance(column.type, ARRAY) else column


# The columns are in the order of RecordData's attributes.
RECORDS_STATEMENT = select(*map(get_result_column, RECORD_COLUMN_NAMES))
RECORDS_BY_ID_STATEMENT = RECORDS_STATEMENT.where(RECORD_TABLE.c.id == any_(bindparam("record_ids")))
# As in every other response. The session's time zone is UTC, which PostgreSQL's JSON would spell "+00:00".
TIME_FORMAT = text("""'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'""")

decode_outgoing_record = msgspec.json.Decoder(OutgoingRecord).decode


def build_json_value(column: ColumnElement[Any]) -> ColumnElement[Any]:
    return func.to_char(column, TIME_FORMAT) if isinstance(column.type, DateTime) else column


def build_outgoing_json(records: Subquery) -> ColumnElement[str]:
    """The input of `decode_outgoing_record`. With the limit inside `records`, only the returned rows are encoded."""
    values = [build_json_value(records.c[name]) for name in OutgoingRecord.__struct_fields__]
    return cast(func.json_build_array(*values), Text)


def load_records(statement: Executable, parameters: dict[str, Any] | None = None) -> list[RecordData]:
    """`statement` is RECORDS_STATEMENT with a predicate, an order and a limit."""
    return [RecordData(*row) for row in fetch_rows(statement, parameters)]


def load_records_by_id(record_ids: Collection[UUID]) -> list[RecordData]:
    """Checks no access and no workspace."""
    return load_records(RECORDS_BY_ID_STATEMENT, {"record_ids": list(record_ids)})
