import codecs

import pytest

from tests.support.api import create_record
from tests.support.exports import parse_csv


async def download_month(api, **parameters):
    response = await api.get("/exports/transactions", params={"month": "2027-03", **parameters})
    assert response.status_code == 200, response.text
    return response.content


async def test_member_gets_the_dates_of_the_month_in_order(member_api):
    for date in ("2027-03-31", "2027-02-28", "2027-03-01", "2027-04-01"):
        await create_record(member_api, "transactions", date=date)

    rows = parse_csv(await download_month(member_api, timeZone="America/Lima"))

    assert [row["date"] for row in rows] == ["2027-03-01", "2027-03-31"]


async def test_row_names_its_client(owner_api):
    client = await create_record(owner_api, "clients")
    await create_record(owner_api, "transactions", clientId=client["id"])

    [row] = parse_csv(await download_month(owner_api))

    assert (row["amount"], row["clientName"]) == ("1500.10", "Lumen SA")


async def test_spanish_excel_gets_semicolons_and_decimal_commas(owner_api):
    await create_record(owner_api, "transactions", amount="12.345", currency="JOD")

    content = await download_month(owner_api, csvFormat="semicolon", language="es")

    [row] = parse_csv(content, delimiter=";")
    assert (row["Tipo"], row["Importe"]) == ("Ingreso", "12,345")


async def test_file_starts_with_a_byte_order_mark(owner_api):
    assert (await download_month(owner_api)).startswith(codecs.BOM_UTF8)


@pytest.mark.parametrize("month", ["2027-13", "0000-01", "March"])
async def test_invalid_month_is_refused(owner_api, month):
    response = await owner_api.get("/exports/transactions", params={"month": month})

    assert (response.status_code, response.json()["fields"]) == (422, {"month": "invalid"})
