"""The processes, forms and workflows of a Configuration, as plain data."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from formlane.forms.definitions import FieldDef
from formlane.processes.models import ProcessStatus
from formlane.workflows.definitions import Step, Transition, WorkflowOptions


@dataclass(frozen=True)
class ProcessData:
    id: UUID
    workspace_id: UUID
    status: ProcessStatus
    is_lookup_table: bool
    current_form_version_id: UUID
    current_workflow_version_id: UUID
    record_number_prefix: str
    archived_at: datetime | None


@dataclass(frozen=True)
class FormVersionData:
    id: UUID
    process_id: UUID
    fields: list[FieldDef]
    replaced_at: datetime | None


@dataclass(frozen=True)
class WorkflowVersionData:
    id: UUID
    start_step_id: str
    steps: list[Step]
    transitions: list[Transition]
    options: WorkflowOptions
