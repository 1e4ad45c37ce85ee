"""Sends every operation of the OpenAPI file as each kind of caller, so that a new route cannot skip its guard."""

import re

from formlane.members.models import MembershipStatus
from tests.access.openapi import OPERATION_BY_ID
from tests.access.request_case import Level, load_cases, parametrize_cases

CASES = load_cases()


def remove_caller(scenario, level):
    caller = scenario.get_caller(level)
    caller.membership.status = MembershipStatus.REMOVED
    scenario.factory.save_rows(caller.membership)
    return caller


def get_outcome(response):
    return response.status_code, response.json["code"] if response.status_code >= 400 else None


def remove_parameter_names(path):
    return re.sub(r"<.+?>|{.+?}", "{}", path)


def test_every_route_is_an_operation_of_the_openapi_file(app):
    routes = {
        (method, remove_parameter_names(rule.rule))
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    operations = OPERATION_BY_ID.values()
    expected_routes = {(operation.method, remove_parameter_names(operation.path_template)) for operation in operations}
    assert routes == expected_routes, "Run `npm run generate:api`."


def test_every_operation_has_a_request_case():
    missing_ids = sorted(OPERATION_BY_ID.keys() - {case.operation_id for case in CASES})

    assert not missing_ids, (
        f"Operations without a request case: {missing_ids}. Add "
        f'RequestCase("{missing_ids[0]}", Level.MEMBER, body=lambda scenario: ...), with the lowest level that may '
        "call it, to CASES in server/tests/access/cases/<feature>.py."
    )


def test_every_operation_that_accepts_ids_has_a_reference_case():
    operation_ids = {operation_id for operation_id, operation in OPERATION_BY_ID.items() if operation.accepts_ids}

    missing_ids = sorted(operation_ids - {case.operation_id for case in CASES if case.reference})

    assert not missing_ids, (
        f"Operations with ids in the query or body, and no reference case: {missing_ids}. Take the id from "
        '`scenario.referenced` and name it, as in RequestCase(..., reference="roleId").'
    )


def test_only_the_declared_operations_are_anonymous():
    anonymous_ids = {operation_id for operation_id, operation in OPERATION_BY_ID.items() if operation.is_anonymous}

    assert anonymous_ids == {case.operation_id for case in CASES if case.required_level == Level.ANONYMOUS}


@parametrize_cases(lambda case: case.required_level == Level.ANONYMOUS)
def test_anonymous_operation_needs_no_token(app, scenario, case):
    response = app.test_client().open(**case.build_request(scenario))

    assert not case.is_refused(response), response.text


@parametrize_cases(lambda case: case.required_level > Level.ANONYMOUS)
def test_caller_with_the_required_level_succeeds(scenario, case):
    response = scenario.get_caller(case.required_level).client.open(**case.build_request(scenario))

    assert not case.is_refused(response), response.text


@parametrize_cases(lambda case: case.required_level > Level.ANONYMOUS)
def test_request_without_a_token_is_unauthorized(app, scenario, case):
    response = app.test_client().open(**case.build_request(scenario))

    assert get_outcome(response) == (401, "unauthorized")


@parametrize_cases(lambda case: case.required_level > Level.ANONYMOUS)
def test_request_with_a_revoked_token_is_unauthorized(scenario, case):
    client, request = scenario.get_caller(case.required_level).client, case.build_request(scenario)
    client.post("/api/auth/signout")

    assert get_outcome(client.open(**request)) == (401, "unauthorized")


@parametrize_cases(lambda case: case.required_level >= Level.MEMBER)
def test_owner_of_another_workspace_is_forbidden(scenario, case):
    response = scenario.other.owner.client.open(**case.build_request(scenario))

    assert get_outcome(response) == (403, "forbidden")


@parametrize_cases(lambda case: case.required_level >= Level.MEMBER)
def test_removed_member_is_forbidden(scenario, case):
    request = case.build_request(scenario)

    response = remove_caller(scenario, case.required_level).client.open(**request)

    assert get_outcome(response) == (403, "forbidden")


@parametrize_cases(lambda case: case.required_level > Level.MEMBER)
def test_member_below_the_required_level_is_refused(scenario, case):
    request = case.build_request(scenario)
    lower_levels = [level for level in Level if Level.MEMBER <= level < case.required_level]

    response_by_level = {level: scenario.get_caller(level).client.open(**request) for level in lower_levels}

    assert [level for level, response in response_by_level.items() if not case.is_refused(response)] == []


@parametrize_cases(lambda case: case.required_level == Level.ACCOUNT)
def test_account_operation_does_not_reveal_the_workspace_to_a_non_member(scenario, case):
    request = case.build_request(scenario)
    non_members = [scenario.other.owner, remove_caller(scenario, Level.MEMBER)]

    responses = [non_member.client.open(**request) for non_member in non_members]

    assert not any(str(scenario.workspace.id).encode() in response.data for response in responses)


@parametrize_cases(lambda case: case.reference)
def test_id_of_another_workspace_is_refused_even_for_an_admin_of_both(factory, scenario, case):
    caller = scenario.get_caller(case.required_level)
    factory.create_member(scenario.other.workspace, scenario.other.owner.role, caller.user)
    scenario.referenced = scenario.other

    response = caller.client.open(**case.build_request(scenario))

    assert case.is_refused(response), response.text
