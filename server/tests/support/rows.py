"""Inserts the read-only synced rows directly, without their domains' routes."""

from uuid import UUID, uuid4

from cartera.attachments.models import attachments
from cartera.chat.models import conversations
from cartera.sync.revisions import insert_rows


async def insert_row(context, api, table, **values):
    row_id = uuid4()
    async with context.begin() as transaction:
        await insert_rows(
            transaction, table, team_id=UUID(api.team["id"]), rows=[{"id": row_id, **values}]
        )
    return str(row_id)


async def insert_attachment(context, api):
    return await insert_row(
        context, api, attachments, name="a.pdf", mime="application/pdf", size_bytes=1, sha256="00"
    )


async def insert_conversation(context, api, **values):
    return await insert_row(
        context, api, conversations, display_name="Ana Ruiz", wa_phone="+34600000001", **values
    )
