"""The statement behind each CSV file of the team archive. Labels are the API's field names."""

from collections.abc import Iterable
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    Column,
    ColumnElement,
    Label,
    Select,
    Table,
    Uuid,
    any_,
    bindparam,
    func,
    select,
)

from cartera.attachments.models import attachments
from cartera.chat.models import conversations, messages
from cartera.records.models import (
    clients,
    contacts,
    contracts,
    events,
    projects,
    tasks,
    transactions,
)
from cartera.teams.models import members

TEAM_ID = bindparam("team_id", type_=Uuid)

MESSAGE_COLUMN_NAMES = (
    "id conversation_id created_at direction sender_uid kind text attachment_id reply_to_id status"
)

# For each reference column: the header of the name that is written beside it, and its source.
NAMES_BY_REFERENCE: dict[str, tuple[str, Column[Any]]] = {
    "client_id": ("clientName", clients.c.name),
    "contact_id": ("contactName", contacts.c.name),
    "project_id": ("projectName", projects.c.name),
    "series_id": ("seriesTitle", events.c.title),
    "renewed_from_id": ("renewedFromTitle", contracts.c.title),
    "conversation_id": ("conversationName", conversations.c.display_name),
    "assignee_uid": ("assigneeName", members.c.name),
    "sender_uid": ("senderName", members.c.name),
    "attendee_uids": ("attendeeNames", members.c.name),
    "attachment_id": ("attachmentName", attachments.c.name),
    "attachment_ids": ("attachmentNames", attachments.c.name),
}


def select_referenced_name(reference: Column[Any]) -> Label[Any]:
    header, name_column = NAMES_BY_REFERENCE[reference.name]
    target = name_column.table.alias()
    name: ColumnElement[Any] = target.c[name_column.name]
    if isinstance(reference.type, Uuid):
        condition = target.c.id == reference
    else:
        condition = target.c.id == any_(reference)
        name = func.array_agg(name).aggregate_order_by(func.array_position(reference, target.c.id))
    return select(name).where(target.c.team_id == TEAM_ID, condition).label(header)


def select_rows(table: Table, column_names: Iterable[str]) -> Select[Any]:
    columns: list[Label[Any]] = []
    for name in column_names:
        columns.append(table.c[name].label(to_camel(name)))
        if name in NAMES_BY_REFERENCE:
            columns.append(select_referenced_name(table.c[name]))
    return select(*columns).where(table.c.team_id == TEAM_ID)


def select_records(table: Table, *, only: str | None = None) -> Select[Any]:
    """Select the space-separated columns of `only`, or all that are not internal."""
    all_names = [column.name for column in table.c if column.name not in ("team_id", "revision")]
    statement = select_rows(table, only.split() if only else all_names)
    return statement.order_by(table.c.created_at, table.c.revision)


STATEMENTS_BY_FILE_NAME: dict[str, Select[Any]] = {
    **{
        f"{table.name}.csv": select_records(table)
        for table in (clients, contacts, projects, tasks, events, contracts, transactions)
    },
    "members.csv": select_records(members, only="id name email role created_at"),
    "conversations.csv": select_records(
        conversations, only="id contact_id display_name wa_phone wa_user_id last_message_at"
    ),
    "messages.csv": select_rows(messages, MESSAGE_COLUMN_NAMES.split()).order_by(
        messages.c.conversation_id, messages.c.created_at, messages.c.id
    ),
}

SELECT_ATTACHMENTS = select_records(attachments, only="id name mime size_bytes sha256 created_at")
