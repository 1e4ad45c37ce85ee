"""Removes from a published workflow what would reveal a field that is hidden from its reader."""

from dataclasses import asdict, replace
from typing import Any

from formlane.expressions.definitions import get_referenced_keys
from formlane.expressions.parser import parse_expression
from formlane.workflows.definitions import AssigneeType, Step, Transition


def redact_transition(transition: Transition, hidden_keys: frozenset[str]) -> dict[str, Any]:
    expression = parse_expression(transition.condition) if transition.condition else None
    # The condition would name the hidden field and, with a record's history, bound its value.
    if expression and get_referenced_keys(expression) & hidden_keys:
        return asdict(transition) | {"condition": None, "expression": None, "has_hidden_condition": True}
    return asdict(transition) | {"expression": expression, "has_hidden_condition": False}


def redact_step(step: Step, hidden_keys: frozenset[str]) -> Step:
    if step.assignee_field_key in hidden_keys:
        step = replace(step, assignee_type=AssigneeType.ROLE, assignee_field_key=None)
    return replace(step, step_fields=[field for field in step.step_fields if field.key not in hidden_keys])
