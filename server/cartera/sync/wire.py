"""SQL expressions that format a row as the API returns it, so Python never converts rows."""

from collections.abc import Sequence
from typing import Any

from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Label,
    Numeric,
    Table,
    Text,
    cast,
    func,
    literal_column,
)

UTC_ZONE: ColumnElement[str] = literal_column("'UTC'")
# The format of JavaScript's toISOString, and of `cartera.schemas.format_instant`.
INSTANT_FORMAT: ColumnElement[str] = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'""")
# Two decimal places, and a third unless it is zero.
AMOUNT_FORMAT: ColumnElement[str] = literal_column("'FM999999990.009'")


def format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, DateTime):
        return func.to_char(func.timezone(UTC_ZONE, column), INSTANT_FORMAT)
    if isinstance(column.type, Numeric) and column.type.asdecimal:
        return func.to_char(column, AMOUNT_FORMAT)
    return column


def list_wire_columns(
    table: Table, model: type[BaseModel], **computed_columns: ColumnElement[Any]
) -> list[Label[Any]]:
    """Return one camelCase column for each field of `model`. Other columns stay private."""
    columns = {**dict(table.c.items()), **computed_columns}
    return [format_column(columns[name]).label(to_camel(name)) for name in model.model_fields]


def build_json_object(wire_columns: Sequence[Label[Any]]) -> ColumnElement[str]:
    """Return one row's `wire_columns` as JSON text, which the driver reads as a single value."""
    arguments = (
        argument
        for column in wire_columns
        for argument in (literal_column(f"'{column.name}'"), column.element)
    )
    return cast(func.json_build_object(*arguments), Text)
