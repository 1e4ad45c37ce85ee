"""The field columns of an export, from the current forms and the form versions of the exported records."""

from collections.abc import Collection
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import or_, select

from formlane.access.predicates import build_visible_process_predicate
from formlane.access.rules import Member
from formlane.core.database import db
from formlane.forms.definitions import FieldDef
from formlane.forms.models import FormVersion
from formlane.processes.models import Process


@dataclass(frozen=True)
class FieldColumn:
    """Processes share a column if their fields have the same header."""

    header: str
    process_ids: set[UUID] = field(default_factory=set)
    # A record's value is written with the definition from its own form version.
    field_by_form_version_id: dict[UUID, FieldDef] = field(default_factory=dict)


def get_unit(field_definition: FieldDef) -> str | None:
    return field_definition.currency or field_definition.unit


def build_header(field_definition: FieldDef) -> str:
    unit = get_unit(field_definition)
    return f"{field_definition.label} ({unit})" if unit else field_definition.label


def find_or_add_column(columns: list[FieldColumn], process_id: UUID, field_definition: FieldDef) -> FieldColumn:
    header = build_header(field_definition)
    for column in columns:
        if column.header == header and process_id not in column.process_ids:
            return column
    columns.append(FieldColumn(header))
    return columns[-1]


def list_field_columns(
    member: Member, process_ids: Collection[UUID], form_version_ids: Collection[UUID]
) -> list[FieldColumn]:
    """Current fields come first, under their current label, and removed ones follow. Hidden fields have no column."""
    statement = (
        select(FormVersion)
        .join(Process, Process.id == FormVersion.process_id)
        .where(Process.id.in_(process_ids), build_visible_process_predicate(member))
        .where(or_(FormVersion.id == Process.current_form_version_id, FormVersion.id.in_(form_version_ids)))
        .order_by(Process.name, Process.id, FormVersion.version.desc())
    )
    columns: list[FieldColumn] = []
    # Values in different units do not share a column.
    column_by_identity: dict[tuple[UUID, str, str | None], FieldColumn] = {}
    for form_version in db.session.scalars(statement):
        hidden_keys = member.get_access(form_version.process_id).hidden_field_keys
        for field_definition in form_version.fields:
            if field_definition.key in hidden_keys:
                continue
            identity = (form_version.process_id, field_definition.key, get_unit(field_definition))
            if identity not in column_by_identity:
                column_by_identity[identity] = find_or_add_column(columns, form_version.process_id, field_definition)
            column_by_identity[identity].process_ids.add(form_version.process_id)
            column_by_identity[identity].field_by_form_version_id[form_version.id] = field_definition
    return columns
