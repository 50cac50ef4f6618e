from email.header import Header
from urllib.parse import parse_qs, unquote, urlsplit

from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from pydantic import NameEmail, SecretStr

from cartera.mail.addresses import check_mail_address
from cartera.mail.rendering import Mail
from cartera.settings import Settings

SMTP_TIMEOUT_SECONDS = 15
IMPLICIT_TLS_PORT = 465
SUBMISSION_PORT = 587


def create_connection_config(settings: Settings) -> ConnectionConfig:
    """`smtps://` starts with TLS. `smtp://` requires STARTTLS, unless `?starttls=false`."""
    url = urlsplit(settings.smtp_url or "")
    has_implicit_tls = url.scheme == "smtps"
    return ConnectionConfig(
        MAIL_SERVER=url.hostname or "",
        MAIL_PORT=url.port or (IMPLICIT_TLS_PORT if has_implicit_tls else SUBMISSION_PORT),
        MAIL_SSL_TLS=has_implicit_tls,
        MAIL_STARTTLS=not has_implicit_tls and parse_qs(url.query).get("starttls") != ["false"],
        USE_CREDENTIALS=bool(url.username),
        MAIL_USERNAME=unquote(url.username or ""),
        MAIL_PASSWORD=SecretStr(unquote(url.password or "")),
        MAIL_FROM=settings.mail_from or "",
        MAIL_FROM_NAME="Cartera",
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )


async def send_mail(settings: Settings, mail: Mail) -> None:
    message = MessageSchema(
        recipients=[NameEmail("", check_mail_address(mail.recipient))],
        # One line, and always encoded, so a name in it can neither add a header nor be decoded.
        subject=Header(" ".join(mail.subject.split()), "utf-8", header_name="Subject").encode(),
        body=mail.text_body,
        alternative_body=mail.html_body,
        subtype=MessageType.plain,
        multipart_subtype=MultipartSubtypeEnum.alternative,
        headers={"Auto-Submitted": "auto-generated"},
    )
    await FastMail(create_connection_config(settings)).send_message(message)
