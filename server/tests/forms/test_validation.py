from dataclasses import replace
from uuid import uuid4

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from formlane.core.languages import DEFAULT_LOCALE
from formlane.forms.definitions import FieldDef, FieldType
from formlane.forms.field_types import format_value
from formlane.forms.format_context import FormatContext
from formlane.forms.issues import ValueIssue, ValueIssueCode
from formlane.forms.schemas import FieldDefSchema
from formlane.forms.validation import validate_definitions, validate_value, validate_values
from tests.support.vectors import load_vectors

VECTORS = load_vectors("values")
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats(allow_nan=False, allow_infinity=False) | st.text(),
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=4,
)
FIELD = FieldDef("answer", "Answer", FieldType.TEXT)


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_value_vector(vector):
    field = FieldDefSchema().load({"key": "answer", "label": "Answer", **vector["field"]})

    issue = validate_value(field, vector["value"])

    assert issue == (vector["expected"] and ValueIssue("answer", **vector["expected"]))


@seed(1)
@settings(max_examples=300, deadline=None)
@given(st.sampled_from(FieldType), st.booleans(), JSON_VALUES)
def test_any_json_value_is_either_refused_or_formattable(field_type, multiple, value):
    field = replace(FIELD, type=field_type, multiple=multiple, options=["0"])

    assert validate_value(field, value) or isinstance(format_value(field, value, FormatContext(DEFAULT_LOCALE)), str)


def test_value_without_a_field_is_refused():
    assert validate_values([FIELD], {"salary": 1}) == [ValueIssue("salary", ValueIssueCode.UNKNOWN_FIELD)]


def test_text_is_limited_to_10000_characters():
    assert validate_value(FIELD, "a" * 10_001) == ValueIssue("answer", ValueIssueCode.TOO_LONG, 10_000)


def test_photo_field_is_limited_to_20_photos():
    issue = validate_value(replace(FIELD, type=FieldType.PHOTO), [str(uuid4()) for _ in range(21)])

    assert issue == ValueIssue("answer", ValueIssueCode.TOO_MANY_PHOTOS, 20)


def test_duplicate_key_is_refused():
    assert [issue.attribute for issue in validate_definitions([FIELD, FIELD])] == ["key"]


@pytest.mark.parametrize(
    ("attributes", "expected_attribute"),
    [
        ({"type": FieldType.NUMBER, "min": 2, "max": 1}, "max"),
        ({"min": 1.5}, "min"),
        ({"max": 10_001}, "max"),
        ({"type": FieldType.CHOICE}, "options"),
        ({"type": FieldType.CHOICE, "options": ["Good", "good"]}, "options"),
        ({"type": FieldType.CHOICE, "options": ["Good"], "default_value": "Worn"}, "defaultValue"),
        ({"type": FieldType.NUMBER, "default_value": "today"}, "defaultValue"),
        ({"type": FieldType.SIGNATURE, "default_value": str(uuid4())}, "defaultValue"),
    ],
)
def test_invalid_definition_names_the_attribute(attributes, expected_attribute):
    assert [issue.attribute for issue in validate_definitions([replace(FIELD, **attributes)])] == [expected_attribute]


@pytest.mark.parametrize(("field_type", "default_value"), [(FieldType.DATE, "today"), (FieldType.USER, "me")])
def test_dynamic_default_is_accepted(field_type, default_value):
    assert validate_definitions([replace(FIELD, type=field_type, default_value=default_value)]) == []
