"""One month of transactions, labelled for the person who receives the file."""

import asyncio
import calendar
from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection

from cartera.exports.csv_writer import CsvWriter
from cartera.exports.schemas import MonthOptions
from cartera.exports.statements import select_rows
from cartera.records.models import transactions

COLUMN_NAMES = ("date", "type", "amount", "currency", "category", "note", "client_id", "id")
LABELS_BY_LANGUAGE = {
    "en": {},
    "es": {
        "date": "Fecha",
        "type": "Tipo",
        "amount": "Importe",
        "currency": "Moneda",
        "category": "Categoría",
        "note": "Nota",
        "clientId": "Id del cliente",
        "clientName": "Cliente",
        "id": "Id",
        "income": "Ingreso",
        "expense": "Gasto",
    },
}


async def build_month_csv(
    connection: AsyncConnection, *, team_id: UUID, options: MonthOptions
) -> bytes:
    year, month = map(int, options.month.split("-"))
    _, day_count = calendar.monthrange(year, month)
    result = await connection.execute(
        select_rows(transactions, COLUMN_NAMES)
        .where(transactions.c.date.between(date(year, month, 1), date(year, month, day_count)))
        .order_by(transactions.c.date, transactions.c.created_at),
        {"team_id": team_id},
    )

    labels = LABELS_BY_LANGUAGE[options.language]
    headers = result.keys()
    writer = CsvWriter([labels.get(header, header) for header in headers], options)
    rows = ((row.date, labels.get(row.type, row.type), *row[2:]) for row in result)
    return await asyncio.to_thread(b"".join, writer.generate_chunks([rows]))
