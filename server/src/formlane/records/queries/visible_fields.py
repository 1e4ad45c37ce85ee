"""Resolves the field keys in a filter, a sort or a grouping to the fields that the member can see."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Executable, select

from formlane.access.predicates import build_visible_process_predicate, cache_member_sql
from formlane.access.rules import Member
from formlane.core.database import fetch_rows
from formlane.core.request_parsing import build_field_error
from formlane.forms.definitions import FieldDef
from formlane.forms.models import FormVersion
from formlane.processes.models import Process


@cache_member_sql
def build_fields_statement(member: Member, process_ids: frozenset[UUID]) -> Executable:
    statement = (
        select(FormVersion.process_id, FormVersion.fields)
        .join(Process, Process.id == FormVersion.process_id)
        .where(build_visible_process_predicate(member))
    )
    return statement.where(Process.id.in_(process_ids)) if process_ids else statement


def list_visible_fields(member: Member, process_ids: Collection[UUID]) -> list[tuple[UUID, FieldDef]]:
    """Return `(process_id, field)` over every form version. An empty `process_ids` means every process."""
    return [
        (process_id, field)
        for process_id, fields in fetch_rows(build_fields_statement(member, frozenset(process_ids)))
        for field in fields
        if field.key not in member.get_access(process_id).hidden_field_keys
    ]


def require_visible_field(member: Member, process_ids: Collection[UUID], key: str, parameter_name: str) -> set[UUID]:
    """Return the processes in which `member` sees the field `key`. A hidden key raises the error of an unknown one."""
    visible_fields = list_visible_fields(member, process_ids)
    matching_process_ids = {process_id for process_id, field in visible_fields if field.key == key}
    if not matching_process_ids:
        raise build_field_error({parameter_name: ["Not a field of the selected processes."]})
    return matching_process_ids
