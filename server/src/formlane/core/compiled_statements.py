"""Runs the most frequent statements directly on psycopg, because SQLAlchemy's execution is a fifth of a short request.

SQLAlchemy still builds the SQL, and owns the connections and the transaction. Compiling takes milliseconds, so a
statement must be one object that many requests pass. Its rows have no attributes, and its errors are psycopg's.
Execution options and the column defaults of models do not apply.
"""

from collections.abc import Mapping, Sequence
from contextlib import closing, suppress
from typing import Any, cast
from weakref import WeakKeyDictionary

import psycopg
from psycopg.sql import SQL
from sqlalchemy import BindParameter, PoolProxiedConnection, ReturnsRows, literal_column
from sqlalchemy.exc import DBAPIError
from sqlalchemy.sql.visitors import replacement_traverse

from formlane.core.database import (
    READ_ONLY_BIND_KEY,
    db,
    get_session_connection,
    has_transaction,
    roll_back_transaction,
)
from formlane.core.query_plans import DIALECT

Arguments = Mapping[str, Any]
Rows = Sequence[Sequence[Any]]


class Parameter:
    def __init__(self, definition: BindParameter[Any]) -> None:
        self.definition = definition
        self.convert_value = definition.type.dialect_impl(DIALECT).bind_processor(DIALECT)

    def get_value(self, arguments: Arguments) -> Any:
        key = self.definition.key
        value = arguments[key] if key in arguments or self.definition.required else self.definition.effective_value
        return self.convert_value(value) if self.convert_value else value


class CompiledStatement:
    def __init__(self, statement: ReturnsRows) -> None:
        self.literal_parameters: list[Parameter] = []
        template = cast(ReturnsRows, replacement_traverse(statement, {}, self.replace_literal_parameter))
        compiler = template.compile(dialect=DIALECT)
        if compiler.post_compile_params:
            raise ValueError("statement has an expanding parameter. Use build_in_predicate instead of in_.")
        self.sql = compiler.string
        self.parameters = [Parameter(compiler.binds[name]) for name in compiler.positiontup or []]
        self.converter_by_column_index = {
            index: converter
            for index, column in enumerate(statement.exported_columns)
            if (converter := column.type.dialect_impl(DIALECT).result_processor(DIALECT, None))
        }

    def replace_literal_parameter(self, element: Any, **_options: Any) -> Any:
        """Turn a `literal_execute` parameter into a field for psycopg's `SQL.format`, which escapes its value."""
        if not (isinstance(element, BindParameter) and element.literal_execute):
            return None
        self.literal_parameters.append(Parameter(element))
        return literal_column(f"{{{len(self.literal_parameters) - 1}}}", element.type)

    def convert_row(self, row: Sequence[Any]) -> Sequence[Any]:
        values = list(row)
        for index, convert_value in self.converter_by_column_index.items():
            values[index] = convert_value(values[index])
        return values

    def fetch_rows(self, connection: PoolProxiedConnection, arguments: Arguments) -> Rows:
        literals = [parameter.get_value(arguments) for parameter in self.literal_parameters]
        values = [parameter.get_value(arguments) for parameter in self.parameters]
        cursor = psycopg.RawCursor(cast(psycopg.Connection[Any], connection.dbapi_connection))
        rows = cursor.execute(SQL(self.sql).format(*literals) if literals else self.sql, values).fetchall()
        return list(map(self.convert_row, rows)) if self.converter_by_column_index else rows


compiled_statements: WeakKeyDictionary[ReturnsRows, CompiledStatement] = WeakKeyDictionary()


def compile_statement(statement: ReturnsRows) -> CompiledStatement:
    if statement not in compiled_statements:
        compiled_statements[statement] = CompiledStatement(statement)
    return compiled_statements[statement]


def execute_compiled_statement(statement: ReturnsRows, arguments: Arguments) -> Rows:
    """Run `statement` in the session's transaction."""
    connection = get_session_connection()
    try:
        return compile_statement(statement).fetch_rows(connection.connection, arguments)
    except psycopg.OperationalError:
        # If the connection is lost, the rollback fails, which makes SQLAlchemy replace every pooled connection.
        with suppress(DBAPIError):
            roll_back_transaction()
        raise


def fetch_compiled_rows(statement: ReturnsRows, arguments: Arguments) -> Rows:
    """Like `fetch_rows`, this begins no transaction."""
    if has_transaction():
        return execute_compiled_statement(statement, arguments)
    with closing(db.engines[READ_ONLY_BIND_KEY].raw_connection()) as connection:
        return compile_statement(statement).fetch_rows(connection, arguments)
