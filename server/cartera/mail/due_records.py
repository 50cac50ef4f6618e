"""The tasks and contracts that a member's reminder mail lists."""

from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import Executable, case, exists, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from cartera.mail.rendering import Item, ItemList, Translator
from cartera.records.models import clients, contracts, projects, tasks
from cartera.teams.schemas import Member

MAX_LISTED_ITEMS = 15
TOTAL_COUNT = func.count().over().label("total_count")


def select_due_tasks(member: Member, *, today: date) -> Executable:
    """Select the open tasks, the member's or nobody's, that are due by the end of `today`."""
    tomorrow = today + timedelta(days=1)
    day_end = case(
        (tasks.c.due_all_day, datetime.combine(tomorrow, time.min, UTC)),
        else_=datetime.combine(tomorrow, time.min, ZoneInfo(member.time_zone)),
    )
    return (
        select(tasks.c.title, tasks.c.due_date, tasks.c.due_all_day, projects.c.name, TOTAL_COUNT)
        .join_from(tasks, projects)
        .where(
            tasks.c.team_id == member.team_id,
            (tasks.c.assignee_uid == member.id) | tasks.c.assignee_uid.is_(None),
            tasks.c.status != "done",
            tasks.c.due_date < day_end,
            projects.c.status != "archived",
        )
        .order_by(day_end - tasks.c.due_date, tasks.c.title)
        .limit(MAX_LISTED_ITEMS)
    )


def select_ending_contracts(member: Member, *, today: date) -> Executable:
    """Select the contracts that are within their reminder period and have no renewal."""
    renewals = contracts.alias()
    return (
        select(contracts.c.title, contracts.c.end, clients.c.name, TOTAL_COUNT)
        .outerjoin_from(contracts, clients)
        .where(
            contracts.c.team_id == member.team_id,
            contracts.c.end >= today,
            contracts.c.end - contracts.c.reminder_days <= today,
            ~exists().where(
                renewals.c.team_id == member.team_id, renewals.c.renewed_from_id == contracts.c.id
            ),
        )
        .order_by(contracts.c.end, contracts.c.title)
        .limit(MAX_LISTED_ITEMS)
    )


async def list_due_records(
    connection: AsyncConnection, member: Member, translate: Translator, *, today: date
) -> list[ItemList]:
    """Return a list of tasks and a list of contracts, without an empty one."""

    def describe_task(row: Any) -> str:
        time_zone = UTC if row.due_all_day else ZoneInfo(member.time_zone)
        overdue_time = today - row.due_date.astimezone(time_zone).date()
        return translate("reminder.overdue", count=overdue_time.days)

    def describe_contract(row: Any) -> str:
        return translate("reminder.ending", count=(row.end - today).days)

    item_lists = []
    for heading_key, statement, describe_row in (
        ("reminder.tasks", select_due_tasks(member, today=today), describe_task),
        ("reminder.contracts", select_ending_contracts(member, today=today), describe_contract),
    ):
        rows = (await connection.execute(statement)).all()
        if not rows:
            continue
        items = [
            Item(row.title, " · ".join(filter(None, [describe_row(row), row.name]))) for row in rows
        ]
        omitted_count = rows[0].total_count - len(rows)
        footer = translate("reminder.more", count=omitted_count) if omitted_count else None
        item_lists.append(ItemList(translate(heading_key), items, footer))
    return item_lists
