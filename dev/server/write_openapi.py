"""Writes server/openapi.json from the Marshmallow schemas."""

import json
import re
from typing import Any

from dev.server.app import create_dev_app
from dev.server.settings import ROOT_DIRECTORY
from formlane.core.schemas import convert_to_camel_case


def rename_path_parameters(paths: dict[str, Any]) -> dict[str, Any]:
    """Flask names path parameters after the view's snake_case arguments; the rest of the API is camelCase."""
    renamed_paths = {}
    for path, path_item in paths.items():
        for parameter in path_item.get("parameters", []):
            parameter["name"] = convert_to_camel_case(parameter["name"])
        renamed_paths[re.sub(r"\{\w+\}", lambda match: convert_to_camel_case(match[0]), path)] = path_item
    return renamed_paths


def main() -> None:
    document = create_dev_app().extensions["openapi"].to_dict()
    document["paths"] = rename_path_parameters(document["paths"])
    (ROOT_DIRECTORY / "server" / "openapi.json").write_text(json.dumps(document, indent=2) + "\n")


if __name__ == "__main__":
    main()
