"""The shape of a workflow. Drafts and versions store these dataclasses as JSON, so a new attribute needs a default."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Protocol
from uuid import UUID


class Action(StrEnum):
    APPROVE = "approve"
    REJECT = "reject"
    COMPLETE = "complete"


class TaskAction(StrEnum):
    """The actions that follow no transition."""

    RETURN_TO_SUBMITTER = "returnToSubmitter"
    RESUBMIT = "resubmit"
    WITHDRAW = "withdraw"
    CLAIM_TASK = "claimTask"
    REASSIGN_TASK = "reassignTask"


class AssigneeType(StrEnum):
    ROLE = "role"
    SUBMITTER = "submitter"
    MANAGER = "manager"
    USER_FIELD = "userField"


class RecordStatus(StrEnum):
    OPEN = "open"
    DONE = "done"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"
    # A record of a lookup table. It is never a task and never closed.
    LISTED = "listed"


@dataclass(frozen=True)
class ActionOptions:
    action: Action
    label: str | None = None
    requires_comment: bool = False


@dataclass(frozen=True)
class StepField:
    """A field that the assignee fills in together with an action."""

    key: str
    required: bool = False
    # The submission form omits the field.
    is_step_only: bool = False


@dataclass(frozen=True)
class Step:
    id: str
    name: str
    assignee_role_id: UUID | None = None
    actions: list[Action] = field(default_factory=list)
    due_hours: int | None = None
    terminal: bool = False
    # Takes its action, COMPLETE, as soon as a record arrives.
    automatic: bool = False
    # With any type but ROLE, `assignee_role_id` is the fallback.
    assignee_type: AssigneeType = AssigneeType.ROLE
    assignee_field_key: str | None = None
    # Each of these must act, as must `assignee_role_id`.
    parallel_role_ids: list[UUID] = field(default_factory=list)
    # Applies to the records that enter the step while the workspace has more than one member.
    prevent_self_approval: bool = False
    # Becomes a further assignee when the step is overdue.
    escalation_role_id: UUID | None = None
    action_options: list[ActionOptions] = field(default_factory=list)
    step_fields: list[StepField] = field(default_factory=list)

    @property
    def required_role_ids(self) -> list[UUID]:
        return list(dict.fromkeys(filter(None, [self.assignee_role_id, *self.parallel_role_ids])))

    @property
    def role_ids(self) -> list[UUID]:
        return list(dict.fromkeys(filter(None, [*self.required_role_ids, self.escalation_role_id])))


@dataclass(frozen=True)
class FieldCopy:
    source_key: str
    target_key: str


@dataclass(frozen=True)
class LinkRule:
    """Creates a record in `process_id`, at most once for each source record."""

    process_id: UUID
    field_copies: tuple[FieldCopy, ...] = ()


@dataclass(frozen=True)
class Transition:
    """A transition without a `condition` is the default transition of its step and action."""

    from_step_id: str
    action: Action
    to_step_id: str
    condition: str | None = None
    linked_record: LinkRule | None = None

    @property
    def copied_keys(self) -> list[str]:
        return [field_copy.source_key for field_copy in self.linked_record.field_copies] if self.linked_record else []


@dataclass(frozen=True)
class WorkflowOptions:
    allows_return: bool = False
    allows_withdrawal: bool = False


class WorkflowGraph(Protocol):
    """A draft, a published version or a `WorkflowDefinition`."""

    @property
    def start_step_id(self) -> str | None: ...
    @property
    def steps(self) -> Sequence[Step]: ...
    @property
    def transitions(self) -> Sequence[Transition]: ...
    @property
    def options(self) -> WorkflowOptions: ...


@dataclass(frozen=True)
class WorkflowDefinition:
    start_step_id: str | None
    steps: list[Step]
    transitions: list[Transition]
    options: WorkflowOptions = field(default_factory=WorkflowOptions)


def get_definition(workflow: WorkflowGraph) -> WorkflowDefinition:
    return WorkflowDefinition(
        workflow.start_step_id, list(workflow.steps), list(workflow.transitions), workflow.options
    )


def get_step(workflow: WorkflowGraph, step_id: str | None) -> Step:
    for step in workflow.steps:
        if step.id == step_id:
            return step
    raise LookupError(f"The workflow has no step with step_id={step_id!r}")


def get_step_only_keys(workflow: WorkflowGraph) -> set[str]:
    return {step_field.key for step in workflow.steps for step_field in step.step_fields if step_field.is_step_only}


def is_rejection_step(workflow: WorkflowGraph, step: Step) -> bool:
    """Whether members lead to `step` only by rejecting. An automatic transition to it then also rejects."""
    automatic_step_ids = {other.id for other in workflow.steps if other.automatic}
    actions = {
        transition.action
        for transition in workflow.transitions
        if transition.to_step_id == step.id and transition.from_step_id not in automatic_step_ids
    }
    return actions == {Action.REJECT}


def get_record_status(workflow: WorkflowGraph, step: Step, action: Action) -> RecordStatus:
    """Return the status of a record that `action` has moved to `step`."""
    if not step.terminal:
        return RecordStatus.OPEN
    is_rejected = action == Action.REJECT or is_rejection_step(workflow, step)
    return RecordStatus.REJECTED if is_rejected else RecordStatus.DONE
