"""The Cloud API, as one team's number uses it."""

import hmac
from collections.abc import AsyncIterator, Iterator, Mapping
from contextlib import contextmanager
from functools import cache
from pathlib import Path
from ssl import SSLContext
from typing import Any, Self
from urllib.parse import quote

import aiofiles
import httpx

from cartera import limits
from cartera.whatsapp.credentials import Credentials
from cartera.whatsapp.errors import WhatsAppError, get_error_reason
from cartera.whatsapp.payloads import get_integer, get_list, get_text

TIMEOUT = httpx.Timeout(20, connect=5)
MEDIA_HOST_SUFFIXES = (".fbsbx.com", ".fbcdn.net", ".whatsapp.net")
PAGE_SIZE = 100
MAX_PAGE_COUNT = 60


@cache
def get_ssl_context() -> SSLContext:
    """Loading the certificate bundle takes longer than a request."""
    return httpx.create_ssl_context()


def is_media_url(url: httpx.URL, api_url: httpx.URL) -> bool:
    """Whether `url` may receive the access token."""
    if (url.scheme, url.netloc) == (api_url.scheme, api_url.netloc):
        return True
    return url.scheme == "https" and url.host.endswith(MEDIA_HOST_SUFFIXES)


@contextmanager
def convert_transport_errors(*, is_repeatable: bool) -> Iterator[None]:
    try:
        yield
    except httpx.RequestError as error:
        is_unsent = isinstance(error, httpx.ConnectError | httpx.ConnectTimeout | httpx.PoolTimeout)
        raise WhatsAppError(
            "whatsapp_unavailable" if is_repeatable or is_unsent else "unknown_outcome",
            f"The request failed with {type(error).__name__}.",
        ) from None


def parse_response(response: httpx.Response, *, is_repeatable: bool) -> Any:
    try:
        body = response.json()
    except ValueError:
        body = None
    if response.is_success and body is not None:
        return body
    code = get_integer(body, "error", "code")
    # The error's own message stays out, since it can quote the access token or the request.
    message = f"HTTP {response.status_code}, code {code}."
    if code is not None or response.is_client_error:
        is_throttled = response.status_code == httpx.codes.TOO_MANY_REQUESTS
        raise WhatsAppError("rate_limited" if is_throttled else get_error_reason(code), message)
    # A gateway's answer says nothing about what the API behind it did.
    raise WhatsAppError("whatsapp_unavailable" if is_repeatable else "unknown_outcome", message)


class CloudApi:
    def __init__(
        self,
        api_url: str,
        credentials: Credentials,
        *,
        phone_number_id: str,
        business_account_id: str,
    ) -> None:
        self._credentials = credentials
        self._phone_number_id = phone_number_id
        self._business_account_id = business_account_id
        self._http = httpx.AsyncClient(
            base_url=api_url,
            headers={"Authorization": f"Bearer {credentials.access_token}"},
            timeout=TIMEOUT,
            verify=get_ssl_context(),
        )

    async def __aenter__(self) -> Self:
        return self

    async def __aexit__(self, *exception: object) -> None:
        await self._http.aclose()

    async def list_phone_numbers(self) -> list[Any]:
        path = f"{self._business_account_id}/phone_numbers"
        return [number async for number in self._iterate_pages(path)]

    async def list_approved_templates(self) -> list[Any]:
        path = f"{self._business_account_id}/message_templates"
        return [template async for template in self._iterate_pages(path, status="approved")]

    async def subscribe_app(self) -> None:
        """Subscribe the token's app to the account. The proof makes a wrong app secret fail."""
        secret, token = self._credentials.app_secret, self._credentials.access_token
        proof = hmac.digest(secret.encode(), token.encode(), "sha256").hex()
        path = f"{self._business_account_id}/subscribed_apps"
        await self._request("POST", path, params={"appsecret_proof": proof})

    async def send_message(self, fields: Mapping[str, Any]) -> Any:
        body = {"messaging_product": "whatsapp", "recipient_type": "individual", **fields}
        path = f"{self._phone_number_id}/messages"
        return await self._request("POST", path, json=body, is_repeatable=False)

    async def mark_as_read(self, wa_message_id: str) -> None:
        body = {"messaging_product": "whatsapp", "status": "read", "message_id": wa_message_id}
        await self._request("POST", f"{self._phone_number_id}/messages", json=body)

    async def upload_media(self, path: Path, *, name: str, mime: str) -> str:
        with path.open("rb") as file:
            body = await self._request(
                "POST",
                f"{self._phone_number_id}/media",
                data={"messaging_product": "whatsapp", "type": mime},
                files={"file": (name, file, mime)},
            )
        media_id = get_text(body, "id")
        if media_id is None:
            raise WhatsAppError("whatsapp_unavailable", "The upload response has no id.")
        return media_id

    async def download_media(self, media_id: str, destination: Path) -> str | None:
        """Write the file to `destination`, and return the MIME type that WhatsApp declares."""
        media = await self._request("GET", quote(media_id, safe=""))
        url = httpx.URL(get_text(media, "url") or "")
        if not is_media_url(url, self._http.base_url):
            raise WhatsAppError("media_unavailable", f"{url.host!r} is not a WhatsApp media host.")
        with convert_transport_errors(is_repeatable=True):
            async with self._http.stream("GET", url) as response:
                if not response.is_success:
                    # A URL expires in 5 minutes. The next attempt resolves the id again.
                    raise WhatsAppError("whatsapp_unavailable", f"HTTP {response.status_code}")
                async with aiofiles.open(destination, "wb") as file:
                    size_bytes = 0
                    async for chunk in response.aiter_bytes(limits.MEBIBYTE):
                        size_bytes += await file.write(chunk)
                        if size_bytes > limits.ATTACHMENT_MAX_BYTES:
                            raise WhatsAppError("media_too_large", "The file exceeds the limit.")
        return get_text(media, "mime_type")

    async def _iterate_pages(self, path: str, **parameters: str) -> AsyncIterator[Any]:
        for _ in range(MAX_PAGE_COUNT):
            page = await self._request("GET", path, params={**parameters, "limit": PAGE_SIZE})
            for item in get_list(page, "data"):
                yield item
            cursor = get_text(page, "paging", "cursors", "after")
            if cursor is None or get_text(page, "paging", "next") is None:
                return
            parameters["after"] = cursor

    async def _request(
        self, method: str, path: str, *, is_repeatable: bool = True, **options: Any
    ) -> Any:
        with convert_transport_errors(is_repeatable=is_repeatable):
            response = await self._http.request(method, path, **options)
        return parse_response(response, is_repeatable=is_repeatable)
