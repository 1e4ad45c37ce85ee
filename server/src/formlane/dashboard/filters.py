from dataclasses import replace

from formlane.dashboard.definitions import WidgetDefinition, WidgetType
from formlane.records.queries.definitions import RecordFilter
from formlane.workflows.definitions import RecordStatus


def build_widget_filter(definition: WidgetDefinition) -> RecordFilter:
    """Return the filter behind both the widget's number and the list that it opens."""
    record_filter = definition.record_filter
    if definition.process_id:
        record_filter = replace(record_filter, process_ids=[definition.process_id])
    if definition.type == WidgetType.MY_TASKS:
        return replace(record_filter, my_tasks=True)
    if definition.type == WidgetType.STEP_TIME:
        return replace(record_filter, statuses=[RecordStatus.OPEN])
    return record_filter
