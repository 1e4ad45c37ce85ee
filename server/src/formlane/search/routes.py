from uuid import UUID

from formlane.access.guards import require_member
from formlane.accounts.authentication import defer_session_check
from formlane.core.http.api import Blueprint
from formlane.search import service
from formlane.search.schemas import SearchQuerySchema, SearchResultsSchema

blueprint = Blueprint("search")


@blueprint.get("/search")
@defer_session_check
@blueprint.arguments(SearchQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, SearchResultsSchema)
def search_workspace(workspace_id: UUID, query: str, limit: int) -> service.SearchResults:
    """Find the readable records, processes and members that contain a text."""
    return service.search_workspace(require_member(workspace_id), query, limit)
