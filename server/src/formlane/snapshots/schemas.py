from marshmallow import fields

from formlane.core.schemas import ResponseSchema
from formlane.forms.schemas import FormVersionSchema
from formlane.members.schemas import MemberProfileSchema
from formlane.processes.schemas import ProcessSchema
from formlane.security.schemas import ProcessAccessSchema, RoleSchema
from formlane.workflows.schemas import WorkflowVersionSchema
from formlane.workspaces.schemas import WorkspaceSchema


class DelegatorSchema(ResponseSchema):
    user_id = fields.UUID()
    role_id = fields.UUID()


class CurrentMemberSchema(ResponseSchema):
    user_id = fields.UUID()
    role_id = fields.UUID()
    is_owner = fields.Boolean()
    is_admin = fields.Boolean()
    access_version = fields.String()
    delegators = fields.List(
        fields.Nested(DelegatorSchema), metadata={"description": "Whose tasks the caller has now."}
    )


class WorkspaceSnapshotSchema(ResponseSchema):
    workspace = fields.Nested(WorkspaceSchema)
    current_member = fields.Nested(CurrentMemberSchema)
    roles = fields.List(fields.Nested(RoleSchema))
    members = fields.List(fields.Nested(MemberProfileSchema))
    processes = fields.List(fields.Nested(ProcessSchema))
    access_by_process_id = fields.Dict(keys=fields.UUID(), values=fields.Nested(ProcessAccessSchema))
    actor_role_ids_by_process_id = fields.Dict(keys=fields.UUID(), values=fields.List(fields.UUID()))
    form_versions = fields.List(fields.Nested(FormVersionSchema))
    workflow_versions = fields.List(fields.Nested(WorkflowVersionSchema))
