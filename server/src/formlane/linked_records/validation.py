"""Checks the link rules of a draft workflow against the other processes of its workspace."""

from collections.abc import Iterator, Sequence

from formlane.access.guards import build_unavailable_error
from formlane.access.rules import Member
from formlane.core.database import db
from formlane.forms.definitions import FieldDef
from formlane.forms.models import FormVersion
from formlane.linked_records.field_copies import find_copy_issues
from formlane.linked_records.rules import get_link_rules, load_published_rules
from formlane.processes.models import Process, ProcessStatus
from formlane.workflows.definitions import LinkRule, WorkflowGraph
from formlane.workflows.reachability import find_reachable_ids
from formlane.workflows.validation.issues import IssueCode, IssueParameters, ValidationIssue


def check_link_targets(member: Member, saved_draft: WorkflowGraph, new_draft: WorkflowGraph) -> None:
    """A rule writes to its target without anyone's permission, so only an admin of the target adds or changes one."""
    for rule in get_link_rules(new_draft) - get_link_rules(saved_draft):
        target = db.session.get(Process, rule.process_id)
        if target is None or target.workspace_id != member.workspace_id or not member.get_access(target.id).admin:
            raise build_unavailable_error("Process", rule.process_id)


def validate_rule(
    process: Process, fields: Sequence[FieldDef], rule: LinkRule
) -> Iterator[tuple[IssueCode, IssueParameters]]:
    target = db.session.get_one(Process, rule.process_id)
    edges = [(source_id, other.process_id) for source_id, other in load_published_rules(process.workspace_id)]
    if process.id in find_reachable_ids({target.id}, edges):
        yield IssueCode.LINK_CYCLE, {}
    elif target.status != ProcessStatus.PUBLISHED:
        yield IssueCode.UNAVAILABLE_LINK_TARGET, {}
    else:
        target_fields = db.session.get_one(FormVersion, target.current_form_version_id).fields
        for field_copy, code in find_copy_issues(process.id, rule, fields, target_fields).items():
            yield code, {"field_key": field_copy.source_key}


def validate_link_rules(process: Process, workflow: WorkflowGraph, fields: Sequence[FieldDef]) -> list[ValidationIssue]:
    return [
        ValidationIssue(code, transition.from_step_id, index, parameters)
        for index, transition in enumerate(workflow.transitions)
        if transition.linked_record
        for code, parameters in validate_rule(process, fields, transition.linked_record)
    ]
