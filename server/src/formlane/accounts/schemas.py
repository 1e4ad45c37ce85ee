from typing import Any

from marshmallow import fields, validate

from formlane.core.schemas import BaseSchema, NameField, ResponseSchema

MAX_EMAIL_LENGTH = 254
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

NEW_PASSWORD_LENGTH = validate.Length(min=MIN_PASSWORD_LENGTH, max=MAX_PASSWORD_LENGTH)
SECRET_LENGTH = validate.Length(min=1, max=MAX_PASSWORD_LENGTH)


def normalize_email(email: str) -> str:
    return email.strip().lower()


class EmailField(fields.Email):
    """An email address, loaded in lowercase and without surrounding whitespace."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate.Length(max=MAX_EMAIL_LENGTH), **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        return normalize_email(super()._deserialize(value, attr, data, **kwargs))


class UserSchema(ResponseSchema):
    """The caller's own account."""

    id = fields.UUID()
    email = fields.String()
    display_name = fields.String()
    avatar_url = fields.String(allow_none=True)
    created_at = fields.DateTime()


class SessionSchema(ResponseSchema):
    token = fields.String()
    user = fields.Nested(UserSchema)


class CredentialsSchema(BaseSchema):
    email = EmailField(required=True)
    password = fields.String(required=True, validate=SECRET_LENGTH)


class ProfileInputSchema(BaseSchema):
    display_name = NameField(required=True)


class AccountInputSchema(ProfileInputSchema):
    email = EmailField(required=True)
    password = fields.String(required=True, validate=NEW_PASSWORD_LENGTH)


class PasswordChangeSchema(BaseSchema):
    current_password = fields.String(required=True, validate=SECRET_LENGTH)
    new_password = fields.String(required=True, validate=NEW_PASSWORD_LENGTH)


class PasswordResetRequestSchema(BaseSchema):
    email = EmailField(required=True)


class PasswordResetSchema(PasswordResetRequestSchema):
    code = fields.String(required=True, validate=SECRET_LENGTH)
    new_password = fields.String(required=True, validate=NEW_PASSWORD_LENGTH)
