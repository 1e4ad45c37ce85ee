"""Index the records in which the trigram index cannot find every pair of letters."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_index(
        "ix_records_non_ascii", "records", ["workspace_id"], postgresql_where=sa.text("search_text ~ '[^[:ascii:]]'")
    )


def downgrade() -> None:
    op.drop_index("ix_records_non_ascii")
