"""The daily reminder mail, for members whose phone may not have synced."""

from contextlib import suppress
from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from cartera.context import Context, Transaction
from cartera.errors import NotFoundError
from cartera.mail.due_records import list_due_records
from cartera.mail.models import reminder_mail_dates as dates
from cartera.mail.outbox import enqueue_mail
from cartera.mail.rendering import Content, Translator, render_mail
from cartera.sync.revisions import TeamDeletedError, lock_team
from cartera.teams.models import members
from cartera.teams.service import get_member

REMINDER_TIME = time(9)


async def enqueue_reminder_mail(
    transaction: Transaction, *, team_id: UUID, member_id: UUID, today: date, lifetime: timedelta
) -> None:
    """Record `today` as handled, in the same commit as the mail, so the mail exists only once."""
    await lock_team(transaction, team_id=team_id)
    member = await get_member(transaction.connection, team_id=team_id, member_id=member_id)
    claim = (
        insert(dates)
        .values(team_id=team_id, member_id=member_id, date=today)
        .on_conflict_do_update(
            index_elements=dates.primary_key, set_={"date": today}, where=dates.c.date < today
        )
        .returning(dates.c.date)
    )
    if await transaction.scalar(claim) is None:
        return

    translate = Translator(member.locale)
    item_lists = await list_due_records(transaction.connection, member, translate, today=today)
    if item_lists:
        content = Content(
            language=translate.language,
            title=translate("reminder.title"),
            introduction=translate("reminder.introduction", name=member.name),
            item_lists=item_lists,
            footer=translate("reminder.footer"),
        )
        mail = render_mail(content, recipient=member.email)
        await enqueue_mail(transaction, mail, member=member, lifetime=lifetime)


async def enqueue_reminder_mails(context: Context, *, now: datetime) -> None:
    """Handle each member whose 09:00 has passed. After an outage, the mail is late, not lost."""
    if context.settings.smtp_url is None:
        return
    async with context.connect() as connection:
        subscribers = await connection.execute(
            select(members.c.team_id, members.c.id, members.c.time_zone, dates.c.date)
            .outerjoin_from(members, dates)
            .where(members.c.notify_by_email)
        )
    for team_id, member_id, time_zone, last_date in subscribers:
        local_now = now.astimezone(ZoneInfo(time_zone))
        today = local_now.date()
        if local_now.time() < REMINDER_TIME or (last_date and last_date >= today):
            continue
        lifetime = datetime.combine(today, time.max, local_now.tzinfo) - now
        # The member or the team can be deleted between the query above and the lock.
        with suppress(NotFoundError, TeamDeletedError):
            async with context.begin() as transaction:
                await enqueue_reminder_mail(
                    transaction,
                    team_id=team_id,
                    member_id=member_id,
                    today=today,
                    lifetime=lifetime,
                )
