"""An SMTP server that keeps mail in memory and forwards none."""

import asyncio
import threading
from collections import deque
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session

from cartera.schemas import ApiModel

MAX_KEPT_MAILS = 1000


class ReceivedMail(ApiModel):
    recipients: list[str]
    subject: str
    text: str
    html: str


class Inbox:
    def __init__(self) -> None:
        self._mails: deque[ReceivedMail] = deque(maxlen=MAX_KEPT_MAILS)

    def list_mails(self, recipient: str | None = None) -> list[ReceivedMail]:
        """Return the newest mail first."""
        return [mail for mail in self._mails.copy() if recipient in (None, *mail.recipients)]

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text, html = (
            part.get_content() if (part := message.get_body([subtype])) else ""
            for subtype in ("plain", "html")
        )
        self._mails.appendleft(
            ReceivedMail(
                recipients=envelope.rcpt_tos, subject=str(message["Subject"]), text=text, html=html
            )
        )
        return "250 OK"


inbox = Inbox()


@contextmanager
def run_smtp_server(handler: Inbox = inbox) -> Iterator[str]:
    """Listen on a free port for the duration of the block, and yield the value for SMTP_URL."""
    loop = asyncio.new_event_loop()
    thread = threading.Thread(target=loop.run_forever, daemon=True)
    thread.start()
    start_server = loop.create_server(
        lambda: SMTP(handler, hostname="localhost", enable_SMTPUTF8=True, loop=loop), "127.0.0.1", 0
    )
    server = asyncio.run_coroutine_threadsafe(start_server, loop).result()
    try:
        yield f"smtp://127.0.0.1:{server.sockets[0].getsockname()[1]}?starttls=false"
    finally:
        loop.call_soon_threadsafe(server.close)
        loop.call_soon_threadsafe(loop.stop)
        thread.join()
        loop.close()
