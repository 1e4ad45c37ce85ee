from dataclasses import dataclass, field
from enum import StrEnum
from typing import Any
from uuid import UUID

import msgspec

from formlane.records.definitions import SerializedRecord
from formlane.records.queries.definitions import RecordFilter


class WidgetType(StrEnum):
    COUNT = "count"
    LIST = "list"
    BAR = "bar"
    MY_TASKS = "myTasks"
    STEP_TIME = "stepTime"
    COVERAGE = "coverage"


class GroupBy(StrEnum):
    STEP = "step"
    STATUS = "status"
    PROCESS = "process"


class CoveragePeriod(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"
    QUARTER = "quarter"
    YEAR = "year"


@dataclass(frozen=True)
class Coverage:
    """A record of a lookup table is covered if a record of `process_id` from the current period refers to it."""

    process_id: UUID
    period: CoveragePeriod
    # Periods begin at midnight in this zone, so that every viewer gets the same period.
    time_zone: str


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
    coverage: Coverage | None = None


class RecordGroup(msgspec.Struct, frozen=True):
    """One bar. `record_filter` selects exactly `count` records."""

    # A field's value, a step id, a status or a process id.
    value: Any
    count: int
    record_filter: RecordFilter
    average_seconds: int | None = None


class WidgetResult(msgspec.Struct, frozen=True):
    """`record_filter` selects exactly `count` records."""

    count: int
    record_filter: RecordFilter
    records: list[SerializedRecord] = msgspec.field(default_factory=list)
    groups: list[RecordGroup] = msgspec.field(default_factory=list)
    has_more_groups: bool = False
    # For coverage, whose `count` has only the records that are not covered.
    total_count: int | None = None
