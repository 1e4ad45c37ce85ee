from collections import Counter

import pytest

from formlane.forms.definitions import FieldType
from formlane.imports.cells.dates import parse_date
from formlane.imports.cells.notations import NOTATION_PAIR_BY_FIELD_TYPE, detect_notation
from formlane.imports.cells.numbers import parse_number
from formlane.imports.cells.suggestions import suggest_field, suggest_field_key
from formlane.imports.definitions import Ambiguity, Notation


def suggest_field_for(cells):
    return suggest_field("Value", Counter(cells), used_keys=set(), field_type=None)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("-45,949.83", -45949.83),
        ("(£12.00)", -12),
        ("12.50-", -12.5),
        ("−3", -3),
        ("CHF 1'234.50", 1234.5),
        ("1.5E+03", 1500),
        (".5", 0.5),
        ("１２", 12),
        ("6 kg", 6),
        ("12,50", None),
        ("1,23,4", None),
        ("1.2.3", None),
        ("about 12", None),
        ("1e999", None),
        ("#DIV/0!", None),
    ],
)
def test_number_is_parsed_with_a_decimal_point(text, expected):
    assert parse_number(text, Notation.DECIMAL_POINT) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("15.03.2025", "2025-03-15"),
        ("15//03/2025", "2025-03-15"),
        ("2025/3/15", "2025-03-15"),
        ("15-Mar-25", "2025-03-15"),
        ("Sat, 15 Mar 2025", "2025-03-15"),
        ("15. März 2025", "2025-03-15"),
        ("15 de marzo de 2025", "2025-03-15"),
        ("Mar 5, 2025 4:30 PM", "2025-03-05"),
        ("03/15/2025", None),
        ("31/02/2025", None),
        ("March 2025", None),
        ("12 Market Street 2025", None),
        ("45731", None),
    ],
)
def test_date_is_parsed_with_the_day_first(text, expected):
    assert parse_date(text, Notation.DAY_FIRST) == expected


@pytest.mark.parametrize(
    ("field_type", "cells", "expected"),
    [
        (FieldType.DATE, ["01/02/2027", "13/02/2027"], Notation.DAY_FIRST),
        (FieldType.DATE, ["01/02/2027", "02/13/2027"], Notation.MONTH_FIRST),
        (FieldType.NUMBER, ["1.234", "0.125"], Notation.DECIMAL_POINT),
        (FieldType.NUMBER, ["1.234", "12,5"], Notation.DECIMAL_COMMA),
    ],
)
def test_one_unambiguous_cell_decides_the_notation(field_type, cells, expected):
    assert detect_notation(NOTATION_PAIR_BY_FIELD_TYPE[field_type], cells) == expected


@pytest.mark.parametrize(
    ("field_type", "cells"),
    [
        (FieldType.DATE, ["01/02/2027", "03/04/2027"]),
        (FieldType.DATE, ["13/02/2027", "02/13/2027"]),
        (FieldType.NUMBER, ["1.234", "56"]),
    ],
)
def test_column_without_consistent_evidence_is_ambiguous(field_type, cells):
    assert isinstance(detect_notation(NOTATION_PAIR_BY_FIELD_TYPE[field_type], cells), Ambiguity)


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        (["12", "7", "n/a"], FieldType.NUMBER),
        (["12", "#DIV/0!", "#N/A", "#¡VALOR!"], FieldType.NUMBER),
        (["1.50", "2.50", "3.50", "4.50", "5.50", "tbc"], FieldType.NUMBER),
        (["35910", "36465", "36827", "36829", "67160", "DD"], FieldType.TEXT),
        (["007", "120"], FieldType.TEXT),
        (["1", "2", "12a"], FieldType.TEXT),
        (["+4917012345678"], FieldType.TEXT),
        (["12345678901234567890"], FieldType.TEXT),
        (["2025-01-15", "-"], FieldType.DATE),
        (["Yes", "no", "x"], FieldType.CHECKBOX),
        (["Foam", "Powder"] * 5, FieldType.CHOICE),
        (["Foam", "Powder"], FieldType.TEXT),
        ([], FieldType.TEXT),
    ],
)
def test_field_type_is_suggested_from_the_cells(cells, expected):
    assert suggest_field_for(cells).type == expected


def test_currency_sign_becomes_the_currency_of_the_field():
    assert suggest_field_for(["£5.00", "£7.20"]).currency == "GBP"


def test_unit_beside_each_number_becomes_the_unit_of_the_field():
    assert suggest_field_for(["6 kg", "9kg"]).unit == "kg"


def test_spellings_that_differ_in_case_become_one_option():
    assert suggest_field_for(["Foam"] * 9 + ["foam"] + ["Powder"] * 5).options == ["Foam", "Powder"]


@pytest.mark.parametrize(
    ("label", "expected"), [("Größe (m²)", "grosse_m2"), ("2025", "column_2025"), ("名前", "column"), ("Tag", "tag_2")]
)
def test_field_key_is_valid_and_unused(label, expected):
    assert suggest_field_key(label, used_keys={"tag"}) == expected
