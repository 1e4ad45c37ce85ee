import pytest

from formlane.expressions.evaluation import evaluate_expression
from formlane.expressions.parser import parse_expression
from formlane.expressions.schemas import ExpressionSchema
from tests.support.vectors import load_vectors

VECTORS = load_vectors("expressions")

pytestmark = pytest.mark.parametrize("vector", VECTORS, ids=[vector["name"] for vector in VECTORS])


def test_text_parses_to_the_expected_tree(vector):
    assert ExpressionSchema().dump(parse_expression(vector["text"])) == vector["expression"]


def test_text_that_the_app_serializes_parses_to_the_same_tree(vector):
    assert parse_expression(vector.get("serializedText", vector["text"])) == parse_expression(vector["text"])


def test_expression_is_true_for_exactly_the_expected_values(vector):
    expression = parse_expression(vector["text"])

    matches = [values for values in vector["trueFor"] + vector["falseFor"] if evaluate_expression(expression, values)]

    assert matches == vector["trueFor"]
