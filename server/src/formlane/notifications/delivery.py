"""Evaluates the rules for a batch of events and writes the notifications."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import defer

from formlane.access.members import list_members
from formlane.access.rules import Member, can_read_record, get_represented_ids
from formlane.core.database import db
from formlane.core.models import get_table
from formlane.forms.models import FormVersion
from formlane.live.events import LiveEvent, publish_user_event
from formlane.notifications.definitions import Recipient
from formlane.notifications.models import Notification, NotificationRule
from formlane.notifications.rendering import select_template_values
from formlane.outbox.models import EventType, OutboxEvent
from formlane.records.models import Record
from formlane.workflows.models import WorkflowVersion

RECORDS_STATEMENT = (
    select(Record, FormVersion, WorkflowVersion)
    .join(FormVersion, FormVersion.id == Record.form_version_id)
    .join(WorkflowVersion, WorkflowVersion.id == Record.workflow_version_id)
    .options(defer(Record.values), defer(Record.search_text))
    .execution_options(populate_existing=True)
)


def matches_event(rule: NotificationRule, event: OutboxEvent) -> bool:
    step_id = event.from_step_id if rule.trigger == EventType.ACTION_TAKEN else event.step_id
    has_action = rule.action is None or str(rule.action) == event.action
    return rule.trigger in event.event_types and rule.step_id in (None, step_id) and has_action


def match_rules(events: Sequence[OutboxEvent]) -> Iterator[tuple[OutboxEvent, NotificationRule]]:
    process_ids = {event.process_id for event in events}
    statement = select(NotificationRule).where(NotificationRule.process_id.in_(process_ids), NotificationRule.enabled)
    rules_by_process_id: dict[UUID, list[NotificationRule]] = defaultdict(list)
    for rule in db.session.scalars(statement):
        rules_by_process_id[rule.process_id].append(rule)
    for event in events:
        yield from ((event, rule) for rule in rules_by_process_id[event.process_id] if matches_event(rule, event))


def is_recipient(member: Member, rule: NotificationRule, event: OutboxEvent, record: Record) -> bool:
    is_match_by_recipient = {
        Recipient.ROLE: member.role_id in rule.recipient_role_ids and not event.is_reassignment,
        Recipient.ASSIGNEE: not get_represented_ids(member, record).keys().isdisjoint(event.assignee_ids),
        Recipient.SUBMITTER: member.user_id == record.submitter_id and not event.is_reassignment,
    }
    return any(is_match_by_recipient[recipient] for recipient in rule.recipients) and can_read_record(member, record)


def build_notification_row(
    event: OutboxEvent, rule: NotificationRule, form: FormVersion, workflow: WorkflowVersion
) -> dict[str, Any]:
    """Return the columns that the recipients have in common."""
    return {
        "workspace_id": event.workspace_id,
        "process_id": event.process_id,
        "record_id": event.record_id,
        "event_id": event.id,
        "rule_id": rule.id,
        "trigger": rule.trigger,
        "action": event.action,
        "actor_id": event.actor_id,
        # The step is missing if the record has been moved to another workflow version since the event.
        "step_name": next((step.name for step in workflow.steps if step.id == event.step_id), ""),
        "template": rule.template,
        "language": rule.language,
        "values": select_template_values(rule.template, form.fields, form.title_field_key, event.values),
        "created_at": event.created_at,
    }


def create_notifications(events: Sequence[OutboxEvent]) -> None:
    matches = list(match_rules(events))
    if not matches:
        return
    statement = RECORDS_STATEMENT.where(Record.id.in_({event.record_id for event, _ in matches}))
    row_by_record_id = {row.Record.id: row for row in db.session.execute(statement)}
    list_cached_members = cache(list_members)

    notification_rows = []
    for event, rule in matches:
        record, form, workflow = row_by_record_id[event.record_id]
        notification_row = build_notification_row(event, rule, form, workflow)
        for member in list_cached_members(event.workspace_id):
            if is_recipient(member, rule, event, record):
                notification_rows.append(notification_row | {"user_id": member.user_id})
                publish_user_event(member.user_id, LiveEvent.NOTIFICATIONS_CHANGED)
    if notification_rows:
        db.session.execute(insert(get_table(Notification)).on_conflict_do_nothing(), notification_rows)
