from collections.abc import Iterator
from typing import Any
from uuid import UUID

from formlane.forms.definitions import FieldDef
from formlane.forms.field_types.base import FieldHandler, is_canonical_uuid
from formlane.forms.format_context import FormatContext
from formlane.forms.issues import DefinitionIssue, ValueIssue, ValueIssueCode


class ReferenceHandler(FieldHandler):
    """The id of a record in the field's lookup table. The caller checks that the writer may read that record."""

    supports_default = False
    is_reference = True

    def validate_value(self, field: FieldDef, value: Any) -> ValueIssue | None:
        return None if is_canonical_uuid(value) else ValueIssue(field.key, ValueIssueCode.INVALID_TYPE)

    def validate_definition(self, field: FieldDef) -> Iterator[DefinitionIssue]:
        if field.lookup_table_id is None:
            yield DefinitionIssue(field.key, "lookupTableId", f"Must be set for type={field.type}.")

    def format_value(self, field: FieldDef, value: str, context: FormatContext) -> str:
        return context.names_by_id.get(value, "")

    def get_record_ids(self, value: str) -> list[UUID]:
        return [UUID(value)]
