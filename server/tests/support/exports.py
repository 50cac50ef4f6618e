import csv
import io
import zipfile


async def download_archive(api, **parameters):
    response = await api.get("/exports/team", params=parameters)
    assert response.status_code == 200, response.text
    return zipfile.ZipFile(io.BytesIO(response.content))


def parse_csv(content, delimiter=","):
    text = io.StringIO(content.decode("utf-8-sig"), newline="")
    return list(csv.DictReader(text, delimiter=delimiter))


async def export_rows(api, file_name, **parameters):
    return parse_csv((await download_archive(api, **parameters)).read(file_name))
