from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from formlane.core.errors import ErrorCode
from formlane.core.models import Base, CreationTime, PrimaryKey, TypedJson, UpdateTime
from formlane.imports.definitions import Cell, ImportColumn, RowIssue, SheetRow


class ImportStatus(StrEnum):
    UPLOADED = "uploaded"
    RUNNING = "running"
    COMPLETED = "completed"
    FAILED = "failed"


class ImportJob(Base):
    """One uploaded file. Only its uploader can reach it."""

    __tablename__ = "import_jobs"

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id", ondelete="CASCADE"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # None until the start if the job creates its process.
    process_id: Mapped[UUID | None] = mapped_column(ForeignKey("processes.id", ondelete="CASCADE"))
    file_name: Mapped[str]
    file_digest: Mapped[str]
    status: Mapped[ImportStatus] = mapped_column(default=ImportStatus.UPLOADED)
    # The file's `list[Sheet]` as MessagePack. The start replaces it with ImportRow rows.
    encoded_sheets: Mapped[bytes] = mapped_column(deferred=True)

    # Fixed at the start.
    form_version_id: Mapped[UUID | None]
    header: Mapped[SheetRow] = mapped_column(TypedJson(SheetRow), default=lambda: SheetRow(0, []))
    columns: Mapped[list[ImportColumn]] = mapped_column(TypedJson(list[ImportColumn]), default=list)
    row_count: Mapped[int] = mapped_column(default=0)
    started_at: Mapped[datetime | None]

    # Committed together with the records of each chunk.
    last_row_number: Mapped[int] = mapped_column(default=0)
    imported_count: Mapped[int] = mapped_column(default=0)
    rejected_count: Mapped[int] = mapped_column(default=0)
    # How often the current chunk has been enqueued again.
    retry_count: Mapped[int] = mapped_column(default=0)
    error_code: Mapped[ErrorCode | None]
    created_at: Mapped[CreationTime]
    updated_at: Mapped[UpdateTime]


class ImportRow(Base):
    """A row that waits for its chunk or, if it has `issues`, a rejected row. An imported row is deleted."""

    __tablename__ = "import_rows"

    import_id: Mapped[UUID] = mapped_column(ForeignKey("import_jobs.id", ondelete="CASCADE"), primary_key=True)
    number: Mapped[int] = mapped_column(primary_key=True)
    cells: Mapped[list[Cell]] = mapped_column(TypedJson(list[Cell]))
    issues: Mapped[list[RowIssue] | None] = mapped_column(TypedJson(list[RowIssue]))
