"""Resolves the field keys in a filter, a sort or a grouping to the fields that the member can see."""

from collections.abc import Collection
from functools import lru_cache
from uuid import UUID

from sqlalchemy import select

from formlane.access.rules import Member, ProcessSummary
from formlane.core.database import fetch_rows
from formlane.core.http.request_parsing import build_field_error
from formlane.forms.definitions import FieldDef
from formlane.forms.models import FormVersion


@lru_cache(maxsize=256)
def load_process_fields(process: ProcessSummary) -> Collection[FieldDef]:
    """The fields of every form version. Versions are immutable, and a new one changes `process`."""
    statement = select(FormVersion.fields).where(FormVersion.process_id == process.id).order_by(FormVersion.version)
    fields = [field for row in fetch_rows(statement) for field in row.fields]
    return {(field.key, field.type, field.lookup_table_id): field for field in fields}.values()


def list_visible_fields(member: Member, process_ids: Collection[UUID]) -> list[tuple[UUID, FieldDef]]:
    """Return `(process_id, field)` over every form version. An empty `process_ids` means every process."""
    visible_fields = []
    for process in member.visible_processes:
        if not process_ids or process.id in process_ids:
            hidden_keys = member.get_access(process.id).hidden_field_keys
            visible_fields += [
                (process.id, field) for field in load_process_fields(process) if field.key not in hidden_keys
            ]
    return visible_fields


def require_visible_field(member: Member, process_ids: Collection[UUID], key: str, parameter_name: str) -> set[UUID]:
    """Return the processes in which `member` sees the field `key`. A hidden key raises the error of an unknown one."""
    visible_fields = list_visible_fields(member, process_ids)
    matching_process_ids = {process_id for process_id, field in visible_fields if field.key == key}
    if not matching_process_ids:
        raise build_field_error({parameter_name: ["Not a field of the selected processes."]})
    return matching_process_ids
