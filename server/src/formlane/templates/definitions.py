"""The shape of a template file, after its texts have been resolved to one language."""

from dataclasses import dataclass, field

from formlane.access.rules import Scope
from formlane.dashboard.definitions import WidgetDefinition
from formlane.forms.definitions import FieldDef
from formlane.notifications.definitions import RuleDefinition
from formlane.processes.models import ProcessColor
from formlane.workflows.definitions import Action, ActionOptions, AssigneeType, StepField, Transition, WorkflowOptions


@dataclass(frozen=True)
class TemplateStep:
    id: str
    name: str
    role_key: str | None = None
    actions: list[Action] = field(default_factory=list)
    due_hours: int | None = None
    terminal: bool = False
    assignee_type: AssigneeType = AssigneeType.ROLE
    parallel_role_keys: list[str] = field(default_factory=list)
    escalation_role_key: str | None = None
    prevent_self_approval: bool = False
    action_options: list[ActionOptions] = field(default_factory=list)
    step_fields: list[StepField] = field(default_factory=list)


@dataclass(frozen=True)
class TemplatePermission:
    role_key: str
    create: bool = False
    read: Scope = Scope.NONE
    edit: Scope = Scope.NONE
    act: bool = False
    admin: bool = False
    hidden_field_keys: list[str] = field(default_factory=list)


@dataclass(frozen=True)
class Template:
    id: str
    order: int
    name: str
    description: str
    icon: str
    color: ProcessColor
    title_field_key: str
    fields: list[FieldDef]
    # The first step is the start step.
    steps: list[TemplateStep]
    transitions: list[Transition]
    # Every role that a step is assigned to has a permission.
    permissions: list[TemplatePermission]
    # In addition to the rules that every new process has.
    rules: list[RuleDefinition]
    widgets: list[WidgetDefinition]
    options: WorkflowOptions = field(default_factory=WorkflowOptions)
