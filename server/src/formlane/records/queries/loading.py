"""Loads records with their history in one statement, so that the two always agree."""

import dataclasses
from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, any_, bindparam, func, select, text, type_coerce
from sqlalchemy.dialects.postgresql import aggregate_order_by

from formlane.core.database import db
from formlane.core.models import TypedJson, get_table
from formlane.records.definitions import HistoryEntryData, RecordData
from formlane.records.models import HistoryEntry, Record

RECORD_TABLE = get_table(Record)
HISTORY_TABLE = get_table(HistoryEntry)
RECORD_COLUMN_NAMES = [field.name for field in dataclasses.fields(RecordData) if field.name != "history"]

HISTORY_JSON = func.json_agg(aggregate_order_by(HISTORY_TABLE.table_valued(), HISTORY_TABLE.c.revision))
HISTORY_SUBQUERY = (
    select(func.coalesce(HISTORY_JSON, text("'[]'")))
    .where(HISTORY_TABLE.c.record_id == RECORD_TABLE.c.id)
    .scalar_subquery()
)

# The columns are in the order of RecordData's attributes.
RECORDS_STATEMENT = select(
    *(RECORD_TABLE.c[name] for name in RECORD_COLUMN_NAMES),
    type_coerce(HISTORY_SUBQUERY, TypedJson(list[HistoryEntryData])).label("history"),
)
RECORDS_BY_ID_STATEMENT = RECORDS_STATEMENT.where(RECORD_TABLE.c.id == any_(bindparam("record_ids")))


def load_records(statement: Executable, parameters: dict[str, Any] | None = None) -> list[RecordData]:
    """`statement` is RECORDS_STATEMENT with a predicate, an order and a limit."""
    return [RecordData(*row) for row in db.session.execute(statement, parameters).all()]


def load_records_by_id(record_ids: Collection[UUID]) -> list[RecordData]:
    """Checks no access and no workspace."""
    return load_records(RECORDS_BY_ID_STATEMENT, {"record_ids": list(record_ids)})
