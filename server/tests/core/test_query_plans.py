from uuid import uuid4

from sqlalchemy import literal, select

from formlane.core.database import fetch_rows
from formlane.core.query_plans import inline_constants
from tests.support.statements import capture_statements


def test_inlined_parameter_is_part_of_the_sql(app):
    value = uuid4()

    with app.app_context(), capture_statements() as statements:
        fetch_rows(inline_constants(select(literal(value))))

    assert str(value) in statements[0]


def test_statements_of_one_shape_keep_their_own_values(app):
    with app.app_context():
        rows = [fetch_rows(inline_constants(select(literal(number))))[0] for number in (1, 2)]

    assert rows == [(1,), (2,)]


def test_text_stays_a_parameter(app):
    with app.app_context(), capture_statements() as statements:
        fetch_rows(inline_constants(select(literal("Taxi"))))

    assert "Taxi" not in statements[0]
