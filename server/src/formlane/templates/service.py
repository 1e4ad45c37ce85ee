from collections.abc import Iterable, Mapping, Sequence
from dataclasses import asdict, dataclass, replace
from typing import Any
from uuid import UUID, uuid4

from formlane.access.members import reload_member
from formlane.access.rules import Member
from formlane.core.database import db
from formlane.core.languages import Language
from formlane.dashboard.definitions import WidgetDefinition, WidgetType
from formlane.dashboard.service import list_widgets, save_widget
from formlane.forms.service import create_form_version
from formlane.notifications.rules import create_initial_rules
from formlane.processes.models import Process
from formlane.processes.service import insert_process
from formlane.security.definitions import PermissionGrant
from formlane.security.models import Role
from formlane.security.permissions.service import save_permission
from formlane.security.roles import create_role, list_roles
from formlane.templates.catalog import get_role_names, load_template, load_templates
from formlane.templates.definitions import Template, TemplatePermission, TemplateStep
from formlane.workflows.definitions import Step
from formlane.workflows.models import Workflow

SUBMITTER_ROLE_KEY = "participant"


@dataclass(frozen=True)
class TemplateRole:
    name: str
    # None if the workspace has no such role yet.
    id: UUID | None


@dataclass(frozen=True)
class TemplateGallery:
    templates: list[Template]
    roles_by_key: dict[str, TemplateRole]


def resolve_role(role_key: str, workspace_roles: Sequence[Role], language: Language) -> TemplateRole:
    """Match a role by any translation of its name. The default submitter role also matches after it is renamed."""
    names = get_role_names(role_key, language)
    matches = [role for name in names for role in workspace_roles if role.name.casefold() == name.casefold()]
    if role_key == SUBMITTER_ROLE_KEY:
        matches += [role for role in workspace_roles if role.is_default_submitter]
    return TemplateRole(matches[0].name, matches[0].id) if matches else TemplateRole(names[0], None)


def resolve_roles(member: Member, templates: Iterable[Template], language: Language) -> dict[str, TemplateRole]:
    workspace_roles = list_roles(member.workspace_id)
    role_keys = [permission.role_key for template in templates for permission in template.permissions]
    return {role_key: resolve_role(role_key, workspace_roles, language) for role_key in role_keys}


def build_gallery(member: Member, language: Language) -> TemplateGallery:
    templates = load_templates(language)
    return TemplateGallery(templates, resolve_roles(member, templates, language))


def omit_role_key(permission: TemplatePermission) -> dict[str, Any]:
    return {name: value for name, value in asdict(permission).items() if name != "role_key"}


def build_step(step: TemplateStep, role_ids_by_key: Mapping[str, UUID]) -> Step:
    return Step(
        id=step.id,
        name=step.name,
        assignee_role_id=role_ids_by_key[step.role_key] if step.role_key else None,
        actions=step.actions,
        due_hours=step.due_hours,
        terminal=step.terminal,
        assignee_type=step.assignee_type,
        parallel_role_ids=[role_ids_by_key[role_key] for role_key in step.parallel_role_keys],
        prevent_self_approval=step.prevent_self_approval,
        escalation_role_id=role_ids_by_key[step.escalation_role_key] if step.escalation_role_key else None,
        action_options=step.action_options,
        step_fields=step.step_fields,
    )


def add_template_widgets(member: Member, template: Template, process_id: UUID) -> None:
    """A dashboard without a task list also gets one for all processes, below the template's counts."""
    definitions = [replace(definition, process_id=process_id) for definition in template.widgets]
    if all(widget.definition.type != WidgetType.MY_TASKS for widget in list_widgets(member.workspace_id)):
        index = sum(definition.type == WidgetType.COUNT for definition in definitions)
        definitions.insert(index, WidgetDefinition(WidgetType.MY_TASKS))
    for definition in definitions:
        save_widget(member, uuid4(), definition)


def create_process_from_template(member: Member, template_id: str, language: Language, add_widgets: bool) -> Process:
    template = load_template(template_id, language)
    role_ids_by_key = {
        role_key: role.id or create_role(member, role.name).id
        for role_key, role in resolve_roles(member, [template], language).items()
    }
    process = insert_process(member, uuid4(), template.name, template.icon, template.color)
    create_form_version(member, process, template.fields, template.title_field_key)
    steps = [build_step(step, role_ids_by_key) for step in template.steps]
    db.session.add(
        Workflow(
            process_id=process.id,
            start_step_id=steps[0].id,
            steps=steps,
            transitions=template.transitions,
            options=template.options,
        )
    )
    for permission in template.permissions:
        grant = PermissionGrant(role_ids_by_key[permission.role_key], **omit_role_key(permission))
        save_permission(member, process, grant)
    create_initial_rules(process, language, template.rules)
    if add_widgets:
        add_template_widgets(reload_member(member), template, process.id)
    return process
