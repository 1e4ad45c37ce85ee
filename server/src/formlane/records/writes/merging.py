"""The three-way merge of field values."""

from collections.abc import Iterable
from dataclasses import dataclass

from formlane.forms.definitions import FieldDef, FieldValues
from formlane.forms.field_types import are_values_equal, is_blank, merge_value
from formlane.records.definitions import ValueChange


@dataclass(frozen=True)
class ValueMerge:
    # What to change in the remote values.
    changes: list[ValueChange]
    conflicting_keys: list[str]


def merge_values(fields: Iterable[FieldDef], base: FieldValues, local: FieldValues, remote: FieldValues) -> ValueMerge:
    """Merge a device's edit from `base` to `local` into `remote`. `local` has only the edited keys.

    Calculated fields are skipped, because they are recomputed from the merged values.
    """
    changes, conflicting_keys = [], []
    for field in fields:
        if field.key not in local or field.calculation:
            continue
        remote_value = remote.get(field.key)
        result = merge_value(field, base.get(field.key), local[field.key], remote_value)
        if result.has_conflict:
            conflicting_keys.append(field.key)
        elif not are_values_equal(field, result.value, remote_value):
            changes.append(
                ValueChange(field.key, remote_value, None if is_blank(field, result.value) else result.value)
            )
    return ValueMerge(changes, conflicting_keys)


def apply_value_changes(values: FieldValues, changes: Iterable[ValueChange]) -> FieldValues:
    new_values = values | {change.key: change.new_value for change in changes}
    return {key: value for key, value in new_values.items() if value is not None}
