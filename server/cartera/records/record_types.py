from typing import Annotated, Any

from pydantic import Field, create_model
from sqlalchemy import Table

from cartera.partial import create_partial_model
from cartera.records import models, schemas
from cartera.records.merging import MERGED_FIELDS
from cartera.records.statements import RecordStatements
from cartera.schemas import ApiModel
from cartera.sync.wire import list_wire_columns


class RecordType:
    """Everything that the shared write path needs to know about one type."""

    def __init__(self, table: Table, fields_model: type[ApiModel], model: type[ApiModel]) -> None:
        self.name = table.name
        self.table = table
        self.fields_model = fields_model
        self.model = model
        self.changes_model = create_changes_model(model.__name__, fields_model)
        self.statements = RecordStatements(table, list_wire_columns(table, model))


def create_changes_model(name: str, fields_model: type[ApiModel]) -> type[ApiModel]:
    """Derive the body of a PUT: any subset of the fields, and `baseValues`."""
    base_fields: dict[str, Any] = {
        field_name: Annotated[field.rebuild_annotation() | None, Field(default=None)]
        for field_name, field in fields_model.model_fields.items()
        if field_name in MERGED_FIELDS
    }
    base_values_model = create_model(f"{name}BaseValues", __base__=ApiModel, **base_fields)
    return create_partial_model(
        f"{name}Changes", fields_model, base_values=(base_values_model | None, None)
    )


RECORD_TYPES = {
    record_type.name: record_type
    for record_type in (
        RecordType(models.clients, schemas.ClientFields, schemas.Client),
        RecordType(models.contacts, schemas.ContactFields, schemas.Contact),
        RecordType(models.projects, schemas.ProjectFields, schemas.Project),
        RecordType(models.tasks, schemas.TaskFields, schemas.Task),
        RecordType(models.events, schemas.EventFields, schemas.Event),
        RecordType(models.contracts, schemas.ContractFields, schemas.Contract),
        RecordType(models.transactions, schemas.TransactionFields, schemas.Transaction),
    )
}
