"""Give each state of a workspace's configuration an id, and move the record counters out of that configuration."""

from alembic import op

revision = "0005"
down_revision = "0004"

ROW_WORKSPACE_IDS = "OLD.workspace_id, NEW.workspace_id"
PROCESS_WORKSPACE_IDS = "SELECT workspace_id FROM processes WHERE id IN (OLD.process_id, NEW.process_id)"
WORKSPACE_IDS_BY_TABLE_NAME = {
    "workspaces": "OLD.id, NEW.id",
    "change_counters": ROW_WORKSPACE_IDS,
    # An invite has no user and grants nothing, so the clean-up of invites locks no workspace.
    "memberships": f"SELECT unnest(ARRAY[{ROW_WORKSPACE_IDS}]) WHERE coalesce(OLD.user_id, NEW.user_id) IS NOT NULL",
    "delegation_periods": ROW_WORKSPACE_IDS,
    "roles": ROW_WORKSPACE_IDS,
    "processes": ROW_WORKSPACE_IDS,
    "permissions": PROCESS_WORKSPACE_IDS,
    "form_versions": PROCESS_WORKSPACE_IDS,
    "workflow_versions": PROCESS_WORKSPACE_IDS,
}


def create_trigger(table_name: str, workspace_ids: str) -> None:
    events = "UPDATE OF epoch" if table_name == "change_counters" else "INSERT OR UPDATE OR DELETE"
    op.execute(f"""
        CREATE FUNCTION track_{table_name}() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
          UPDATE change_counters SET configuration_id = gen_random_uuid() WHERE workspace_id IN ({workspace_ids});
          RETURN NULL;
        END $$
    """)
    op.execute(f"""
        CREATE TRIGGER replace_configuration_id AFTER {events} ON {table_name}
        FOR EACH ROW EXECUTE FUNCTION track_{table_name}()
    """)


def upgrade() -> None:
    op.execute("ALTER TABLE change_counters ADD COLUMN configuration_id uuid, ADD COLUMN record_counters jsonb")
    op.execute("""
        UPDATE change_counters SET configuration_id = gen_random_uuid(), record_counters = (
          SELECT coalesce(jsonb_object_agg(id, record_counter), '{}')
          FROM processes WHERE workspace_id = change_counters.workspace_id AND record_counter > 0
        )
    """)
    op.execute("ALTER TABLE change_counters ALTER configuration_id SET NOT NULL, ALTER record_counters SET NOT NULL")
    op.drop_column("processes", "record_counter")
    for table_name, workspace_ids in WORKSPACE_IDS_BY_TABLE_NAME.items():
        create_trigger(table_name, workspace_ids)


def downgrade() -> None:
    for table_name in WORKSPACE_IDS_BY_TABLE_NAME:
        op.execute(f"DROP FUNCTION track_{table_name} CASCADE")
    op.execute("ALTER TABLE processes ADD COLUMN record_counter integer")
    op.execute("""
        UPDATE processes SET record_counter = coalesce((record_counters ->> id::text)::integer, 0)
        FROM change_counters WHERE change_counters.workspace_id = processes.workspace_id
    """)
    op.execute("ALTER TABLE processes ALTER record_counter SET NOT NULL")
    op.execute("ALTER TABLE change_counters DROP COLUMN configuration_id, DROP COLUMN record_counters")
