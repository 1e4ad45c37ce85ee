from tests.access.request_case import Level, RequestCase


def build_body(scenario):
    return {"workspaceId": scenario.workspace.id, "format": "csv"}


CASES = [
    RequestCase("exportRecords", Level.MEMBER, body=build_body),
    RequestCase("exportRecords", Level.MEMBER, body=lambda scenario: build_body(scenario) | {"format": "xlsx"}),
    RequestCase(
        "exportRecords",
        Level.PARTICIPANT,
        body=lambda scenario: (
            build_body(scenario) | {"filter": {"processIds": [scenario.referenced.record["processId"]]}}
        ),
        reference="processIds",
        is_refused=lambda response: "Amount" not in response.text and "Flights" not in response.text,
    ),
]
