"""The declarative base and the column types that the models share."""

import enum
from collections.abc import Collection
from datetime import datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

import msgspec
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Dialect,
    Enum,
    MetaData,
    Table,
    Text,
    TypeDecorator,
    Uuid,
    bindparam,
    cast,
    false,
    literal,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSON, JSONB
from sqlalchemy.orm import DeclarativeBase, QueryableAttribute, mapped_column

from formlane.core.clock import get_current_time

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]
UpdateTime = Annotated[datetime, mapped_column(default=get_current_time, onupdate=get_current_time)]
# Read at each execution, so a statement that holds it can be cached.
CURRENT_TIME = bindparam("current_time", callable_=get_current_time, type_=DateTime(timezone=True))


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        list[UUID]: ARRAY(Uuid),
        dict[str, Any]: JSONB,
        # Stored as text, so that a new enum member needs no migration.
        enum.Enum: Enum(
            enum.Enum, native_enum=False, length=32, values_callable=lambda members: [item.value for item in members]
        ),
    }


def get_table(model: type[Base]) -> Table:
    return Base.metadata.tables[model.__tablename__]


def build_in_predicate(column: QueryableAttribute[Any], values: Collection[Any]) -> ColumnElement[bool]:
    """For cached statements: given plain values, `in_` rewrites the SQL text at each execution."""
    return column.in_([literal(value, column.type) for value in values]) if values else false()


class TypedJson(TypeDecorator[Any]):
    """A jsonb column that loads as `value_type`, such as a list of dataclasses. Assign a new value to change it."""

    impl: Any = JSONB
    cache_ok = True

    def __init__(self, value_type: Any) -> None:
        super().__init__()
        self.value_type = value_type
        self.decoder = msgspec.json.Decoder(value_type | None)

    def column_expression(self, column: ColumnElement[Any]) -> ColumnElement[Any]:
        """Fetch text, which msgspec decodes into `value_type` in one pass."""
        return type_coerce(cast(column, Text), self)

    def process_result_value(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self.decoder.decode(value)


class TypedJsonText(TypedJson):
    """Stored as json, which PostgreSQL returns without the conversion that jsonb needs."""

    impl = JSON
    cache_ok = True
