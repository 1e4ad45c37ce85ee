"""Fills a rule's template. `{amount}` is a field; a built-in placeholder has a dot, which no field key has."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from formlane.forms.definitions import FieldDef, FieldValues
from formlane.forms.field_types import HANDLERS_BY_TYPE, format_value
from formlane.forms.format_context import FormatContext
from formlane.forms.titles import find_title, list_title_keys
from formlane.records.definitions import HistoryAction

PLACEHOLDER_PATTERN = re.compile(r"\{([a-z0-9_.]+)\}")
TITLE_PLACEHOLDER = "record.title"
MAX_VALUE_LENGTH = 300

ACTION_VERBS_BY_LANGUAGE = {
    "en": {
        HistoryAction.APPROVE: "approved",
        HistoryAction.REJECT: "rejected",
        HistoryAction.COMPLETE: "completed",
        HistoryAction.RETURN_TO_SUBMITTER: "sent back",
        HistoryAction.WITHDRAW: "withdrew",
    },
    "de": {
        HistoryAction.APPROVE: "genehmigt",
        HistoryAction.REJECT: "abgelehnt",
        HistoryAction.COMPLETE: "abgeschlossen",
        HistoryAction.RETURN_TO_SUBMITTER: "zurückgeschickt",
        HistoryAction.WITHDRAW: "zurückgezogen",
    },
    "es": {
        HistoryAction.APPROVE: "aprobó",
        HistoryAction.REJECT: "rechazó",
        HistoryAction.COMPLETE: "completó",
        HistoryAction.RETURN_TO_SUBMITTER: "devolvió",
        HistoryAction.WITHDRAW: "retiró",
    },
}


@dataclass(frozen=True)
class TemplateContext:
    # Without the fields that are hidden from the reader.
    visible_fields: Sequence[FieldDef]
    title_field_key: str | None
    values: FieldValues
    record_number: str
    process_name: str
    step_name: str
    submitter_id: UUID
    actor_id: UUID | None
    action: HistoryAction | None
    template_language: str
    format_context: FormatContext


def select_template_values(
    template: str, fields: Sequence[FieldDef], title_field_key: str | None, values: FieldValues
) -> FieldValues:
    """Return the values that `template` can show to any reader."""
    keys = set(PLACEHOLDER_PATTERN.findall(template))
    if TITLE_PLACEHOLDER in keys:
        keys.update(list_title_keys(fields, title_field_key))
    # The extra character tells `truncate_text` that the text continues.
    return {
        field.key: HANDLERS_BY_TYPE[field.type].truncate_value(values[field.key], MAX_VALUE_LENGTH + 1)
        for field in fields
        if field.key in keys and field.key in values
    }


def truncate_text(text: str) -> str:
    return f"{text[:MAX_VALUE_LENGTH]}…" if len(text) > MAX_VALUE_LENGTH else text


def render_template(template: str, context: TemplateContext) -> str:
    """An unknown, blank or hidden placeholder renders as empty."""
    names = context.format_context.names_by_id
    text_by_key = {
        field.key: format_value(field, context.values.get(field.key), context.format_context)
        for field in context.visible_fields
    }
    title = find_title(context.visible_fields, context.title_field_key, context.values, context.format_context)
    text_by_placeholder = text_by_key | {
        TITLE_PLACEHOLDER: title or context.process_name,
        "record.number": context.record_number,
        "record.process": context.process_name,
        "record.step": context.step_name,
        "record.submitter": names.get(str(context.submitter_id), ""),
        "event.person": names.get(str(context.actor_id), ""),
        "event.action": ACTION_VERBS_BY_LANGUAGE[context.template_language][context.action] if context.action else "",
    }
    return PLACEHOLDER_PATTERN.sub(lambda match: truncate_text(text_by_placeholder.get(match[1], "")), template)
