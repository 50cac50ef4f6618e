"""The one statement that reads a sync page, and therefore reads it from one snapshot."""

from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Label,
    Select,
    Table,
    Text,
    Uuid,
    bindparam,
    cast,
    func,
    literal_column,
    select,
    union_all,
)

from cartera.attachments.models import attachments
from cartera.attachments.schemas import Attachment
from cartera.chat.models import conversations
from cartera.chat.schemas import Conversation
from cartera.records.record_types import RECORD_TYPES
from cartera.sync.models import tombstones
from cartera.sync.schemas import Deletion
from cartera.sync.wire import list_wire_columns
from cartera.teams.models import members, teams
from cartera.teams.schemas import Member, Team

TEAM_ID = bindparam("team_id", type_=Uuid)
SINCE = bindparam("since", type_=BigInteger)
LIMIT = bindparam("limit", type_=BigInteger)

ATTACHMENT_FILE_URL = func.concat(
    literal_column("'/attachments/'"), attachments.c.id, literal_column("'/file'")
)

WIRE_COLUMNS_BY_TABLE: dict[Table, list[Label[Any]]] = {
    teams: list_wire_columns(teams, Team),
    members: list_wire_columns(members, Member, uid=members.c.id),
    **{
        record_type.table: list_wire_columns(record_type.table, record_type.model)
        for record_type in RECORD_TYPES.values()
    },
    attachments: list_wire_columns(attachments, Attachment, file_url=ATTACHMENT_FILE_URL),
    conversations: list_wire_columns(conversations, Conversation),
    tombstones: list_wire_columns(tombstones, Deletion),
}


def filter_changed_rows(table: Table) -> ColumnElement[bool]:
    team_id = table.c.id if table is teams else table.c.team_id
    return (team_id == TEAM_ID) & (table.c.revision > SINCE)


def select_page_bounds() -> Select[Any]:
    """Select the team's sync state, and the first revision that does not fit in the page."""
    revisions = union_all(
        *(
            select(table.c.revision)
            .where(filter_changed_rows(table))
            .order_by(table.c.revision)
            .limit(LIMIT + 1)
            for table in WIRE_COLUMNS_BY_TABLE
        )
    ).subquery()
    next_revision = select(revisions).order_by(revisions.c.revision).offset(LIMIT).limit(1)
    return select(
        teams.c.sync_epoch,
        teams.c.last_revision,
        next_revision.scalar_subquery().label("next_revision"),
    ).where(teams.c.id == TEAM_ID)


def select_page() -> Select[Any]:
    """Select the page's bounds and, under each table's name, its rows as JSON text."""
    bounds = select_page_bounds().cte("bounds").prefix_with("MATERIALIZED")
    page_end = func.coalesce(bounds.c.next_revision - 1, bounds.c.last_revision)

    def aggregate_rows(table: Table) -> Label[str]:
        rows = (
            select(*WIRE_COLUMNS_BY_TABLE[table])
            .where(filter_changed_rows(table), table.c.revision <= page_end)
            .order_by(table.c.revision)
            .correlate(bounds)
            .subquery()
        )
        json_text = cast(func.json_agg(rows.table_valued()), Text)
        return select(json_text).scalar_subquery().label(table.name)

    return select(bounds, page_end.label("page_end"), *map(aggregate_rows, WIRE_COLUMNS_BY_TABLE))


SELECT_PAGE = select_page()
