"""No request causes a server error or a response outside server/openapi.json."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, note, seed, settings, strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from tests.access.openapi import DOCUMENT
from tests.access.request_case import load_cases
from tests.access.scenario import Scenario
from tests.contract.inputs import build_generated_request

SEED = 1
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
REQUEST_CASE_BY_OPERATION_ID = {case.operation_id: case for case in reversed(load_cases())}


@pytest.mark.parametrize(
    ("mode", "example_count"),
    [
        ("positive", 4),
        pytest.param("positive", 40, marks=pytest.mark.faults),
        pytest.param("negative", 15, marks=pytest.mark.faults),
    ],
)
@pytest.mark.parametrize("operation_id", sorted(REQUEST_CASE_BY_OPERATION_ID))
def test_response_conforms_to_the_openapi_file(factory, operation_id, mode, example_count):
    request_case = REQUEST_CASE_BY_OPERATION_ID[operation_id]
    operation = SCHEMA.find_operation_by_id(operation_id)
    if not operation.query and not operation.body:
        mode, example_count = "positive", 1

    @seed(SEED)
    @settings(
        max_examples=example_count,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(schemathesis.GenerationMode(mode)), strategies.randoms(use_true_random=True))
    def check_response(generated_case, random):
        scenario = Scenario(factory)
        request = build_generated_request(request_case, generated_case, scenario, random)
        note(f"Request: {request}")

        response = scenario.get_caller(request_case.required_level).client.open(**request)

        generated_case.validate_response(response, checks=CHECKS)

    check_response()
