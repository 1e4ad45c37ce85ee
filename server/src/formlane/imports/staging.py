"""The rows of a started job, stored so that each chunk can be imported by any worker."""

from collections.abc import Iterable, Sequence

from sqlalchemy import Select, delete, select

from formlane.core.bulk_statements import build_bulk_insert
from formlane.core.database import db
from formlane.imports.definitions import RowIssue, SheetRow
from formlane.imports.models import ImportJob, ImportRow

INSERT_ROWS_STATEMENT = build_bulk_insert(ImportRow, "rows")


def stage_rows(job: ImportJob, rows: Iterable[SheetRow]) -> None:
    table_rows = [{"import_id": job.id, "number": row.number, "cells": row.cells} for row in rows]
    db.session.execute(INSERT_ROWS_STATEMENT, {"rows": table_rows})


def reject_rows(job: ImportJob, rejections: Sequence[tuple[SheetRow, list[RowIssue]]]) -> None:
    table_rows = [
        {"import_id": job.id, "number": row.number, "cells": row.cells, "issues": issues} for row, issues in rejections
    ]
    if table_rows:
        db.session.execute(INSERT_ROWS_STATEMENT, {"rows": table_rows})
        job.rejected_count += len(table_rows)


def load_pending_rows(job: ImportJob, limit: int) -> list[SheetRow]:
    statement = (
        select(ImportRow.number, ImportRow.cells)
        .where(ImportRow.import_id == job.id, ImportRow.number > job.last_row_number, ImportRow.issues.is_(None))
        .order_by(ImportRow.number)
        .limit(limit)
    )
    return [SheetRow(number, cells) for number, cells in db.session.execute(statement)]


def remove_pending_rows(job: ImportJob, rows: Sequence[SheetRow]) -> None:
    """`rows` is a result of `load_pending_rows`."""
    is_in_chunk = ImportRow.number.between(rows[0].number, rows[-1].number)
    db.session.execute(delete(ImportRow).where(ImportRow.import_id == job.id, is_in_chunk))
    job.last_row_number = rows[-1].number


def select_rejected_rows(job: ImportJob) -> Select[ImportRow]:
    return (
        select(ImportRow).where(ImportRow.import_id == job.id, ImportRow.issues.is_not(None)).order_by(ImportRow.number)
    )
