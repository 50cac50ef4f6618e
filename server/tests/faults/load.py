"""Concurrent writers that retry as a phone does, and remember what the server acknowledged."""

import asyncio
import os
import random
from contextlib import asynccontextmanager

import httpx

from tests.support.api import generate_id, get_error, pull_page
from tests.support.servers import wait_until

SEED = os.environ.get("FAULT_SEED", "cartera")
WRITER_COUNT = 8
MAX_WRITES_PER_WRITER = 5_000
MAX_ATTEMPT_COUNT = 900
RETRY_DELAY_SECONDS = 0.1
CONNECTION_FAILURE = "connection failure"


class Load:
    def __init__(self, api):
        self.api = api
        self.notes_by_client_id = {}
        self.contents_by_attachment_id = {}
        self.write_count = 0
        self.failures = set()
        self.is_stopping = False

    async def send_until_acknowledged(self, method, path, **options):
        headers = {"Idempotency-Key": generate_id()}
        for _ in range(MAX_ATTEMPT_COUNT):
            try:
                response = await self.api.request(method, path, headers=headers, **options)
            except httpx.TransportError:
                self.failures.add(CONNECTION_FAILURE)
            else:
                if response.is_success:
                    self.write_count += 1
                    return
                assert response.is_server_error, response.text
                self.failures.add(get_error(response)[:2])
            await asyncio.sleep(RETRY_DELAY_SECONDS)
        raise AssertionError(f"{method} {path} was never acknowledged: {self.failures}")

    async def create_client(self):
        client_id, body = generate_id(), {"name": "Lumen SA", "notes": "created"}
        await self.send_until_acknowledged("PUT", f"/records/clients/{client_id}", json=body)
        self.notes_by_client_id[client_id] = body["notes"]
        return client_id

    async def append_note(self, client_id, line):
        """The server merges only the added line, so a later edit cannot hide a lost one."""
        notes = self.notes_by_client_id[client_id]
        body = {"notes": f"{notes}\n{line}", "baseValues": {"notes": notes}}
        await self.send_until_acknowledged("PUT", f"/records/clients/{client_id}", json=body)
        self.notes_by_client_id[client_id] = body["notes"]

    async def delete_client(self, client_id):
        await self.send_until_acknowledged("DELETE", f"/records/clients/{client_id}")
        del self.notes_by_client_id[client_id]

    async def upload_file(self, content):
        attachment_id = generate_id()
        await self.send_until_acknowledged(
            "POST", "/attachments", data={"id": attachment_id}, files={"file": ("a.bin", content)}
        )
        self.contents_by_attachment_id[attachment_id] = content

    async def run_writer(self, generator):
        client_ids = []
        for index in range(MAX_WRITES_PER_WRITER):
            if self.is_stopping:
                return
            roll = generator.random()
            if roll < 0.3 or not client_ids:
                client_ids.append(await self.create_client())
            elif roll < 0.8:
                await self.append_note(generator.choice(client_ids), f"edit {index}")
            elif roll < 0.9:
                await self.delete_client(client_ids.pop(generator.randrange(len(client_ids))))
            else:
                await self.upload_file(generator.randbytes(generator.randrange(1, 200_000)))

    async def wait_for_writes(self, count=100):
        expected_count = self.write_count + count
        await wait_until(lambda: self.write_count >= expected_count)

    def get_acknowledged_state(self):
        return self.notes_by_client_id, self.contents_by_attachment_id


@asynccontextmanager
async def run_load(api):
    """Write for the duration of the block, and then until each open write is acknowledged."""
    load = Load(api)
    async with asyncio.TaskGroup() as group:
        for index in range(WRITER_COUNT):
            group.create_task(load.run_writer(random.Random(f"{SEED}-{index}")))
        await load.wait_for_writes()
        yield load
        load.is_stopping = True


async def read_stored_state(api):
    """Return the server's side of `Load.get_acknowledged_state`."""
    notes_by_client_id, contents_by_attachment_id = {}, {}
    page = {"hasMore": True, "cursor": ""}
    while page["hasMore"]:
        page = await pull_page(api, since=page["cursor"])
        notes_by_client_id |= {item["id"]: item["notes"] for item in page["records"]["clients"]}
        for item in page["records"]["attachments"]:
            contents_by_attachment_id[item["id"]] = (await api.get(item["fileUrl"])).content
    return notes_by_client_id, contents_by_attachment_id
