"""Removes hidden fields from a serialized record, for ProcessRecordSchema."""

from collections.abc import Set

import msgspec

from formlane.records.definitions import HistoryAction, SerializedRecord


def encode_json(value: object) -> str:
    return msgspec.json.encode(value).decode()


def strip_state(state_json: str, hidden_keys: Set[str]) -> str:
    # JSON escapes the quotes inside a string, so no user's text can imitate these properties.
    if '"lockedFieldKeys":[]' in state_json and '"changedAfterApprovalKeys":[]' in state_json:
        return state_json
    state = msgspec.json.decode(state_json)
    for name in ("lockedFieldKeys", "changedAfterApprovalKeys"):
        state[name] = [key for key in state[name] if key not in hidden_keys]
    return encode_json(state)


def strip_values(values_json: str, hidden_keys: Set[str]) -> str:
    values = msgspec.json.decode(values_json)
    for key in hidden_keys:
        values.pop(key, None)
    return encode_json(values)


def strip_history(history_json: str, hidden_keys: Set[str]) -> str:
    # Only a value change has this property.
    if '"key"' not in history_json:
        return history_json
    history = msgspec.json.decode(history_json)
    for entry in history:
        entry["valueChanges"] = [change for change in entry["valueChanges"] if change["key"] not in hidden_keys]
    return encode_json([entry for entry in history if entry["valueChanges"] or entry["action"] != HistoryAction.UPDATE])


def encode_visible_record(record: SerializedRecord, hidden_keys: Set[str]) -> msgspec.Raw:
    state, values, history = record.state_json, record.values_json, record.history_json
    if hidden_keys:
        state = strip_state(state, hidden_keys)
        values = strip_values(values, hidden_keys)
        history = strip_history(history, hidden_keys)
    # Appends two properties to the state's object.
    return msgspec.Raw(f'{state[:-1]},"values":{values},"history":{history}}}')
