"""Reads, saves and publishes a workflow draft. Writers hold the workspace's change counter lock."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from formlane.access.rules import Member
from formlane.core.clock import get_current_time
from formlane.core.database import db
from formlane.core.errors import ConflictError, ErrorCode, ValidationError
from formlane.core.http.request_parsing import build_field_error
from formlane.expressions.definitions import Expression
from formlane.expressions.parser import try_parse_expression
from formlane.linked_records.validation import validate_link_rules
from formlane.live.events import LiveEvent, publish_workspace_event
from formlane.lookup_tables.advisories import find_reference_advisories
from formlane.members.models import Membership, MembershipStatus
from formlane.processes.models import Process, ProcessStatus
from formlane.processes.versions import find_published_version, get_current_fields, get_draft
from formlane.security.definitions import PermissionGrant
from formlane.security.models import Role
from formlane.security.permissions.grants import (
    apply_publish_permissions,
    get_hidden_role_ids,
    hide_copies_of_hidden_fields,
)
from formlane.workflows.definitions import WorkflowDefinition, get_definition
from formlane.workflows.models import Workflow, WorkflowVersion
from formlane.workflows.schemas import WorkflowIssueSchema
from formlane.workflows.validation.graph import validate_workflow
from formlane.workflows.validation.issues import IssueCode, ValidationIssue, get_blocking_issues
from formlane.workflows.validation.steps import find_hidden_field_advisories


@dataclass(frozen=True)
class DraftReport:
    draft: Workflow
    issues: list[ValidationIssue]
    expressions_by_condition: dict[str, Expression]
    has_unpublished_changes: bool


def count_members_by_role(workspace_id: UUID) -> dict[UUID, int]:
    statement = (
        select(Role.id, func.count(Membership.id).filter(Membership.status == MembershipStatus.ACTIVE))
        .outerjoin(Membership, Membership.role_id == Role.id)
        .where(Role.workspace_id == workspace_id)
        .group_by(Role.id)
    )
    return dict(db.session.execute(statement).all())


def validate_draft(process: Process, draft: Workflow) -> list[ValidationIssue]:
    fields = get_current_fields(process)
    if process.is_lookup_table:
        return [] if fields else [ValidationIssue(IssueCode.EMPTY_FORM)]
    issues = validate_workflow(draft, fields, count_members_by_role(process.workspace_id))
    issues += find_hidden_field_advisories(draft.steps, get_hidden_role_ids(process))
    return [*issues, *validate_link_rules(process, draft, fields), *find_reference_advisories(draft, fields)]


def get_valid_draft(process: Process) -> Workflow:
    """Return the draft, or raise ValidationError with its blocking issues in `details`."""
    draft = get_draft(process)
    issues = get_blocking_issues(validate_draft(process, draft))
    if issues:
        summary = ", ".join(f"{issue.code} at step_id={issue.step_id}" for issue in issues)
        details = {"issues": WorkflowIssueSchema(many=True).dump(issues)}
        raise ValidationError(f"The workflow has blocking issues: {summary}", ErrorCode.WORKFLOW_INVALID, details)
    return draft


def build_draft_report(process: Process) -> DraftReport:
    draft = get_draft(process)
    version = find_published_version(process)
    conditions = [transition.condition for transition in draft.transitions if transition.condition]
    return DraftReport(
        draft=draft,
        issues=validate_draft(process, draft),
        expressions_by_condition={text: tree for text in conditions if (tree := try_parse_expression(text))},
        has_unpublished_changes=version is None or get_definition(version) != get_definition(draft),
    )


def check_base_revision(draft: Workflow, base_revision: int) -> None:
    if base_revision != draft.revision:
        raise ConflictError(
            f"base_revision={base_revision} is not the workflow's current revision={draft.revision}",
            details={"currentRevision": draft.revision},
        )


def check_assignee_roles(process: Process, definition: WorkflowDefinition) -> None:
    role_ids = set(db.session.scalars(select(Role.id).where(Role.workspace_id == process.workspace_id)))
    for index, step in enumerate(definition.steps):
        role_ids_by_attribute = {
            "assigneeRoleId": {step.assignee_role_id},
            "parallelRoleIds": set[UUID | None](step.parallel_role_ids),
            "escalationRoleId": {step.escalation_role_id},
        }
        for attribute, step_role_ids in role_ids_by_attribute.items():
            if not role_ids.issuperset(step_role_ids - {None}):
                raise build_field_error({f"steps.{index}.{attribute}": ["Must be a role of the workspace."]})


def save_draft(process: Process, base_revision: int, definition: WorkflowDefinition) -> None:
    """Store `definition`, valid or not. Repeating a save whose response was lost is not a conflict."""
    draft = get_draft(process)
    if definition == get_definition(draft):
        return
    if process.is_lookup_table:
        raise build_field_error({"steps": ["Must not change in a lookup table."]})
    check_base_revision(draft, base_revision)
    check_assignee_roles(process, definition)
    draft.start_step_id = definition.start_step_id
    draft.steps = definition.steps
    draft.transitions = definition.transitions
    draft.options = definition.options
    draft.revision += 1
    process.edited_at = get_current_time()
    db.session.flush()
    publish_workspace_event(process.workspace_id, LiveEvent.WORKSPACE_CHANGED)


def check_form_version(process: Process, form_version_id: UUID) -> None:
    if form_version_id != process.current_form_version_id:
        raise ConflictError(f"form_version_id={form_version_id} is not the current form of process_id={process.id}")


def publish_draft(member: Member, process: Process, permissions: Sequence[PermissionGrant] | None) -> WorkflowVersion:
    """Make the draft the current version. An unchanged draft creates no version, so a retry is harmless."""
    if process.status == ProcessStatus.ARCHIVED:
        raise ConflictError(f"process_id={process.id} is archived", ErrorCode.PROCESS_ARCHIVED)
    draft = get_valid_draft(process)
    apply_publish_permissions(member, process, draft.steps, permissions)
    previous_version = find_published_version(process)
    if previous_version and get_definition(previous_version) == get_definition(draft):
        return previous_version
    version = WorkflowVersion(
        process_id=process.id,
        version=previous_version.version + 1 if previous_version else 1,
        start_step_id=draft.start_step_id,
        steps=draft.steps,
        transitions=draft.transitions,
        options=draft.options,
    )
    db.session.add(version)
    db.session.flush()
    draft.published_at = process.edited_at = version.published_at
    process.current_workflow_version_id = version.id
    process.status = ProcessStatus.PUBLISHED
    if any(transition.copied_keys for transition in version.transitions):
        hide_copies_of_hidden_fields(member, process)
    db.session.flush()
    publish_workspace_event(process.workspace_id, LiveEvent.WORKSPACE_CHANGED)
    return version
