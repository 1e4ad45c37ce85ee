from hypothesis import given, settings, strategies

from formlane.forms.definitions import FieldDef, FieldType
from formlane.records.writes.merging import ValueMerge, apply_value_changes, merge_values

FIELDS = [FieldDef(key, key, FieldType.NUMBER) for key in "abc"]
VALUES = strategies.dictionaries(strategies.sampled_from("abc"), strategies.integers(0, 2))
SEEDED = settings(derandomize=True, deadline=None)


@SEEDED
@given(base=VALUES, local=VALUES)
def test_edit_of_unchanged_values_applies_completely(base, local):
    merge = merge_values(FIELDS, base, local, remote=base)

    assert apply_value_changes(base, merge.changes) == base | local


@SEEDED
@given(base=VALUES, local=VALUES, remote=VALUES)
def test_field_conflicts_exactly_when_its_three_values_differ(base, local, remote):
    expected_keys = {key for key in local if len({base.get(key), local[key], remote.get(key)}) == 3}

    assert set(merge_values(FIELDS, base, local, remote).conflicting_keys) == expected_keys


@SEEDED
@given(base=VALUES, local=VALUES, remote=VALUES)
def test_merging_an_edit_again_changes_nothing(base, local, remote):
    merged_values = apply_value_changes(remote, merge_values(FIELDS, base, local, remote).changes)

    assert merge_values(FIELDS, base, local, merged_values).changes == []


def test_all_blank_values_are_equal():
    fields = [FieldDef("title", "Title", FieldType.TEXT)]

    assert merge_values(fields, {"title": "Taxi"}, {"title": " "}, remote={}) == ValueMerge([], [])
