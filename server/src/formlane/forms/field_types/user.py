from collections.abc import Set
from typing import Any
from uuid import UUID

from formlane.expressions.definitions import EQUALITY_OPERATORS, LiteralValue, Operator
from formlane.forms.definitions import FieldDef
from formlane.forms.field_types.base import FieldHandler, is_canonical_uuid
from formlane.forms.format_context import FormatContext
from formlane.forms.issues import ValueIssue, ValueIssueCode


class UserHandler(FieldHandler):
    """A user id. The caller checks `get_user_ids` against the workspace's members."""

    dynamic_default = "me"
    is_assignable = True

    def validate_value(self, field: FieldDef, value: Any) -> ValueIssue | None:
        return None if is_canonical_uuid(value) else ValueIssue(field.key, ValueIssueCode.INVALID_TYPE)

    def format_value(self, field: FieldDef, value: str, context: FormatContext) -> str:
        return context.names_by_id.get(value, "")

    def get_user_ids(self, value: str) -> list[UUID]:
        return [UUID(value)]

    def get_operators(self, field: FieldDef) -> Set[Operator]:
        return EQUALITY_OPERATORS

    def is_literal_of_type(self, literal: LiteralValue) -> bool:
        return is_canonical_uuid(str(literal).lower())
