"""Decides which widgets a member may see. Even a widget's title can reveal a process or a field."""

from functools import cached_property
from uuid import UUID

from formlane.access.guards import build_unavailable_error
from formlane.access.rules import Member, ProcessAccess, Scope
from formlane.core.http.request_parsing import build_field_error
from formlane.dashboard.definitions import WidgetDefinition, WidgetResult
from formlane.dashboard.filters import build_widget_filter
from formlane.forms.definitions import FieldDef
from formlane.records.queries.definitions import RecordFilter
from formlane.records.queries.visible_fields import list_visible_fields, require_visible_field
from formlane.security.roles import get_role


def get_field_keys_by_parameter(definition: WidgetDefinition) -> dict[str, str]:
    field_value = definition.record_filter.field_value
    keys = {
        "groupByField": definition.group_by_field,
        "filter.fieldValue.key": field_value.key if field_value else None,
    }
    return {parameter_name: key for parameter_name, key in keys.items() if key}


def check_references(member: Member, definition: WidgetDefinition) -> None:
    """Refuse a process, role or field that `member` cannot see, with the error of one that does not exist."""
    record_filter = build_widget_filter(definition)
    for process_id in record_filter.process_ids:
        if process_id not in member.visible_process_ids:
            raise build_unavailable_error("Process", process_id)
    for role_id in record_filter.assignee_role_ids:
        get_role(member.workspace_id, role_id)
    for parameter_name, key in get_field_keys_by_parameter(definition).items():
        require_visible_field(member, record_filter.process_ids, key, parameter_name)
    if not WidgetVisibility(member).can_compute_coverage(definition):
        raise build_field_error({"coverage.processId": ["Must be a process with a reference field to `processId`."]})


def can_match_filter(access: ProcessAccess, record_filter: RecordFilter) -> bool:
    if record_filter.unassigned or record_filter.deleted:
        return access.admin
    return (access.act or access.create) if record_filter.my_tasks else access.read != Scope.NONE


def is_relevant(member: Member, result: WidgetResult) -> bool:
    """A member who cannot act has a task only while a record is returned to them, and needs no empty task list."""
    can_act = member.is_admin or any(access.act for access in member.access_by_process_id.values())
    return can_act or result.count > 0 or not result.record_filter.my_tasks


class WidgetVisibility:
    def __init__(self, member: Member) -> None:
        self.member = member
        self.process_ids = member.visible_process_ids

    @cached_property
    def visible_fields(self) -> list[tuple[UUID, FieldDef]]:
        return list_visible_fields(self.member, [])

    @cached_property
    def process_field_keys(self) -> set[tuple[UUID, str]]:
        return {(process_id, field.key) for process_id, field in self.visible_fields}

    def can_compute_coverage(self, definition: WidgetDefinition) -> bool:
        """A member who reads only their own inspections would see those of their colleagues as missing."""
        coverage = definition.coverage
        if coverage is None:
            return True
        table_ids = {
            field.lookup_table_id
            for process_id, field in self.visible_fields
            if process_id == coverage.process_id and field.lookup_table_id
        }
        return definition.process_id in table_ids and self.member.get_access(coverage.process_id).read == Scope.ALL

    def is_visible(self, definition: WidgetDefinition) -> bool:
        if self.member.is_admin:
            return True
        if not self.can_compute_coverage(definition):
            return False
        record_filter = build_widget_filter(definition)
        keys = get_field_keys_by_parameter(definition).values()
        return self.process_ids.issuperset(record_filter.process_ids) and any(
            can_match_filter(self.member.get_access(process_id), record_filter)
            and all((process_id, key) in self.process_field_keys for key in keys)
            for process_id in record_filter.process_ids or self.process_ids
        )
