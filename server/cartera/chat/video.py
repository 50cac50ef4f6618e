"""Converts a video to the one format that WhatsApp plays on every phone. Call it from a thread."""

from collections.abc import Iterator
from contextlib import suppress
from itertools import chain
from pathlib import Path

import av
from av.filter import Graph
from av.video.frame import PictureType

from cartera import limits
from cartera.chat.audio import (
    AudioFormat,
    UnreadableMediaError,
    add_audio_stream,
    open_media,
    write_audio,
)

FRAME_RATE = 30
SOUNDTRACK_FORMAT = AudioFormat("mp4", "aac", 44_100, 64_000)
MAX_VIDEO_BIT_RATE = 2_000_000
# The share of WhatsApp's size limit that the streams may fill. The container takes the rest.
SIZE_BUDGET = 0.85
HIGH_RESOLUTION_MIN_BIT_RATE = 1_000_000
HIGH_RESOLUTION_SIDE = 1_280
LOW_RESOLUTION_SIDE = 640
FILTERS_BY_ROTATION: dict[int, list[tuple[str, str | None]]] = {
    90: [("transpose", "cclock")],
    180: [("hflip", None), ("vflip", None)],
    270: [("transpose", "clock")],
}


def choose_bit_rate(duration_seconds: float) -> int:
    total_bit_rate = limits.WHATSAPP_VIDEO_MAX_BYTES * 8 * SIZE_BUDGET / duration_seconds
    return min(int(total_bit_rate) - SOUNDTRACK_FORMAT.bit_rate, MAX_VIDEO_BIT_RATE)


def build_filter_graph(first_frame: av.VideoFrame, bit_rate: int) -> Graph:
    """Phones store a portrait video sideways, with a rotation that the encoder would drop."""
    side = HIGH_RESOLUTION_SIDE if bit_rate >= HIGH_RESOLUTION_MIN_BIT_RATE else LOW_RESOLUTION_SIDE
    scale = (
        f"w='min(iw,{side})':h='min(ih,{side})'"
        ":force_original_aspect_ratio=decrease:force_divisible_by=2"
    )
    filters = [
        ("fps", str(FRAME_RATE)),
        ("scale", scale),
        *FILTERS_BY_ROTATION.get(first_frame.rotation % 360, []),
        ("format", "yuv420p"),
    ]
    graph = Graph()
    source = graph.add_buffer(
        width=first_frame.width,
        height=first_frame.height,
        format=first_frame.format,
        time_base=first_frame.time_base,
    )
    nodes = [graph.add(name, arguments) for name, arguments in filters]
    graph.link_nodes(source, *nodes, graph.add("buffersink")).configure()
    return graph


def iterate_filtered_frames(path: Path, bit_rate: int) -> Iterator[av.VideoFrame]:
    with open_media(path) as container:
        container.streams.video[0].codec_context.thread_type = "AUTO"
        frames = container.decode(video=0)
        first_frame = next(frames, None)
        if first_frame is None:
            raise UnreadableMediaError("The file has no video frames.")
        graph = build_filter_graph(first_frame, bit_rate)
        # None flushes the graph.
        for frame in chain([first_frame], frames, [None]):
            graph.vpush(frame)
            with suppress(av.BlockingIOError, av.EOFError):
                while True:
                    yield graph.vpull()


def write_video(source: Path, output: av.container.OutputContainer) -> None:
    with open_media(source) as container:
        has_audio = bool(container.streams.audio)
        duration_seconds = (container.duration or 0) / av.time_base
    bit_rate = choose_bit_rate(duration_seconds or limits.MESSAGE_VIDEO_MAX_SECONDS)
    pictures = iterate_filtered_frames(source, bit_rate)
    first_picture = next(pictures)

    # WhatsApp for Android fails on the High profile with B-frames, which phone cameras record.
    options = {"profile": "baseline", "preset": "veryfast", "crf": "26"}
    options |= {"maxrate": str(bit_rate), "bufsize": str(2 * bit_rate)}
    video_stream = output.add_stream("libx264", rate=FRAME_RATE, options=options)
    assert isinstance(video_stream, av.VideoStream)
    video_stream.codec_context.width = first_picture.width
    video_stream.codec_context.height = first_picture.height
    audio_stream = add_audio_stream(output, SOUNDTRACK_FORMAT) if has_audio else None

    for picture in chain([first_picture], pictures):
        # The encoder would otherwise copy the frame types of the source.
        picture.pict_type = PictureType.NONE
        output.mux(video_stream.encode(picture))
    output.mux(video_stream.encode(None))
    if audio_stream:
        write_audio(source, output, audio_stream)


def convert_video(source: Path, destination: Path) -> None:
    """Write H.264 and AAC in MP4, within WhatsApp's size limit and without the source's tags."""
    try:
        with av.open(destination, "w", "mp4", options={"movflags": "faststart"}) as output:
            write_video(source, output)
    except (av.FFmpegError, StopIteration) as error:
        raise UnreadableMediaError(f"The file has no readable video: {error}") from None
