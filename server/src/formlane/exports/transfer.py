"""A table as an HTTP response, and its OpenAPI description for `blueprint.doc`."""

import tempfile
from collections.abc import Sequence
from contextlib import ExitStack

from babel.numbers import get_decimal_symbol
from flask import Response, send_file

from formlane.core.languages import get_request_locale
from formlane.exports.writers import ExportRows, FileFormat, write_csv, write_xlsx

MIME_TYPE_BY_FORMAT = {
    FileFormat.CSV: "text/csv",
    FileFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}
FILE_CONTENT = {"schema": {"description": "The bytes of the file."}}
TABLE_RESPONSES = {"200": {"description": "OK", "content": dict.fromkeys(MIME_TYPE_BY_FORMAT.values(), FILE_CONTENT)}}


def send_table(headers: Sequence[str], rows: ExportRows, file_format: FileFormat) -> Response:
    """The file is complete on disk before the response starts, so a failure is an error and not a shorter file."""
    with ExitStack() as stack:
        file = stack.enter_context(tempfile.TemporaryFile())
        if file_format == FileFormat.CSV:
            write_csv(file, headers, rows, get_decimal_symbol(get_request_locale()))
        else:
            write_xlsx(file, headers, rows)
        # From here on, the response closes the file.
        stack.pop_all()
    file.seek(0)
    return send_file(file, MIME_TYPE_BY_FORMAT[file_format], as_attachment=True, download_name=f"export.{file_format}")
