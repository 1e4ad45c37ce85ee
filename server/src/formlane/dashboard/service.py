"""Reads and writes widgets. Writers hold the workspace's change counter."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from formlane.access.guards import build_unavailable_error
from formlane.access.rules import Member
from formlane.core.database import db
from formlane.core.errors import ErrorCode, ValidationError
from formlane.dashboard.definitions import WidgetDefinition, WidgetResult
from formlane.dashboard.models import Widget
from formlane.dashboard.results import compute_results
from formlane.dashboard.visibility import WidgetVisibility, check_references, is_relevant
from formlane.live.events import LiveEvent, publish_workspace_event

MAX_WIDGET_COUNT = 40


@dataclass(frozen=True)
class DashboardItem:
    widget: Widget
    result: WidgetResult


def list_widgets(workspace_id: UUID) -> Sequence[Widget]:
    statement = select(Widget).where(Widget.workspace_id == workspace_id).order_by(Widget.order, Widget.id)
    return db.session.scalars(statement).all()


def build_dashboard(member: Member) -> list[DashboardItem]:
    visibility = WidgetVisibility(member)
    widgets = [widget for widget in list_widgets(member.workspace_id) if visibility.is_visible(widget.definition)]
    results = compute_results(member, [widget.definition for widget in widgets])
    items = [DashboardItem(widget, result) for widget, result in zip(widgets, results, strict=True)]
    return [item for item in items if is_relevant(member, item.result)]


def preview_widget(member: Member, definition: WidgetDefinition) -> WidgetResult:
    check_references(member, definition)
    return compute_results(member, [definition])[0]


def build_last_widget(workspace_id: UUID, widget_id: UUID) -> Widget:
    widgets = list_widgets(workspace_id)
    if len(widgets) >= MAX_WIDGET_COUNT:
        message = f"workspace_id={workspace_id} has reached the limit of {MAX_WIDGET_COUNT} widgets"
        raise ValidationError(message, ErrorCode.TOO_MANY_WIDGETS)
    return Widget(id=widget_id, workspace_id=workspace_id, order=widgets[-1].order + 1 if widgets else 0)


def save_widget(member: Member, widget_id: UUID, definition: WidgetDefinition, order: int | None = None) -> Widget:
    widget = db.session.get(Widget, widget_id) or build_last_widget(member.workspace_id, widget_id)
    if widget.workspace_id != member.workspace_id:
        raise build_unavailable_error("Widget", widget_id)
    check_references(member, definition)
    widget.definition = definition
    if order is not None:
        widget.order = order
    db.session.add(widget)
    db.session.flush()
    publish_workspace_event(member.workspace_id, LiveEvent.WORKSPACE_CHANGED)
    return widget


def delete_widget(widget: Widget) -> None:
    db.session.delete(widget)
    publish_workspace_event(widget.workspace_id, LiveEvent.WORKSPACE_CHANGED)


def reorder_widgets(workspace_id: UUID, widget_ids: Sequence[UUID]) -> list[Widget]:
    """Tolerates another admin's edits: an unknown id is skipped, and an unlisted widget goes to the end."""
    index_by_id = {widget_id: index for index, widget_id in enumerate(widget_ids)}
    widgets = sorted(list_widgets(workspace_id), key=lambda widget: index_by_id.get(widget.id, len(widget_ids)))
    for order, widget in enumerate(widgets):
        widget.order = order
    publish_workspace_event(workspace_id, LiveEvent.WORKSPACE_CHANGED)
    return widgets
