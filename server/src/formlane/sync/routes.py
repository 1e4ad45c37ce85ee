from typing import Any
from uuid import UUID

from apispec import APISpec
from flask import Flask, request

from formlane.access.read_guards import read_as_member
from formlane.accounts.authentication import defer_session_check
from formlane.core.http.api import Api, Blueprint
from formlane.core.schemas import WorkspaceQuerySchema
from formlane.sync.feed import FeedPage, load_feed_page
from formlane.sync.group_commit import commit_changes
from formlane.sync.parsing import parse_changes
from formlane.sync.schemas import (
    CHANGE_SCHEMA_BY_OPERATION,
    MAX_CHANGE_COUNT,
    ChangeResultSchema,
    FeedPageSchema,
    FeedQuerySchema,
)
from formlane.sync.service import ChangeResult

CHANGES_SCHEMA = {"type": "array", "items": "PendingChange", "maxItems": MAX_CHANGE_COUNT}


class SyncBlueprint(Blueprint):
    def register_views_in_doc(self, api: Api, app: Flask, spec: APISpec, **options: Any) -> None:
        """Marshmallow has no union type, so PendingChange is added to the OpenAPI document here."""
        reference_by_operation = {}
        for operation, schema in CHANGE_SCHEMA_BY_OPERATION.items():
            name = type(schema).__name__.removesuffix("Schema")
            spec.components.schema(name, schema=schema)
            reference_by_operation[str(operation)] = f"#/components/schemas/{name}"
        union = {
            "oneOf": [{"$ref": reference} for reference in reference_by_operation.values()],
            "discriminator": {"propertyName": "op", "mapping": reference_by_operation},
        }
        spec.components.schema("PendingChange", union)
        super().register_views_in_doc(api, app, spec, **options)


blueprint = SyncBlueprint("sync")


@blueprint.post("/sync")
@defer_session_check
@blueprint.doc(requestBody={"required": True, "content": {"application/json": {"schema": CHANGES_SCHEMA}}})
@blueprint.arguments(WorkspaceQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ChangeResultSchema(many=True))
def sync_changes(workspace_id: UUID) -> list[ChangeResult]:
    """Apply queued changes in order. There is one result for each change."""
    return commit_changes(workspace_id, parse_changes(request.get_data()))


@blueprint.get("/records")
@defer_session_check
@blueprint.arguments(FeedQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, FeedPageSchema)
def get_record_feed(workspace_id: UUID, limit: int, since: str | None = None) -> FeedPage:
    """Get the records in the caller's sync scope that changed after a cursor."""
    return read_as_member(workspace_id, lambda member: load_feed_page(member, since, limit))
