"""The rows of a started job, stored so that each chunk can be imported by any worker."""

from collections.abc import Iterable, Sequence

from sqlalchemy import Select, delete, func, select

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
    """Selects a range of numbers. With LIMIT, PostgreSQL sorts all rows until it has statistics for them."""
    is_in_job = ImportRow.import_id == job.id
    first_number = db.session.scalar(
        select(func.min(ImportRow.number)).where(is_in_job, ImportRow.number > job.last_row_number)
    )
    if first_number is None:
        return []
    statement = (
        select(ImportRow.number, ImportRow.cells)
        .where(is_in_job, ImportRow.number.between(first_number, first_number + limit - 1), ImportRow.issues.is_(None))
        .order_by(ImportRow.number)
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
