"""Input past each limit is refused quickly by an API process whose memory is capped."""

import json
import time
from contextlib import closing, contextmanager
from http.client import HTTPConnection
from io import BytesIO
from uuid import uuid4
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from PIL import Image

from formlane.forms.definitions import FieldDef, FieldType
from tests.faults.processes import TIMEOUT_SECONDS
from tests.support.api.images import encode_test_image, put_attachment
from tests.support.api.records import build_comment_change, build_create_change, post_changes, send_change
from tests.support.api.spreadsheets import build_workbook, encode_workbook, put_import
from tests.support.factory import EXPENSE_FIELDS

pytestmark = pytest.mark.faults

MEGABYTE = 1024 * 1024
# Leaves room for a slow machine. `pytest --durations` shows the actual times.
MAX_RESPONSE_SECONDS = 20
TEXT_FIELDS = [FieldDef(f"text_{index}", "Text", FieldType.TEXT) for index in range(40)]
TABLE_FIELD = FieldDef("items", "Items", FieldType.TABLE, columns=TEXT_FIELDS[:1])


@contextmanager
def assert_quick_response():
    start_time = time.monotonic()
    yield
    assert time.monotonic() - start_time < MAX_RESPONSE_SECONDS


def build_workbook_with_large_entry(megabyte_count):
    buffer = BytesIO(encode_workbook(build_workbook([["name"]])))
    with ZipFile(buffer, "a", ZIP_DEFLATED, compresslevel=1) as archive, archive.open("xl/large.xml", "w") as entry:
        for _ in range(megabyte_count):
            entry.write(b" " * MEGABYTE)
    return buffer.getvalue()


@pytest.mark.parametrize(
    ("method", "path", "megabyte_count"),
    [("POST", "/api/sync", 5), ("PUT", "/api/attachments/{}", 20), ("PUT", "/api/imports/{}", 50)],
)
def test_oversized_body_is_refused_before_it_is_sent(installation, owner, workspace, method, path, megabyte_count):
    url = f"{path.format(uuid4())}?workspaceId={workspace.id}&fileName=assets.csv"
    limit = megabyte_count * MEGABYTE
    headers = {"Authorization": owner.client.environ_base["HTTP_AUTHORIZATION"], "Content-Length": limit + 1}
    connection = HTTPConnection("127.0.0.1", installation.api.port, TIMEOUT_SECONDS)

    with closing(connection), assert_quick_response():
        connection.request(method, url, headers=headers)
        error = json.load(connection.getresponse())

    assert error["details"] == {"maxByteCount": limit}


@pytest.mark.parametrize(("depth", "expected_text"), [(33, "depth of 32"), (2_000_000, "depth")])
@pytest.mark.parametrize("path", ["/api/records/query", "/api/sync"])
def test_deeply_nested_json_is_refused(owner, workspace, path, depth, expected_text):
    body = "[" * (depth + 1) + "]" * (depth + 1)

    with assert_quick_response():
        response = owner.client.post(f"{path}?workspaceId={workspace.id}", data=body)

    assert expected_text in response.text


@pytest.mark.parametrize(("change", "count"), [(build_comment_change(str(uuid4())), 201), ({}, 1_000_000)])
def test_too_many_changes_are_refused(owner, change, count):
    with assert_quick_response():
        response = post_changes(owner, [change] * count)

    assert response.json["details"] == {"maxChangeCount": 200}


def test_list_with_a_million_invalid_items_is_refused(owner, team):
    with assert_quick_response():
        response = owner.client.put(f"/api/workflows/{team.process.id}", json={"steps": [{}] * 1_000_000})

    assert response.json["details"] == {"fields": {"steps": ["Exceeds 50000 values."]}}


@pytest.mark.parametrize(
    ("values", "limit"),
    [
        pytest.param({"title": "a" * 900_000}, 10_000, id="text"),
        pytest.param({field.key: "語" * 10_000 for field in TEXT_FIELDS}, MEGABYTE, id="record"),
        pytest.param({"items": [{"id": str(uuid4()), "values": {}} for _ in range(201)]}, 200, id="table"),
    ],
)
def test_oversized_values_are_refused(factory, workspace, owner, values, limit):
    process = factory.create_process(workspace, [*EXPENSE_FIELDS, *TEXT_FIELDS, TABLE_FIELD])

    with assert_quick_response():
        result = send_change(owner, build_create_change(process, **values))

    assert str(limit) in result["error"]["message"]


@pytest.mark.parametrize(
    ("condition", "limit"),
    [
        pytest.param("amount > 1 OR " * 100_000 + "amount > 1", 1000, id="length"),
        pytest.param("NOT " * 240 + "amount > 1", 10, id="depth"),
    ],
)
def test_oversized_expression_is_refused(owner, team, condition, limit):
    with assert_quick_response():
        response = owner.client.post(f"/api/workflows/{team.process.id}/check-condition", json={"condition": condition})

    assert [issue["limit"] for issue in response.json["issues"]] == [limit]


def test_image_with_too_many_pixels_is_refused(owner):
    # Converted to RGB, this image would need 900 MB.
    content = encode_test_image(Image.new("1", (15_000, 15_000)), "PNG")

    with assert_quick_response():
        response = put_attachment(owner, content)

    assert response.json["details"] == {"maxPixelCount": 64_000_000}


def test_file_with_too_many_rows_is_refused(owner):
    with assert_quick_response():
        response = put_import(owner, b"ab,cd\n" * 8_000_000)

    assert response.json["details"] == {"maxRowCount": 100_000}


def test_workbook_that_expands_too_far_is_refused(owner):
    content = build_workbook_with_large_entry(megabyte_count=600)

    with assert_quick_response():
        response = put_import(owner, content)

    assert response.json["code"] == "import_content_too_large"


@pytest.mark.parametrize(
    ("method", "path", "body", "limit"),
    [
        ("POST", "/api/auth/session", {"email": "maya@example.com", "password": "incorrect password"}, 10),
        ("POST", "/api/auth/password-reset", {"email": "maya@example.com"}, 5),
        ("POST", "/api/invites/accept", {"inviteCode": "AAAAAAAAAA"}, 10),
        ("PUT", "/api/public-forms/{0}/submissions/{0}", {}, 60),
    ],
)
def test_repeated_requests_are_rate_limited(owner, method, path, body, limit):
    url = path.format(uuid4())

    responses = [owner.client.open(url, method=method, json=body, buffered=True) for _ in range(limit + 1)]

    assert [response.status_code for response in responses].index(429) == limit
