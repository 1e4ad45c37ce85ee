"""Store each record's values as JSON text too."""

from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.execute("ALTER TABLE records ADD COLUMN values_json text")
    # Unlike an UPDATE, this rewrites the table once and leaves no dead rows.
    op.execute('ALTER TABLE records ALTER values_json TYPE text USING "values"::text, ALTER values_json SET NOT NULL')


def downgrade() -> None:
    op.drop_column("records", "values_json")
