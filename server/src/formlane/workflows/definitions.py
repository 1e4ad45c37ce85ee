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


class RecordStatus(StrEnum):
    OPEN = "open"
    DONE = "done"
    REJECTED = "rejected"
    # A record of a lookup table. It is never a task and never closed.
    LISTED = "listed"


@dataclass(frozen=True)
class Step:
    id: str
    name: str
    assignee_role_id: UUID | None = None
    actions: list[Action] = field(default_factory=list)
    due_hours: int | None = None
    terminal: bool = False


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


class WorkflowGraph(Protocol):
    """A draft, a published version or a `WorkflowDefinition`."""

    @property
    def start_step_id(self) -> str | None: ...
    @property
    def steps(self) -> Sequence[Step]: ...
    @property
    def transitions(self) -> Sequence[Transition]: ...


@dataclass(frozen=True)
class WorkflowDefinition:
    start_step_id: str | None
    steps: list[Step]
    transitions: list[Transition]


def get_definition(workflow: WorkflowGraph) -> WorkflowDefinition:
    return WorkflowDefinition(workflow.start_step_id, list(workflow.steps), list(workflow.transitions))


def get_link_rules(workflow: WorkflowGraph) -> set[LinkRule]:
    return {transition.linked_record for transition in workflow.transitions if transition.linked_record}


def get_step(workflow: WorkflowGraph, step_id: str | None) -> Step:
    for step in workflow.steps:
        if step.id == step_id:
            return step
    raise LookupError(f"The workflow has no step with step_id={step_id!r}")


def get_record_status(step: Step, action: Action) -> RecordStatus:
    """Return the status of a record that `action` has moved to `step`."""
    if not step.terminal:
        return RecordStatus.OPEN
    return RecordStatus.REJECTED if action == Action.REJECT else RecordStatus.DONE
