"""The results of workflow validation. The app translates `code` and `parameters`."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from formlane.expressions.type_checking import ExpressionIssue
from formlane.workflows.definitions import Action


class Severity(StrEnum):
    BLOCKING = "blocking"
    ADVISORY = "advisory"


class IssueCode(StrEnum):
    EMPTY_FORM = "emptyForm"
    TOO_MANY_STEPS = "tooManySteps"
    MISSING_START_STEP = "missingStartStep"
    TERMINAL_START_STEP = "terminalStartStep"
    DUPLICATE_STEP_ID = "duplicateStepId"
    ASSIGNED_TERMINAL_STEP = "assignedTerminalStep"
    MISSING_ASSIGNEE = "missingAssignee"
    MISSING_ACTIONS = "missingActions"
    MISSING_TRANSITION = "missingTransition"
    UNKNOWN_STEP = "unknownStep"
    DISALLOWED_ACTION = "disallowedAction"
    UNREACHABLE_STEP = "unreachableStep"
    NO_PATH_TO_TERMINAL_STEP = "noPathToTerminalStep"
    INVALID_CONDITION = "invalidCondition"
    UNAVAILABLE_LINK_TARGET = "unavailableLinkTarget"
    LINK_CYCLE = "linkCycle"
    INCOMPATIBLE_FIELD_COPY = "incompatibleFieldCopy"
    HIDDEN_FIELD_COPY = "hiddenFieldCopy"
    AUTOMATIC_STEP_CYCLE = "automaticStepCycle"
    AUTOMATIC_STEP_WITHOUT_DEFAULT = "automaticStepWithoutDefault"
    LINK_BEFORE_FIRST_TASK = "linkBeforeFirstTask"
    INVALID_ASSIGNEE_FIELD = "invalidAssigneeField"
    INVALID_STEP_FIELD = "invalidStepField"
    EXCLUDED_ASSIGNEE = "excludedAssignee"
    PARALLEL_USER_ASSIGNEE = "parallelUserAssignee"
    AMBIGUOUS_PARALLEL_ACTION = "ambiguousParallelAction"
    ESCALATION_WITHOUT_DUE_HOURS = "escalationWithoutDueHours"
    HIDDEN_ASSIGNEE_FIELD = "hiddenAssigneeField"
    HIDDEN_STEP_FIELD = "hiddenStepField"
    MISSING_DEFAULT_TRANSITION = "missingDefaultTransition"
    SHADOWED_TRANSITION = "shadowedTransition"
    OPTIONAL_FIELD = "optionalField"
    ROLE_WITHOUT_MEMBERS = "roleWithoutMembers"
    UNREADABLE_LOOKUP_TABLE = "unreadableLookupTable"


ADVISORY_CODES = {
    IssueCode.HIDDEN_ASSIGNEE_FIELD,
    IssueCode.HIDDEN_STEP_FIELD,
    IssueCode.MISSING_DEFAULT_TRANSITION,
    IssueCode.SHADOWED_TRANSITION,
    IssueCode.OPTIONAL_FIELD,
    IssueCode.ROLE_WITHOUT_MEMBERS,
    IssueCode.UNREADABLE_LOOKUP_TABLE,
}


class IssueParameters(TypedDict, total=False):
    action: Action
    field_key: str
    limit: int
    role_id: UUID
    expression_issue: ExpressionIssue


@dataclass(frozen=True)
class ValidationIssue:
    code: IssueCode
    # None for an issue of the whole workflow.
    step_id: str | None = None
    # An index into the workflow's `transitions`.
    transition_index: int | None = None
    parameters: IssueParameters = field(default_factory=IssueParameters)

    @property
    def severity(self) -> Severity:
        return Severity.ADVISORY if self.code in ADVISORY_CODES else Severity.BLOCKING


def get_blocking_issues(issues: Iterable[ValidationIssue]) -> list[ValidationIssue]:
    return [issue for issue in issues if issue.severity == Severity.BLOCKING]
