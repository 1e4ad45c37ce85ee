"""Computes widgets for one member: one statement for all counts, and one for each list or chart."""

from collections.abc import Sequence

from msgspec.structs import replace

from formlane.access.rules import Member
from formlane.dashboard import groups
from formlane.dashboard.definitions import GroupBy, RecordGroup, WidgetDefinition, WidgetResult, WidgetType
from formlane.dashboard.filters import build_widget_filter
from formlane.records.queries.counting import count_records
from formlane.records.queries.definitions import RecordFilter, RecordSort, SortDirection, SortKey
from formlane.records.queries.paging import load_record_page

LIST_ROW_COUNT = 4
DUE_FIRST_SORT = RecordSort(SortKey.DUE_AT, SortDirection.ASCENDING)


def group_records(member: Member, definition: WidgetDefinition, record_filter: RecordFilter) -> list[RecordGroup]:
    if definition.group_by_field:
        return groups.group_by_field(member, record_filter, definition.group_by_field)
    if definition.group_by == GroupBy.STEP:
        return groups.group_by_step(member, record_filter)
    if definition.group_by == GroupBy.PROCESS:
        return groups.group_by_process(member, record_filter)
    return groups.group_by_status(member, record_filter)


def add_groups(result: WidgetResult, record_groups: list[RecordGroup]) -> WidgetResult:
    shown_groups = record_groups[: groups.MAX_GROUP_COUNT]
    return replace(result, groups=shown_groups, has_more_groups=len(record_groups) > len(shown_groups))


def add_details(member: Member, definition: WidgetDefinition, result: WidgetResult) -> WidgetResult:
    record_filter = result.record_filter
    match definition.type:
        case WidgetType.COUNT:
            return result
        case WidgetType.LIST | WidgetType.MY_TASKS:
            sort = DUE_FIRST_SORT if record_filter.my_tasks or record_filter.overdue else RecordSort()
            return replace(result, records=load_record_page(member, record_filter, sort, LIST_ROW_COUNT).records)
        case WidgetType.BAR:
            return add_groups(result, group_records(member, definition, record_filter))
        case WidgetType.STEP_TIME:
            return add_groups(result, groups.measure_step_times(member, record_filter))
        case WidgetType.COVERAGE:
            (total_count,) = count_records(member, [replace(record_filter, unreferenced_by=None)])
            return replace(result, total_count=total_count)


def compute_results(member: Member, definitions: Sequence[WidgetDefinition]) -> list[WidgetResult]:
    """The caller has checked that `member` may see each of `definitions`."""
    record_filters = [build_widget_filter(definition) for definition in definitions]
    counts = count_records(member, record_filters)
    return [
        add_details(member, definition, WidgetResult(count, record_filter))
        for definition, record_filter, count in zip(definitions, record_filters, counts, strict=True)
    ]
