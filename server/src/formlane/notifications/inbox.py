"""Reads a user's notifications under the permissions that the user has now."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from babel import Locale
from sqlalchemy import Executable, Row, and_, case, exists, false, func, literal, or_, select, tuple_, update

from formlane.access.predicates import Predicate, build_readable_predicate, cache_sql
from formlane.access.rules import Member, Scope
from formlane.core.database import db, fetch_rows
from formlane.core.http.cursors import decode_cursor, encode_cursor
from formlane.forms.format_context import FormatContext
from formlane.forms.models import FormVersion
from formlane.live.events import LiveEvent, publish_user_event
from formlane.lookup_tables.titles import load_reference_titles
from formlane.members.names import load_user_names
from formlane.notifications.models import Notification
from formlane.notifications.rendering import TemplateContext, render_template
from formlane.processes.models import Process
from formlane.records.models import Record

NOTIFICATIONS_STATEMENT = (
    select(Notification, FormVersion, Record.record_number, Record.submitter_id, Process.name.label("process_name"))
    .select_from(Notification)
    .join(Record, Record.id == Notification.record_id)
    .join(FormVersion, FormVersion.id == Record.form_version_id)
    .join(Process, Process.id == Notification.process_id)
    .order_by(Notification.created_at.desc(), Notification.id.desc())
)


@dataclass(frozen=True)
class InboxItem:
    notification: Notification
    record_number: str
    text: str


@dataclass(frozen=True)
class InboxPage:
    notifications: list[InboxItem]
    next_cursor: str | None
    unread_count: int


def build_recipient_predicate(member: Member) -> Predicate:
    return and_(Notification.user_id == member.user_id, Notification.workspace_id == member.workspace_id)


@cache_sql
def build_unread_count_statement(member: Member) -> Executable:
    has_record = exists().where(Record.id == Notification.record_id, Record.workspace_id == member.workspace_id)
    read_all_process_ids = [
        process.id for process in member.visible_processes if member.get_access(process.id).read == Scope.ALL
    ]
    # With `read: all`, only deleted records are unreadable. Their small index replaces a lookup of each record.
    is_readable = case(
        (Notification.process_id.in_(read_all_process_ids), ~has_record.where(Record.deleted)),
        else_=has_record.where(build_readable_predicate(member)),
    )
    return select(func.count().label("unread_count")).where(
        build_recipient_predicate(member), ~Notification.read, is_readable
    )


def render_item(row: Row[*tuple[Any, ...]], member: Member, format_context: FormatContext) -> InboxItem:
    notification, form = row.Notification, row.FormVersion
    hidden_keys = member.get_access(notification.process_id).hidden_field_keys
    context = TemplateContext(
        visible_fields=[field for field in form.fields if field.key not in hidden_keys],
        title_field_key=form.title_field_key,
        values=notification.values,
        record_number=row.record_number,
        process_name=row.process_name,
        step_name=notification.step_name,
        submitter_id=row.submitter_id,
        actor_id=notification.actor_id,
        action=notification.action,
        template_language=notification.language,
        format_context=format_context,
    )
    return InboxItem(notification, row.record_number, render_template(notification.template, context))


def load_inbox_page(
    members: Sequence[Member], locale: Locale, unread_only: bool, limit: int, cursor: str | None
) -> InboxPage:
    """`members` are memberships of one user."""
    is_visible = or_(
        false(), *(and_(build_recipient_predicate(member), build_readable_predicate(member)) for member in members)
    )
    statement = NOTIFICATIONS_STATEMENT.where(is_visible).limit(limit + 1)
    if unread_only:
        statement = statement.where(~Notification.read)
    if cursor:
        last_position = map(literal, decode_cursor(cursor, tuple[datetime, UUID], "cursor"))
        statement = statement.where(tuple_(Notification.created_at, Notification.id) < tuple_(*last_position))
    rows = db.session.execute(statement).all()

    member_by_workspace_id = {member.workspace_id: member for member in members}
    names_by_id = load_user_names(list(member_by_workspace_id), locale.language) if rows else {}
    for member in members:
        member_rows = [row for row in rows if row.Notification.workspace_id == member.workspace_id]
        forms = [(row.FormVersion.fields, row.Notification.values) for row in member_rows]
        names_by_id |= load_reference_titles(member, forms, locale)
    items = [
        render_item(row, member_by_workspace_id[row.Notification.workspace_id], FormatContext(locale, names_by_id))
        for row in rows[:limit]
    ]
    next_cursor = None
    if len(rows) > limit:
        next_cursor = encode_cursor((items[-1].notification.created_at, items[-1].notification.id))
    unread_count = sum(fetch_rows(build_unread_count_statement(member))[0].unread_count for member in members)
    return InboxPage(items, next_cursor, unread_count)


def mark_read(notification: Notification) -> None:
    notification.read = True
    publish_user_event(notification.user_id, LiveEvent.NOTIFICATIONS_CHANGED)


def mark_all_read(member: Member, created_until: datetime | None) -> None:
    statement = update(Notification).where(build_recipient_predicate(member), ~Notification.read).values(read=True)
    if created_until:
        statement = statement.where(Notification.created_at <= created_until)
    db.session.execute(statement)
    publish_user_event(member.user_id, LiveEvent.NOTIFICATIONS_CHANGED)
