"""Statements that take any number of rows as one JSON parameter, so their SQL is compiled and prepared once."""

from sqlalchemy import TableValuedAlias, Update, bindparam, column, func, update
from sqlalchemy.dialects.postgresql import JSONB, Insert, insert

from formlane.core.models import Base, get_table


def build_row_source(model: type[Base], parameter_name: str) -> TableValuedAlias:
    """The parameter is a list of dicts or dataclasses. Column defaults do not apply: a missing key is NULL."""
    columns = [column(table_column.name, table_column.type) for table_column in get_table(model).columns]
    rows = func.jsonb_to_recordset(bindparam(parameter_name, type_=JSONB))
    return rows.table_valued(*columns).render_derived(with_types=True)


def build_bulk_insert(model: type[Base], parameter_name: str) -> Insert:
    rows = build_row_source(model, parameter_name)
    return insert(get_table(model)).from_select(rows.columns.keys(), rows.select())


def build_bulk_update(model: type[Base], parameter_name: str, *column_names: str) -> Update:
    """Replace `column_names`, by default every column, of the rows that have the given ids."""
    table, rows = get_table(model), build_row_source(model, parameter_name)
    new_values = {name: rows.columns[name] for name in column_names or rows.columns.keys() if name != "id"}
    return update(table).where(table.c.id == rows.c.id).values(new_values)
