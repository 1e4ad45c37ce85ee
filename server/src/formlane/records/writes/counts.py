"""The changes that a batch makes to the rows of RecordCount."""

from collections import Counter
from collections.abc import Iterable, Iterator
from typing import Any, NamedTuple
from uuid import UUID

import msgspec

from formlane.forms.definitions import FieldDef, FieldType
from formlane.records.definitions import RecordData
from formlane.records.models import TOTAL_KEY
from formlane.workflows.definitions import RecordStatus

# These have few distinct values. A chart of any other field reads the records.
COUNTED_FIELD_TYPES = {FieldType.CHOICE, FieldType.CHECKBOX}
BLANK_JSON = "null"


class CountKey(NamedTuple):
    workspace_id: UUID
    process_id: UUID
    status: RecordStatus
    current_step_id: str
    field_key: str
    value_json: str


def list_contributions(record: RecordData, fields: Iterable[FieldDef]) -> Iterator[tuple[CountKey, int]]:
    if record.deleted:
        return
    state = (record.workspace_id, record.process_id, record.status, record.current_step_id)
    yield CountKey(*state, TOTAL_KEY, BLANK_JSON), 1
    for field in fields:
        if field.type in COUNTED_FIELD_TYPES and field.key in record.values:
            value = record.values[field.key]
            yield CountKey(*state, field.key, BLANK_JSON), -1
            for item in value if isinstance(value, list) else [value]:
                yield CountKey(*state, field.key, msgspec.json.encode(item).decode()), 1


class CountChanges:
    def __init__(self) -> None:
        self.difference_by_key: Counter[CountKey] = Counter()

    def add_record(self, record: RecordData, fields: Iterable[FieldDef]) -> None:
        for key, contribution in list_contributions(record, fields):
            self.difference_by_key[key] += contribution

    def remove_record(self, record: RecordData, fields: Iterable[FieldDef]) -> None:
        for key, contribution in list_contributions(record, fields):
            self.difference_by_key[key] -= contribution

    def build_rows(self) -> list[dict[str, Any]]:
        differences = self.difference_by_key.items()
        return [key._asdict() | {"record_count": difference} for key, difference in differences if difference]
