"""Converts audio between WhatsApp's format and the phones'. Call these from a thread."""

from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import av

from cartera.attachments.media import MIME_TYPES_BY_DEMUXER

WAVEFORM_LENGTH = 32
WAVEFORM_MAX = 100
WAVEFORM_SAMPLE_RATE = 8_000


@dataclass(frozen=True)
class AudioFormat:
    container: str
    codec: str
    sample_rate: int
    bit_rate: int


VOICE_NOTE_FORMAT = AudioFormat("ogg", "libopus", 48_000, 24_000)
# iOS plays Ogg/Opus only from version 18.4.
PLAYBACK_FORMAT = AudioFormat("mp4", "aac", 24_000, 48_000)


class UnreadableMediaError(ValueError):
    pass


def open_media(path: Path) -> av.container.InputContainer:
    # Other demuxers, such as the playlist ones, open further files and URLs.
    options = {"format_whitelist": ",".join(MIME_TYPES_BY_DEMUXER)}
    return av.open(path, "r", container_options=options)


def decode_mono_frames(path: Path, sample_rate: int) -> Iterator[av.AudioFrame]:
    resampler = av.AudioResampler(format="s16", layout="mono", rate=sample_rate)
    try:
        with open_media(path) as container:
            for frame in container.decode(audio=0):
                frame.pts = None
                yield from resampler.resample(frame)
            yield from resampler.resample(None)
    except (av.FFmpegError, IndexError, ValueError) as error:
        raise UnreadableMediaError(f"The file has no readable audio: {error}") from None


def add_audio_stream(
    output: av.container.OutputContainer, audio_format: AudioFormat
) -> av.AudioStream:
    stream = output.add_stream(audio_format.codec, rate=audio_format.sample_rate, layout="mono")
    assert isinstance(stream, av.AudioStream)
    stream.codec_context.bit_rate = audio_format.bit_rate
    return stream


def write_audio(source: Path, output: av.container.OutputContainer, stream: av.AudioStream) -> None:
    for frame in decode_mono_frames(source, stream.codec_context.sample_rate):
        output.mux(stream.encode(frame))
    output.mux(stream.encode(None))


def convert_audio(source: Path, destination: Path, audio_format: AudioFormat) -> None:
    with av.open(destination, "w", format=audio_format.container) as output:
        write_audio(source, output, add_audio_stream(output, audio_format))


def is_playback_format(path: Path) -> bool:
    with open_media(path) as container:
        codecs = [stream.codec_context.name for stream in container.streams.audio]
        is_mp4 = "mp4" in container.format.name
        return is_mp4 and codecs == [PLAYBACK_FORMAT.codec] and not container.streams.video


def compute_waveform(path: Path) -> list[int]:
    """Return the mean peak of each slice of the recording, relative to the loudest slice."""
    peaks = [
        max(map(abs, memoryview(frame.planes[0]).cast("h")[: frame.samples]), default=0)
        for frame in decode_mono_frames(path, WAVEFORM_SAMPLE_RATE)
    ]
    if not peaks:
        raise UnreadableMediaError("The file has no audio frames.")
    levels = []
    for index in range(WAVEFORM_LENGTH):
        start = index * len(peaks) // WAVEFORM_LENGTH
        end = max(start + 1, (index + 1) * len(peaks) // WAVEFORM_LENGTH)
        levels.append(sum(peaks[start:end]) / (end - start))
    loudest_level = max(levels) or 1
    return [round(level / loudest_level * WAVEFORM_MAX) for level in levels]
