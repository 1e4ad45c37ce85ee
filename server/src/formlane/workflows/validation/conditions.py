from collections import defaultdict
from collections.abc import Iterator, Sequence

from formlane.expressions.analysis import is_exhaustive, is_implied
from formlane.expressions.definitions import Expression, list_comparisons
from formlane.expressions.parser import parse_expression
from formlane.expressions.type_checking import validate_expression
from formlane.forms.definitions import FieldDef, FieldType
from formlane.forms.rules.dependencies import add_calculated_keys
from formlane.workflows.definitions import Action, WorkflowGraph
from formlane.workflows.validation.issues import IssueCode, ValidationIssue

# The conditions of one step and action by transition index, in listed order. A default transition has None.
ConditionGroup = dict[int, Expression | None]


def validate_conditions(workflow: WorkflowGraph, fields: Sequence[FieldDef]) -> list[ValidationIssue]:
    """Return a blocking issue for each syntax error and for each key, option or type that `fields` lacks."""
    return [
        ValidationIssue(IssueCode.INVALID_CONDITION, transition.from_step_id, index, {"expression_issue": issue})
        for index, transition in enumerate(workflow.transitions)
        if transition.condition
        for issue in validate_expression(transition.condition, fields)
    ]


def find_condition_advisories(workflow: WorkflowGraph, fields: Sequence[FieldDef]) -> Iterator[ValidationIssue]:
    automatic_ids = {step.id for step in workflow.steps if step.automatic}
    for (step_id, action), group in group_valid_conditions(workflow, fields).items():
        expressions = [expression for expression in group.values() if expression]
        # For an automatic step, this is a blocking issue of its own.
        if step_id not in automatic_ids and len(expressions) == len(group) and not is_exhaustive(expressions, fields):
            yield ValidationIssue(IssueCode.MISSING_DEFAULT_TRANSITION, step_id, parameters={"action": action})
        for index in find_shadowed_indexes(group):
            yield ValidationIssue(IssueCode.SHADOWED_TRANSITION, step_id, index, {"action": action})
        for field_key, index in find_optional_keys(group, fields).items():
            yield ValidationIssue(IssueCode.OPTIONAL_FIELD, step_id, index, {"field_key": field_key})


def group_valid_conditions(
    workflow: WorkflowGraph, fields: Sequence[FieldDef]
) -> dict[tuple[str, Action], ConditionGroup]:
    groups: dict[tuple[str, Action], ConditionGroup] = defaultdict(dict)
    for index, transition in enumerate(workflow.transitions):
        if not transition.condition:
            groups[transition.from_step_id, transition.action][index] = None
        elif not validate_expression(transition.condition, fields):
            groups[transition.from_step_id, transition.action][index] = parse_expression(transition.condition)
    return groups


def find_shadowed_indexes(group: ConditionGroup) -> Iterator[int]:
    earlier_expressions: list[Expression | None] = []
    for index, expression in group.items():
        if any(earlier is None or (expression and is_implied(earlier, expression)) for earlier in earlier_expressions):
            yield index
        earlier_expressions.append(expression)


def find_optional_keys(group: ConditionGroup, fields: Sequence[FieldDef]) -> dict[str, int]:
    """Map each optional key that `group` compares and never tests for emptiness to its first transition index."""
    comparisons = [
        (index, comparison)
        for index, expression in group.items()
        if expression
        for comparison in list_comparisons(expression)
    ]
    # A checkbox that decides a transition has to be optional, because a required one is always ticked.
    entered_fields = [field for field in fields if not field.calculation and field.type != FieldType.CHECKBOX]
    optional_keys = add_calculated_keys(
        fields, [field.key for field in entered_fields if not field.required or field.visibility_condition]
    )
    optional_keys -= {comparison.field_key for _, comparison in comparisons if comparison.value is None}
    index_by_key: dict[str, int] = {}
    for index, comparison in comparisons:
        if comparison.field_key in optional_keys:
            index_by_key.setdefault(comparison.field_key, index)
    return index_by_key
