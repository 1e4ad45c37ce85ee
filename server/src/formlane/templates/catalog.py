"""Loads the template files. A table with one key for each language is a translated value."""

import tomllib
from functools import cache
from pathlib import Path
from typing import Any

import msgspec

from formlane.core.languages import Language
from formlane.templates.definitions import Template

DATA_DIRECTORY = Path(__file__).parent / "data"
TEMPLATE_PATHS_BY_ID = {path.stem: path for path in sorted((DATA_DIRECTORY / "processes").glob("*.toml"))}


@cache
def read_document(path: Path) -> dict[str, Any]:
    return tomllib.loads(path.read_text(encoding="utf-8"))


def resolve_translations(value: Any, language: Language) -> Any:
    if isinstance(value, list):
        return [resolve_translations(item, language) for item in value]
    if not isinstance(value, dict):
        return value
    if value.keys() == set(Language):
        return value[language]
    return {key: resolve_translations(item, language) for key, item in value.items()}


def load_template(template_id: str, language: Language) -> Template:
    document = resolve_translations(read_document(TEMPLATE_PATHS_BY_ID[template_id]), language)
    # In a condition, `{priority[2]}` is the translated option with index 2 of the field `priority`.
    options_by_key = {field["key"]: field.get("options") for field in document["fields"]}
    for transition in document["transitions"]:
        if "condition" in transition:
            transition["condition"] = transition["condition"].format_map(options_by_key)
    for field in document["fields"]:
        if "visibility_condition" in field:
            field["visibility_condition"] = field["visibility_condition"].format_map(options_by_key)
    return msgspec.convert({"id": template_id, **document}, Template)


def load_templates(language: Language) -> list[Template]:
    templates = [load_template(template_id, language) for template_id in TEMPLATE_PATHS_BY_ID]
    return sorted(templates, key=lambda template: template.order)


def get_role_names(role_key: str, language: Language) -> list[str]:
    """Get the role's name in `language`, followed by its other translations."""
    names_by_language = read_document(DATA_DIRECTORY / "roles.toml")[role_key]
    return list(dict.fromkeys([names_by_language[language], *names_by_language.values()]))
