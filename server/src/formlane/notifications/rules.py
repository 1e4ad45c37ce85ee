"""Reads and writes notification rules. Writers hold the workspace's change counter."""

import dataclasses
from collections.abc import Iterable, Sequence
from uuid import UUID, uuid4

from sqlalchemy import select

from formlane.access.guards import build_unavailable_error
from formlane.core.database import db
from formlane.core.http.request_parsing import build_field_error
from formlane.core.languages import Language
from formlane.live.events import LiveEvent, publish_workspace_event
from formlane.notifications.definitions import Recipient, RuleDefinition
from formlane.notifications.models import NotificationRule
from formlane.outbox.models import EventType
from formlane.processes.models import Process
from formlane.security.roles import get_role
from formlane.workflows.models import Workflow, WorkflowVersion

DEFAULT_TEMPLATES_BY_LANGUAGE = {
    Language.ENGLISH: ("{record.title} is waiting for you", "{event.person} {event.action} “{record.title}”"),
    Language.GERMAN: ("{record.title} wartet auf Sie", "{event.person} hat „{record.title}“ {event.action}"),
    Language.SPANISH: ("{record.title} te está esperando", "{event.person} {event.action} «{record.title}»"),
}


def list_rules(process: Process) -> Sequence[NotificationRule]:
    statement = select(NotificationRule).where(NotificationRule.process_id == process.id)
    return db.session.scalars(statement.order_by(NotificationRule.created_at, NotificationRule.id)).all()


def assign_definition(rule: NotificationRule, source: RuleDefinition | NotificationRule) -> None:
    for field in dataclasses.fields(RuleDefinition):
        setattr(rule, field.name, getattr(source, field.name))


def insert_rule(
    process: Process, rule_id: UUID, source: RuleDefinition | NotificationRule, language: Language
) -> NotificationRule:
    rule = NotificationRule(id=rule_id, workspace_id=process.workspace_id, process_id=process.id, language=language)
    assign_definition(rule, source)
    db.session.add(rule)
    db.session.flush()
    return rule


def create_initial_rules(process: Process, language: Language, extra_rules: Iterable[RuleDefinition] = ()) -> None:
    assignee_template, submitter_template = DEFAULT_TEMPLATES_BY_LANGUAGE[language]
    for definition in [
        RuleDefinition(EventType.STEP_ENTERED, [Recipient.ASSIGNEE], assignee_template),
        RuleDefinition(EventType.ACTION_TAKEN, [Recipient.SUBMITTER], submitter_template),
        *extra_rules,
    ]:
        insert_rule(process, uuid4(), definition, language)


def copy_rules(source: Process, target: Process) -> None:
    for rule in list_rules(source):
        insert_rule(target, uuid4(), rule, rule.language)


def check_step_id(process: Process, step_id: str) -> None:
    """Accept a step of any version, because open records finish on the version that they started on."""
    step_lists = [
        *db.session.scalars(select(Workflow.steps).where(Workflow.process_id == process.id)),
        *db.session.scalars(select(WorkflowVersion.steps).where(WorkflowVersion.process_id == process.id)),
    ]
    if not any(step.id == step_id for steps in step_lists for step in steps):
        raise build_field_error({"stepId": ["Not a step of the process."]})


def save_rule(process: Process, rule_id: UUID, definition: RuleDefinition, language: Language) -> NotificationRule:
    rule = db.session.get(NotificationRule, rule_id)
    if rule and rule.process_id != process.id:
        raise build_unavailable_error("NotificationRule", rule_id)
    for role_id in definition.recipient_role_ids:
        get_role(process.workspace_id, role_id)
    # A rule whose step was deleted can still be disabled or reworded.
    if definition.step_id and not (rule and rule.step_id == definition.step_id):
        check_step_id(process, definition.step_id)

    publish_workspace_event(process.workspace_id, LiveEvent.WORKSPACE_CHANGED)
    if rule is None:
        return insert_rule(process, rule_id, definition, language)
    if definition.template != rule.template:
        rule.language = language
    assign_definition(rule, definition)
    return rule


def delete_rule(rule: NotificationRule) -> None:
    db.session.delete(rule)
    publish_workspace_event(rule.workspace_id, LiveEvent.WORKSPACE_CHANGED)
