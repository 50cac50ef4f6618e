"""Generates the files that demo customers send."""

import math
import random
from array import array
from collections.abc import Callable
from functools import cache
from io import BytesIO
from typing import Literal

import av
from PIL import Image, ImageDraw, ImageFont

from cartera.chat.audio import PLAYBACK_FORMAT, VOICE_NOTE_FORMAT, AudioFormat

SampleName = Literal["photo", "pdf"]

SAMPLE_RATE = 8_000
NOTES_PER_SECOND = 4
PITCHES_HZ = (196, 220, 262, 294, 330, 392)
BRIEF_SECTIONS = {
    "Goal": "A catalogue cover that feels warm and quiet, like our lamps.",
    "Audience": "Interior designers, and the shops that stock us.",
    "Format": "210 x 280 mm, uncoated paper, 48 pages.",
    "Deadline": "At the printer two weeks before the trade fair.",
}


@cache
def synthesize_note(pitch_hz: int, volume: int) -> bytes:
    length = SAMPLE_RATE // NOTES_PER_SECOND
    step = 2 * math.pi * pitch_hz / SAMPLE_RATE
    samples = (
        volume * math.sin(math.pi * index / length) * math.sin(step * index)
        for index in range(length)
    )
    return array("h", map(int, samples)).tobytes()


@cache
def build_audio(seconds: int, audio_format: AudioFormat = VOICE_NOTE_FORMAT) -> bytes:
    """Return a hummed tune whose loudness varies like speech."""
    generator = random.Random(seconds)
    buffer = BytesIO()
    with av.open(buffer, "w", format=audio_format.container) as output:
        stream = output.add_stream(audio_format.codec, rate=SAMPLE_RATE, layout="mono")
        assert isinstance(stream, av.AudioStream)
        stream.codec_context.bit_rate = 16_000
        for _ in range(seconds):
            volume = generator.choice((1_500, 4_000, 7_000, 10_000, 14_000))
            pitches = generator.choices(PITCHES_HZ, k=NOTES_PER_SECOND)
            frame = av.AudioFrame(format="s16", layout="mono", samples=SAMPLE_RATE)
            frame.sample_rate = SAMPLE_RATE
            frame.planes[0].update(b"".join(synthesize_note(pitch, volume) for pitch in pitches))
            output.mux(stream.encode(frame))
        output.mux(stream.encode(None))
    return buffer.getvalue()


def build_playable_audio(seconds: int) -> bytes:
    return build_audio(seconds, PLAYBACK_FORMAT)


def encode_image(image: Image.Image, image_format: str) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, quality=88)
    return buffer.getvalue()


@cache
def build_photo() -> bytes:
    """Return three catalogue covers on a table, each with a pendant lamp."""
    image = Image.new("RGB", (1600, 1200), "#e4cdb0")
    draw = ImageDraw.Draw(image)
    palettes = (("#f6efe4", "#b9643c"), ("#b9643c", "#fbe6c4"), ("#2c3a34", "#f0c277"))
    for index, (paper, ink) in enumerate(palettes):
        left, center = 90 + index * 490, 310 + index * 490
        draw.rectangle((left + 12, 304, left + 452, 924), "#c9af90")
        draw.rectangle((left, 290, left + 440, 910), paper)
        draw.line((center, 290, center, 480), ink, 6)
        draw.ellipse((center - 36, 556, center + 36, 628), "#ffd98a")
        draw.pieslice((center - 130, 460, center + 130, 720), 180, 360, ink)
        draw.text((center, 790), "LUMEN", ink, ImageFont.load_default(72), "mm")
        draw.text((center, 850), f"Option {index + 1}", ink, ImageFont.load_default(28), "mm")
    return encode_image(image.reduce(2), "JPEG")


@cache
def build_pdf() -> bytes:
    page = Image.new("RGB", (1240, 1754), "white")
    draw = ImageDraw.Draw(page)
    draw.rectangle((0, 0, 1240, 320), "#2c3a34")
    draw.text((110, 150), "Catalogue brief", "#f0c277", ImageFont.load_default(84))
    for index, (heading, text) in enumerate(BRIEF_SECTIONS.items()):
        top = 440 + index * 200
        draw.text((110, top), heading, "#b9643c", ImageFont.load_default(44))
        draw.text((110, top + 70), text, "#222222", ImageFont.load_default(34))
    return encode_image(page, "PDF")


# The builder, the file name and the MIME type.
SAMPLES: dict[SampleName, tuple[Callable[[], bytes], str, str]] = {
    "photo": (build_photo, "Covers.jpg", "image/jpeg"),
    "pdf": (build_pdf, "Brief.pdf", "application/pdf"),
}
