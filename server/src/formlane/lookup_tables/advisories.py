from collections.abc import Iterator, Sequence

from sqlalchemy import exists, or_, select

from formlane.access.rules import Scope
from formlane.core.database import db
from formlane.forms.definitions import FieldDef
from formlane.security.models import Permission, Role
from formlane.workflows.definitions import WorkflowGraph
from formlane.workflows.validation.issues import IssueCode, ValidationIssue


def find_reference_advisories(workflow: WorkflowGraph, fields: Sequence[FieldDef]) -> Iterator[ValidationIssue]:
    """Point out each step whose role would not see which record a reference field holds."""
    role_ids = {role_id for step in workflow.steps for role_id in step.role_ids}
    for field in fields:
        if field.lookup_table_id is None:
            continue
        can_read_table = exists().where(
            Permission.role_id == Role.id,
            Permission.process_id == field.lookup_table_id,
            or_(Permission.admin, Permission.read == Scope.ALL),
        )
        statement = select(Role.id).where(Role.id.in_(role_ids), ~Role.is_admin, ~can_read_table)
        excluded_role_ids = set(db.session.scalars(statement))
        for step in workflow.steps:
            for role_id in sorted(excluded_role_ids.intersection(step.role_ids)):
                yield ValidationIssue(
                    IssueCode.UNREADABLE_LOOKUP_TABLE, step.id, parameters={"field_key": field.key, "role_id": role_id}
                )
