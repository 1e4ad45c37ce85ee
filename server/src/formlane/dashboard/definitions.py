from dataclasses import dataclass, field
from enum import StrEnum
from typing import Any
from uuid import UUID

from formlane.records.definitions import RecordData
from formlane.records.queries.definitions import RecordFilter


class WidgetType(StrEnum):
    COUNT = "count"
    LIST = "list"
    BAR = "bar"
    MY_TASKS = "myTasks"
    STEP_TIME = "stepTime"


class GroupBy(StrEnum):
    STEP = "step"
    STATUS = "status"
    PROCESS = "process"


@dataclass(frozen=True)
class WidgetDefinition:
    """Stored as JSON, so a new attribute needs a default."""

    type: WidgetType
    # The app derives a title in the viewer's language if this is None.
    title: str | None = None
    process_id: UUID | None = None
    record_filter: RecordFilter = field(default_factory=RecordFilter)
    group_by: GroupBy | None = None
    group_by_field: str | None = None


@dataclass(frozen=True)
class RecordGroup:
    """One bar. `record_filter` selects exactly `count` records."""

    # A field's value, a step id, a status or a process id.
    value: Any
    count: int
    record_filter: RecordFilter
    average_seconds: int | None = None


@dataclass(frozen=True)
class WidgetResult:
    """`record_filter` selects exactly `count` records."""

    count: int
    record_filter: RecordFilter
    records: list[RecordData] = field(default_factory=list)
    groups: list[RecordGroup] = field(default_factory=list)
    has_more_groups: bool = False
