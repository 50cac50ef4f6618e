from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Template

from dev.mail.inbox import ReceivedMail, inbox

router = APIRouter(prefix="/dev/mail")

INBOX_PAGE = Template(
    """<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Mail inbox</title>
<body style="max-width: 640px; margin: auto; padding: 16px; font: 16px/1.5 system-ui">
<h1>Mail inbox</h1>
{% for mail in mails %}
<details {{ "open" if loop.first }} style="padding: 8px 0">
  <summary><b>{{ mail.subject }}</b> to {{ mail.recipients | join(", ") }}</summary>
  <iframe sandbox="allow-top-navigation-by-user-activation" title="{{ mail.subject }}"
    srcdoc="<base target=_top>{{ mail.html }}" style="width: 100%; height: 600px; border: 0">
  </iframe>
</details>
{% else %}
<p>No mail yet. Send an invitation or reset a password, then reload this page.</p>
{% endfor %}
""",
    autoescape=True,
)


@router.get("")
async def get_inbox_page() -> HTMLResponse:
    return HTMLResponse(INBOX_PAGE.render(mails=inbox.list_mails()))


@router.get("/messages")
async def list_received_mails(recipient: str | None = None) -> list[ReceivedMail]:
    return inbox.list_mails(recipient)
