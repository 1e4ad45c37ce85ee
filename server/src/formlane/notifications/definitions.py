from dataclasses import dataclass, field
from enum import StrEnum
from uuid import UUID

from formlane.outbox.models import EventType
from formlane.workflows.definitions import Action


class Recipient(StrEnum):
    ROLE = "role"
    ASSIGNEE = "assignee"
    SUBMITTER = "submitter"


@dataclass(frozen=True)
class RuleDefinition:
    trigger: EventType
    recipients: list[Recipient]
    template: str
    # None matches every step and every action.
    step_id: str | None = None
    action: Action | None = None
    recipient_role_ids: list[UUID] = field(default_factory=list)
    enabled: bool = True
