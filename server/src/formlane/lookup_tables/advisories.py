from collections.abc import Iterator, Sequence

from formlane.access.roles import load_access_by_role_id
from formlane.access.rules import Scope
from formlane.forms.definitions import FieldDef
from formlane.workflows.definitions import WorkflowGraph
from formlane.workflows.validation.issues import IssueCode, ValidationIssue


def find_reference_advisories(workflow: WorkflowGraph, fields: Sequence[FieldDef]) -> Iterator[ValidationIssue]:
    """Point out each step whose role would not see which record a reference field holds."""
    for field in fields:
        if field.lookup_table_id is None:
            continue
        accesses = load_access_by_role_id(field.lookup_table_id).items()
        excluded_role_ids = {role_id for role_id, access in accesses if access.read != Scope.ALL}
        for step in workflow.steps:
            for role_id in sorted(excluded_role_ids.intersection(step.role_ids)):
                yield ValidationIssue(
                    IssueCode.UNREADABLE_LOOKUP_TABLE, step.id, parameters={"field_key": field.key, "role_id": role_id}
                )
