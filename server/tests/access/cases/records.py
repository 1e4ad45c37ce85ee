from tests.access.request_case import Level, RequestCase
from tests.support.api.records import delete_record, submit_record


def create_deleted_record(scenario):
    return {"recordId": delete_record(scenario.owner, submit_record(scenario.owner, scenario.process))["id"]}


def build_filter_body(scenario):
    return {"workspaceId": scenario.workspace.id, "filter": {"processIds": [scenario.referenced.record["processId"]]}}


CASES = [
    RequestCase("getRecord", Level.PARTICIPANT),
    RequestCase("restoreRecord", Level.PROCESS_ADMIN, path=create_deleted_record),
    RequestCase("queryRecords", Level.MEMBER, body=lambda scenario: {"workspaceId": scenario.workspace.id}),
    RequestCase(
        "queryRecords",
        Level.PARTICIPANT,
        body=build_filter_body,
        reference="processIds",
        is_refused=lambda response: not response.json.get("records"),
    ),
    RequestCase("searchWorkspace", Level.MEMBER, query=lambda _: {"query": "flights"}),
]
