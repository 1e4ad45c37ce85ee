from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from formlane.access.guards import (
    require_entity,
    require_member,
    require_memberships,
    require_notification,
    require_process_admin,
)
from formlane.access.write_guards import require_locked_process_admin
from formlane.core.http.api import Blueprint
from formlane.core.languages import get_request_language, get_request_locale
from formlane.notifications import inbox, rules
from formlane.notifications.definitions import RuleDefinition
from formlane.notifications.models import NotificationRule
from formlane.notifications.schemas import (
    InboxPageSchema,
    InboxQuerySchema,
    MarkAllReadInputSchema,
    NotificationRuleInputSchema,
    NotificationRuleQuerySchema,
    NotificationRuleSchema,
)

blueprint = Blueprint("notifications")


@blueprint.get("/notification-rules")
@blueprint.arguments(NotificationRuleQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, NotificationRuleSchema(many=True))
def list_notification_rules(process_id: UUID) -> Sequence[NotificationRule]:
    """List the rules of a process, oldest first."""
    _, process = require_process_admin(process_id)
    return rules.list_rules(process)


@blueprint.put("/notification-rules/<uuid:rule_id>")
@blueprint.arguments(NotificationRuleInputSchema, as_kwargs=True)
@blueprint.response(200, NotificationRuleSchema)
def save_notification_rule(rule_id: UUID, process_id: UUID, definition: RuleDefinition) -> NotificationRule:
    """Create or replace a rule. It applies to the next event, without publishing."""
    _, process = require_locked_process_admin(process_id)
    return rules.save_rule(process, rule_id, definition, get_request_language())


@blueprint.delete("/notification-rules/<uuid:rule_id>")
@blueprint.response(204)
def delete_notification_rule(rule_id: UUID) -> None:
    """Delete a rule. The notifications that it has sent remain."""
    _, rule = require_entity(NotificationRule, rule_id)
    require_locked_process_admin(rule.process_id)
    rules.delete_rule(rule)


@blueprint.get("/notifications")
@blueprint.arguments(InboxQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, InboxPageSchema)
def list_notifications(
    unread_only: bool, limit: int, cursor: str | None, workspace_id: UUID | None = None
) -> inbox.InboxPage:
    """Get one page of the caller's notifications about readable records, newest first."""
    members = [require_member(workspace_id)] if workspace_id else require_memberships()
    return inbox.load_inbox_page(members, get_request_locale(), unread_only, limit, cursor)


@blueprint.post("/notifications/<uuid:notification_id>/read")
@blueprint.response(204)
def mark_notification_read(notification_id: UUID) -> None:
    """Mark one of the caller's notifications as read."""
    inbox.mark_read(require_notification(notification_id))


@blueprint.post("/notifications/read")
@blueprint.arguments(MarkAllReadInputSchema, as_kwargs=True)
@blueprint.response(204)
def mark_all_notifications_read(workspace_id: UUID, created_until: datetime | None) -> None:
    """Mark the caller's notifications in a workspace as read."""
    inbox.mark_all_read(require_member(workspace_id), created_until)
