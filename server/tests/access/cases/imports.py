from uuid import uuid4

from tests.access.hidden_fields import HIDDEN_KEY, SENTINEL
from tests.access.request_case import Level, RequestCase
from tests.support.api.spreadsheets import build_csv, import_file, upload_file

CONTENT = build_csv(f"{HIDDEN_KEY},amount,site", f"{SENTINEL} 1,12,SIT-1", f"{SENTINEL} 2,{SENTINEL},SIT-1")


def create_upload(scenario):
    return {"importId": upload_file(scenario.process_admin, CONTENT, scenario.process)}


def create_finished_import(scenario):
    return {"importId": import_file(scenario.process_admin, CONTENT, scenario.process)["id"]}


CASES = [
    RequestCase("listImports", Level.MEMBER),
    RequestCase(
        "uploadImport",
        Level.WORKSPACE_ADMIN,
        path=lambda _: {"importId": uuid4()},
        query=lambda _: {"fileName": "assets.csv"},
        body=lambda _: CONTENT,
    ),
    RequestCase(
        "uploadImport",
        Level.PROCESS_ADMIN,
        path=lambda _: {"importId": uuid4()},
        query=lambda scenario: {"fileName": "assets.csv", "processId": scenario.referenced.process.id},
        body=lambda _: CONTENT,
        reference="processId",
    ),
    RequestCase("previewImport", Level.PROCESS_ADMIN, path=create_upload, body=lambda _: {}),
    RequestCase("startImport", Level.PROCESS_ADMIN, path=create_upload, body=lambda _: {}),
    RequestCase("getImport", Level.PROCESS_ADMIN, path=create_finished_import),
    RequestCase("listRejectedRows", Level.PROCESS_ADMIN, path=create_finished_import),
    RequestCase("exportRejectedRows", Level.PROCESS_ADMIN, path=create_finished_import),
]
