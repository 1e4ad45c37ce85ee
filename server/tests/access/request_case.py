"""Describes a valid request, which the access tests send as different callers. See docs/managers/permissions.md."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from enum import IntEnum, auto
from importlib import import_module
from pathlib import Path

import pytest

from tests.access.openapi import OPERATION_BY_ID


class Level(IntEnum):
    """A caller's rights, in ascending order."""

    ANONYMOUS = auto()
    # Any signed-in user. The operation is about their account, not about a workspace.
    ACCOUNT = auto()
    # A member whose role has no permission on the process.
    MEMBER = auto()
    # A member whose role has every permission on the process except `admin`, and from whom a field is hidden.
    PARTICIPANT = auto()
    PROCESS_ADMIN = auto()
    WORKSPACE_ADMIN = auto()
    OWNER = auto()


def has_error_status(response):
    return response.status_code >= 400


@dataclass(frozen=True)
class RequestCase:
    """`path`, `query` and `body` are functions of the Scenario. Its own ids are the default parameters."""

    operation_id: str
    required_level: Level
    path: Callable | None = None
    query: Callable | None = None
    body: Callable | None = None
    # The parameter whose id comes from `scenario.referenced`, which one test points at another workspace.
    reference: str | None = None
    # For an operation that refuses with status 200, such as a batch or a filter.
    is_refused: Callable = has_error_status

    def __str__(self):
        return f"{self.operation_id}.{self.reference}" if self.reference else self.operation_id

    def build_request(self, scenario):
        """Return the arguments of `FlaskClient.open`."""
        operation = OPERATION_BY_ID[self.operation_id]
        path = self.path(scenario) if self.path else {}
        for name in re.findall(r"{(\w+)}", operation.path_template):
            if name not in path:
                path[name] = scenario.get_default_id(name)
        query = {"workspaceId": scenario.workspace.id} if "workspaceId" in operation.query_schema_by_name else {}
        request = {
            "method": operation.method,
            "path": operation.path_template.format_map(path),
            "query_string": query | (self.query(scenario) if self.query else {}),
            # Reads and closes a file response.
            "buffered": True,
        }
        if self.body:
            body = self.body(scenario)
            request["data" if isinstance(body, bytes) else "json"] = body
        return request


def load_cases():
    module_names = sorted(path.stem for path in (Path(__file__).parent / "cases").glob("*.py"))
    return [case for name in module_names for case in import_module(f"tests.access.cases.{name}").CASES]


def parametrize_cases(is_included):
    return pytest.mark.parametrize("case", [case for case in load_cases() if is_included(case)], ids=str)
