from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from formlane.expressions.evaluation import PREDICATE_BY_OPERATOR, evaluate_expression
from formlane.forms.definitions import FieldCheck, FieldDef, FieldValues
from formlane.forms.field_types import is_blank
from formlane.forms.field_types.table import build_rows, get_cells_by_row_id
from formlane.forms.rules.calculation import calculate_value
from formlane.forms.rules.dependencies import sort_dependent_fields


@dataclass(frozen=True)
class FormState:
    # What a record stores: no blank, no value of an inactive field, and every calculated value recomputed.
    values: FieldValues
    # The fields whose visibility condition is false. Other rules read them as blank.
    inactive_keys: set[str]


def evaluate_rows(columns: Sequence[FieldDef], value: Any) -> list[dict[str, Any]]:
    rows = get_cells_by_row_id(value).items()
    return build_rows({row_id: evaluate_form(columns, cells).values for row_id, cells in rows})


def evaluate_form(fields: Sequence[FieldDef], entered_values: FieldValues) -> FormState:
    values = {
        field.key: evaluate_rows(field.columns, value) if field.columns else value
        for field in fields
        if not field.calculation and not is_blank(field, value := entered_values.get(field.key))
    }
    inactive_keys = set()
    for field in sort_dependent_fields(fields):
        if field.visibility_expression and not evaluate_expression(field.visibility_expression, values):
            inactive_keys.add(field.key)
            values.pop(field.key, None)
        elif field.calculation and (result := calculate_value(field, field.calculation, values)) is not None:
            values[field.key] = result
    return FormState(values, inactive_keys)


def passes_check(field: FieldDef, check: FieldCheck, values: FieldValues) -> bool:
    """`values` are those of a FormState whose entered values are valid. A check passes while either side is blank."""
    value, other_value = values.get(field.key), values.get(check.field_key)
    return value is None or other_value is None or PREDICATE_BY_OPERATOR[check.operator](value, other_value)
