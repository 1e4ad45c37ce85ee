"""Answer a read-own member's time in each step from the submitter index."""

from alembic import op

revision = "0010"
down_revision = "0009"

KEY_COLUMNS = ["submitter_id", "updated_at", "id", "sequence_number"]
COUNTED_COLUMNS = ["workspace_id", "process_id", "status", "current_step_id", "deleted"]


def replace_index(included_columns: list[str]) -> None:
    op.drop_index("ix_records_submitter")
    op.create_index("ix_records_submitter", "records", KEY_COLUMNS, postgresql_include=included_columns)


def upgrade() -> None:
    replace_index([*COUNTED_COLUMNS, "step_entered_at"])


def downgrade() -> None:
    replace_index(COUNTED_COLUMNS)
