import re

from formlane.accounts.secret_hashes import hash_secret
from tests.access.request_case import Level, RequestCase
from tests.support.api.credentials import EMAIL, NEW_PASSWORD, PASSWORD
from tests.support.api.images import build_photo


def create_credentials(scenario):
    user = scenario.member.user
    user.password_hash = hash_secret(PASSWORD)
    scenario.factory.save_rows(user)
    return {"email": user.email, "password": PASSWORD}


def create_password_reset(scenario):
    body = {"email": create_credentials(scenario)["email"]}
    scenario.member.client.post("/api/auth/password-reset", json=body)
    email = scenario.factory.app.extensions["mailer"].sent_emails[-1]
    return body | {"code": re.split("\n+", email.body)[1], "newPassword": NEW_PASSWORD}


def upload_avatar(scenario):
    avatar_url = scenario.owner.client.put("/api/account/avatar", data=build_photo()).json["avatarUrl"]
    return {"avatarId": avatar_url.rpartition("/")[2]}


CASES = [
    RequestCase("createSession", Level.ANONYMOUS, body=create_credentials),
    RequestCase(
        "createAccount", Level.ANONYMOUS, body=lambda _: {"email": EMAIL, "password": PASSWORD, "displayName": "Maya"}
    ),
    RequestCase("requestPasswordReset", Level.ANONYMOUS, body=lambda _: {"email": EMAIL}),
    RequestCase("resetPassword", Level.ANONYMOUS, body=create_password_reset),
    RequestCase("revokeSession", Level.ACCOUNT),
    RequestCase("getAccount", Level.ACCOUNT),
    RequestCase("updateAccount", Level.ACCOUNT, body=lambda _: {"displayName": "Maya"}),
    RequestCase("deleteAccount", Level.ACCOUNT),
    RequestCase(
        "changePassword",
        Level.ACCOUNT,
        body=lambda scenario: {
            "currentPassword": create_credentials(scenario)["password"],
            "newPassword": NEW_PASSWORD,
        },
    ),
    RequestCase("replaceAvatar", Level.ACCOUNT, body=lambda _: build_photo()),
    RequestCase("deleteAvatar", Level.ACCOUNT),
    RequestCase("getAvatar", Level.ACCOUNT, path=upload_avatar),
]
