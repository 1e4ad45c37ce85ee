"""Checks that the rules of a form read existing fields of the right type, and that none depends on itself."""

from collections.abc import Iterator, Mapping, Sequence
from graphlib import CycleError

from formlane.expressions.type_checking import validate_expression
from formlane.forms.definitions import Calculation, CalculationOperator, FieldDef
from formlane.forms.field_types import HANDLERS_BY_TYPE
from formlane.forms.field_types.base import OperandKind
from formlane.forms.issues import DefinitionIssue
from formlane.forms.rules.calculation import DATE_OPERATORS
from formlane.forms.rules.dependencies import sort_dependent_fields


def get_operand_kind(field: FieldDef | None) -> OperandKind | None:
    return HANDLERS_BY_TYPE[field.type].operand_kind if field else None


def is_valid_sum(calculation: Calculation, field_by_key: Mapping[str, FieldDef]) -> bool:
    match calculation.operands:
        case [str(key)] if key in field_by_key:
            column_by_key = {column.key: column for column in field_by_key[key].columns or []}
            return get_operand_kind(column_by_key.get(calculation.column_key or "")) == OperandKind.NUMBER
    return False


def find_calculation_error(calculation: Calculation, field_by_key: Mapping[str, FieldDef]) -> str | None:
    if calculation.operator == CalculationOperator.SUM:
        is_valid = is_valid_sum(calculation, field_by_key)
        return None if is_valid else "operands must be one table field, and columnKey one of its number columns."
    if calculation.column_key is not None:
        return f"columnKey must be null for operator={calculation.operator}."
    operand_kinds = [
        get_operand_kind(field_by_key.get(operand)) if isinstance(operand, str) else OperandKind.NUMBER
        for operand in calculation.operands
    ]
    if calculation.operator in DATE_OPERATORS:
        return None if operand_kinds == [OperandKind.DATE] * 2 else "operands must be two date fields."
    is_valid = len(operand_kinds) > 1 and set(operand_kinds) == {OperandKind.NUMBER}
    return None if is_valid else "operands must be two or more number fields or constants."


def validate_field_rules(field: FieldDef, field_by_key: Mapping[str, FieldDef]) -> Iterator[DefinitionIssue]:
    if field.visibility_condition:
        for issue in validate_expression(field.visibility_condition, list(field_by_key.values())):
            message = f"Must be a valid condition: {issue.code} ({issue.reason or issue.field_key})."
            yield DefinitionIssue(field.key, "visibilityCondition", message)
    operand_kind = get_operand_kind(field)
    if field.calculation and operand_kind != OperandKind.NUMBER:
        yield DefinitionIssue(field.key, "calculation", f"Must be null for type={field.type}.")
    elif field.calculation and (error := find_calculation_error(field.calculation, field_by_key)):
        yield DefinitionIssue(field.key, "calculation", error)
    for check in field.checks or []:
        has_same_kind = get_operand_kind(field_by_key.get(check.field_key)) == operand_kind
        if check.field_key == field.key or not has_same_kind or operand_kind is None:
            message = f"fieldKey={check.field_key} must be another field, and both must be numbers or dates."
            yield DefinitionIssue(field.key, "checks", message)


def validate_rules(fields: Sequence[FieldDef]) -> list[DefinitionIssue]:
    field_by_key = {field.key: field for field in fields}
    if issues := [issue for field in fields for issue in validate_field_rules(field, field_by_key)]:
        return issues
    try:
        sort_dependent_fields(fields)
    except CycleError as error:
        keys: list[str] = error.args[1]
        attribute = "calculation" if field_by_key[keys[0]].calculation else "visibilityCondition"
        return [DefinitionIssue(keys[0], attribute, f"Must not depend on itself: {' -> '.join(keys)}.")]
    return []
