"""Builds files to import, sends them, and reads back what the team then holds."""

import io
import json

import openpyxl

from tests.support.api import pull_page


def build_workbook(**rows_by_sheet):
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for title, rows in rows_by_sheet.items():
        worksheet = workbook.create_sheet(title)
        for row in rows:
            worksheet.append(row)
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


async def post_file(api, content, *, mapping=None, **fields):
    data = {"phoneRegion": "ES", **fields}
    if mapping is not None:
        data["columnMapping"] = json.dumps(mapping)
    body = content.encode() if isinstance(content, str) else content
    return await api.post("/imports/clients", data=data, files={"file": ("clients", body)})


async def import_file(api, content, **options):
    response = await post_file(api, content, **options)
    assert response.status_code == 200, response.text
    return response.json()


def pick_values(record, *fields):
    return {field: record[field] for field in fields if record[field] is not None}


async def pull_clients(api):
    """Return the fields that are set on each client, with its `contacts` if it has any."""
    records = (await pull_page(api))["records"]
    clients = {
        client["id"]: pick_values(client, "name", "company", "phone", "email", "notes")
        for client in records["clients"]
    }
    for contact in records["contacts"]:
        contacts = clients[contact["clientId"]].setdefault("contacts", [])
        contacts.append(pick_values(contact, "name", "phone", "email", "role"))
    return list(clients.values())


async def import_clients(api, content, **options):
    await import_file(api, content, **options)
    return await pull_clients(api)


def list_skipped_rows(result):
    return [(error["row"], error["cause"]) for error in result["errors"]]
