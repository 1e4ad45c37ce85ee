from typing import Any

from formlane.forms.definitions import FieldDef
from formlane.forms.field_types.base import FieldHandler
from formlane.forms.format_context import FormatContext
from formlane.forms.issues import ValueIssue, ValueIssueCode


class CheckboxHandler(FieldHandler):
    def validate_value(self, field: FieldDef, value: Any) -> ValueIssue | None:
        return None if isinstance(value, bool) else ValueIssue(field.key, ValueIssueCode.INVALID_TYPE)

    def satisfies_required(self, value: Any) -> bool:
        return value is True

    def are_equal(self, left: Any, right: Any) -> bool:
        """A blank checkbox and `false` both appear unchecked."""
        return (left is True) == (right is True)

    def format_value(self, field: FieldDef, value: bool, context: FormatContext) -> str:
        return context.conventions.yes if value else context.conventions.no
