from uuid import UUID

import pytest

from formlane.expressions.type_checking import validate_expression
from formlane.forms.definitions import FieldDef, FieldType

OPTIONS = ["Travel", "Meals"]
FIELDS = [
    *(FieldDef(field_type.lower(), "Label", field_type, options=OPTIONS) for field_type in FieldType),
    FieldDef("choices", "Label", FieldType.CHOICE, options=OPTIONS, multiple=True),
]


def list_issue_codes(text):
    return [issue.code for issue in validate_expression(text, FIELDS)]


@pytest.mark.parametrize("field", FIELDS, ids=lambda field: field.key)
def test_every_field_type_supports_emptiness_tests(field):
    assert list_issue_codes(f"{field.key} IS EMPTY OR {field.key} IS NOT EMPTY") == []


@pytest.mark.parametrize(
    "text",
    [
        'text = "a" OR text CONTAINS "b"',
        'qrvalue != "007"',
        "number >= -1.5",
        'date < "2028-02-29"',
        'choice = "TRAVEL"',
        'choices CONTAINS "meals"',
        "checkbox = false",
        f'user = "{UUID(int=1)}"',
    ],
)
def test_well_typed_comparison_has_no_issue(text):
    assert list_issue_codes(text) == []


@pytest.mark.parametrize(
    "text",
    [
        'text > "a"',
        'number CONTAINS "5"',
        'date CONTAINS "2027"',
        'choice CONTAINS "Travel"',
        'choices = "Travel"',
        "checkbox > false",
        'photo = "a"',
        'signature = "a"',
    ],
)
def test_unsupported_operator_is_reported(text):
    assert list_issue_codes(text) == ["operatorMismatch"]


@pytest.mark.parametrize(
    "text",
    [
        "text = 5",
        'text = ""',
        "qrvalue = 007",
        'number > "500"',
        "number = true",
        'date = "2027-02-29"',
        'date = "20270108"',
        "choice = 1",
        "checkbox = 1",
        'user = "Maya"',
    ],
)
def test_literal_of_another_type_is_reported(text):
    assert list_issue_codes(text) == ["typeMismatch"]


def test_unknown_option_is_named():
    (issue,) = validate_expression('choice = "Hotel"', FIELDS)

    assert (issue.code, issue.field_key, issue.option) == ("unknownOption", "choice", "Hotel")


def test_unknown_key_is_reported_once():
    assert list_issue_codes("cost > 1 AND cost < 5") == ["unknownKey"]
