"""The shape of a workflow. Drafts and versions store these dataclasses as JSON, so a new attribute needs a default."""

from dataclasses import dataclass, field
from enum import StrEnum
from uuid import UUID


class Action(StrEnum):
    APPROVE = "approve"
    REJECT = "reject"
    COMPLETE = "complete"


class RecordStatus(StrEnum):
    OPEN = "open"
    DONE = "done"
    REJECTED = "rejected"


@dataclass(frozen=True)
class Step:
    id: str
    name: str
    assignee_role_id: UUID | None = None
    actions: list[Action] = field(default_factory=list)
    due_hours: int | None = None
    terminal: bool = False


@dataclass(frozen=True)
class Transition:
    """A transition without a `condition` is the default transition of its step and action."""

    from_step_id: str
    action: Action
    to_step_id: str
    condition: str | None = None
