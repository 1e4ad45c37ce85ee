from uuid import UUID

from formlane.access.guards import require_process_admin
from formlane.access.write_guards import require_locked_process_admin
from formlane.accounts.authentication import allow_anonymous
from formlane.attachments.transfer import IMAGE_REQUEST_BODY, read_image_body
from formlane.core.http.api import Blueprint
from formlane.forms.definitions import FieldValues
from formlane.public_forms import rate_limits, schemas, service, submissions
from formlane.public_forms.models import PublicLink

blueprint = Blueprint("public_forms")


@blueprint.get("/processes/<uuid:process_id>/public-links")
@blueprint.response(200, schemas.PublicAccessSchema)
def get_public_access(process_id: UUID) -> service.PublicAccess:
    """Get the public links of a process, and the fields that they do not show."""
    _, process = require_process_admin(process_id)
    return service.build_public_access(process)


@blueprint.put("/processes/<uuid:process_id>/public-links/<uuid:link_id>")
@blueprint.arguments(schemas.PublicLinkInputSchema, as_kwargs=True)
@blueprint.response(200, schemas.PublicLinkSchema)
def create_public_link(process_id: UUID, link_id: UUID, label: str | None, preset_values: FieldValues) -> PublicLink:
    """Let anyone who has the returned URL submit records to a published process."""
    member, process = require_locked_process_admin(process_id)
    return service.create_link(member, process, link_id, label, preset_values)


@blueprint.delete("/processes/<uuid:process_id>/public-links/<uuid:link_id>")
@blueprint.response(204)
def revoke_public_link(process_id: UUID, link_id: UUID) -> None:
    """Make the link and its posters stop working. Its records stay."""
    member, process = require_locked_process_admin(process_id)
    service.revoke_link(member, process, link_id)


@blueprint.get("/public-forms/<uuid:token>")
@allow_anonymous
@rate_limits.limit_views_by_address
@blueprint.response(200, schemas.PublicFormSchema)
def get_public_form(token: UUID) -> submissions.PublicForm:
    """Get the form behind a public link."""
    return submissions.require_public_form(token)


@blueprint.put("/public-forms/<uuid:token>/attachments/<uuid:attachment_id>")
@allow_anonymous
@rate_limits.limit_uploads_by_address
@rate_limits.limit_uploads_by_link
@blueprint.doc(requestBody=IMAGE_REQUEST_BODY)
@blueprint.response(204)
def put_public_attachment(token: UUID, attachment_id: UUID) -> None:
    """Upload a visitor's image. A visitor cannot download it again."""
    submissions.store_visitor_attachment(submissions.require_public_form(token), attachment_id, read_image_body())


@blueprint.put("/public-forms/<uuid:token>/submissions/<uuid:submission_id>")
@allow_anonymous
@rate_limits.limit_submissions_by_address
@rate_limits.limit_submissions_by_link
@blueprint.arguments(schemas.PublicSubmissionSchema, as_kwargs=True)
@blueprint.response(204)
def submit_public_form(token: UUID, submission_id: UUID, form_version_id: UUID, values: FieldValues) -> None:
    """Submit a record as a visitor. Requests with the same `submissionId` make one record."""
    submissions.submit_visitor_record(submissions.require_public_form(token, form_version_id), submission_id, values)
