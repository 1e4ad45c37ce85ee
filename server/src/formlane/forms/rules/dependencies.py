"""Which fields a field's value depends on. A check reads another field but changes no value, so it is no dependency."""

from collections.abc import Iterable, Sequence
from graphlib import TopologicalSorter

from formlane.expressions.definitions import get_referenced_keys
from formlane.forms.definitions import FieldDef


def get_visibility_keys(field: FieldDef) -> set[str]:
    expression = field.visibility_expression
    return get_referenced_keys(expression) if expression else set()


def get_input_keys(field: FieldDef) -> set[str]:
    operands = field.calculation.operands if field.calculation else []
    return get_visibility_keys(field) | {operand for operand in operands if isinstance(operand, str)}


def sort_dependent_fields(fields: Sequence[FieldDef]) -> list[FieldDef]:
    """List the calculated and the conditional fields, each after those that it reads. Raises graphlib.CycleError."""
    field_by_key = {field.key: field for field in fields if field.calculation or field.visibility_condition}
    if not field_by_key:
        return []
    sorter = TopologicalSorter({key: get_input_keys(field) for key, field in field_by_key.items()})
    return [field_by_key[key] for key in sorter.static_order() if key in field_by_key]


def add_input_keys(fields: Sequence[FieldDef], keys: Iterable[str]) -> set[str]:
    """Return `keys` and every key whose value can change one of theirs."""
    all_keys = set(keys)
    while new_keys := {key for field in fields if field.key in all_keys for key in get_input_keys(field)} - all_keys:
        all_keys |= new_keys
    return all_keys


def add_calculated_keys(fields: Sequence[FieldDef], keys: Iterable[str]) -> set[str]:
    """Return `keys` and the key of every calculated field that reads one of them, directly or through another."""
    all_keys = set(keys)
    calculated_fields = [field for field in fields if field.calculation]
    while new_keys := {field.key for field in calculated_fields if get_input_keys(field) & all_keys} - all_keys:
        all_keys |= new_keys
    return all_keys
