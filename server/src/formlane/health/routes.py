from formlane.accounts.authentication import allow_anonymous
from formlane.core.api import Blueprint

blueprint = Blueprint("health")


@blueprint.get("/health")
@allow_anonymous
@blueprint.response(204)
def check_health() -> None:
    """Check that the API process answers."""
