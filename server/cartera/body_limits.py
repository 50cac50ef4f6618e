from collections.abc import Mapping

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from cartera import limits
from cartera.errors import ApiError

MULTIPART_OVERHEAD_BYTES = 64 * 1024

BODY_LIMITS_BY_PATH: Mapping[str, int] = {
    "/attachments": limits.ATTACHMENT_MAX_BYTES + MULTIPART_OVERHEAD_BYTES,
    "/imports/clients": limits.IMPORT_MAX_BYTES + MULTIPART_OVERHEAD_BYTES,
    "/webhooks/whatsapp": limits.WEBHOOK_BODY_MAX_BYTES,
}


class PayloadTooLargeError(ApiError):
    def __init__(self, max_bytes: int) -> None:
        super().__init__(413, "payload_too_large", f"The request body exceeds {max_bytes} bytes.")


class BodyLimitMiddleware:
    """Refuse an oversized body by its Content-Length, or as soon as a stream passes the limit."""

    def __init__(self, app: ASGIApp, limits_by_path: Mapping[str, int]) -> None:
        self.app = app
        self.limits_by_path = limits_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        path = scope["path"].removeprefix(scope.get("root_path", ""))
        max_bytes = self.limits_by_path.get(path, limits.JSON_BODY_MAX_BYTES)
        content_length = Headers(scope=scope).get("content-length", "")
        if content_length.isdecimal() and int(content_length) > max_bytes:
            await PayloadTooLargeError(max_bytes).to_response()(scope, receive, send)
            return

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise PayloadTooLargeError(max_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
