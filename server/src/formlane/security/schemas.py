from typing import Any

from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from formlane.access.rules import Scope
from formlane.core.schemas import BaseSchema, NameField, ResponseSchema, WorkspaceQuerySchema
from formlane.security.definitions import PermissionGrant
from formlane.security.models import SecurityEventType

MAX_HIDDEN_FIELD_COUNT = 1000
SCOPES_IN_ASCENDING_ORDER = [Scope.NONE, Scope.OWN, Scope.ALL]


class RoleSchema(ResponseSchema):
    id = fields.UUID()
    workspace_id = fields.UUID()
    name = fields.String()
    is_admin = fields.Boolean()


class SaveRoleSchema(BaseSchema):
    id = fields.UUID(metadata={"description": "Ignored: the path identifies the role."})
    workspace_id = fields.UUID(required=True)
    name = NameField(required=True)
    is_admin = fields.Boolean()


class DeleteRoleQuerySchema(BaseSchema):
    replacement_role_id = fields.UUID(required=True)


class ProcessAccessSchema(ResponseSchema):
    """An effective permission. It does not name hidden fields: they are absent from the forms."""

    create = fields.Boolean()
    read = fields.Enum(Scope, by_value=fields.String)
    edit = fields.Enum(Scope, by_value=fields.String)
    act = fields.Boolean()
    admin = fields.Boolean()


class RolePermissionSchema(ProcessAccessSchema):
    role_id = fields.UUID()
    hidden_field_keys = fields.List(fields.String())


class PermissionSchema(RolePermissionSchema):
    id = fields.UUID()
    process_id = fields.UUID()


class PermissionInputSchema(BaseSchema):
    role_id = fields.UUID(required=True)
    create = fields.Boolean()
    read = fields.Enum(Scope, by_value=fields.String)
    edit = fields.Enum(Scope, by_value=fields.String)
    act = fields.Boolean()
    admin = fields.Boolean()
    hidden_field_keys = fields.List(
        fields.String(),
        validate=validate.Length(max=MAX_HIDDEN_FIELD_COUNT),
        metadata={"description": "If omitted: unchanged, or for a newly granted role those hidden from any role."},
    )

    @validates_schema
    def check_invariants(self, data: dict[str, Any], **_kwargs: Any) -> None:
        read, edit = data.get("read", Scope.NONE), data.get("edit", Scope.NONE)
        if SCOPES_IN_ASCENDING_ORDER.index(edit) > SCOPES_IN_ASCENDING_ORDER.index(read):
            raise ValidationError(f"edit={edit} must not exceed read={read}.", "edit")
        if data.get("act") and read == Scope.NONE:
            raise ValidationError("act=true requires read=own or read=all.", "act")


class PermissionGrantSchema(PermissionInputSchema):
    """A permission inside the body of a request about one process."""

    @post_load
    def build_grant(self, data: dict[str, Any], **_kwargs: Any) -> PermissionGrant:
        return PermissionGrant(**data)


class SavePermissionSchema(PermissionInputSchema):
    id = fields.UUID(metadata={"description": "Ignored: roleId and processId identify the permission."})
    process_id = fields.UUID(required=True)

    @post_load
    def build_arguments(self, data: dict[str, Any], **_kwargs: Any) -> dict[str, Any]:
        data.pop("id", None)
        process_id = data.pop("process_id")
        return {"process_id": process_id, "grant": PermissionGrant(**data)}


class AccessReviewEntrySchema(ResponseSchema):
    permission = fields.Nested(RolePermissionSchema)
    is_proposed = fields.Boolean(metadata={"description": "The permission differs from the saved one."})
    is_assignee = fields.Boolean(metadata={"description": "A step of the draft is assigned to the role."})


class SecurityEventQuerySchema(WorkspaceQuerySchema):
    cursor = fields.UUID()


class SecurityEventSchema(ResponseSchema):
    id = fields.UUID()
    type = fields.Enum(SecurityEventType, by_value=fields.String)
    actor_id = fields.UUID()
    subject_user_id = fields.UUID(allow_none=True)
    role_name = fields.String(allow_none=True)
    previous_role_name = fields.String(allow_none=True)
    process_name = fields.String(allow_none=True)
    access = fields.Nested(ProcessAccessSchema, allow_none=True)
    field_labels = fields.List(fields.String())
    created_at = fields.DateTime()


class SecurityEventPageSchema(ResponseSchema):
    events = fields.List(fields.Nested(SecurityEventSchema))
    next_cursor = fields.UUID(allow_none=True)
