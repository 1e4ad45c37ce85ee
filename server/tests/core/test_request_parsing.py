import pytest
from flask import Flask
from marshmallow import fields

from formlane.core.http.api import Blueprint, init_api
from formlane.core.http.request_parsing import MAX_JSON_BYTE_COUNT
from formlane.core.schemas import BaseSchema, NameField
from tests.support.api.responses import get_error


class EchoSchema(BaseSchema):
    display_name = NameField()
    value = fields.Raw()


@pytest.fixture(scope="module")
def client():
    blueprint = Blueprint("echo")

    @blueprint.post("/echo")
    @blueprint.arguments(EchoSchema, location="query")
    @blueprint.arguments(EchoSchema)
    @blueprint.response(200, EchoSchema)
    def echo_body(_query, body):
        return body

    app = Flask("echo")
    init_api(app, [blueprint])
    return app.test_client()


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b'{"value": NaN}', b'{"value": 1e999}', rb'{"value": "\ud800"}', b'{"value": "\xff"}', b"[" * 100_000],
    ids=["empty", "truncated", "nan", "overflow", "lone surrogate", "invalid utf-8", "stack overflow"],
)
def test_malformed_json_is_a_bad_request(client, body):
    response = client.post("/api/echo", data=body, content_type="application/json")

    assert get_error(response) == (400, "invalid_request")


def test_nul_character_in_the_body_is_refused_with_its_path(client):
    response = client.post("/api/echo", json={"value": [{"note": "a\x00b"}]})

    assert response.status_code == 422
    assert list(response.json["details"]["fields"]) == ["value.0.note"]


def test_nul_character_in_the_query_is_refused(client):
    response = client.post("/api/echo?displayName=a%00b", json={})

    assert response.status_code == 422


def test_nesting_past_the_limit_is_refused(client):
    body = '{"value": ' + "[" * 32 + "]" * 32 + "}"

    response = client.post("/api/echo", data=body, content_type="application/json")

    assert "nesting depth of 32" in response.json["message"]


def test_oversized_body_is_refused_with_the_limit(client):
    response = client.post("/api/echo", json={"value": "x" * MAX_JSON_BYTE_COUNT})

    assert response.status_code == 413
    assert response.json["details"] == {"maxByteCount": MAX_JSON_BYTE_COUNT}


def test_invalid_field_is_named_in_camel_case(client):
    response = client.post("/api/echo", json={"displayName": "   "})

    assert response.json["code"] == "validation_failed"
    assert list(response.json["details"]["fields"]) == ["displayName"]


def test_unknown_route_has_the_common_error_shape(client):
    response = client.get("/api/unknown")

    assert response.json.keys() == {"code", "message", "details"}
