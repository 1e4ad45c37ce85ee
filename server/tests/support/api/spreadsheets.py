"""Generates spreadsheet files, and imports and exports them as the app does."""

import csv
from io import BytesIO, StringIO
from uuid import uuid4

import openpyxl


def build_csv(*lines, encoding="utf-8"):
    return "\n".join(lines).encode(encoding)


def build_workbook(rows):
    workbook = openpyxl.Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def encode_workbook(workbook):
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def read_worksheet(response):
    return openpyxl.load_workbook(BytesIO(response.data)).active


def put_import(actor, content, process=None, import_id=None, **query):
    query |= {"workspaceId": actor.membership.workspace_id, "fileName": "assets", "processId": process and process.id}
    return actor.client.put(f"/api/imports/{import_id or uuid4()}", query_string=query, data=content)


def upload_file(actor, content, process=None):
    import_id = uuid4()
    response = put_import(actor, content, process, import_id)
    assert response.status_code == 200, response.json
    return import_id


def post_preview(actor, import_id, **options):
    return actor.client.post(f"/api/imports/{import_id}/preview", json=options)


def preview_file(actor, content, process=None, **options):
    response = post_preview(actor, upload_file(actor, content, process), **options)
    assert response.status_code == 200, response.json
    return response.json


def post_start(actor, import_id, new_process=None, **options):
    return actor.client.post(f"/api/imports/{import_id}/start", json={"options": options, "newProcess": new_process})


def get_import(actor, import_id):
    return actor.client.get(f"/api/imports/{import_id}").json


def import_file(actor, content, process=None, **options):
    """Import into `process`, or into a new process named "Assets". Return the finished job."""
    import_id = upload_file(actor, content, process)
    response = post_start(actor, import_id, None if process else {"name": "Assets"}, **options)
    assert response.status_code == 200, response.json
    return get_import(actor, import_id)


def list_rejected_rows(actor, job, **query):
    return actor.client.get(f"/api/imports/{job['id']}/rejected-rows", query_string=query).json


def post_export(actor, file_format="csv", language="en", **body):
    body = {"workspaceId": actor.membership.workspace_id, "format": file_format, **body}
    return actor.client.post("/api/records/export", json=body, headers={"Accept-Language": language}, buffered=True)


def export_csv_rows(actor, **body):
    response = post_export(actor, **body)
    assert response.status_code == 200, response.json
    return list(csv.DictReader(StringIO(response.data.decode("utf-8-sig"))))
