from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from formlane.core.models import Base, CreationTime, PrimaryKey
from formlane.workflows.definitions import RecordStatus


class Record(Base):
    __tablename__ = "records"
    __table_args__ = (Index(None, "workspace_id", "sequence_number", unique=True),)

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[UUID]
    process_id: Mapped[UUID] = mapped_column(ForeignKey("processes.id", ondelete="CASCADE"))
    form_version_id: Mapped[UUID]
    workflow_version_id: Mapped[UUID]
    record_number: Mapped[str]
    submitter_id: Mapped[UUID]
    values: Mapped[dict[str, Any]]

    status: Mapped[RecordStatus]
    current_step_id: Mapped[str]
    step_entry_number: Mapped[int]
    step_entered_at: Mapped[datetime]
    due_at: Mapped[datetime | None]
    assignee_role_id: Mapped[UUID | None]
    # The roles and users that may act now, and those that were assigned at any time, now included.
    assignee_ids: Mapped[list[UUID]] = mapped_column(default=list)
    all_assignee_ids: Mapped[list[UUID]] = mapped_column(default=list)

    has_approval: Mapped[bool] = mapped_column(default=False)
    # Keys that a transition's condition has read.
    locked_field_keys: Mapped[list[str]] = mapped_column(default=list)
    changed_after_approval_keys: Mapped[list[str]] = mapped_column(default=list)

    revision: Mapped[int]
    sequence_number: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]
    deleted: Mapped[bool] = mapped_column(default=False)
