"""The filters that follow references. A reference counts only if the member sees both its record and its field."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Text, and_, cast, exists, func, or_, select
from sqlalchemy.dialects.postgresql import array

from formlane.access.predicates import Predicate, build_readable_predicate
from formlane.access.rules import Member
from formlane.core.http.request_parsing import build_field_error
from formlane.records.models import Record
from formlane.records.queries.definitions import ReferrerFilter
from formlane.records.queries.visible_fields import list_visible_fields


def list_reference_keys(member: Member, process_ids: Collection[UUID]) -> set[tuple[UUID, str]]:
    visible_fields = list_visible_fields(member, process_ids)
    return {(process_id, field.key) for process_id, field in visible_fields if field.lookup_table_id}


def build_related_predicate(member: Member, record_id: UUID) -> Predicate:
    holds_reference = [
        and_(Record.process_id == process_id, Record.values.contains({key: str(record_id)}))
        for process_id, key in list_reference_keys(member, process_ids=[])
    ]
    return or_(Record.source_record_id == record_id, *holds_reference)


def build_unreferenced_predicate(member: Member, referrers: ReferrerFilter) -> Predicate:
    values = [Record.values[key].astext for _, key in list_reference_keys(member, [referrers.process_id])]
    if not values:
        raise build_field_error({"filter.unreferencedBy.processId": ["Must be a process with a reference field."]})
    references = (
        select(func.unnest(array(values)).label("record_id"))
        .where(
            build_readable_predicate(member),
            Record.process_id == referrers.process_id,
            Record.created_at >= referrers.created_from,
        )
        .subquery()
    )
    return ~exists().where(references.c.record_id == cast(Record.id, Text)).correlate(Record)
