"""Evaluates the rules for a batch of events and writes the notifications."""

from collections import defaultdict
from collections.abc import Sequence
from functools import cache, partial
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select

from formlane.core.bulk_statements import build_bulk_insert
from formlane.core.database import db
from formlane.forms.models import FormVersion
from formlane.live.events import LiveEvent, publish_user_event
from formlane.notifications.models import Notification, NotificationRule
from formlane.notifications.recipients import RecipientIndex, RuleMatch
from formlane.notifications.rendering import select_template_values
from formlane.outbox.models import EventType
from formlane.outbox.service import EventData
from formlane.records.queries.loading import load_records_by_id
from formlane.workflows.models import WorkflowVersion

INSERT_NOTIFICATIONS_STATEMENT = build_bulk_insert(Notification, "rows").on_conflict_do_nothing()
# Bounds the size of the statement's parameter when the events have many recipients.
MAX_INSERT_ROW_COUNT = 200


def matches_event(rule: NotificationRule, event: EventData) -> bool:
    step_id = event.from_step_id if rule.trigger == EventType.ACTION_TAKEN else event.step_id
    has_action = rule.action is None or str(rule.action) == event.action
    return rule.trigger in event.event_types and rule.step_id in (None, step_id) and has_action


def match_rules(events: Sequence[EventData]) -> list[RuleMatch]:
    process_ids = {event.process_id for event in events}
    statement = select(NotificationRule).where(NotificationRule.process_id.in_(process_ids), NotificationRule.enabled)
    rules_by_process_id: dict[UUID, list[NotificationRule]] = defaultdict(list)
    for rule in db.session.scalars(statement):
        rules_by_process_id[rule.process_id].append(rule)
    pairs = [
        (event, rule)
        for event in events
        for rule in rules_by_process_id[event.process_id]
        if matches_event(rule, event)
    ]
    if not pairs:
        return []
    record_by_id = {record.id: record for record in load_records_by_id({event.record_id for event, _ in pairs})}
    return [RuleMatch(event, rule, record_by_id[event.record_id]) for event, rule in pairs]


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
    matches = match_rules(events)
    recipient_index = RecipientIndex(matches)
    get_form = cache(partial(db.session.get_one, FormVersion))
    get_workflow = cache(partial(db.session.get_one, WorkflowVersion))

    rows = []
    for match in matches:
        event, rule, record = match
        row = build_notification_row(
            event, rule, get_form(record.form_version_id), get_workflow(record.workflow_version_id)
        )
        rows += [row | {"id": uuid4(), "user_id": user_id} for user_id in recipient_index.get_user_ids(match)]
    for start_index in range(0, len(rows), MAX_INSERT_ROW_COUNT):
        db.session.execute(
            INSERT_NOTIFICATIONS_STATEMENT, {"rows": rows[start_index : start_index + MAX_INSERT_ROW_COUNT]}
        )
    for user_id in {row["user_id"] for row in rows}:
        publish_user_event(user_id, LiveEvent.NOTIFICATIONS_CHANGED)
