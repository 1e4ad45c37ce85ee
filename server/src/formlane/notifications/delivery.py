"""Evaluates the rules for a batch of events and writes the notifications."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from functools import cache, partial
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select

from formlane.access.members import list_members
from formlane.access.rules import Member, can_read_record, get_represented_ids
from formlane.core.bulk_statements import build_bulk_insert
from formlane.core.database import db
from formlane.forms.models import FormVersion
from formlane.live.events import LiveEvent, publish_user_event
from formlane.notifications.definitions import Recipient
from formlane.notifications.models import Notification, NotificationRule
from formlane.notifications.rendering import select_template_values
from formlane.outbox.models import EventType
from formlane.outbox.service import EventData
from formlane.records.definitions import RecordData
from formlane.records.queries.loading import load_records_by_id
from formlane.workflows.models import WorkflowVersion

INSERT_NOTIFICATIONS_STATEMENT = build_bulk_insert(Notification, "rows").on_conflict_do_nothing()
# Bounds the size of the statement's parameter when the events have many recipients.
MAX_INSERT_ROW_COUNT = 200


def matches_event(rule: NotificationRule, event: EventData) -> bool:
    step_id = event.from_step_id if rule.trigger == EventType.ACTION_TAKEN else event.step_id
    has_action = rule.action is None or str(rule.action) == event.action
    return rule.trigger in event.event_types and rule.step_id in (None, step_id) and has_action


def match_rules(events: Sequence[EventData]) -> Iterator[tuple[EventData, NotificationRule]]:
    process_ids = {event.process_id for event in events}
    statement = select(NotificationRule).where(NotificationRule.process_id.in_(process_ids), NotificationRule.enabled)
    rules_by_process_id: dict[UUID, list[NotificationRule]] = defaultdict(list)
    for rule in db.session.scalars(statement):
        rules_by_process_id[rule.process_id].append(rule)
    for event in events:
        yield from ((event, rule) for rule in rules_by_process_id[event.process_id] if matches_event(rule, event))


def load_member_index(workspace_id: UUID) -> dict[UUID, list[Member]]:
    """Map each user id and role id to the members whom it can address, in person or as a delegate."""
    members_by_id = defaultdict(list)
    for member in list_members(workspace_id):
        delegated_ids = [item for delegator in member.delegators for item in (delegator.user_id, delegator.role_id)]
        for addressee_id in [*member.assignee_ids, *delegated_ids]:
            members_by_id[addressee_id].append(member)
    return members_by_id


def is_recipient(member: Member, rule: NotificationRule, event: EventData, record: RecordData) -> bool:
    is_match_by_recipient = {
        Recipient.ROLE: member.role_id in rule.recipient_role_ids and not event.is_reassignment,
        Recipient.ASSIGNEE: not get_represented_ids(member, record).keys().isdisjoint(event.assignee_ids),
        Recipient.SUBMITTER: member.user_id == record.submitter_id and not event.is_reassignment,
    }
    return any(is_match_by_recipient[recipient] for recipient in rule.recipients) and can_read_record(member, record)


def list_recipient_ids(
    member_index: dict[UUID, list[Member]], rule: NotificationRule, event: EventData, record: RecordData
) -> set[UUID]:
    return {
        member.user_id
        for addressee_id in [*rule.recipient_role_ids, *event.assignee_ids, record.submitter_id]
        for member in member_index.get(addressee_id, [])
        if is_recipient(member, rule, event, record)
    }


def build_notification_row(
    event: EventData, rule: NotificationRule, form: FormVersion, workflow: WorkflowVersion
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
        "read": False,
        "created_at": event.created_at,
    }


def create_notifications(events: Sequence[EventData]) -> None:
    matches = list(match_rules(events))
    if not matches:
        return
    record_by_id = {record.id: record for record in load_records_by_id({event.record_id for event, _ in matches})}
    get_member_index = cache(load_member_index)
    get_form = cache(partial(db.session.get_one, FormVersion))
    get_workflow = cache(partial(db.session.get_one, WorkflowVersion))

    rows = []
    for event, rule in matches:
        record = record_by_id[event.record_id]
        row = build_notification_row(
            event, rule, get_form(record.form_version_id), get_workflow(record.workflow_version_id)
        )
        recipient_ids = list_recipient_ids(get_member_index(event.workspace_id), rule, event, record)
        rows += [row | {"id": uuid4(), "user_id": user_id} for user_id in recipient_ids]
    for start_index in range(0, len(rows), MAX_INSERT_ROW_COUNT):
        db.session.execute(
            INSERT_NOTIFICATIONS_STATEMENT, {"rows": rows[start_index : start_index + MAX_INSERT_ROW_COUNT]}
        )
    for user_id in {row["user_id"] for row in rows}:
        publish_user_event(user_id, LiveEvent.NOTIFICATIONS_CHANGED)
