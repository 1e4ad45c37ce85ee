import json
import logging
from uuid import uuid4

import pytest
from sqlalchemy import text

from formlane.core.database import db
from formlane.core.logs import JsonFormatter


@pytest.fixture
def logs(caplog):
    caplog.set_level(logging.INFO, "formlane")
    original_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(JsonFormatter())
    yield caplog
    caplog.handler.setFormatter(original_formatter)


def parse_entries(logs):
    return [json.loads(line) for line in logs.text.splitlines()]


def test_request_is_logged_with_its_route_status_and_id(owner, logs):
    response = owner.client.get(f"/api/records/{uuid4()}")

    (entry,) = parse_entries(logs)
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/api/records/<uuid:record_id>", 403)
    assert entry["requestId"] == response.headers["X-Request-Id"]


@pytest.mark.parametrize(("request_id", "is_kept"), [("0123456789abcdef" * 2, True), ("any other text", False)])
def test_request_id_of_the_proxy_is_kept_if_well_formed(app, request_id, is_kept):
    response = app.test_client().get("/api/health", headers={"X-Request-Id": request_id})

    assert (response.headers["X-Request-Id"] == request_id) is is_kept


@pytest.mark.parametrize("url_template", ["/api/public-forms/{}", "/api/search?query={}", "/api/unknown/{}"])
def test_secret_in_the_url_is_not_logged(owner, logs, url_template):
    secret = str(uuid4())

    owner.client.get(url_template.format(secret))

    assert len(parse_entries(logs)) == 1
    assert secret not in logs.text


def test_unhandled_exception_is_logged_without_its_message_or_the_url(app, logs, monkeypatch):
    def cast_token_to_integer(token):
        db.session.execute(text("SELECT CAST(:token AS integer)"), {"token": str(token)})

    cast_token_to_integer.allows_anonymous = True
    monkeypatch.setitem(app.view_functions, "public_forms.get_public_form", cast_token_to_integer)
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    token = str(uuid4())

    app.test_client().get(f"/api/public-forms/{token}")

    error_entry, _request_entry = parse_entries(logs)
    assert error_entry["exception"]["cause"]["type"] == "psycopg.errors.InvalidTextRepresentation"
    assert token not in logs.text
