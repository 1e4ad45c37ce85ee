"""Loads the current form, the workflow draft and the published workflow of a process."""

from sqlalchemy import select

from formlane.core.database import db
from formlane.forms.definitions import FieldDef
from formlane.forms.models import FormVersion
from formlane.processes.models import Process
from formlane.workflows.models import Workflow, WorkflowVersion


def find_current_form_version(process: Process) -> FormVersion | None:
    version_id = process.current_form_version_id
    return db.session.get_one(FormVersion, version_id) if version_id else None


def get_draft(process: Process) -> Workflow:
    return db.session.scalars(select(Workflow).where(Workflow.process_id == process.id)).one()


def find_published_version(process: Process) -> WorkflowVersion | None:
    version_id = process.current_workflow_version_id
    return db.session.get_one(WorkflowVersion, version_id) if version_id else None


def get_current_fields(process: Process) -> list[FieldDef]:
    form_version = find_current_form_version(process)
    return form_version.fields if form_version else []
