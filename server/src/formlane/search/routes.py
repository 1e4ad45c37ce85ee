from uuid import UUID

from formlane.access.read_guards import read_as_member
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
    return read_as_member(workspace_id, lambda member: service.search_workspace(member, query, limit))
