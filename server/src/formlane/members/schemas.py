from marshmallow import fields

from formlane.core.schemas import ResponseSchema
from formlane.members.models import MembershipStatus


class MemberProfileSchema(ResponseSchema):
    """What every member may know about another. Former members are listed so that history can name them."""

    user_id = fields.UUID()
    role_id = fields.UUID()
    status = fields.Enum(MembershipStatus, by_value=fields.String)
    display_name = fields.String()
    avatar_url = fields.String(allow_none=True)
    is_deleted = fields.Boolean()
