from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from formlane.core.models import Base, CreationTime, PrimaryKey, TypedJsonText
from formlane.records.definitions import HistoryEntryData
from formlane.workflows.definitions import RecordStatus

HAS_NON_ASCII_TEXT = text("search_text ~ '[^[:ascii:]]'")


def build_gin_index(column_name: str, operator_class: str = "array_ops", pending_list_kb: int = 512) -> Index:
    # Each lookup scans the whole pending list, which by default grows to 4,096 kB.
    return Index(
        None,
        column_name,
        postgresql_using="gin",
        postgresql_ops={column_name: operator_class},
        postgresql_with={"gin_pending_list_limit": pending_list_kb},
    )


class Record(Base):
    __tablename__ = "records"
    __table_args__ = (
        Index(None, "workspace_id", "sequence_number", unique=True),
        Index(None, "workspace_id", "record_number"),
        Index(None, "workspace_id", "updated_at", "id"),
        Index(None, "workspace_id", "created_at", "id"),
        Index(None, "workspace_id", "due_at", "id"),
        Index(None, "workspace_id", "status", "updated_at", "id"),
        Index(None, "workspace_id", "current_step_id", "process_id"),
        Index(None, "process_id", "updated_at", "id"),
        # Also covers a read-own member's counts and step times, and finds the end of a page of a sparse feed.
        Index(
            "ix_records_submitter",
            "submitter_id",
            "updated_at",
            "id",
            "sequence_number",
            postgresql_include=[
                "workspace_id",
                "process_id",
                "status",
                "current_step_id",
                "deleted",
                "step_entered_at",
            ],
        ),
        # Covers the time in each step, unassigned records and records on outdated workflows.
        Index(
            "ix_records_open",
            "workspace_id",
            "process_id",
            "workflow_version_id",
            postgresql_include=[
                "form_version_id",
                "created_at",
                "deleted",
                "current_step_id",
                "step_entered_at",
                "submitter_id",
                "assignee_ids",
                "pending_role_ids",
                "prevent_self_approval",
                "is_returned",
            ],
            postgresql_where=text("status = 'open'"),
        ),
        Index("ix_records_deleted", "workspace_id", "updated_at", "id", postgresql_where=text("deleted")),
        Index(
            None, "source_record_id", "process_id", unique=True, postgresql_where=text("source_record_id IS NOT NULL")
        ),
        Index("ix_records_escalation", "escalates_at", postgresql_where=text("escalates_at IS NOT NULL")),
        # The records in which the trigram index cannot find every pair of characters.
        Index("ix_records_non_ascii", "workspace_id", postgresql_where=HAS_NON_ASCII_TEXT),
        build_gin_index("assignee_ids"),
        build_gin_index("all_assignee_ids"),
        build_gin_index("values", "jsonb_path_ops"),
        # A record has hundreds of trigrams. `merge_pending_lists` usually empties this list when it is half full.
        build_gin_index("search_text", "gin_trgm_ops", pending_list_kb=4096),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[UUID]
    process_id: Mapped[UUID] = mapped_column(ForeignKey("processes.id", ondelete="CASCADE"))
    form_version_id: Mapped[UUID]
    workflow_version_id: Mapped[UUID]
    record_number: Mapped[str]
    submitter_id: Mapped[UUID]
    # The record whose transition created this one.
    source_record_id: Mapped[UUID | None]
    # A blank value has no key.
    values: Mapped[dict[str, Any]]
    # One line of normalized text for each item of `search_keys`.
    search_text: Mapped[str] = mapped_column(default="")
    search_keys: Mapped[list[str]] = mapped_column(default=list)

    status: Mapped[RecordStatus]
    current_step_id: Mapped[str]
    step_entry_number: Mapped[int]
    step_entered_at: Mapped[datetime]
    due_at: Mapped[datetime | None]
    assignee_role_id: Mapped[UUID | None]
    # The roles and users that may act now, and those that were assigned at any time, now included.
    assignee_ids: Mapped[list[UUID]] = mapped_column(default=list)
    all_assignee_ids: Mapped[list[UUID]] = mapped_column(default=list)
    # The roles of a parallel step that have not acted yet. Empty at any other step.
    pending_role_ids: Mapped[list[UUID]] = mapped_column(default=list)
    # A copy of the current step's setting, so that access needs no workflow.
    prevent_self_approval: Mapped[bool] = mapped_column(default=False)
    # The record waits for its submitter to resubmit it.
    is_returned: Mapped[bool] = mapped_column(default=False)
    escalates_at: Mapped[datetime | None]

    has_approval: Mapped[bool] = mapped_column(default=False)
    # Keys that a transition's condition has read.
    locked_field_keys: Mapped[list[str]] = mapped_column(default=list)
    changed_after_approval_keys: Mapped[list[str]] = mapped_column(default=list)

    revision: Mapped[int]
    sequence_number: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]
    deleted: Mapped[bool] = mapped_column(default=False)
    # The columns above as the JSON of RecordStateSchema. Converting them for each reader took most of a list's time.
    state_json: Mapped[str] = mapped_column(deferred=True)
    # `values` again. Converting jsonb to text would be 40% of a page's time in PostgreSQL.
    values_json: Mapped[str] = mapped_column(deferred=True)
    # Every read and write of a record needs its whole history. As a table, it was most of a read's SQL time.
    history: Mapped[list[HistoryEntryData]] = mapped_column(TypedJsonText(list[HistoryEntryData]), deferred=True)


# No field key contains "#".
TOTAL_KEY = "#total"


class RecordCount(Base):
    """The number of undeleted records in one state that have one value. A RecordBatch keeps it exact.

    Each record counts as blank under TOTAL_KEY. If it has a value in a counted field, a blank row of that field
    subtracts it again. The rows of TOTAL_KEY and of one field therefore add up to the field's groups.
    """

    __tablename__ = "record_counts"

    workspace_id: Mapped[UUID] = mapped_column(primary_key=True)
    field_key: Mapped[str] = mapped_column(primary_key=True)
    process_id: Mapped[UUID] = mapped_column(
        ForeignKey("processes.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    status: Mapped[RecordStatus] = mapped_column(primary_key=True)
    current_step_id: Mapped[str] = mapped_column(primary_key=True)
    # Blank is "null".
    value_json: Mapped[str] = mapped_column(primary_key=True)
    record_count: Mapped[int]
