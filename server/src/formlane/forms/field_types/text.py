from collections.abc import Iterator, Set
from typing import Any

from formlane.expressions.definitions import EQUALITY_OPERATORS, Operator
from formlane.forms.definitions import FieldDef
from formlane.forms.field_types.base import FieldHandler
from formlane.forms.issues import DefinitionIssue, ValueIssue, ValueIssueCode

MAX_TEXT_LENGTH = 10_000


class TextHandler(FieldHandler):
    """A string. `min` and `max` bound its length in code points."""

    is_public = True
    is_default_title = True

    def validate_value(self, field: FieldDef, value: Any) -> ValueIssue | None:
        if not isinstance(value, str):
            return ValueIssue(field.key, ValueIssueCode.INVALID_TYPE)
        if field.min is not None and len(value) < field.min:
            return ValueIssue(field.key, ValueIssueCode.TOO_SHORT, field.min)
        max_length = MAX_TEXT_LENGTH if field.max is None else field.max
        if len(value) > max_length:
            return ValueIssue(field.key, ValueIssueCode.TOO_LONG, max_length)
        return None

    def validate_definition(self, field: FieldDef) -> Iterator[DefinitionIssue]:
        for attribute, length, lower_bound in (("min", field.min, 0), ("max", field.max, 1)):
            if length is not None and not (length % 1 == 0 and lower_bound <= length <= MAX_TEXT_LENGTH):
                message = f"Must be an integer from {lower_bound} to {MAX_TEXT_LENGTH}."
                yield DefinitionIssue(field.key, attribute, message)

    def get_search_text(self, field: FieldDef, value: str) -> str:
        return value

    def truncate_value(self, value: str, max_length: int) -> str:
        return value[:max_length]

    def get_operators(self, field: FieldDef) -> Set[Operator]:
        return EQUALITY_OPERATORS | {Operator.CONTAINS}
