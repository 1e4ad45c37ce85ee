"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "pending_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_emails")),
    )
    op.create_index(op.f("ix_pending_emails_next_attempt_at"), "pending_emails", ["next_attempt_at"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("avatar_url", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "avatars",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_avatars_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_avatars")),
        sa.UniqueConstraint("user_id", name=op.f("uq_avatars_user_id")),
    )
    op.create_table(
        "password_reset_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_password_reset_codes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_password_reset_codes")),
    )
    op.create_table(
        "workspaces",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_workspaces_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workspaces")),
    )
    op.create_index(op.f("ix_workspaces_owner_id"), "workspaces", ["owner_id"], unique=False)
    op.create_table(
        "applied_changes",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("change_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "applied", "merged", "conflict", "failed", "blocked", name="changestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_applied_changes_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("workspace_id", "user_id", "change_id", name=op.f("pk_applied_changes")),
    )
    op.create_table(
        "change_counters",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), nullable=False),
        sa.Column("epoch", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_change_counters_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("workspace_id", name=op.f("pk_change_counters")),
    )
    op.create_table(
        "delegation_periods",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("delegate_id", sa.Uuid(), nullable=False),
        sa.Column("first_day", sa.Date(), nullable=False),
        sa.Column("last_day", sa.Date(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_delegation_periods_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("workspace_id", "user_id", name=op.f("pk_delegation_periods")),
    )
    op.create_index(op.f("ix_delegation_periods_delegate_id"), "delegation_periods", ["delegate_id"], unique=False)
    op.create_table(
        "processes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("icon", sa.Text(), nullable=False),
        sa.Column(
            "color",
            sa.Enum(
                "orange", "yellow", "green", "blue", "red", "gray", name="processcolor", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("draft", "published", "archived", name="processstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_lookup_table", sa.Boolean(), nullable=False),
        sa.Column("is_available_offline", sa.Boolean(), nullable=False),
        sa.Column("current_form_version_id", sa.Uuid(), nullable=True),
        sa.Column("current_workflow_version_id", sa.Uuid(), nullable=True),
        sa.Column("record_number_prefix", sa.Text(), nullable=False),
        sa.Column("record_counter", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_processes_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_processes")),
        sa.UniqueConstraint(
            "workspace_id", "record_number_prefix", name=op.f("uq_processes_workspace_id_record_number_prefix")
        ),
    )
    op.create_table(
        "roles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("is_admin", sa.Boolean(), nullable=False),
        sa.Column("is_default_submitter", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_roles_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_roles")),
    )
    op.create_index(op.f("ix_roles_workspace_id"), "roles", ["workspace_id"], unique=False)
    op.create_table(
        "security_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "roleCreated",
                "roleRenamed",
                "roleDeleted",
                "roleAdminGranted",
                "roleAdminRevoked",
                "permissionChanged",
                "fieldsHidden",
                "fieldsUnhidden",
                "inviteCreated",
                "inviteRevoked",
                "memberJoined",
                "memberRoleChanged",
                "managerChanged",
                "delegationChanged",
                "memberRemoved",
                "memberLeft",
                "ownershipTransferred",
                "publicLinkCreated",
                "publicLinkRevoked",
                name="securityeventtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("subject_user_id", sa.Uuid(), nullable=True),
        sa.Column("role_name", sa.Text(), nullable=True),
        sa.Column("previous_role_name", sa.Text(), nullable=True),
        sa.Column("process_name", sa.Text(), nullable=True),
        sa.Column("access", postgresql.JSONB(), nullable=True),
        sa.Column("field_labels", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_security_events_actor_id")),
        sa.ForeignKeyConstraint(["subject_user_id"], ["users.id"], name=op.f("fk_security_events_subject_user_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_security_events_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_security_events")),
    )
    op.create_index(
        op.f("ix_security_events_workspace_id_sequence_number"),
        "security_events",
        ["workspace_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "widgets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("definition", postgresql.JSONB(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_widgets_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_widgets")),
    )
    op.create_index(op.f("ix_widgets_workspace_id"), "widgets", ["workspace_id"], unique=False)
    op.create_table(
        "form_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("process_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("fields", postgresql.JSONB(), nullable=False),
        sa.Column("title_field_key", sa.Text(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("replaced_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_form_versions_created_by")),
        sa.ForeignKeyConstraint(
            ["process_id"], ["processes.id"], name=op.f("fk_form_versions_process_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_form_versions")),
        sa.UniqueConstraint("process_id", "version", name=op.f("uq_form_versions_process_id_version")),
    )
    op.create_table(
        "import_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("process_id", sa.Uuid(), nullable=True),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("file_digest", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("uploaded", "running", "completed", "failed", name="importstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("encoded_sheets", sa.LargeBinary(), nullable=False),
        sa.Column("form_version_id", sa.Uuid(), nullable=True),
        sa.Column("header", postgresql.JSONB(), nullable=False),
        sa.Column("columns", postgresql.JSONB(), nullable=False),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_row_number", sa.Integer(), nullable=False),
        sa.Column("imported_count", sa.Integer(), nullable=False),
        sa.Column("rejected_count", sa.Integer(), nullable=False),
        sa.Column("retry_count", sa.Integer(), nullable=False),
        sa.Column(
            "error_code",
            sa.Enum(
                "forbidden",
                "internal_error",
                "invalid_request",
                "not_found",
                "payload_too_large",
                "rate_limited",
                "service_unavailable",
                "unauthorized",
                "validation_failed",
                "version_conflict",
                "account_owns_workspaces",
                "email_taken",
                "invalid_credentials",
                "password_incorrect",
                "reset_code_invalid",
                "workspace_name_mismatch",
                "already_member",
                "invite_expired",
                "invite_invalid",
                "owner_protected",
                "role_name_taken",
                "field_type_changed",
                "field_used_by_workflow",
                "process_archived",
                "attachment_missing",
                "image_invalid",
                "image_too_large",
                "export_too_large",
                "import_content_too_large",
                "import_file_empty",
                "import_file_unreadable",
                "import_quotes_unbalanced",
                "import_too_many_columns",
                "import_too_many_rows",
                "workflow_invalid",
                "action_not_allowed",
                "assignee_not_allowed",
                "comment_required",
                "field_locked",
                "form_version_outdated",
                "no_matching_transition",
                "record_not_deletable",
                "record_not_editable",
                "record_too_large",
                "submitter_unavailable",
                "user_not_member",
                "reference_unavailable",
                "too_many_widgets",
                name="errorcode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["process_id"], ["processes.id"], name=op.f("fk_import_jobs_process_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_import_jobs_user_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_import_jobs_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_import_jobs")),
    )
    op.create_index(op.f("ix_import_jobs_workspace_id"), "import_jobs", ["workspace_id"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("role_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("invited", "active", "removed", name="membershipstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("manager_id", sa.Uuid(), nullable=True),
        sa.Column("invite_code", sa.Text(), nullable=True),
        sa.Column("invite_email", sa.Text(), nullable=True),
        sa.Column("invite_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("invited_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["role_id"], ["roles.id"], name=op.f("fk_memberships_role_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_memberships_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_memberships_invite_code")),
        sa.UniqueConstraint("workspace_id", "user_id", name=op.f("uq_memberships_workspace_id_user_id")),
    )
    op.create_index(op.f("ix_memberships_role_id"), "memberships", ["role_id"], unique=False)
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "notification_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("process_id", sa.Uuid(), nullable=False),
        sa.Column(
            "trigger",
            sa.Enum(
                "recordCreated",
                "stepEntered",
                "actionTaken",
                "dueDatePassed",
                name="eventtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("step_id", sa.Text(), nullable=True),
        sa.Column(
            "action",
            sa.Enum("approve", "reject", "complete", name="action", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("recipients", postgresql.JSONB(), nullable=False),
        sa.Column("recipient_role_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("template", sa.Text(), nullable=False),
        sa.Column("language", sa.Enum("en", "de", "es", name="language", native_enum=False, length=32), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["process_id"], ["processes.id"], name=op.f("fk_notification_rules_process_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification_rules")),
    )
    op.create_index(op.f("ix_notification_rules_process_id"), "notification_rules", ["process_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("process_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("rule_id", sa.Uuid(), nullable=False),
        sa.Column(
            "trigger",
            sa.Enum(
                "recordCreated",
                "stepEntered",
                "actionTaken",
                "dueDatePassed",
                name="eventtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "action",
            sa.Enum(
                "create",
                "update",
                "approve",
                "reject",
                "complete",
                "comment",
                "delete",
                "restore",
                "move",
                "returnToSubmitter",
                "resubmit",
                "withdraw",
                "claimTask",
                "reassignTask",
                "escalate",
                name="historyaction",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("step_name", sa.Text(), nullable=False),
        sa.Column("template", sa.Text(), nullable=False),
        sa.Column("language", sa.Enum("en", "de", "es", name="language", native_enum=False, length=32), nullable=False),
        sa.Column("values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["process_id"], ["processes.id"], name=op.f("fk_notifications_process_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint("event_id", "rule_id", "user_id", name=op.f("uq_notifications_event_id_rule_id_user_id")),
    )
    op.create_index(op.f("ix_notifications_process_id"), "notifications", ["process_id"], unique=False)
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id", "workspace_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_workspace_id_created_at_id"),
        "notifications",
        ["user_id", "workspace_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "overdue_step_entries",
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("step_entry_number", sa.Integer(), nullable=False),
        sa.Column("process_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["process_id"], ["processes.id"], name=op.f("fk_overdue_step_entries_process_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("record_id", "step_entry_number", name=op.f("pk_overdue_step_entries")),
    )
    op.create_index(op.f("ix_overdue_step_entries_process_id"), "overdue_step_entries", ["process_id"], unique=False)
    op.create_table(
        "permissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("role_id", sa.Uuid(), nullable=False),
        sa.Column("process_id", sa.Uuid(), nullable=False),
        sa.Column("create", sa.Boolean(), nullable=False),
        sa.Column("read", sa.Enum("none", "own", "all", name="scope", native_enum=False, length=32), nullable=False),
        sa.Column("edit", sa.Enum("none", "own", "all", name="scope", native_enum=False, length=32), nullable=False),
        sa.Column("act", sa.Boolean(), nullable=False),
        sa.Column("admin", sa.Boolean(), nullable=False),
        sa.Column("hidden_field_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("derived_hidden_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["process_id"], ["processes.id"], name=op.f("fk_permissions_process_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["role_id"], ["roles.id"], name=op.f("fk_permissions_role_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_permissions")),
        sa.UniqueConstraint("role_id", "process_id", name=op.f("uq_permissions_role_id_process_id")),
    )
    op.create_index(op.f("ix_permissions_process_id"), "permissions", ["process_id"], unique=False)
    op.create_table(
        "public_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("process_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("preset_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["process_id"], ["processes.id"], name=op.f("fk_public_links_process_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_public_links")),
        sa.UniqueConstraint("token", name=op.f("uq_public_links_token")),
    )
    op.create_index(op.f("ix_public_links_process_id"), "public_links", ["process_id"], unique=False)
    op.create_table(
        "record_counts",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("field_key", sa.Text(), nullable=False),
        sa.Column("process_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "done", "rejected", "withdrawn", "listed", name="recordstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("current_step_id", sa.Text(), nullable=False),
        sa.Column("value_json", sa.Text(), nullable=False),
        sa.Column("record_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["process_id"], ["processes.id"], name=op.f("fk_record_counts_process_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "workspace_id",
            "field_key",
            "process_id",
            "status",
            "current_step_id",
            "value_json",
            name=op.f("pk_record_counts"),
        ),
    )
    op.create_index(op.f("ix_record_counts_process_id"), "record_counts", ["process_id"], unique=False)
    op.create_table(
        "records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("process_id", sa.Uuid(), nullable=False),
        sa.Column("form_version_id", sa.Uuid(), nullable=False),
        sa.Column("workflow_version_id", sa.Uuid(), nullable=False),
        sa.Column("record_number", sa.Text(), nullable=False),
        sa.Column("submitter_id", sa.Uuid(), nullable=False),
        sa.Column("source_record_id", sa.Uuid(), nullable=True),
        sa.Column("values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("search_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "done", "rejected", "withdrawn", "listed", name="recordstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("current_step_id", sa.Text(), nullable=False),
        sa.Column("step_entry_number", sa.Integer(), nullable=False),
        sa.Column("step_entered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("assignee_role_id", sa.Uuid(), nullable=True),
        sa.Column("assignee_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("all_assignee_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("pending_role_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("prevent_self_approval", sa.Boolean(), nullable=False),
        sa.Column("is_returned", sa.Boolean(), nullable=False),
        sa.Column("escalates_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_approval", sa.Boolean(), nullable=False),
        sa.Column("locked_field_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("changed_after_approval_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("history", postgresql.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["process_id"], ["processes.id"], name=op.f("fk_records_process_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_records")),
    )
    op.create_index(
        op.f("ix_records_all_assignee_ids"),
        "records",
        ["all_assignee_ids"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"all_assignee_ids": "array_ops"},
        postgresql_with={"gin_pending_list_limit": 512},
    )
    op.create_index(
        op.f("ix_records_assignee_ids"),
        "records",
        ["assignee_ids"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"assignee_ids": "array_ops"},
        postgresql_with={"gin_pending_list_limit": 512},
    )
    op.create_index(
        "ix_records_deleted",
        "records",
        ["workspace_id", "updated_at", "id"],
        unique=False,
        postgresql_where=sa.text("deleted"),
    )
    op.create_index(
        "ix_records_due", "records", ["due_at", "id"], unique=False, postgresql_where=sa.text("due_at IS NOT NULL")
    )
    op.create_index(
        "ix_records_escalation",
        "records",
        ["escalates_at"],
        unique=False,
        postgresql_where=sa.text("escalates_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_records_process_id_updated_at_id"), "records", ["process_id", "updated_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_records_search_text"),
        "records",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 2048},
    )
    op.create_index(
        op.f("ix_records_source_record_id_process_id"),
        "records",
        ["source_record_id", "process_id"],
        unique=True,
        postgresql_where=sa.text("source_record_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_records_submitter_id_updated_at_id"), "records", ["submitter_id", "updated_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_records_values"),
        "records",
        ["values"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"values": "jsonb_path_ops"},
        postgresql_with={"gin_pending_list_limit": 512},
    )
    op.create_index(
        op.f("ix_records_workspace_id_created_at_id"), "records", ["workspace_id", "created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_records_workspace_id_current_step_id_process_id"),
        "records",
        ["workspace_id", "current_step_id", "process_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_records_workspace_id_due_at_id"), "records", ["workspace_id", "due_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_records_workspace_id_record_number"), "records", ["workspace_id", "record_number"], unique=False
    )
    op.create_index(
        op.f("ix_records_workspace_id_sequence_number"), "records", ["workspace_id", "sequence_number"], unique=True
    )
    op.create_index(
        op.f("ix_records_workspace_id_status_updated_at_id"),
        "records",
        ["workspace_id", "status", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_records_workspace_id_updated_at_id"), "records", ["workspace_id", "updated_at", "id"], unique=False
    )
    op.create_table(
        "workflow_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("process_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("start_step_id", sa.Text(), nullable=False),
        sa.Column("steps", postgresql.JSONB(), nullable=False),
        sa.Column("transitions", postgresql.JSONB(), nullable=False),
        sa.Column("options", postgresql.JSONB(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["process_id"], ["processes.id"], name=op.f("fk_workflow_versions_process_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workflow_versions")),
        sa.UniqueConstraint("process_id", "version", name=op.f("uq_workflow_versions_process_id_version")),
    )
    op.create_table(
        "workflows",
        sa.Column("process_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("start_step_id", sa.Text(), nullable=True),
        sa.Column("steps", postgresql.JSONB(), nullable=False),
        sa.Column("transitions", postgresql.JSONB(), nullable=False),
        sa.Column("options", postgresql.JSONB(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["process_id"], ["processes.id"], name=op.f("fk_workflows_process_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("process_id", name=op.f("pk_workflows")),
    )
    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=True),
        sa.Column("field_key", sa.Text(), nullable=True),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["record_id"],
            ["records.id"],
            name=op.f("fk_attachments_record_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_attachments_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attachments")),
    )
    op.create_index(op.f("ix_attachments_record_id"), "attachments", ["record_id"], unique=False)
    op.create_index(op.f("ix_attachments_workspace_id"), "attachments", ["workspace_id"], unique=False)
    op.create_table(
        "import_rows",
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("cells", postgresql.JSONB(), nullable=False),
        sa.Column("issues", postgresql.JSONB(), nullable=True),
        sa.ForeignKeyConstraint(
            ["import_id"], ["import_jobs.id"], name=op.f("fk_import_rows_import_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("import_id", "number", name=op.f("pk_import_rows")),
    )
    op.create_table(
        "outbox_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("process_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("event_types", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "create",
                "update",
                "approve",
                "reject",
                "complete",
                "comment",
                "delete",
                "restore",
                "move",
                "returnToSubmitter",
                "resubmit",
                "withdraw",
                "claimTask",
                "reassignTask",
                "escalate",
                name="historyaction",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("from_step_id", sa.Text(), nullable=True),
        sa.Column("step_id", sa.Text(), nullable=False),
        sa.Column("step_entry_number", sa.Integer(), nullable=False),
        sa.Column("assignee_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("is_reassignment", sa.Boolean(), nullable=False),
        sa.Column("values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["record_id"], ["records.id"], name=op.f("fk_outbox_events_record_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_events")),
    )
    op.create_index(op.f("ix_outbox_events_created_at"), "outbox_events", ["created_at"], unique=False)
    op.create_index(op.f("ix_outbox_events_record_id"), "outbox_events", ["record_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_outbox_events_record_id"), table_name="outbox_events")
    op.drop_index(op.f("ix_outbox_events_created_at"), table_name="outbox_events")
    op.drop_table("outbox_events")
    op.drop_table("import_rows")
    op.drop_index(op.f("ix_attachments_workspace_id"), table_name="attachments")
    op.drop_index(op.f("ix_attachments_record_id"), table_name="attachments")
    op.drop_table("attachments")
    op.drop_table("workflows")
    op.drop_table("workflow_versions")
    op.drop_index(op.f("ix_records_workspace_id_updated_at_id"), table_name="records")
    op.drop_index(op.f("ix_records_workspace_id_status_updated_at_id"), table_name="records")
    op.drop_index(op.f("ix_records_workspace_id_sequence_number"), table_name="records")
    op.drop_index(op.f("ix_records_workspace_id_record_number"), table_name="records")
    op.drop_index(op.f("ix_records_workspace_id_due_at_id"), table_name="records")
    op.drop_index(op.f("ix_records_workspace_id_current_step_id_process_id"), table_name="records")
    op.drop_index(op.f("ix_records_workspace_id_created_at_id"), table_name="records")
    op.drop_index(
        op.f("ix_records_values"),
        table_name="records",
        postgresql_using="gin",
        postgresql_ops={"values": "jsonb_path_ops"},
        postgresql_with={"gin_pending_list_limit": 512},
    )
    op.drop_index(op.f("ix_records_submitter_id_updated_at_id"), table_name="records")
    op.drop_index(
        op.f("ix_records_source_record_id_process_id"),
        table_name="records",
        postgresql_where=sa.text("source_record_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_records_search_text"),
        table_name="records",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 2048},
    )
    op.drop_index(op.f("ix_records_process_id_updated_at_id"), table_name="records")
    op.drop_index("ix_records_escalation", table_name="records", postgresql_where=sa.text("escalates_at IS NOT NULL"))
    op.drop_index("ix_records_due", table_name="records", postgresql_where=sa.text("due_at IS NOT NULL"))
    op.drop_index("ix_records_deleted", table_name="records", postgresql_where=sa.text("deleted"))
    op.drop_index(
        op.f("ix_records_assignee_ids"),
        table_name="records",
        postgresql_using="gin",
        postgresql_ops={"assignee_ids": "array_ops"},
        postgresql_with={"gin_pending_list_limit": 512},
    )
    op.drop_index(
        op.f("ix_records_all_assignee_ids"),
        table_name="records",
        postgresql_using="gin",
        postgresql_ops={"all_assignee_ids": "array_ops"},
        postgresql_with={"gin_pending_list_limit": 512},
    )
    op.drop_table("records")
    op.drop_index(op.f("ix_record_counts_process_id"), table_name="record_counts")
    op.drop_table("record_counts")
    op.drop_index(op.f("ix_public_links_process_id"), table_name="public_links")
    op.drop_table("public_links")
    op.drop_index(op.f("ix_permissions_process_id"), table_name="permissions")
    op.drop_table("permissions")
    op.drop_index(op.f("ix_overdue_step_entries_process_id"), table_name="overdue_step_entries")
    op.drop_table("overdue_step_entries")
    op.drop_index(op.f("ix_notifications_user_id_workspace_id_created_at_id"), table_name="notifications")
    op.drop_index("ix_notifications_unread", table_name="notifications", postgresql_where=sa.text("NOT read"))
    op.drop_index(op.f("ix_notifications_process_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_notification_rules_process_id"), table_name="notification_rules")
    op.drop_table("notification_rules")
    op.drop_index(op.f("ix_memberships_user_id"), table_name="memberships")
    op.drop_index(op.f("ix_memberships_role_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_import_jobs_workspace_id"), table_name="import_jobs")
    op.drop_table("import_jobs")
    op.drop_table("form_versions")
    op.drop_index(op.f("ix_widgets_workspace_id"), table_name="widgets")
    op.drop_table("widgets")
    op.drop_index(op.f("ix_security_events_workspace_id_sequence_number"), table_name="security_events")
    op.drop_table("security_events")
    op.drop_index(op.f("ix_roles_workspace_id"), table_name="roles")
    op.drop_table("roles")
    op.drop_table("processes")
    op.drop_index(op.f("ix_delegation_periods_delegate_id"), table_name="delegation_periods")
    op.drop_table("delegation_periods")
    op.drop_table("change_counters")
    op.drop_table("applied_changes")
    op.drop_index(op.f("ix_workspaces_owner_id"), table_name="workspaces")
    op.drop_table("workspaces")
    op.drop_table("password_reset_codes")
    op.drop_table("avatars")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_index(op.f("ix_pending_emails_next_attempt_at"), table_name="pending_emails")
    op.drop_table("pending_emails")
