"""The protocol of `WebSocket /updates`."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from cartera.auth.sessions import Caller, authenticate_token
from cartera.context import Context
from cartera.errors import UnauthorizedError
from cartera.schemas import ApiModel
from cartera.sync.hints import SESSION_ENDED_TYPE, SYNC_HINT, Subscription

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


class AuthenticationFrame(ApiModel):
    token: str


async def receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return AuthenticationFrame.model_validate_json(message.get("text") or "").token


async def send_hints(websocket: WebSocket, subscription: Subscription, session_id: UUID) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            for hint in await subscription.take_hints():
                if hint["type"] != SESSION_ENDED_TYPE:
                    await websocket.send_json(hint)
                elif hint["sessionId"] == str(session_id):
                    await websocket.close(UNAUTHORIZED_CLOSE_CODE, "session_expired")
                    return


async def relay_hints(websocket: WebSocket, context: Context, caller: Caller) -> None:
    with context.hint_broker.subscribe(caller.team_id) as subscription:
        subscription.add_hint(SYNC_HINT)
        sender = asyncio.create_task(send_hints(websocket, subscription, caller.session_id))
        try:
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
        finally:
            sender.cancel()


async def serve_updates(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            caller = await authenticate_token(context, await receive_token(websocket))
        except (TimeoutError, ValidationError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION, "Expected a frame with token.")
        except UnauthorizedError as error:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE, error.code)
        except SQLAlchemyError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "service_unavailable")
        else:
            await relay_hints(websocket, context, caller)
