from typing import Any

from marshmallow import EXCLUDE, ValidationError, fields, post_load, validate, validates_schema

from formlane.core.schemas import BaseSchema, NameField, ResponseSchema
from formlane.notifications.definitions import Recipient, RuleDefinition
from formlane.outbox.models import EventType
from formlane.records.definitions import HistoryAction
from formlane.workflows.definitions import Action

MAX_TEMPLATE_LENGTH = 500
MAX_RECIPIENT_ROLE_COUNT = 100
DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200


class NotificationRuleQuerySchema(BaseSchema):
    process_id = fields.UUID(required=True)


class NotificationRuleInputSchema(BaseSchema):
    class Meta:
        # A rule that was read can be sent back with its `id`.
        unknown = EXCLUDE

    process_id = fields.UUID(required=True)
    trigger = fields.Enum(EventType, by_value=fields.String, required=True)
    step_id = NameField(allow_none=True, metadata={"description": "For `actionTaken`, the step that was acted on."})
    action = fields.Enum(Action, by_value=fields.String, allow_none=True)
    recipients = fields.List(
        fields.Enum(Recipient, by_value=fields.String), required=True, validate=validate.Length(1, len(Recipient))
    )
    recipient_role_ids = fields.List(fields.UUID(), validate=validate.Length(max=MAX_RECIPIENT_ROLE_COUNT))
    template = NameField(MAX_TEMPLATE_LENGTH, required=True)
    enabled = fields.Boolean()

    @validates_schema
    def check_combination(self, data: dict[str, Any], **_kwargs: Any) -> None:
        if (Recipient.ROLE in data["recipients"]) != bool(data.get("recipient_role_ids")):
            raise ValidationError("Must have an item exactly if `recipients` includes `role`.", "recipientRoleIds")
        if data.get("action") and data["trigger"] != EventType.ACTION_TAKEN:
            raise ValidationError("Must be null unless `trigger` is `actionTaken`.", "action")

    @post_load
    def build_definition(self, data: dict[str, Any], **_kwargs: Any) -> dict[str, Any]:
        process_id = data.pop("process_id")
        return {"process_id": process_id, "definition": RuleDefinition(**data)}


class NotificationRuleSchema(ResponseSchema, NotificationRuleInputSchema):
    id = fields.UUID()


class InboxQuerySchema(BaseSchema):
    workspace_id = fields.UUID(metadata={"description": "Defaults to every workspace of the caller."})
    unread_only = fields.Boolean(load_default=False)
    cursor = fields.String(load_default=None)
    limit = fields.Integer(load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(1, MAX_PAGE_SIZE))


class NotificationSchema(ResponseSchema):
    id = fields.UUID(attribute="notification.id")
    workspace_id = fields.UUID(attribute="notification.workspace_id")
    user_id = fields.UUID(attribute="notification.user_id")
    record_id = fields.UUID(attribute="notification.record_id")
    trigger = fields.Enum(EventType, by_value=fields.String, attribute="notification.trigger")
    action = fields.Enum(HistoryAction, by_value=fields.String, allow_none=True, attribute="notification.action")
    actor_id = fields.UUID(allow_none=True, attribute="notification.actor_id")
    read = fields.Boolean(attribute="notification.read")
    created_at = fields.DateTime(attribute="notification.created_at")
    record_number = fields.String()
    text = fields.String()


class InboxPageSchema(ResponseSchema):
    notifications = fields.List(fields.Nested(NotificationSchema))
    next_cursor = fields.String(allow_none=True)
    unread_count = fields.Integer()


class MarkAllReadInputSchema(BaseSchema):
    workspace_id = fields.UUID(required=True)
    created_until = fields.AwareDateTime(
        load_default=None, metadata={"description": "Inclusive. Later notifications stay unread."}
    )
