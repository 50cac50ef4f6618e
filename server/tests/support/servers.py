import asyncio
import json
import socket
from contextlib import asynccontextmanager, contextmanager

import uvicorn
from websockets.asyncio.client import connect

TIMEOUT_SECONDS = 20


class EmbeddedServer(uvicorn.Server):
    @contextmanager
    def capture_signals(self):
        """Leave Ctrl-C to pytest."""
        yield


async def wait_until(predicate):
    """Poll `predicate`, a plain or an async function, until its result is truthy."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = predicate()
            if await result if asyncio.iscoroutine(result) else result:
                return
            await asyncio.sleep(0.02)


def reserve_port():
    """Return a bound socket. Until something listens on it, its port refuses connections."""
    reserved_socket = socket.socket()
    reserved_socket.bind(("127.0.0.1", 0))
    return reserved_socket


def get_address(bound_socket):
    return f"127.0.0.1:{bound_socket.getsockname()[1]}"


@asynccontextmanager
async def serve_app(app, bound_socket=None):
    """Serve `app` on the test's event loop, and yield its URL."""
    with bound_socket or reserve_port() as listener:
        server = EmbeddedServer(uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=1))
        task = asyncio.create_task(server.serve([listener]))
        await wait_until(lambda: server.started)
        try:
            yield f"http://{get_address(listener)}"
        finally:
            server.should_exit = True
            await task


def connect_to_updates(api_url):
    return connect(f"{api_url.replace('http', 'ws', 1)}/updates", proxy=None)


async def receive_hint(websocket):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        return json.loads(await websocket.recv())


@asynccontextmanager
async def subscribe_to_updates(api_url, token):
    """Yield an authenticated WebSocket whose opening sync hint is already read."""
    async with connect_to_updates(api_url) as websocket:
        await websocket.send(json.dumps({"token": token}))
        assert await receive_hint(websocket) == {"type": "sync"}
        yield websocket
