"""Uploads, and generators of small valid files."""

import io
import zipfile

import av
from PIL import Image

PDF_CONTENT = b"%PDF-1.7\n" + bytes(range(256)) * 4


async def post_file(api, content=PDF_CONTENT, *, name="plan.pdf", **fields):
    part = (name, content, "application/octet-stream")
    return await api.post("/attachments", files={"file": part}, data=fields)


async def upload_file(api, content=PDF_CONTENT, **options):
    response = await post_file(api, content, **options)
    assert response.status_code == 201, response.text
    return response.json()


def list_stored_files(settings, api):
    return sorted(path.name for path in (settings.storage_directory / api.team["id"]).glob("*"))


def list_temporary_files(settings):
    return list((settings.storage_directory / "temporary").glob("*"))


def build_zip(entries):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w") as archive:
        for name, content in entries.items():
            archive.writestr(name, content)
    return output.getvalue()


def build_image(image_format):
    output = io.BytesIO()
    Image.new("RGB", (8, 8)).save(output, image_format)
    return output.getvalue()


def build_audio(container_format, codec, *, seconds):
    output = io.BytesIO()
    with av.open(output, "w", container_format) as container:
        stream = container.add_stream(codec, rate=16000, layout="mono")
        frame = av.AudioFrame(format="s16", layout="mono", samples=16000 * seconds)
        frame.planes[0].update(bytes(frame.planes[0].buffer_size))
        frame.sample_rate = 16000
        frame.pts = 0
        container.mux(stream.encode(frame) + stream.encode(None))
    return output.getvalue()


def build_video(container_format, *, seconds):
    output = io.BytesIO()
    with av.open(output, "w", container_format) as container:
        stream = container.add_stream("mpeg4", rate=5, width=32, height=32)
        for _ in range(5 * seconds):
            container.mux(stream.encode(av.VideoFrame.from_image(Image.new("RGB", (32, 32)))))
        container.mux(stream.encode(None))
    return output.getvalue()
