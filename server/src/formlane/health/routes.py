from marshmallow import fields

from formlane.accounts.authentication import allow_anonymous
from formlane.core.http.api import Blueprint
from formlane.core.schemas import ResponseSchema
from formlane.health import service

blueprint = Blueprint("health")


class ReadinessSchema(ResponseSchema):
    is_redis_available = fields.Boolean(
        metadata={"description": "Without Redis, requests succeed, but background tasks and live events pause."}
    )


@blueprint.get("/health")
@allow_anonymous
@blueprint.response(204)
def check_health() -> None:
    """Check that the API process answers."""


@blueprint.get("/ready")
@allow_anonymous
@blueprint.response(200, ReadinessSchema)
def check_readiness() -> dict[str, bool]:
    """Check that the database is reachable and migrated, and that attachments can be stored. Otherwise, 503."""
    service.check_database_schema()
    service.check_attachment_directory()
    return {"is_redis_available": service.is_redis_available()}
