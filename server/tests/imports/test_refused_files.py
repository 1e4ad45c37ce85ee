from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from formlane.imports.reading.limits import MAX_COLUMN_COUNT, MAX_FILE_BYTE_COUNT, MAX_ROW_COUNT
from tests.support.api.images import build_photo
from tests.support.api.responses import get_error
from tests.support.api.spreadsheets import build_csv, build_workbook, encode_workbook, put_import


def build_archive(name, content):
    buffer = BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        archive.writestr(name, content)
    return buffer.getvalue()


def test_file_above_the_size_limit_is_refused(owner):
    response = put_import(owner, bytes(MAX_FILE_BYTE_COUNT + 1))

    assert (response.status_code, response.json["details"]) == (413, {"maxByteCount": MAX_FILE_BYTE_COUNT})


def test_upload_stops_reading_at_the_row_limit(owner):
    response = put_import(owner, b"Tag\n" + b"A\n" * 2 * MAX_ROW_COUNT)

    assert get_error(response) == (413, "import_too_many_rows")


def test_one_data_row_above_the_limit_is_refused(owner):
    response = put_import(owner, b"Tag\n" + b"A\n" * (MAX_ROW_COUNT + 1))

    assert get_error(response) == (413, "import_too_many_rows")


def test_row_above_the_column_limit_is_refused(owner):
    row = ",".join(["x"] * (MAX_COLUMN_COUNT + 1))

    assert get_error(put_import(owner, build_csv(row, row))) == (413, "import_too_many_columns")


def test_workbook_that_expands_hugely_is_refused(owner):
    content = build_archive("xl/sharedStrings.xml", b" " * 20_000_000)

    assert get_error(put_import(owner, content)) == (413, "import_content_too_large")


def test_small_workbook_with_a_huge_empty_area_is_refused(owner):
    workbook = build_workbook([["Tag"], ["A1"]])
    workbook.active["XFD9"] = "x"

    assert get_error(put_import(owner, encode_workbook(workbook))) == (413, "import_too_many_columns")


@pytest.mark.parametrize(
    "content",
    [build_photo(), build_archive("word/document.xml", b"<document/>"), encode_workbook(build_workbook([["A"]]))[:900]],
    ids=["image", "other archive", "truncated workbook"],
)
def test_file_that_is_no_spreadsheet_is_refused(owner, content):
    assert get_error(put_import(owner, content)) == (422, "import_file_unreadable")


@pytest.mark.parametrize("content", [b"", b"Tag,Name\n,\n"], ids=["no bytes", "header only"])
def test_file_without_data_rows_is_refused(owner, content):
    assert get_error(put_import(owner, content)) == (422, "import_file_empty")


def test_unclosed_quote_is_refused_instead_of_swallowing_rows(owner):
    response = put_import(owner, build_csv("Tag,Name", 'A1,"Pump', "A2,Valve"))

    assert get_error(response) == (422, "import_quotes_unbalanced")
