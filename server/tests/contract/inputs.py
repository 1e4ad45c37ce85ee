"""Points generated requests at the objects of a Scenario, so that they get past the guards."""

import json

from tests.access.scenario import FIELDS

FIELD_KEYS = [field.key for field in FIELDS]
GET_VALUE_BY_NAME_SUFFIX = {
    "workspaceid": lambda scenario: scenario.workspace.id,
    "processid": lambda scenario: scenario.process.id,
    "formversionid": lambda scenario: scenario.process.current_form_version_id,
    "workflowversionid": lambda scenario: scenario.process.current_workflow_version_id,
    "roleid": lambda scenario: scenario.role.id,
    "recordid": lambda scenario: scenario.record["id"],
    "entityid": lambda scenario: scenario.record["id"],
    "userid": lambda scenario: scenario.participant.user.id,
    "submitterid": lambda scenario: scenario.owner.user.id,
    "stepid": lambda _scenario: "manager",
}


def insert_real_ids(value, scenario, random, name=""):
    """Replace the ids and field keys in `value`, which is the content of the property `name`."""
    normalized_name = name.lower().removesuffix("s")
    if isinstance(value, dict) and normalized_name.endswith("value"):
        return {random.choice(FIELD_KEYS): item for item in value.values()}
    if isinstance(value, dict):
        return {key: insert_real_ids(item, scenario, random, key) for key, item in value.items()}
    if isinstance(value, list):
        return [insert_real_ids(item, scenario, random, name) for item in value]
    if isinstance(value, str) and normalized_name.endswith("fieldkey"):
        return random.choice(FIELD_KEYS)
    for suffix, get_value in GET_VALUE_BY_NAME_SUFFIX.items():
        if isinstance(value, str) and normalized_name.endswith(suffix):
            return str(get_value(scenario))
    return value


def replace_one_value(valid_body, generated_body, random):
    """Return `valid_body` with one value of `generated_body`. Unlike a generated body, it passes most checks."""
    if isinstance(valid_body, dict) and isinstance(generated_body, dict) and generated_body:
        key = random.choice(sorted(generated_body))
        return valid_body | {key: replace_one_value(valid_body.get(key), generated_body[key], random)}
    if isinstance(valid_body, list) and isinstance(generated_body, list) and valid_body and generated_body:
        return [replace_one_value(valid_body[0], generated_body[0], random), *valid_body[1:]]
    return generated_body


def build_generated_request(request_case, generated_case, scenario, random):
    """Return the arguments of `FlaskClient.open`. The path, and a body that is a file, come from `request_case`."""
    request = request_case.build_request(scenario)
    request["query_string"] |= insert_real_ids(generated_case.query, scenario, random)
    if generated_case.media_type == "application/json" and isinstance(generated_case.body, dict | list):
        body = insert_real_ids(generated_case.body, scenario, random)
        body = random.choice([body, replace_one_value(request.pop("json", None), body, random)])
        # The application's encoder would refuse the lone surrogates that the request is meant to carry.
        request |= {"data": json.dumps(body, default=str), "content_type": "application/json"}
    return request
