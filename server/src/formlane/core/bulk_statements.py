"""Statements that take or return any number of rows as one JSON value, so their SQL is compiled and prepared once."""

import dataclasses
from typing import Any

from sqlalchemy import (
    CTE,
    ColumnElement,
    Select,
    TableValuedAlias,
    Update,
    Uuid,
    bindparam,
    cast,
    column,
    func,
    select,
    type_coerce,
    update,
)
from sqlalchemy.dialects.postgresql import JSON, JSONB, Insert, insert

from formlane.core.models import Base, TypedJsonText, get_table


def build_id_array(parameter_name: str) -> ColumnElement[Any]:
    """The parameter is a collection of UUIDs.

    PostgreSQL would see the length of an array parameter, and plan a prepared statement again for each short one.
    """
    item = func.json_array_elements_text(bindparam(parameter_name, type_=JSON))
    return func.array(select(cast(item, Uuid)).scalar_subquery())


def build_row_source(model: type[Base], parameter_name: str) -> TableValuedAlias:
    """The parameter is a list of dicts or dataclasses. Column defaults do not apply: a missing key is NULL."""
    # A foreign key has no type until the model that it refers to has been imported. Each one is a UUID.
    columns = [
        column(table_column.name, Uuid() if table_column.foreign_keys else table_column.type)
        for table_column in get_table(model).columns
    ]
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


def select_attributes(model: type[Base], data_type: type[Any]) -> Select[*tuple[Any, ...]]:
    """Select the columns of `model` that the dataclass `data_type` has attributes for."""
    return select(*(get_table(model).c[field.name] for field in dataclasses.fields(data_type)))


def build_bulk_select(result_type: type[Any], **rows_by_attribute: CTE) -> Select[Any]:
    """Select one `result_type`, in which each named attribute is the list of the rows of its CTE."""
    lists = [
        func.array(select(rows.table_valued()).scalar_subquery()).label(attribute)
        for attribute, rows in rows_by_attribute.items()
    ]
    result = func.to_json(select(*lists).subquery().table_valued())
    return select(type_coerce(result, TypedJsonText(result_type)))
