"""Checks a new form against what its process has already published."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, and_, func, or_, select

from formlane.core.database import db
from formlane.core.errors import ErrorCode, ValidationError
from formlane.forms.definitions import FieldDef, FieldType
from formlane.forms.models import FormVersion
from formlane.processes.models import Process, ProcessStatus
from formlane.processes.versions import find_published_version
from formlane.workflows.definitions import get_step
from formlane.workflows.models import WorkflowVersion
from formlane.workflows.validation.conditions import validate_conditions
from formlane.workflows.validation.steps import validate_field_references


def build_published_predicate(process: Process) -> ColumnElement[bool]:
    """Match the current form version, and each earlier one that can have records."""
    if process.status == ProcessStatus.DRAFT:
        return FormVersion.id == process.current_form_version_id
    first_published_at = select(func.min(WorkflowVersion.published_at)).where(WorkflowVersion.process_id == process.id)
    published_at = func.coalesce(first_published_at.scalar_subquery(), process.created_at)
    return and_(
        FormVersion.process_id == process.id,
        or_(FormVersion.replaced_at.is_(None), FormVersion.replaced_at >= published_at),
    )


def get_published_types(process: Process) -> dict[str, FieldType]:
    """Get the type of each key in a form version that was current at, or after, the first Publish."""
    if process.current_workflow_version_id is None:
        return {}
    statement = select(FormVersion.fields).where(build_published_predicate(process))
    return {field.key: field.type for fields in db.session.scalars(statement) for field in fields}


def check_published_types(process: Process, fields: Sequence[FieldDef]) -> None:
    published_types = get_published_types(process)
    for field in fields:
        if published_types.get(field.key, field.type) != field.type:
            raise ValidationError(
                f"key={field.key} was published with type={published_types[field.key]}, not type={field.type}",
                ErrorCode.FIELD_TYPE_CHANGED,
                {"fieldKey": field.key},
            )


def check_workflow_dependencies(process: Process, fields: Sequence[FieldDef]) -> None:
    """Refuse `fields` if a condition, a step or a link rule of the published workflow would be invalid with them."""
    workflow = find_published_version(process)
    if workflow is None:
        return
    issues = validate_conditions(workflow, fields)
    dependencies = dict.fromkeys(
        (step.name, issue.parameters["expression_issue"])
        for step in workflow.steps
        for issue in issues
        if issue.step_id == step.id
    )
    details = [
        {"stepName": step_name, "fieldKey": issue.field_key, "option": issue.option}
        for step_name, issue in dependencies
    ]
    details += [
        {"stepName": step.name, "fieldKey": issue.parameters["field_key"], "option": None}
        for step in workflow.steps
        for issue in validate_field_references(step, fields)
    ]
    field_keys = {field.key for field in fields}
    details += [
        {"stepName": get_step(workflow, transition.from_step_id).name, "fieldKey": key, "option": None}
        for transition in workflow.transitions
        for key in transition.copied_keys
        if key not in field_keys
    ]
    if details:
        raise ValidationError(
            f"The published workflow depends on fields or options that the form lacks: {details}",
            ErrorCode.FIELD_USED_BY_WORKFLOW,
            {"dependencies": details},
        )
