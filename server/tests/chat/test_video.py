import os

import av
import pytest
from PIL import Image

from cartera import limits
from cartera.chat.audio import UnreadableMediaError
from cartera.chat.video import convert_video

FRAME_RATE = 60
SAMPLE_RATE = 48_000


def build_picture():
    """Return a landscape picture whose left half is white."""
    picture = Image.new("RGB", (128, 64))
    picture.paste("white", (0, 0, 64, 64))
    return picture


def build_noise():
    return Image.frombytes("RGB", (128, 64), os.urandom(128 * 64 * 3))


def record_video(path, *, seconds=1, rotation=0, build_frame=build_picture):
    """Write what an iPhone records: HEVC and stereo AAC in QuickTime, with its location."""
    with av.open(path, "w", "mov") as container:
        container.metadata["location"] = "+40.4100-003.7000/"
        options = {"preset": "ultrafast", "x265-params": "log-level=none"}
        video = container.add_stream("libx265", FRAME_RATE, options, width=128, height=64)
        video.set_display_rotation(rotation)
        audio = container.add_stream("aac", rate=SAMPLE_RATE, layout="stereo")
        for _ in range(FRAME_RATE * seconds):
            container.mux(video.encode(av.VideoFrame.from_image(build_frame())))
        silence = av.AudioFrame(format="s16", layout="stereo", samples=SAMPLE_RATE * seconds)
        silence.planes[0].update(bytes(silence.planes[0].buffer_size))
        silence.sample_rate, silence.pts = SAMPLE_RATE, 0
        container.mux(video.encode(None) + audio.encode(silence) + audio.encode(None))


@pytest.fixture
def convert_recording(tmp_path):
    def convert(**options):
        record_video(tmp_path / "source", **options)
        convert_video(tmp_path / "source", tmp_path / "result")
        return tmp_path / "result"

    return convert


def test_recording_becomes_baseline_h264_with_aac(convert_recording):
    with av.open(convert_recording()) as container:
        codecs = [
            (stream.codec_context.name, stream.codec_context.profile)
            for stream in container.streams
        ]

    assert codecs == [("h264", "Constrained Baseline"), ("aac", "LC")]


def test_picture_and_sound_keep_their_duration(convert_recording):
    with av.open(convert_recording(seconds=2)) as container:
        durations = [float(stream.duration * stream.time_base) for stream in container.streams]

    assert durations == pytest.approx([2, 2], abs=0.1)


def test_portrait_recording_is_turned_upright(convert_recording):
    with av.open(convert_recording(rotation=-90)) as container:
        frame = next(container.decode(video=0))

    assert (frame.width, frame.height, frame.rotation) == (64, 128, 0)
    assert frame.to_image().convert("L").getpixel((32, 16)) > 200


def test_location_is_removed(convert_recording):
    assert b"+40.41" not in convert_recording().read_bytes()


def test_result_fits_the_size_limit(convert_recording, monkeypatch):
    monkeypatch.setattr(limits, "WHATSAPP_VIDEO_MAX_BYTES", 200_000)

    path = convert_recording(seconds=10, build_frame=build_noise)

    assert path.stat().st_size <= 200_000


def test_damaged_file_is_unreadable(tmp_path):
    (tmp_path / "source").write_bytes(bytes(1_000))

    with pytest.raises(UnreadableMediaError):
        convert_video(tmp_path / "source", tmp_path / "result")
