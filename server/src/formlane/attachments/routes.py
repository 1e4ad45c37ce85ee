from uuid import UUID

from flask import Response, send_file

from formlane.access.guards import require_attachment, require_member
from formlane.attachments import service
from formlane.attachments.models import Attachment
from formlane.attachments.storage import ImageVariant, get_file_path
from formlane.attachments.transfer import IMAGE_REQUEST_BODY, IMAGE_RESPONSES, read_image_body
from formlane.core.http.api import Blueprint
from formlane.core.schemas import WorkspaceQuerySchema

blueprint = Blueprint("attachments")


def send_image(attachment: Attachment, variant: ImageVariant) -> Response:
    response = send_file(get_file_path(attachment, variant), attachment.content_type)
    # An HTTP cache would keep serving the image after the reader has lost access to it.
    response.headers["Cache-Control"] = "no-store"
    return response


@blueprint.put("/attachments/<uuid:attachment_id>")
@blueprint.doc(requestBody=IMAGE_REQUEST_BODY)
@blueprint.arguments(WorkspaceQuerySchema, location="query", as_kwargs=True)
@blueprint.response(204)
def put_attachment(attachment_id: UUID, workspace_id: UUID) -> None:
    """Upload a JPEG, PNG or WebP image under an id that the client chooses. Repeating the request changes nothing."""
    service.store_attachment(require_member(workspace_id), attachment_id, read_image_body())


@blueprint.get("/attachments/<uuid:attachment_id>")
@blueprint.doc(responses=IMAGE_RESPONSES)
def get_attachment(attachment_id: UUID) -> Response:
    """Download the image."""
    return send_image(require_attachment(attachment_id), ImageVariant.FULL)


@blueprint.get("/attachments/<uuid:attachment_id>/thumbnail")
@blueprint.doc(responses=IMAGE_RESPONSES)
def get_attachment_thumbnail(attachment_id: UUID) -> Response:
    """Download a reduced copy of the image."""
    return send_image(require_attachment(attachment_id), ImageVariant.THUMBNAIL)
