"""Statements that take or return any number of rows as one JSON value, so their SQL is compiled and prepared once."""

import dataclasses
from typing import Any

from sqlalchemy import (
    CTE,
    ColumnElement,
    Select,
    TableValuedAlias,
    Uuid,
    bindparam,
    cast,
    column,
    func,
    literal_column,
    select,
    true,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import JSON, Insert, insert

from formlane.core.models import Base, TypedJsonText, get_table


def build_id_array(parameter_name: str) -> ColumnElement[Any]:
    """The parameter is a collection of UUIDs.

    PostgreSQL would see the length of an array parameter, and plan a prepared statement again for each short one.
    """
    item = func.json_array_elements_text(bindparam(parameter_name, type_=JSON))
    return func.array(select(cast(item, Uuid)).scalar_subquery())


def build_row_source(model: type[Base], parameter_name: str, *column_names: str) -> TableValuedAlias:
    """The parameter is a list of dicts or dataclasses. Column defaults do not apply: a missing key is NULL."""
    table = get_table(model)
    # A foreign key has no type until the model that it refers to has been imported. Each one is a UUID.
    columns = [
        column(name, Uuid() if table.c[name].foreign_keys else table.c[name].type)
        for name in column_names or table.columns.keys()
    ]
    rows = func.json_to_recordset(bindparam(parameter_name, type_=JSON))
    return rows.table_valued(*columns).render_derived(with_types=True)


def build_bulk_insert(model: type[Base], parameter_name: str) -> Insert:
    rows = build_row_source(model, parameter_name)
    return insert(get_table(model)).from_select(rows.columns.keys(), select(rows))


def build_bulk_replace(model: type[Base], parameter_name: str) -> Insert:
    """Replace every column of the rows that have the given ids. Unlike an update's join, this always uses the index."""
    statement = build_bulk_insert(model, parameter_name)
    new_values = {new_value.name: new_value for new_value in statement.excluded if new_value.name != "id"}
    return statement.on_conflict_do_update(index_elements=["id"], set_=new_values)


def select_attributes(model: type[Base], data_type: type[Any]) -> Select[*tuple[Any, ...]]:
    """Select the columns of `model` that the dataclass `data_type` has attributes for."""
    return select(*(get_table(model).c[field.name] for field in dataclasses.fields(data_type)))


def build_bulk_lookup(model: type[Base], data_type: type[Any], parameter_name: str) -> Select[*tuple[Any, ...]]:
    """Like `select_attributes`, for the rows whose primary keys are the parameter's dicts.

    The limit makes each key one index lookup. A join or ANY that was planned for a small table would keep scanning
    that table as it grows.
    """
    key_columns = get_table(model).primary_key.columns
    keys = build_row_source(model, parameter_name, *key_columns.keys())
    has_key = [key_column == keys.c[key_column.name] for key_column in key_columns]
    row = select_attributes(model, data_type).where(*has_key).limit(literal_column("1")).lateral()
    return select(row).select_from(keys).join(row, true())


def build_bulk_select(result_type: type[Any], **rows_by_attribute: CTE) -> Select[Any]:
    """Select one `result_type`, in which each named attribute is the list of the rows of its CTE."""
    lists = [
        func.array(select(rows.table_valued()).scalar_subquery()).label(attribute)
        for attribute, rows in rows_by_attribute.items()
    ]
    result = func.to_json(select(*lists).subquery().table_valued())
    return select(type_coerce(result, TypedJsonText(result_type)))
