"""Loads whole conversations in one request, for demo data and benchmarks."""

import asyncio
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from fastapi import APIRouter
from sqlalchemy import insert, text

from cartera.attachments.service import store_attachment
from cartera.attachments.storage import reserve_temporary_path
from cartera.auth.dependencies import CurrentMember
from cartera.chat.audio import compute_waveform
from cartera.chat.customers import resolve_conversation
from cartera.chat.linking import resolve_link
from cartera.chat.messages import refresh_conversation
from cartera.chat.models import messages
from cartera.chat.schemas import DetailType, ErrorCode, MessageStatus
from cartera.chat.search import normalize_text
from cartera.context import AppContext, Transaction
from cartera.schemas import ApiModel
from cartera.settings import Settings
from cartera.sync.revisions import lock_team
from cartera.whatsapp.events import Customer
from dev.seeding import MIN_ANALYZED_ROW_COUNT
from dev.whatsapp import samples
from dev.whatsapp.numbers import generate_message_id

router = APIRouter()

NO_MEDIA = {"kind": "text", "attachment_id": None, "media_state": None, "waveform": None}


class SeedMessage(ApiModel):
    """A message with a `senderUid` is outgoing."""

    created_at: datetime
    sender_uid: UUID | None = None
    text: str | None = None
    sample: samples.SampleName | None = None
    voice_note_seconds: int | None = None
    detail_type: DetailType | None = None
    status: MessageStatus = "read"
    error_code: ErrorCode | None = None


class SeedConversation(ApiModel):
    phone: str
    name: str | None = None
    unread: int = 0
    messages: list[SeedMessage]


async def store_media(
    transaction: Transaction, settings: Settings, message: SeedMessage, *, team_id: UUID
) -> dict[str, Any]:
    if message.voice_note_seconds:
        content = samples.build_playable_audio(message.voice_note_seconds)
        kind, name = "audio", "Voice note.m4a"
    elif message.sample:
        build_sample, name, _ = samples.SAMPLES[message.sample]
        kind, content = "image" if message.sample == "photo" else "document", build_sample()
    else:
        return NO_MEDIA
    async with reserve_temporary_path(settings) as path:
        await asyncio.to_thread(path.write_bytes, content)
        waveform = await asyncio.to_thread(compute_waveform, path) if kind == "audio" else None
        stored = await store_attachment(
            transaction, settings, team_id=team_id, path=path, name=name
        )
    return {"kind": kind, "attachment_id": stored.id, "media_state": "ready", "waveform": waveform}


async def insert_conversation(
    transaction: Transaction, settings: Settings, seed: SeedConversation, *, team_id: UUID
) -> UUID:
    customer = Customer(seed.phone, user_id=None, name=seed.name)
    conversation = await resolve_conversation(transaction, customer, team_id=team_id)
    conversation_id: UUID = conversation.id
    rows = [
        {
            **message.model_dump(by_alias=False, exclude={"sample", "voice_note_seconds"}),
            **await store_media(transaction, settings, message, team_id=team_id),
            "team_id": team_id,
            "id": uuid4(),
            "conversation_id": conversation_id,
            "direction": "out" if message.sender_uid else "in",
            "status": message.status if message.sender_uid else "delivered",
            "search_text": message.text and normalize_text(message.text),
            "wa_message_id": generate_message_id(),
        }
        for message in seed.messages
    ]
    await transaction.execute(insert(messages), rows)
    incoming_times = [item.created_at for item in seed.messages if item.sender_uid is None]
    await refresh_conversation(
        transaction,
        team_id=team_id,
        conversation_id=conversation_id,
        unread=seed.unread,
        last_incoming_at=max(incoming_times, default=None),
        **await resolve_link(transaction, team_id=team_id, phone=seed.phone),
    )
    return conversation_id


@router.post("/conversations", status_code=201)
async def seed_conversations(
    seeds: list[SeedConversation], caller: CurrentMember, context: AppContext
) -> list[UUID]:
    async with context.begin() as transaction:
        await lock_team(transaction, team_id=caller.team_id)
        ids = [
            await insert_conversation(transaction, context.settings, seed, team_id=caller.team_id)
            for seed in seeds
        ]
        if sum(len(seed.messages) for seed in seeds) >= MIN_ANALYZED_ROW_COUNT:
            await transaction.execute(text("ANALYZE (SKIP_LOCKED) messages, conversations"))
    return ids
