"""Deletes a role after moving everything that refers to it to a replacement role."""

from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

import msgspec
from sqlalchemy import func, select, update

from formlane.access.roles import load_access_by_role_id
from formlane.access.rules import Member
from formlane.core.database import db
from formlane.core.http.request_parsing import build_field_error
from formlane.dashboard.models import Widget
from formlane.members.models import Membership
from formlane.notifications.models import NotificationRule
from formlane.outbox.models import OutboxEvent
from formlane.processes.models import Process
from formlane.records.writes.storage.role_replacement import replace_assignee_role
from formlane.security.definitions import add_assignee_access
from formlane.security.log import log_security_event
from formlane.security.models import Role, SecurityEventType
from formlane.security.permissions.grants import get_assignee_role_ids
from formlane.security.permissions.service import (
    build_base_grant,
    list_process_permissions,
    save_permission,
)
from formlane.security.roles import get_role
from formlane.workflows.definitions import Step
from formlane.workflows.models import Workflow, WorkflowVersion
from formlane.workspaces.change_counter import lock_change_counter


def replace_step_assignees(steps: Sequence[Step], role: Role, replacement: Role) -> list[Step]:
    return [
        replace(
            step,
            assignee_role_id=replacement.id if step.assignee_role_id == role.id else step.assignee_role_id,
            escalation_role_id=replacement.id if step.escalation_role_id == role.id else step.escalation_role_id,
            parallel_role_ids=replace_role_id(step.parallel_role_ids, role, replacement),
        )
        for step in steps
    ]


def reassign_draft_steps(role: Role, replacement: Role) -> None:
    for workflow in db.session.scalars(select(Workflow).join(Process).where(Process.workspace_id == role.workspace_id)):
        if role.id in get_assignee_role_ids(workflow.steps):
            workflow.steps = replace_step_assignees(workflow.steps, role, replacement)
            # An editor that is still open must not save the deleted role back.
            workflow.revision += 1


def reassign_published_steps(role: Role, replacement: Role) -> set[UUID]:
    """Rewrite every version, because open records finish on their own. Return the ids of the affected processes."""
    process_ids = set()
    statement = select(WorkflowVersion).join(Process, Process.id == WorkflowVersion.process_id)
    for version in db.session.scalars(statement.where(Process.workspace_id == role.workspace_id)):
        if role.id in get_assignee_role_ids(version.steps):
            version.steps = replace_step_assignees(version.steps, role, replacement)
            process_ids.add(version.process_id)
    return process_ids


def transfer_act_permission(member: Member, process: Process, role: Role, replacement: Role) -> None:
    access_by_role_id = load_access_by_role_id(process.id)
    if access_by_role_id[role.id].act and not access_by_role_id[replacement.id].act:
        grant = build_base_grant(list_process_permissions(process.id), replacement.id)
        save_permission(member, process, add_assignee_access(grant))


def replace_role_id(role_ids: Sequence[UUID], role: Role, replacement: Role) -> list[UUID]:
    return list(dict.fromkeys(replacement.id if role_id == role.id else role_id for role_id in role_ids))


def reassign_notifications(role: Role, replacement: Role) -> None:
    """Redirect the rules that name `role`, and the events that wait in the outbox."""
    for rule in db.session.scalars(select(NotificationRule).where(NotificationRule.workspace_id == role.workspace_id)):
        rule.recipient_role_ids = replace_role_id(rule.recipient_role_ids, role, replacement)
    db.session.execute(
        update(OutboxEvent)
        .where(OutboxEvent.assignee_ids.contains([role.id]))
        .values(assignee_ids=func.array_replace(OutboxEvent.assignee_ids, role.id, replacement.id))
    )


def reassign_widget_filters(role: Role, replacement: Role) -> None:
    for widget in db.session.scalars(select(Widget).where(Widget.workspace_id == role.workspace_id)):
        role_ids = replace_role_id(widget.definition.record_filter.assignee_role_ids, role, replacement)
        record_filter = msgspec.structs.replace(widget.definition.record_filter, assignee_role_ids=tuple(role_ids))
        widget.definition = replace(widget.definition, record_filter=record_filter)


def delete_role(member: Member, role_id: UUID, replacement_role_id: UUID) -> None:
    role = get_role(member.workspace_id, role_id)
    replacement = get_role(member.workspace_id, replacement_role_id)
    if replacement.id == role.id:
        raise build_field_error({"replacementRoleId": ["Must differ from the id of the deleted role."]})

    db.session.execute(update(Membership).where(Membership.role_id == role.id).values(role_id=replacement.id))
    reassign_draft_steps(role, replacement)
    for process_id in reassign_published_steps(role, replacement):
        transfer_act_permission(member, db.session.get_one(Process, process_id), role, replacement)
    replace_assignee_role(lock_change_counter(role.workspace_id), role.id, replacement.id)
    reassign_notifications(role, replacement)
    reassign_widget_filters(role, replacement)
    if role.is_default_submitter:
        replacement.is_default_submitter = True

    db.session.delete(role)
    log_security_event(member, SecurityEventType.ROLE_DELETED, previous_role_name=role.name, role_name=replacement.name)
