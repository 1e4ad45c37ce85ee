from uuid import UUID

from sqlalchemy import select

from formlane.core.database import db
from formlane.processes.models import Process
from formlane.workflows.definitions import LinkRule, WorkflowGraph
from formlane.workflows.models import WorkflowVersion


def get_link_rules(workflow: WorkflowGraph) -> set[LinkRule]:
    return {transition.linked_record for transition in workflow.transitions if transition.linked_record}


def load_published_rules(workspace_id: UUID) -> list[tuple[UUID, LinkRule]]:
    """Return `(source process id, rule)` for each rule of a current workflow version. They form no cycle."""
    statement = (
        select(WorkflowVersion)
        .join(Process, Process.current_workflow_version_id == WorkflowVersion.id)
        .where(Process.workspace_id == workspace_id)
    )
    return [(version.process_id, rule) for version in db.session.scalars(statement) for rule in get_link_rules(version)]
