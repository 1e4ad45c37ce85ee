"""Removes hidden fields from a serialized record, for ProcessRecordSchema."""

from collections.abc import Callable, Set
from typing import Any

import msgspec

from formlane.records.definitions import HistoryAction, SerializedRecord

JsonObject = dict[str, Any]


def strip_state(state: JsonObject, hidden_keys: Set[str]) -> JsonObject:
    for name in ("lockedFieldKeys", "changedAfterApprovalKeys"):
        state[name] = [key for key in state[name] if key not in hidden_keys]
    return state


def strip_values(values: JsonObject, hidden_keys: Set[str]) -> JsonObject:
    for key in hidden_keys:
        values.pop(key, None)
    return values


def strip_history(history: list[JsonObject], hidden_keys: Set[str]) -> list[JsonObject]:
    for entry in history:
        entry["valueChanges"] = [change for change in entry["valueChanges"] if change["key"] not in hidden_keys]
    return [entry for entry in history if entry["valueChanges"] or entry["action"] != HistoryAction.UPDATE]


def strip_json(text: str, hidden_keys: Set[str], strip_fields: Callable[[Any, Set[str]], Any]) -> str:
    """A field key has no character that JSON escapes, so a text that lacks every hidden key needs no decoding."""
    for key in hidden_keys:
        if f'"{key}"' in text:
            return msgspec.json.encode(strip_fields(msgspec.json.decode(text), hidden_keys)).decode()
    return text


def encode_visible_record(record: SerializedRecord, hidden_keys: Set[str]) -> msgspec.Raw:
    state = strip_json(record.state_json, hidden_keys, strip_state)
    values = strip_json(record.values_json, hidden_keys, strip_values)
    history = strip_json(record.history_json, hidden_keys, strip_history)
    # Appends two properties to the state's object.
    return msgspec.Raw(f'{state[:-1]},"values":{values},"history":{history}}}')
