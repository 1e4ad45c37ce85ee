from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID


class ChangeOperation(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    ACTION = "action"
    COMMENT = "comment"
    DELETE = "delete"


class ChangeStatus(StrEnum):
    APPLIED = "applied"
    MERGED = "merged"
    CONFLICT = "conflict"
    FAILED = "failed"
    BLOCKED = "blocked"


@dataclass(frozen=True)
class PendingChange:
    id: UUID
    entity: str
    entity_id: UUID
    op: str
    base_revision: int
    # What the payload schema of `op` loaded.
    payload: dict[str, Any] = field(default_factory=dict)
    # When the device queued the change, by its own clock.
    created_at: datetime | None = None
