"""Ways to influence PostgreSQL's planner. Neither changes a result."""

from typing import Any, cast

from sqlalchemy import ARRAY, BindParameter, ColumnElement, Enum, Integer, Select, Uuid, false, func
from sqlalchemy.sql.visitors import replacement_traverse


def hide_from_planner(predicate: ColumnElement[bool]) -> ColumnElement[bool]:
    """PostgreSQL uses no index for the result, and assumes that half of all rows meet it."""
    return func.coalesce(predicate, false())


def inline_parameter(element: Any, **_options: Any) -> Any:
    is_inlined = isinstance(element, BindParameter) and isinstance(element.type, Uuid | Enum | Integer | ARRAY)
    return element.render_literal_execute() if is_inlined else None


def inline_parameters(statement: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
    """Send ids, enum members, integers and arrays as literals. PostgreSQL then keeps its plan for those values.

    Use this only if the values have few combinations, because each one is a prepared statement of its own.
    """
    return cast(Select[*tuple[Any, ...]], replacement_traverse(statement, {}, inline_parameter))
