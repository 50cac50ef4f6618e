from base64 import b64encode
from io import BytesIO

import av
import httpx
import pytest
from PIL import Image

from cartera import limits
from cartera.whatsapp.client import is_media_url
from dev.whatsapp import samples
from dev.whatsapp.rules import is_media_valid
from tests.support.api import get_error
from tests.support.attachments import (
    PDF_CONTENT,
    build_audio,
    build_image,
    build_video,
    build_zip,
    upload_file,
)


async def post_file(chat, kind, content, *, name="file", **fields):
    attachment = await upload_file(chat.api, content, name=name)
    return await chat.post_message(kind=kind, attachmentId=attachment["id"], **fields)


async def send_file(chat, kind, content, **fields):
    """Return the media object of the request, and the file that WhatsApp received."""
    await post_file(chat, kind, content, **fields)
    await chat.run_jobs()
    [request] = chat.number.accepted_requests
    media_object = request[request["type"]]
    return media_object, chat.number.media[media_object["id"]]


async def fetch_file(team, message):
    return (await team.api.get(message["attachment"]["fileUrl"])).content


def get_audio_codec(content):
    with av.open(BytesIO(content)) as container:
        return container.streams.audio[0].codec_context.name


async def test_incoming_document_downloads_after_the_acknowledgement(team):
    await team.receive(sample="pdf", text="The brief")
    assert (await team.get_last_message())["mediaState"] == "downloading"

    await team.run_jobs()

    message = await team.get_last_message()
    assert (message["mediaState"], message["text"]) == ("ready", "The brief")
    assert message["attachment"]["name"] == "Brief.pdf"
    assert await fetch_file(team, message) == samples.build_pdf()


async def test_incoming_voice_note_is_served_as_aac_with_its_duration(team):
    await team.receive(voice_note_seconds=7)

    await team.run_jobs()

    message = await team.get_last_message()
    assert (message["attachment"]["mime"], message["attachment"]["durationSec"]) == ("audio/mp4", 7)
    assert get_audio_codec(await fetch_file(team, message)) == "aac"
    assert (len(message["waveform"]), max(message["waveform"])) == (32, 100)
    assert (await team.get_conversation())["latestMessage"]["durationSec"] == 7


async def test_unreadable_incoming_audio_is_kept_as_a_document(team):
    await team.receive(file={"name": "a", "mime": "audio/ogg", "base64": b64encode(b"\x00noise")})

    await team.run_jobs()

    message = await team.get_last_message()
    assert (message["kind"], await fetch_file(team, message)) == ("document", b"\x00noise")


async def test_download_is_retried_after_an_outage(team):
    team.plan_failure(operation="download", code=131016)
    await team.receive(sample="photo")
    await team.run_jobs()

    await team.run_delayed_jobs()

    assert (await team.get_last_message())["attachment"]["mime"] == "image/jpeg"


async def test_failed_download_shows_its_reason_and_can_be_retried(team):
    team.plan_failure(operation="download", code=100)
    await team.receive(sample="photo")
    await team.run_jobs()
    failed = await team.get_last_message()

    await team.retry_last_message()
    await team.run_jobs()

    assert (failed["mediaState"], failed["errorCode"]) == ("failed", "media_unavailable")
    assert (await team.get_last_message())["mediaState"] == "ready"


async def test_new_token_fetches_the_files_that_the_revoked_one_missed(team):
    team.number.revoke_token()
    await team.receive(sample="photo")
    await team.run_jobs()

    await team.api.put("/team/whatsapp", json=team.number.get_credentials())
    await team.run_jobs()

    assert (await team.get_last_message())["mediaState"] == "ready"


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        ("https://lookaside.fbsbx.com/file", True),
        ("https://api.example/file", True),
        ("http://lookaside.fbsbx.com/file", False),
        ("https://api.example:8443/file", False),
        ("https://lookaside.fbsbx.com.example/file", False),
        ("https://notfbsbx.com/file", False),
        ("/file", False),
    ],
)
def test_token_goes_only_to_media_hosts(url, expected):
    assert is_media_url(httpx.URL(url), httpx.URL("https://api.example/v26.0/")) is expected


async def test_photo_goes_out_with_its_caption(chat):
    media_object, media = await send_file(chat, "image", samples.build_photo(), text="Covers")

    assert (media_object["caption"], media.content) == ("Covers", samples.build_photo())
    assert await chat.get_last_outcome() == ("sent", None)


async def test_palette_image_goes_out_as_rgb(chat):
    buffer = BytesIO()
    Image.new("P", (8, 8)).save(buffer, "PNG")

    _, media = await send_file(chat, "image", buffer.getvalue())

    assert is_media_valid(media)


async def test_photo_picked_as_a_file_goes_out_as_an_image(chat):
    assert (await post_file(chat, "document", build_image("JPEG"))).json()["kind"] == "image"


@pytest.mark.parametrize(
    ("name", "expected"),
    [("Año #2.PDF", "Año #2.PDF"), ("plan.txt", "plan.pdf"), ("v1.2", "v1.2.pdf")],
)
async def test_document_name_agrees_with_its_type(chat, name, expected):
    media_object, _ = await send_file(chat, "document", PDF_CONTENT, name=name)

    assert media_object["filename"] == expected


@pytest.mark.parametrize(("container", "codec"), [("mp4", "aac"), ("webm", "libopus")])
async def test_voice_note_goes_out_as_mono_opus_and_is_served_as_aac(chat, container, codec):
    media_object, media = await send_file(chat, "audio", build_audio(container, codec, seconds=3))

    message = await chat.get_last_message()
    assert (media_object["voice"], media.mime, is_media_valid(media)) == (True, "audio/ogg", True)
    assert get_audio_codec(await fetch_file(chat, message)) == "aac"
    assert (message["attachment"]["durationSec"], message["waveform"]) == (3, [0] * 32)


async def test_failed_upload_is_retried(chat):
    chat.plan_failure(operation="upload", code=131016)
    await post_file(chat, "document", PDF_CONTENT)
    await chat.run_jobs()

    await chat.run_delayed_jobs()

    assert await chat.get_last_outcome() == ("sent", None)


@pytest.mark.parametrize(
    ("kind", "build_content", "code"),
    [
        (
            "image",
            lambda: build_image("JPEG") + bytes(limits.WHATSAPP_IMAGE_MAX_BYTES),
            "media_too_large",
        ),
        ("audio", lambda: build_audio("wav", "pcm_s16le", seconds=320), "media_too_large"),
        ("image", lambda: build_image("GIF"), "unsupported_format"),
        ("document", lambda: build_zip({"a.txt": "a"}), "unsupported_format"),
        ("video", lambda: build_video("mp4", seconds=310), "media_too_large"),
        ("video", lambda: build_audio("mp4", "aac", seconds=1), "unsupported_format"),
        ("audio", lambda: PDF_CONTENT, "unsupported_format"),
    ],
)
async def test_file_outside_whatsapps_limits_is_refused(chat, kind, build_content, code):
    response = await post_file(chat, kind, build_content())

    assert get_error(response)[:2] == (422, code)


async def test_quicktime_video_goes_out_as_mp4_with_its_caption(chat):
    content = build_video("mov", seconds=1)

    media_object, media = await send_file(chat, "video", content, text="The shop")

    assert (media.mime, media_object["caption"]) == ("video/mp4", "The shop")
