from tests.access.request_case import Level, RequestCase
from tests.support.api.records import (
    build_action_change,
    build_comment_change,
    build_create_change,
    build_update_change,
)


def build_sync_case(build_change, reference=None):
    return RequestCase(
        "syncChanges",
        Level.PARTICIPANT,
        body=lambda scenario: [build_change(scenario)],
        reference=reference,
        is_refused=lambda response: response.json[0]["status"] == "failed" and not response.json[0].get("record"),
    )


def build_change_with_form_version(scenario):
    change = build_create_change(scenario.process, title="Hotel")
    change["payload"]["formVersionId"] = scenario.referenced.process.current_form_version_id
    return change


def get_stale_record(scenario):
    return scenario.record | {"revision": 1, "values": {"amount": 800}}


CASES = [
    RequestCase("getRecordFeed", Level.MEMBER),
    build_sync_case(lambda scenario: build_create_change(scenario.referenced.process), reference="processId"),
    build_sync_case(build_change_with_form_version, reference="formVersionId"),
    build_sync_case(
        lambda scenario: build_create_change(scenario.process, traveller=scenario.referenced.owner.user.id),
        reference="values",
    ),
    build_sync_case(lambda scenario: build_action_change(scenario.referenced.record), reference="entityId"),
    build_sync_case(lambda scenario: build_comment_change(scenario.record["id"])),
    # These two produce conflicts, which describe what has changed.
    build_sync_case(lambda scenario: build_action_change(get_stale_record(scenario))),
    build_sync_case(lambda scenario: build_update_change(get_stale_record(scenario), amount=1)),
]
