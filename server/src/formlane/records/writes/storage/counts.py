"""The changes that a batch makes to the rows of RecordCount."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from typing import Any, NamedTuple
from uuid import UUID

import msgspec

from formlane.forms.definitions import FieldDef
from formlane.forms.field_types import HANDLERS_BY_TYPE
from formlane.records.definitions import RecordData
from formlane.records.models import TOTAL_KEY
from formlane.workflows.definitions import RecordStatus


class CountedState(NamedTuple):
    workspace_id: UUID
    process_id: UUID
    status: RecordStatus
    current_step_id: str


class CountChanges:
    def __init__(self) -> None:
        # The inner key is a field key and a value. Blank is None.
        self.differences_by_state: dict[CountedState, Counter[tuple[str, Any]]] = defaultdict(Counter)

    def add_record(self, record: RecordData, fields: Iterable[FieldDef], difference: int = 1) -> None:
        if record.deleted:
            return
        state = CountedState(record.workspace_id, record.process_id, record.status, record.current_step_id)
        differences = self.differences_by_state[state]
        differences[TOTAL_KEY, None] += difference
        for field in fields:
            if HANDLERS_BY_TYPE[field.type].has_stored_counts and field.key in record.values:
                value = record.values[field.key]
                differences[field.key, None] -= difference
                for item in value if isinstance(value, list) else [value]:
                    differences[field.key, item] += difference

    def remove_record(self, record: RecordData, fields: Iterable[FieldDef]) -> None:
        self.add_record(record, fields, difference=-1)

    def build_rows(self) -> list[dict[str, Any]]:
        return [
            state._asdict()
            | {"field_key": key, "value_json": msgspec.json.encode(value).decode(), "record_count": difference}
            for state, differences in self.differences_by_state.items()
            for (key, value), difference in differences.items()
            if difference
        ]
