"""The operations of server/openapi.json."""

import json
from dataclasses import dataclass
from pathlib import Path

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())


@dataclass(frozen=True)
class Operation:
    method: str
    path_template: str
    definition: dict

    @property
    def is_anonymous(self):
        return self.definition.get("security") == []

    @property
    def query_schema_by_name(self):
        return {parameter["name"]: parameter["schema"] for parameter in self.definition.get("parameters", [])}

    @property
    def accepts_ids(self):
        """Whether the query or the body has an id other than `workspaceId`."""
        return contains_id([self.query_schema_by_name, self.definition.get("requestBody")])


def contains_id(node, visited_references=frozenset()):
    if isinstance(node, list):
        return any(contains_id(item, visited_references) for item in node)
    if not isinstance(node, dict):
        return False
    if reference := node.get("$ref"):
        schema = DOCUMENT["components"]["schemas"][reference.rpartition("/")[2]]
        return reference not in visited_references and contains_id(schema, visited_references | {reference})
    children = [child for key, child in node.items() if key != "workspaceId"]
    return node.get("format") == "uuid" or contains_id(children, visited_references)


OPERATION_BY_ID = {
    definition["operationId"]: Operation(method.upper(), path_template, definition)
    for path_template, path_item in DOCUMENT["paths"].items()
    for method, definition in path_item.items()
    if method != "parameters"
}
