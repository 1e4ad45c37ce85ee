"""Drop the index of due dates across workspaces. Each workspace's own index serves the overdue check."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.drop_index("ix_records_due")


def downgrade() -> None:
    op.create_index("ix_records_due", "records", ["due_at", "id"], postgresql_where=sa.text("due_at IS NOT NULL"))
