"""Answer a submitter's counts and the reports on open records from indexes, without reading the records."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_index(
        "ix_records_submitter",
        "records",
        ["submitter_id", "updated_at", "id", "sequence_number"],
        postgresql_include=["workspace_id", "process_id", "status", "current_step_id", "deleted"],
    )
    op.create_index(
        "ix_records_open",
        "records",
        ["workspace_id", "process_id", "workflow_version_id"],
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
        postgresql_where=sa.text("status = 'open'"),
    )
    op.drop_index("ix_records_submitter_id_updated_at_id")


def downgrade() -> None:
    op.create_index("ix_records_submitter_id_updated_at_id", "records", ["submitter_id", "updated_at", "id"])
    op.drop_index("ix_records_open")
    op.drop_index("ix_records_submitter")
