from marshmallow import fields

from formlane.accounts.schemas import EmailField
from formlane.core.schemas import BaseSchema, NameField, ResponseSchema
from formlane.members.models import MembershipStatus


class MemberProfileSchema(ResponseSchema):
    """What every member may know about another. Former members are listed so that history can name them."""

    user_id = fields.UUID()
    role_id = fields.UUID()
    status = fields.Enum(MembershipStatus, by_value=fields.String)
    display_name = fields.String()
    avatar_url = fields.String(allow_none=True)
    is_deleted = fields.Boolean()


class MembershipSchema(ResponseSchema):
    """An active member as workspace admins see them, with the email address."""

    id = fields.UUID()
    user_id = fields.UUID()
    role_id = fields.UUID()
    display_name = fields.String()
    avatar_url = fields.String(allow_none=True)
    email = fields.String()


class ChangeMemberRoleSchema(BaseSchema):
    role_id = fields.UUID(required=True)


class InviteSchema(ResponseSchema):
    id = fields.UUID()
    role_id = fields.UUID()
    invite_code = fields.String()
    email = fields.String(attribute="invite_email", allow_none=True)
    expires_at = fields.DateTime(attribute="invite_expires_at")


class CreateInviteSchema(BaseSchema):
    workspace_id = fields.UUID(required=True)
    role_id = fields.UUID(required=True)
    email = EmailField(allow_none=True)


class AcceptInviteSchema(BaseSchema):
    invite_code = NameField(required=True)
