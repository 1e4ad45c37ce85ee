import re
from abc import ABC, abstractmethod
from collections.abc import Iterator, Set
from dataclasses import dataclass
from datetime import date
from enum import Enum, auto
from typing import Any, ClassVar
from uuid import UUID

from formlane.expressions.definitions import LiteralValue, Operator
from formlane.forms.definitions import FieldDef
from formlane.forms.format_context import FormatContext
from formlane.forms.issues import DefinitionIssue, ValueIssue, ValueIssueCode

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")


def is_canonical_uuid(value: Any) -> bool:
    """Ids in values are compared as strings, so only the lowercase, hyphenated form is valid."""
    return isinstance(value, str) and UUID_PATTERN.fullmatch(value) is not None


def is_unique_string_list(value: Any) -> bool:
    return isinstance(value, list) and all(isinstance(item, str) for item in value) and len(set(value)) == len(value)


class OperandKind(Enum):
    NUMBER = auto()
    DATE = auto()


@dataclass(frozen=True)
class MergeResult:
    # Whatever conflicts keeps its remote value.
    value: Any
    has_conflict: bool = False


class FieldHandler(ABC):
    """The behaviour of one field type.

    `is_blank`, `are_equal` and the `base` of `merge_value` accept any JSON value. `validate_value` receives any JSON
    value that is not blank, and the other methods a valid one.
    """

    # A default value that the app resolves when a form opens, such as "today".
    dynamic_default: ClassVar[str | None] = None
    supports_default: ClassVar[bool] = True
    # A link rule may copy the value into another record.
    is_copyable: ClassVar[bool] = True
    # The input needs no data of the workspace, so a public form may show it.
    is_public: ClassVar[bool] = False
    accepts_uploads: ClassVar[bool] = False
    # For a type with few distinct values. A chart of any other type reads the records.
    has_stored_counts: ClassVar[bool] = False
    # Checks compare values of one kind, and calculations read them.
    operand_kind: ClassVar[OperandKind | None] = None
    # The first field of such a type is the title of a record without a title field.
    is_default_title: ClassVar[bool] = False
    # The value is the id of a record in the field's lookup table.
    is_reference: ClassVar[bool] = False
    # A step can be assigned to the user whom the value names.
    is_assignable: ClassVar[bool] = False
    # The filter `qrValue` finds a record by the value.
    is_scannable: ClassVar[bool] = False

    @abstractmethod
    def validate_value(self, field: FieldDef, value: Any) -> ValueIssue | None: ...

    def validate_input(self, field: FieldDef, value: Any) -> ValueIssue | None:
        """Validate any JSON value, blank or not. Nobody enters a calculated field, so it is never required."""
        if field.required and not field.calculation and not self.satisfies_required(value):
            return ValueIssue(field.key, ValueIssueCode.REQUIRED)
        return None if self.is_blank(value) else self.validate_value(field, value)

    def validate_definition(self, field: FieldDef) -> Iterator[DefinitionIssue]:
        yield from ()

    def is_blank(self, value: Any) -> bool:
        return not value.strip() if isinstance(value, str) else value is None or value == []

    def satisfies_required(self, value: Any) -> bool:
        return not self.is_blank(value)

    def are_equal(self, left: Any, right: Any) -> bool:
        return bool(left == right) or (self.is_blank(left) and self.is_blank(right))

    def merge_value(self, field: FieldDef, base: Any, local: Any, remote: Any) -> MergeResult:
        if self.are_equal(remote, base) or self.are_equal(remote, local):
            return MergeResult(local)
        return MergeResult(remote, has_conflict=not self.are_equal(local, base))

    def format_value(self, field: FieldDef, value: Any, context: FormatContext) -> str:
        return str(value)

    def export_value(self, field: FieldDef, value: Any, context: FormatContext) -> str | float | date:
        """Return a spreadsheet cell. A number or a date keeps its type, so that it can be summed and sorted."""
        return self.format_value(field, value, context)

    def truncate_value(self, value: Any, max_length: int) -> Any:
        """Return a value whose formatted text has the same first `max_length` characters, and which may be smaller."""
        return value

    def get_operators(self, field: FieldDef) -> Set[Operator]:
        """Return what a condition may use besides IS EMPTY and IS NOT EMPTY."""
        return frozenset()

    def is_literal_of_type(self, literal: LiteralValue) -> bool:
        return isinstance(literal, str) and not self.is_blank(literal)

    def is_unknown_option(self, field: FieldDef, literal: LiteralValue) -> bool:
        return False

    def list_representative_values(self, field: FieldDef, literals: Set[LiteralValue]) -> list[Any]:
        """Return a value from each class that comparisons with `literals` distinguish, or [] if they are unknown."""
        return []

    def get_search_text(self, field: FieldDef, value: Any) -> str | None:
        return None

    def get_attachment_ids(self, field: FieldDef, value: Any) -> list[UUID]:
        return []

    def get_user_ids(self, value: Any) -> list[UUID]:
        return []

    def get_record_ids(self, value: Any) -> list[UUID]:
        return []
