"""Leave room in the trigram index's pending list for the writes that arrive before a background merge."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("ALTER INDEX ix_records_search_text SET (gin_pending_list_limit = 4096)")


def downgrade() -> None:
    op.execute("ALTER INDEX ix_records_search_text SET (gin_pending_list_limit = 2048)")
