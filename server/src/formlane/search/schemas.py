from marshmallow import fields, validate

from formlane.core.schemas import ResponseSchema, WorkspaceQuerySchema
from formlane.members.schemas import MemberProfileSchema
from formlane.processes.schemas import ProcessSchema
from formlane.records.queries.schemas import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, MAX_SEARCH_TEXT_LENGTH
from formlane.records.schemas import ProcessRecordSchema
from formlane.search.service import MatchSource


class SearchQuerySchema(WorkspaceQuerySchema):
    query = fields.String(required=True, validate=validate.Length(max=MAX_SEARCH_TEXT_LENGTH))
    limit = fields.Integer(load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(1, MAX_PAGE_SIZE))


class SearchMatchSchema(ResponseSchema):
    source = fields.Enum(
        MatchSource, by_value=fields.String, metadata={"description": "`id` means that nothing but the id matched."}
    )
    field_key = fields.String(allow_none=True, metadata={"description": "The first visible field that matched."})


class SearchResultsSchema(ResponseSchema):
    records = fields.Nested(ProcessRecordSchema, many=True)
    match_by_record_id = fields.Dict(keys=fields.String(), values=fields.Nested(SearchMatchSchema))
    has_more_records = fields.Boolean()
    processes = fields.List(fields.Nested(ProcessSchema))
    members = fields.List(fields.Nested(MemberProfileSchema))
