from uuid import UUID

from formlane.access.guards import require_entity
from formlane.access.read_guards import read_as_member
from formlane.access.write_guards import require_locked_admin
from formlane.accounts.authentication import defer_session_check
from formlane.core.http.api import Blueprint
from formlane.core.schemas import WorkspaceQuerySchema
from formlane.dashboard import service
from formlane.dashboard.definitions import WidgetDefinition, WidgetResult
from formlane.dashboard.models import Widget
from formlane.dashboard.schemas import (
    DashboardItemSchema,
    WidgetInputSchema,
    WidgetOrderInputSchema,
    WidgetResultSchema,
    WidgetSchema,
)

blueprint = Blueprint("dashboard")


@blueprint.get("/dashboard")
@defer_session_check
@blueprint.arguments(WorkspaceQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, DashboardItemSchema(many=True))
def get_dashboard(workspace_id: UUID) -> list[service.DashboardItem]:
    """List the widgets that the caller may see, computed over the records that the caller may read."""
    return read_as_member(workspace_id, service.build_dashboard)


@blueprint.post("/widgets/preview")
@defer_session_check
@blueprint.arguments(WidgetInputSchema, as_kwargs=True)
@blueprint.response(200, WidgetResultSchema)
def preview_widget(workspace_id: UUID, definition: WidgetDefinition, **_position: object) -> WidgetResult:
    """Compute a widget for the caller without saving it."""
    return read_as_member(workspace_id, lambda member: service.preview_widget(member, definition))


@blueprint.put("/widgets/order")
@blueprint.arguments(WidgetOrderInputSchema, as_kwargs=True)
@blueprint.response(200, WidgetSchema(many=True))
def reorder_widgets(workspace_id: UUID, widget_ids: list[UUID]) -> list[Widget]:
    """Put the widgets in the order of `widgetIds`."""
    require_locked_admin(workspace_id)
    return service.reorder_widgets(workspace_id, widget_ids)


@blueprint.put("/widgets/<uuid:widget_id>")
@blueprint.arguments(WidgetInputSchema, as_kwargs=True)
@blueprint.response(200, WidgetSchema)
def save_widget(widget_id: UUID, workspace_id: UUID, definition: WidgetDefinition, order: int | None) -> Widget:
    """Create or replace a widget."""
    member = require_locked_admin(workspace_id)
    return service.save_widget(member, widget_id, definition, order)


@blueprint.delete("/widgets/<uuid:widget_id>")
@blueprint.response(204)
def delete_widget(widget_id: UUID) -> None:
    """Remove a widget from the dashboard."""
    _, widget = require_entity(Widget, widget_id)
    require_locked_admin(widget.workspace_id)
    service.delete_widget(widget)
