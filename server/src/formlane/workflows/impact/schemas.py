from marshmallow import fields, validate

from formlane.core.schemas import BaseSchema, NameField, ResponseSchema
from formlane.records.schemas import ProcessRecordSchema
from formlane.workflows.definitions import RecordStatus
from formlane.workflows.schemas import RecordActionField, TransitionSchema

MAX_SIMULATED_ACTION_COUNT = 200
MAX_MAPPED_STEP_COUNT = 1000


class SimulateWorkflowSchema(BaseSchema):
    values = fields.Dict(keys=fields.String(), values=fields.Raw(allow_none=True), required=True)
    actions = fields.List(
        RecordActionField(),
        required=True,
        validate=validate.Length(max=MAX_SIMULATED_ACTION_COUNT),
    )


class SimulatedActionSchema(ResponseSchema):
    """`isRefused` means that no transition matches. The conditions of `skippedTransitions` are false."""

    step_id = fields.String()
    action = RecordActionField()
    role_id = fields.UUID(allow_none=True)
    is_refused = fields.Boolean()
    transition = fields.Nested(TransitionSchema, attribute="selection.transition", allow_none=True)
    skipped_transitions = fields.List(fields.Nested(TransitionSchema), attribute="selection.skipped_transitions")


class SimulationSchema(ResponseSchema):
    actions = fields.List(fields.Nested(SimulatedActionSchema))
    current_step_id = fields.String(attribute="step.id")
    pending_role_ids = fields.List(fields.UUID())
    is_returned = fields.Boolean()
    available_actions = fields.List(RecordActionField())
    status = fields.Enum(RecordStatus, by_value=fields.String)


class PathDifferenceSchema(ResponseSchema):
    record = fields.Nested(ProcessRecordSchema)
    published_step_ids = fields.List(fields.String())
    draft_step_ids = fields.List(fields.String())


class ReplaySchema(ResponseSchema):
    record_count = fields.Integer()
    differences = fields.List(fields.Nested(PathDifferenceSchema))
    open_record_count = fields.Integer()


class OutdatedRecordGroupSchema(ResponseSchema):
    """The open records at one step of one older version. Those whose form lacks a condition's key are not movable."""

    workflow_version_id = fields.UUID()
    step_id = fields.String()
    record_count = fields.Integer()
    movable_count = fields.Integer()


class MoveRecordsSchema(BaseSchema):
    step_mapping = fields.Dict(
        keys=NameField(), values=NameField(), required=True, validate=validate.Length(max=MAX_MAPPED_STEP_COUNT)
    )


class MoveResultSchema(ResponseSchema):
    moved_count = fields.Integer()
    has_more = fields.Boolean()
