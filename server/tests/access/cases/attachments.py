from uuid import uuid4

from tests.access.request_case import Level, RequestCase
from tests.support.api.images import build_photo


def get_receipt_path(scenario):
    return {"attachmentId": scenario.record["values"]["receipt"][0]}


CASES = [
    RequestCase("putAttachment", Level.MEMBER, path=lambda _: {"attachmentId": uuid4()}, body=lambda _: build_photo()),
    RequestCase("getAttachment", Level.PARTICIPANT, path=get_receipt_path),
    RequestCase("getAttachmentThumbnail", Level.PARTICIPANT, path=get_receipt_path),
]
