"""Delivers hints to a team's WebSockets: directly in this process, and through Redis to others."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator, Mapping
from contextlib import contextmanager, suppress
from uuid import UUID, uuid4

import orjson
from redis.asyncio import Redis
from redis.exceptions import RedisError

logger = logging.getLogger(__name__)

Hint = Mapping[str, str]

SYNC_HINT: Hint = {"type": "sync"}
SESSION_ENDED_TYPE = "session_ended"

REDIS_TIMEOUT_SECONDS = 2
RECONNECT_DELAY_SECONDS = 1
# Hints that follow a publication within this interval share the next one.
PUBLISH_INTERVAL_SECONDS = 0.02
HEALTH_CHECK_INTERVAL_SECONDS = 15


def create_message_hint(conversation_id: UUID) -> Hint:
    return {"type": "message", "conversationId": str(conversation_id)}


def create_session_ended_hint(session_id: UUID) -> Hint:
    """Return the hint that closes a session's sockets. It never reaches a phone."""
    return {"type": SESSION_ENDED_TYPE, "sessionId": str(session_id)}


class Subscription:
    """The hints that await one socket. Equal hints collapse, so a slow phone costs no memory."""

    def __init__(self) -> None:
        self._hints: list[Hint] = []
        self._has_hints = asyncio.Event()

    def add_hint(self, hint: Hint) -> None:
        if hint not in self._hints:
            self._hints.append(hint)
        self._has_hints.set()

    async def take_hints(self) -> list[Hint]:
        await self._has_hints.wait()
        self._has_hints.clear()
        hints, self._hints = self._hints, []
        return hints


class HintBroker:
    def __init__(self, redis_url: str, channel: str) -> None:
        self._redis = Redis.from_url(
            redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_keepalive=True,
            health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
        )
        self._channel = channel
        self._broker_id = uuid4().hex
        self._subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)
        self._outgoing_hints: list[tuple[UUID, Hint]] = []
        self._publisher: asyncio.Task[None] | None = None
        self._listener: asyncio.Task[None] | None = None

    @contextmanager
    def subscribe(self, team_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        self._subscriptions[team_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[team_id].remove(subscription)
            if not self._subscriptions[team_id]:
                del self._subscriptions[team_id]

    def publish(self, team_id: UUID, hint: Hint) -> None:
        """Return at once, whatever the state of Redis."""
        self._deliver(team_id, hint)
        self._outgoing_hints.append((team_id, hint))
        if self._publisher is None or self._publisher.done():
            self._publisher = asyncio.create_task(self._publish_outgoing_hints())

    def start_listening(self) -> None:
        self._listener = asyncio.create_task(self._listen_forever())

    async def close(self) -> None:
        if self._listener is not None:
            self._listener.cancel()
            await asyncio.wait([self._listener])
        if self._publisher is not None:
            await self._publisher
        await self._redis.aclose()

    def _deliver(self, team_id: UUID, hint: Hint) -> None:
        for subscription in self._subscriptions.get(team_id, ()):
            subscription.add_hint(hint)

    async def _publish_outgoing_hints(self) -> None:
        while self._outgoing_hints:
            hints, self._outgoing_hints = self._outgoing_hints, []
            # The listener logs an outage, and sends sync hints when it ends.
            with suppress(RedisError, OSError):
                await self._redis.publish(self._channel, orjson.dumps([self._broker_id, hints]))
            await asyncio.sleep(PUBLISH_INTERVAL_SECONDS)

    async def _listen_forever(self) -> None:
        is_outage_logged = False
        while True:
            try:
                async with self._redis.pubsub() as pubsub:
                    await pubsub.subscribe(self._channel)
                    is_outage_logged = False
                    while True:
                        message = await pubsub.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS)
                        if message is not None:
                            self._handle_message(message["type"], message["data"])
            except (RedisError, OSError) as error:
                if not is_outage_logged:
                    logger.warning("Redis is unavailable; hints stay in this process: %s", error)
                    is_outage_logged = True
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    def _handle_message(self, message_type: str, data: bytes) -> None:
        if message_type == "subscribe":
            # Hints of other processes were lost while this one was not subscribed.
            for team_id in self._subscriptions:
                self._deliver(team_id, SYNC_HINT)
        elif message_type == "message":
            broker_id, hints = orjson.loads(data)
            if broker_id != self._broker_id:
                for team_id_text, hint in hints:
                    self._deliver(UUID(team_id_text), hint)
