"""Ways to influence PostgreSQL's planner. Neither changes a result."""

from typing import Any, cast

from sqlalchemy import ARRAY, BindParameter, ColumnElement, Enum, Integer, Select, Uuid, false, func
from sqlalchemy.sql.visitors import replacement_traverse


def hide_from_planner(predicate: ColumnElement[bool]) -> ColumnElement[bool]:
    """PostgreSQL uses no index for the result, and assumes that half of all rows meet it."""
    return func.coalesce(predicate, false())


def inline_parameter(element: Any, **_options: Any) -> Any:
    if not (isinstance(element, BindParameter) and isinstance(element.type, Uuid | Enum | Integer | ARRAY)):
        return None
    literal = element.render_literal_execute()
    # SQLAlchemy renders an array without its type, and PostgreSQL would take one of ids for text.
    return literal.cast(element.type) if isinstance(element.type, ARRAY) else literal


def inline_parameters(statement: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
    """Send ids, enum members, integers and arrays as literals. PostgreSQL then keeps its plan for those values.

    Use this only if the values have few combinations, because each one is a prepared statement of its own.
    """
    return cast(Select[*tuple[Any, ...]], replacement_traverse(statement, {}, inline_parameter))
