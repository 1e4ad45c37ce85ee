import pytest

from formlane.forms.definitions import Calculation, CalculationOperator, FieldDef, FieldType
from formlane.forms.rules.calculation import calculate_value
from formlane.forms.rules.evaluation import evaluate_form
from formlane.forms.rules.redaction import redact_form
from formlane.forms.schemas import FieldDefSchema
from formlane.forms.validation import validate_values
from tests.support.vectors import load_vectors

VECTORS = load_vectors("form-rules")


def load_form(name):
    return [FieldDefSchema().load({"label": "Answer", **field}) for field in VECTORS["forms"][name]]


@pytest.mark.parametrize("vector", VECTORS["calculations"], ids=lambda vector: vector["name"])
def test_calculation_vector(vector):
    values = {str(index): value for index, value in enumerate(vector["inputs"])}
    field = FieldDef("result", "Result", FieldType.NUMBER, decimal_count=vector.get("decimalCount"))
    calculation = Calculation(CalculationOperator(vector["operator"]), list(values))

    assert calculate_value(field, calculation, values) == vector["expected"]


@pytest.mark.parametrize("vector", VECTORS["evaluations"], ids=lambda vector: vector["name"])
def test_evaluation_vector(vector):
    assert evaluate_form(load_form(vector["form"]), vector["values"]).values == vector["expected"]


@pytest.mark.parametrize("vector", VECTORS["validations"], ids=lambda vector: vector["name"])
def test_validation_vector(vector):
    fields = redact_form(load_form(vector["form"]), set(vector.get("hiddenKeys", [])))

    assert {issue.key: issue.code for issue in validate_values(fields, vector["values"])} == vector["expected"]
