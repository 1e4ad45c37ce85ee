from uuid import uuid4

from tests.access.hidden_fields import HIDDEN_KEY, SENTINEL
from tests.access.request_case import Level, RequestCase
from tests.support.api.images import build_photo
from tests.support.api.public_forms import create_link, get_token


def create_token(scenario):
    link = create_link(
        scenario.owner, scenario.process, presetValues={HIDDEN_KEY: f"{SENTINEL} preset", "site": scenario.site_id}
    )
    return {"token": get_token(link)}


def build_submission(scenario):
    return {"formVersionId": scenario.referenced.process.current_form_version_id, "values": {"title": "Leak"}}


CASES = [
    RequestCase("getPublicAccess", Level.PROCESS_ADMIN),
    RequestCase(
        "createPublicLink",
        Level.PROCESS_ADMIN,
        path=lambda _: {"linkId": uuid4()},
        body=lambda scenario: {"presetValues": {"traveller": scenario.referenced.owner.user.id}},
        reference="presetValues",
    ),
    RequestCase(
        "revokePublicLink",
        Level.PROCESS_ADMIN,
        path=lambda scenario: {"linkId": create_link(scenario.owner, scenario.process)["id"]},
    ),
    RequestCase("getPublicForm", Level.ANONYMOUS, path=create_token),
    RequestCase(
        "putPublicAttachment",
        Level.ANONYMOUS,
        path=lambda scenario: create_token(scenario) | {"attachmentId": uuid4()},
        body=lambda _: build_photo(),
    ),
    RequestCase(
        "submitPublicForm",
        Level.ANONYMOUS,
        path=lambda scenario: create_token(scenario) | {"submissionId": uuid4()},
        body=build_submission,
        reference="formVersionId",
    ),
]
