"""Checks reference fields and their values against the lookup tables of the workspace."""

from collections.abc import Iterable, Sequence
from dataclasses import replace
from uuid import UUID

from sqlalchemy import select

from formlane.access.rules import Member, ProcessAccess, RecordState, Scope, can_read_record
from formlane.core.database import db
from formlane.core.http.request_parsing import build_field_error
from formlane.forms.definitions import FieldDef
from formlane.forms.field_types import HANDLERS_BY_TYPE
from formlane.processes.models import Process
from formlane.records.models import Record


def check_lookup_table_ids(workspace_id: UUID, fields: Sequence[FieldDef]) -> None:
    if not any(field.lookup_table_id for field in fields):
        return
    table_ids = set(
        db.session.scalars(select(Process.id).where(Process.workspace_id == workspace_id, Process.is_lookup_table))
    )
    for index, field in enumerate(fields):
        is_reference = HANDLERS_BY_TYPE[field.type].is_reference
        if field.lookup_table_id and (not is_reference or field.lookup_table_id not in table_ids):
            message = "Must be null or, for a reference field, a lookup table of the workspace."
            raise build_field_error({f"fields.{index}.lookupTableId": [message]})


def can_reference_record(member: Member, field: FieldDef, record: RecordState | None) -> bool:
    if record is None or record.deleted:
        return False
    return record.process_id == field.lookup_table_id and can_read_record(member, record)


def is_valid_reference(member: Member, field: FieldDef, value: str) -> bool:
    """`value` has passed the field's validation."""
    return can_reference_record(member, field, db.session.get(Record, UUID(value)))


def add_lookup_access(writer: Member, fields: Iterable[FieldDef]) -> Member:
    """Let `writer` fill the reference fields among `fields`. For values that the server supplies, not a client."""
    table_access = {field.lookup_table_id: ProcessAccess(read=Scope.ALL) for field in fields if field.lookup_table_id}
    return replace(writer, access_by_process_id={**table_access, **writer.access_by_process_id})
