"""SQL expressions that format messages as the API returns them."""

from collections.abc import Iterable
from itertools import chain
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Label,
    ScalarSelect,
    Select,
    Text,
    func,
    literal_column,
    select,
)

from cartera.attachments.models import attachments
from cartera.chat.models import conversations, messages
from cartera.chat.schemas import Message, MessagePreview
from cartera.sync.statements import WIRE_COLUMNS_BY_TABLE
from cartera.sync.wire import list_wire_columns

PREVIEW_TEXT_LENGTH = 200

# An alias, so that a preview can be a subquery of a statement on `messages`.
previewed = messages.alias("previewed")


def build_json_object(columns: Iterable[Label[Any]]) -> ColumnElement[Any]:
    pairs = ((literal_column(f"'{column.name}'", Text), column.element) for column in columns)
    return func.jsonb_build_object(*chain.from_iterable(pairs))


def select_preview() -> Select[Any]:
    """Select each row of `previewed` as a MessagePreview."""
    columns = list_wire_columns(
        previewed,  # type: ignore[arg-type]
        MessagePreview,
        text=func.left(previewed.c.text, PREVIEW_TEXT_LENGTH),
        file_name=func.coalesce(attachments.c.name, previewed.c.wa_file_name),
        duration_sec=attachments.c.duration_sec,
    )
    return select(build_json_object(columns)).select_from(previewed.outerjoin(attachments))


def select_attachment() -> ScalarSelect[Any]:
    return (
        select(build_json_object(WIRE_COLUMNS_BY_TABLE[attachments]))
        .where(
            attachments.c.team_id == messages.c.team_id,
            attachments.c.id == messages.c.attachment_id,
        )
        .scalar_subquery()
    )


def select_quoted_message() -> ScalarSelect[Any]:
    return (
        select_preview()
        .where(previewed.c.team_id == messages.c.team_id, previewed.c.id == messages.c.reply_to_id)
        .scalar_subquery()
    )


MESSAGE_COLUMNS = list_wire_columns(
    messages, Message, attachment=select_attachment(), reply_to=select_quoted_message()
)
CONVERSATION_COLUMNS = WIRE_COLUMNS_BY_TABLE[conversations]
