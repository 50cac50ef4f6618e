import asyncio
from collections.abc import Collection
from dataclasses import dataclass
from itertools import islice
from uuid import UUID

from cartera.chat.linking import link_conversations
from cartera.context import Transaction
from cartera.imports.directory import Record
from cartera.imports.entries import Entry, EntryReader
from cartera.imports.layout import Layout, detect_layout
from cartera.imports.plan import ImportPlan
from cartera.imports.readers.files import read_sheet
from cartera.imports.readers.rows import Sheet
from cartera.imports.schemas import (
    DUPLICATE_CAUSES,
    ClientPreview,
    ContactPreview,
    ImportOptions,
    ImportResult,
    SkippedRow,
)
from cartera.imports.storage import load_deleted_ids, load_records, save_plan
from cartera.sync.revisions import lock_team

PREVIEW_CLIENT_COUNT = 20
PREVIEW_CONTACT_COUNT = 3


@dataclass
class ParsedFile:
    sheet: Sheet
    layout: Layout
    entries: list[Entry | SkippedRow]


def parse_file(content: bytes, options: ImportOptions) -> ParsedFile:
    sheet = read_sheet(content, options)
    layout = detect_layout(sheet, options)
    reader = EntryReader(layout, options.phone_region)
    return ParsedFile(sheet, layout, [*sheet.skipped_rows, *map(reader.read_entry, layout.rows)])


def build_plan(
    file: ParsedFile, records: list[Record], deleted_ids: set[UUID], options: ImportOptions
) -> ImportPlan:
    plan = ImportPlan(records, deleted_ids, options.language)
    for entry in file.entries:
        plan.add_entry(entry)
    return plan


def preview_client(client: Record, contacts: Collection[Record]) -> ClientPreview:
    return ClientPreview(
        name=client.name,
        company=client.company,
        phone=client.phone,
        email=client.email,
        notes=client.notes,
        is_new=client.is_new,
        contacts=[
            ContactPreview.model_validate(contact, from_attributes=True)
            for contact in islice(contacts, PREVIEW_CONTACT_COUNT)
        ],
        contact_count=len(contacts),
    )


def summarize_plan(file: ParsedFile, plan: ImportPlan) -> ImportResult:
    groups = plan.contacts_by_client
    created_count = sum(client.is_new for client in groups)
    return ImportResult(
        file_format=file.sheet.file_format,
        sheet_names=file.sheet.sheet_names,
        sheet_index=file.sheet.sheet_index,
        has_header=file.layout.header is not None,
        columns=file.layout.columns,
        clients=[preview_client(*group) for group in islice(groups.items(), PREVIEW_CLIENT_COUNT)],
        created_count=created_count,
        created_contact_count=sum(item.is_new for group in groups.values() for item in group),
        updated_count=len(groups) - created_count,
        duplicate_count=sum(row.cause in DUPLICATE_CAUSES for row in plan.skipped_rows),
        errors=sorted(plan.skipped_rows, key=lambda skipped_row: skipped_row.row),
    )


async def import_file(
    transaction: Transaction, *, team_id: UUID, file: ParsedFile, options: ImportOptions
) -> ImportResult:
    if not options.dry_run:
        # Under the lock, two imports of one file cannot both find its clients missing.
        await lock_team(transaction, team_id=team_id)
    records = await load_records(transaction, team_id=team_id)
    deleted_ids = await load_deleted_ids(transaction, team_id=team_id)
    plan = await asyncio.to_thread(build_plan, file, records, deleted_ids, options)
    if not options.dry_run:
        await save_plan(transaction, plan, team_id=team_id)
        await link_conversations(transaction, team_id=team_id)
    return summarize_plan(file, plan)
