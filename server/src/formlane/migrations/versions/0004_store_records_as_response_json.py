"""Store each record's state and history in the JSON form of the API."""

from alembic import op

revision = "0004"
down_revision = "0003"

STATE_JSON = """
    json_build_object(
      'id', id, 'workspaceId', workspace_id, 'processId', process_id, 'formVersionId', form_version_id,
      'workflowVersionId', workflow_version_id, 'recordNumber', record_number, 'submitterId', submitter_id,
      'sourceRecordId', source_record_id, 'status', status, 'currentStepId', current_step_id,
      'stepEntryNumber', step_entry_number, 'stepEnteredAt', step_entered_at, 'dueAt', due_at,
      'assigneeRoleId', assignee_role_id, 'assigneeIds', assignee_ids, 'allAssigneeIds', all_assignee_ids,
      'pendingRoleIds', pending_role_ids, 'preventSelfApproval', prevent_self_approval, 'isReturned', is_returned,
      'hasApproval', has_approval, 'lockedFieldKeys', locked_field_keys,
      'changedAfterApprovalKeys', changed_after_approval_keys, 'revision', revision, 'createdAt', created_at,
      'updatedAt', updated_at, 'deleted', deleted
    )
"""
CREATE_HISTORY_FUNCTION = """
    CREATE FUNCTION pg_temp.convert_history(history json) RETURNS json LANGUAGE sql AS $$
      SELECT to_json(ARRAY(
        SELECT json_build_object(
          'id', entry -> 'id', 'recordId', entry -> 'record_id', 'revision', entry -> 'revision',
          'userId', entry -> 'user_id', 'action', entry -> 'action', 'at', entry -> 'at',
          'changeId', entry -> 'change_id', 'fromStepId', entry -> 'from_step_id', 'toStepId', entry -> 'to_step_id',
          'fromStepEnteredAt', entry -> 'from_step_entered_at', 'onBehalfOfId', entry -> 'on_behalf_of_id',
          'assigneeId', entry -> 'assignee_id', 'automaticStepIds', coalesce(entry -> 'automatic_step_ids', '[]'),
          'comment', entry -> 'comment',
          'valueChanges', ARRAY(
            SELECT json_build_object(
              'key', item -> 'key', 'oldValue', item -> 'old_value', 'newValue', item -> 'new_value'
            )
            FROM jsonb_array_elements(entry -> 'value_changes') AS item
          )
        )
        FROM jsonb_array_elements(history::jsonb) AS entry
      ))
    $$
"""


def upgrade() -> None:
    # By default, PostgreSQL compresses a row of more than 2 kB, which is most records.
    op.execute("ALTER TABLE records SET (toast_tuple_target = 4080), ADD COLUMN state_json text")
    op.execute(CREATE_HISTORY_FUNCTION)
    # Unlike an UPDATE, this rewrites the table once and leaves no dead rows.
    op.execute(f"""
        ALTER TABLE records
          ALTER history TYPE json USING pg_temp.convert_history(history),
          ALTER state_json TYPE text USING {STATE_JSON},
          ALTER state_json SET NOT NULL
    """)
    op.execute("DROP FUNCTION pg_temp.convert_history")


def downgrade() -> None:
    raise NotImplementedError("Revision 0004 has no downgrade. Restore the backup from before the upgrade.")
