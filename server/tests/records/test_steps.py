from uuid import UUID

import pytest

from formlane.access.members import find_member
from formlane.core.database import db
from formlane.records.writes.actions import move_records
from formlane.records.writes.steps import restarts_approvals
from formlane.workflows.definitions import Action, Step, Transition, WorkflowDefinition
from formlane.workflows.models import WorkflowVersion
from tests.support.api.records import act_on_record, get_record, submit_record


def publish_version_without_manager(team):
    steps = [Step("audit", "Audit", team.director.role.id, [Action.APPROVE]), Step("end", "End", terminal=True)]
    transitions = [Transition("audit", Action.APPROVE, "end")]
    version = team.factory.save_rows(
        WorkflowVersion(
            process_id=team.process.id, version=2, start_step_id="audit", steps=steps, transitions=transitions
        )
    )
    team.process.current_workflow_version_id = version.id
    team.factory.save_rows(team.process)
    return version


def test_record_at_a_removed_step_finishes_on_its_own_version(team):
    record = submit_record(team.submitter, team.process)
    publish_version_without_manager(team)

    record = act_on_record(team.manager, get_record(team.manager, record))

    assert (record["currentStepId"], record["status"]) == ("paid", "done")


def test_new_record_starts_on_the_current_version(team):
    publish_version_without_manager(team)

    assert submit_record(team.submitter, team.process)["currentStepId"] == "audit"


def test_moved_record_finishes_on_the_new_version(app, workspace, team, owner):
    record = submit_record(team.submitter, team.process)
    version = publish_version_without_manager(team)
    with app.app_context():
        move_records(find_member(workspace.id, owner.user.id), [UUID(record["id"])], version, {"manager": "audit"})
        db.session.commit()

    record = act_on_record(team.director, get_record(team.director, record))

    steps = [(entry["action"], entry["toStepId"]) for entry in record["history"]]
    assert steps == [("create", "manager"), ("move", "audit"), ("approve", "end")]


@pytest.mark.parametrize(("step_id_after_rework", "expected"), [("start", True), ("review", False), ("end", False)])
def test_rejection_restarts_approvals_only_if_the_start_step_cannot_be_bypassed(step_id_after_rework, expected):
    rejection = Transition("review", Action.REJECT, "rework")
    workflow = WorkflowDefinition(
        start_step_id="start",
        steps=[Step(step_id, step_id, terminal=step_id == "end") for step_id in ("start", "review", "rework", "end")],
        transitions=[
            Transition("start", Action.APPROVE, "review"),
            Transition("review", Action.APPROVE, "end"),
            rejection,
            Transition("rework", Action.COMPLETE, step_id_after_rework),
            Transition("rework", Action.REJECT, "end"),
        ],
    )

    assert restarts_approvals(workflow, rejection) is expected
