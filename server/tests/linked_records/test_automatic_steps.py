import pytest

from formlane.workflows.definitions import Action, FieldCopy, LinkRule, Step, Transition, WorkflowOptions
from tests.support.api.records import act_on_record, submit_record, update_record
from tests.support.factory import EXPENSE_FIELDS
from tests.support.scenarios.inspections import build_steps


@pytest.fixture
def process(factory, workspace, site):
    """Its first step is automatic, and creates a repair for an amount above 500."""
    steps = [
        Step("triage", "Triage", actions=[Action.COMPLETE], automatic=True),
        *build_steps(site.owner.role, [Action.COMPLETE]),
    ]
    rule = LinkRule(site.repairs.id, (FieldCopy("amount", "cost"),))
    transitions = [
        Transition("triage", Action.COMPLETE, "work", "amount > 500", rule),
        Transition("triage", Action.COMPLETE, "work"),
        Transition("work", Action.COMPLETE, "closed"),
    ]
    return factory.create_process(workspace, EXPENSE_FIELDS, steps, transitions, WorkflowOptions(allows_return=True))


def test_submission_creates_the_linked_record_of_an_automatic_start_step(site, process):
    submit_record(site.owner, process, amount=800)

    assert [repair["values"] for repair in site.list_repairs()] == [{"cost": 800}]


def test_resubmission_creates_the_linked_record_of_an_automatic_start_step(site, process):
    record = submit_record(site.owner, process, amount=100)
    returned_record = act_on_record(site.owner, record, "returnToSubmitter", comment="Too low")

    act_on_record(site.owner, update_record(site.owner, returned_record, amount=800), "resubmit")

    assert [repair["values"] for repair in site.list_repairs()] == [{"cost": 800}]
