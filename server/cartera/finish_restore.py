"""The last step of a restore: `python -m cartera.finish_restore`. Run it before the API starts."""

import asyncio

from sqlalchemy import delete, func, update

from cartera.auth.models import password_reset_codes
from cartera.chat.models import pending_sends
from cartera.context import Context
from cartera.jobs.queue import CeleryJobQueue
from cartera.mail.models import pending_mails
from cartera.settings import Settings, load_settings
from cartera.sync.service import replace_sync_epochs


async def finish_restore(settings: Settings) -> None:
    context = Context(settings, CeleryJobQueue(settings))
    try:
        async with context.begin() as transaction:
            await replace_sync_epochs(transaction)
            # What was pending at the backup has probably been sent or used since. A dispatched
            # message fails as `unknown_outcome`, and only a member sends it again.
            await transaction.execute(
                update(pending_sends).values(dispatched_at=func.now(), next_attempt_at=func.now())
            )
            await transaction.execute(delete(pending_mails))
            await transaction.execute(delete(password_reset_codes))
    finally:
        await context.close()


if __name__ == "__main__":
    asyncio.run(finish_restore(load_settings()))
    print("The restore is finished. Each phone downloads its team again at its next sync.")
