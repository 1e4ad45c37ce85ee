import pytest

from tests.support.scenarios.claim_form import (
    CLAIM_FIELDS,
    COLUMNS,
    build_calculated_field,
    build_check,
    build_field,
    put_form,
)


def test_saved_form_has_the_syntax_tree_of_a_condition(owner, process):
    fields = put_form(owner, process, CLAIM_FIELDS).json["fields"]

    assert fields[3]["visibilityExpression"] == {"fieldKey": "by_car", "operator": "equal", "value": True}


def test_form_can_be_saved_as_it_was_received(owner, process):
    fields = put_form(owner, process, CLAIM_FIELDS).json["fields"]

    assert put_form(owner, process, fields, base_version=2).json["fields"] == fields


@pytest.mark.parametrize(
    ("field", "expected_path"),
    [
        (build_field("extra", visibilityCondition="by_car ="), "visibilityCondition"),
        (build_field("extra", visibilityCondition="missing > 1"), "visibilityCondition"),
        (build_field("extra", visibilityCondition="extra > 1"), "visibilityCondition"),
        (build_calculated_field("extra", "add", "extra", 1), "calculation"),
        (build_calculated_field("extra", "add", "mileage"), "calculation"),
        (build_calculated_field("extra", "add", "mileage", "by_car"), "calculation"),
        (build_calculated_field("extra", "add", "mileage", True), "calculation.operands.1"),
        (build_calculated_field("extra", "daysBetween", "first_day", 3), "calculation"),
        (build_calculated_field("extra", "sum"), "calculation"),
        (build_calculated_field("extra", "sum", "items", column_key="name"), "calculation"),
        (build_calculated_field("extra", "add", 1, 2) | {"type": "text"}, "calculation"),
        (build_field("extra", checks=[build_check("less", "first_day")]), "checks"),
        (build_field("extra", "table"), "columns"),
        (build_field("extra", "text", columns=COLUMNS), "columns"),
        (build_field("extra", "table", columns=[build_field("person", "user")]), "columns.0.type"),
        (build_field("extra", "table", columns=[build_field("cost")] * 2), "columns.1.key"),
    ],
)
def test_invalid_rule_is_refused_with_its_path(owner, process, field, expected_path):
    response = put_form(owner, process, [field, *CLAIM_FIELDS])

    assert list(response.json["details"]["fields"]) == [f"fields.0.{expected_path}"]


def test_cycle_through_a_condition_and_a_calculation_is_refused(owner, process):
    fields = [build_field("tip", visibilityCondition="amount > 10"), build_calculated_field("amount", "add", "tip", 1)]

    response = put_form(owner, process, fields)

    assert response.json["details"]["fields"] == {
        "fields.0.visibilityCondition": ["Must not depend on itself: tip -> amount -> tip."]
    }
