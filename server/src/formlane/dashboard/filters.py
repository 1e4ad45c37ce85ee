from msgspec.structs import replace

from formlane.core.clock import get_current_time
from formlane.dashboard.definitions import WidgetDefinition, WidgetType
from formlane.dashboard.periods import get_period_start
from formlane.records.queries.definitions import RecordFilter, ReferrerFilter
from formlane.workflows.definitions import RecordStatus


def build_widget_filter(definition: WidgetDefinition) -> RecordFilter:
    """Return the filter behind both the widget's number and the list that it opens."""
    record_filter = definition.record_filter
    if definition.process_id:
        record_filter = replace(record_filter, process_ids=(definition.process_id,))
    if definition.type == WidgetType.MY_TASKS:
        return replace(record_filter, my_tasks=True)
    if definition.type == WidgetType.STEP_TIME:
        return replace(record_filter, statuses=(RecordStatus.OPEN,))
    if coverage := definition.coverage:
        period_start = get_period_start(coverage, get_current_time())
        return replace(record_filter, unreferenced_by=ReferrerFilter(coverage.process_id, period_start))
    return record_filter
