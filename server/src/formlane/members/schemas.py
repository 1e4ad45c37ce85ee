from datetime import date

from marshmallow import fields, validate

from formlane.accounts.schemas import EmailField
from formlane.core.schemas import BaseSchema, NameField, ResponseSchema
from formlane.members.models import MembershipStatus


def validate_delegation_day(day: date) -> None:
    validate.Range(date(2000, 1, 1), date(2999, 12, 31))(day)


class DelegationPeriodSchema(ResponseSchema):
    delegate_id = fields.UUID()
    first_day = fields.Date()
    last_day = fields.Date()


class MemberProfileSchema(ResponseSchema):
    """What every member may know about another. Former members are listed so that history can name them."""

    user_id = fields.UUID()
    role_id = fields.UUID()
    status = fields.Enum(MembershipStatus, by_value=fields.String)
    display_name = fields.String()
    avatar_url = fields.String(allow_none=True)
    is_deleted = fields.Boolean()
    manager_id = fields.UUID(allow_none=True)
    delegation_period = fields.Nested(DelegationPeriodSchema, attribute="DelegationPeriod", allow_none=True)


class MembershipSchema(ResponseSchema):
    """An active member as workspace admins see them, with the email address."""

    id = fields.UUID()
    workspace_id = fields.UUID()
    user_id = fields.UUID()
    role_id = fields.UUID()
    status = fields.Enum(MembershipStatus, by_value=fields.String)
    display_name = fields.String()
    avatar_url = fields.String(allow_none=True)
    email = fields.String()


class ChangeMemberRoleSchema(BaseSchema):
    role_id = fields.UUID(required=True)


class ChangeMemberManagerSchema(BaseSchema):
    manager_id = fields.UUID(required=True, allow_none=True, metadata={"description": "A user id."})


class DelegationInputSchema(BaseSchema):
    delegate_id = fields.UUID(required=True)
    first_day = fields.Date(required=True, validate=validate_delegation_day)
    last_day = fields.Date(required=True, validate=validate_delegation_day)
    utc_offset_minutes = fields.Integer(strict=True, validate=validate.Range(-12 * 60, 14 * 60))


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
