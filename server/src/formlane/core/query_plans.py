"""Ways to influence PostgreSQL's planner. Neither changes a result."""

from typing import Any, cast

from sqlalchemy import ARRAY, BindParameter, ColumnElement, Enum, Integer, Select, Uuid, false, func, literal_column
from sqlalchemy.dialects.postgresql import psycopg
from sqlalchemy.sql.visitors import replacement_traverse

# With PostgreSQL's own placeholders, which psycopg does not need to parse.
DIALECT = psycopg.dialect(paramstyle="numeric_dollar")  # type: ignore[no-untyped-call]
INLINED_TYPES = (Uuid, Enum, Integer, ARRAY)


def hide_from_planner(predicate: ColumnElement[bool]) -> ColumnElement[bool]:
    """PostgreSQL uses no index for the result, and assumes that half of all rows meet it."""
    return func.coalesce(predicate, false())


def inline_constant(element: Any, **_options: Any) -> Any:
    # SQLAlchemy makes a `unique` parameter of a plain value. No execution can name it.
    if not (isinstance(element, BindParameter) and element.unique and isinstance(element.type, INLINED_TYPES)):
        return None
    sql = element.compile(dialect=DIALECT, compile_kwargs={"literal_binds": True})
    literal = literal_column(str(sql), element.type)
    # SQLAlchemy renders an array without its type, and PostgreSQL would take one of ids for text.
    return literal.cast(element.type) if isinstance(element.type, ARRAY) else literal


def inline_constants(statement: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
    """Write ids, enum members, integers and arrays as literals. PostgreSQL then keeps its plan for those values.

    Use this only if the values have few combinations, because each one is a prepared statement of its own.
    An array may hold field keys but no free text, in which `{0}` or `%(name)s` would be taken for a placeholder.
    """
    return cast(Select[*tuple[Any, ...]], replacement_traverse(statement, {}, inline_constant))
