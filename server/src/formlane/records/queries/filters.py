"""Turns a RecordFilter into SQL. Lists, widgets and exports share it, so their numbers agree."""

from collections.abc import Collection, Iterator
from uuid import UUID

from msgspec.structs import replace
from sqlalchemy import and_, false, or_

from formlane.access.predicates import (
    Predicate,
    build_deleted_predicate,
    build_readable_predicate,
    build_task_predicate,
    cache_sql,
)
from formlane.access.rules import Member, Scope
from formlane.core.models import CURRENT_TIME, build_in_predicate
from formlane.forms.field_types import HANDLERS_BY_TYPE
from formlane.records.models import Record, RecordCount
from formlane.records.queries.definitions import FieldValueFilter, RecordFilter
from formlane.records.queries.relations import build_related_predicate, build_unreferenced_predicate
from formlane.records.queries.unassigned_records import build_unassigned_predicate
from formlane.records.queries.visible_fields import list_visible_fields, require_visible_field
from formlane.search.predicates import build_search_predicate
from formlane.workflows.definitions import RecordStatus


def build_filter_predicate(member: Member, record_filter: RecordFilter) -> Predicate:
    """Select the records that match `record_filter` and that `member` may read.

    For equal arguments, the result is usually the same object, so a statement that contains it can be cached under it.
    """
    scope = build_search_scope(member, record_filter)
    return add_search_predicate(member, scope, record_filter.search_text) if record_filter.search_text else scope


@cache_sql
def add_search_predicate(member: Member, scope: Predicate, search_text: str) -> Predicate:
    return and_(scope, build_search_predicate(member, search_text))


def build_search_scope(member: Member, record_filter: RecordFilter) -> Predicate:
    """Select the readable records that meet every criterion of `record_filter` other than `search_text`."""
    # These two criteria stay out of the cache: one reads the database, and the other can hold 1, which equals True.
    if record_filter.unassigned:
        others = build_search_scope(member, replace(record_filter, unassigned=False))
        return and_(others, build_unassigned_predicate(member))
    if record_filter.field_value:
        others = build_search_scope(member, replace(record_filter, field_value=None))
        return and_(others, build_field_value_predicate(member, record_filter.process_ids, record_filter.field_value))
    return build_cached_predicate(member, record_filter)


@cache_sql
def build_cached_predicate(member: Member, record_filter: RecordFilter) -> Predicate:
    return and_(
        build_deleted_predicate(member) if record_filter.deleted else build_readable_predicate(member),
        *build_state_predicates(Record, record_filter),
        *build_column_predicates(record_filter),
        *build_work_predicates(member, record_filter),
        *build_value_predicates(member, record_filter),
    )


def is_state_query(member: Member, record_filter: RecordFilter) -> bool:
    """Whether neither the filter nor the member's access depends on more than a record's process, step and status."""
    state_filter = RecordFilter(record_filter.process_ids, record_filter.step_ids, record_filter.statuses)
    accesses = map(member.get_access, record_filter.process_ids or member.access_by_process_id)
    return record_filter == state_filter and all(access.read == Scope.ALL for access in accesses if access.is_granted)


def build_state_predicates(model: type[Record | RecordCount], record_filter: RecordFilter) -> Iterator[Predicate]:
    if record_filter.process_ids:
        yield build_in_predicate(model.process_id, record_filter.process_ids)
    if not record_filter.includes_listed_records:
        yield model.status != RecordStatus.LISTED
    if record_filter.step_ids:
        yield build_in_predicate(model.current_step_id, record_filter.step_ids)
        yield model.status != RecordStatus.WITHDRAWN
    if record_filter.statuses:
        yield build_in_predicate(model.status, record_filter.statuses)


def build_column_predicates(record_filter: RecordFilter) -> Iterator[Predicate]:
    if record_filter.assignee_role_ids:
        yield Record.assignee_ids.overlap(record_filter.assignee_role_ids)
    if record_filter.submitter_ids:
        yield build_in_predicate(Record.submitter_id, record_filter.submitter_ids)
    if record_filter.created_from:
        yield Record.created_at >= record_filter.created_from
    if record_filter.created_before:
        yield Record.created_at < record_filter.created_before
    if record_filter.record_number is not None:
        yield Record.record_number == record_filter.record_number.strip().upper()


def build_work_predicates(member: Member, record_filter: RecordFilter) -> Iterator[Predicate]:
    if record_filter.my_tasks:
        yield build_task_predicate(member)
    if record_filter.submitted_by_me:
        yield Record.submitter_id == member.user_id
    if record_filter.overdue:
        # A closed record has no due date.
        yield Record.due_at < CURRENT_TIME


def build_value_predicates(member: Member, record_filter: RecordFilter) -> Iterator[Predicate]:
    if record_filter.qr_value is not None:
        yield build_qr_value_predicate(member, record_filter.process_ids, record_filter.qr_value)
    if record_filter.related_record_id:
        yield build_related_predicate(member, record_filter.related_record_id)
    if record_filter.unreferenced_by:
        yield build_unreferenced_predicate(member, record_filter.unreferenced_by)


def build_qr_value_predicate(member: Member, process_ids: Collection[UUID], qr_value: str) -> Predicate:
    qr_fields = {
        (process_id, field.key)
        for process_id, field in list_visible_fields(member, process_ids)
        if HANDLERS_BY_TYPE[field.type].is_scannable
    }
    matches = [
        and_(Record.process_id == process_id, Record.values.contains({key: qr_value})) for process_id, key in qr_fields
    ]
    return or_(false(), *matches)


def build_field_value_predicate(
    member: Member, process_ids: Collection[UUID], field_value: FieldValueFilter
) -> Predicate:
    key, value = field_value.key, field_value.value
    has_field = Record.process_id.in_(require_visible_field(member, process_ids, key, "filter.fieldValue.key"))
    if value is None:
        return and_(has_field, ~Record.values.has_key(key))
    return and_(has_field, or_(Record.values.contains({key: value}), Record.values.contains({key: [value]})))
