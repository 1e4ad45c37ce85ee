"""For the few writes that change records in SQL, without a RecordBatch."""

from typing import Any

from sqlalchemy import ColumnElement, Text, Update, cast, func, update
from sqlalchemy.dialects.postgresql import JSONB

from formlane.records.models import Record
from formlane.records.schemas import STATE_KEY_BY_NAME


def build_state_update(**value_by_column_name: ColumnElement[Any]) -> Update:
    """Set each named column, and its property in `Record.state_json`."""
    state: ColumnElement[Any] = cast(Record.state_json, JSONB)
    for column_name, value in value_by_column_name.items():
        state = state.concat(func.jsonb_build_object(STATE_KEY_BY_NAME[column_name], value))
    return update(Record).values(**value_by_column_name, state_json=cast(state, Text))
