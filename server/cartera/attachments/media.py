from dataclasses import dataclass
from pathlib import Path

import av
from av.stream import Disposition

# By FFmpeg demuxer: the type of a file with sound only, and of one with a picture.
MIME_TYPES_BY_DEMUXER = {
    "aac": ("audio/aac", None),
    "amr": ("audio/amr", None),
    "avi": (None, "video/x-msvideo"),
    "caf": ("audio/x-caf", None),
    "flac": ("audio/flac", None),
    "matroska": ("audio/webm", "video/webm"),
    "mov": ("audio/mp4", "video/mp4"),
    "mp3": ("audio/mpeg", None),
    "ogg": ("audio/ogg", "video/ogg"),
    "wav": ("audio/wav", None),
}
VIDEO_TYPES_BY_BRAND = {"qt": "video/quicktime", "3g": "video/3gpp"}
DURATION_MAX_SECONDS = 2**31 - 1


@dataclass(frozen=True)
class FileType:
    mime: str
    duration_sec: int | None = None


def probe_media(path: Path) -> FileType | None:
    """Return the type and duration of an audio or video file, or None for any other."""
    # Other demuxers, such as the playlist ones, open further files and URLs.
    options = {"format_whitelist": ",".join(MIME_TYPES_BY_DEMUXER)}
    try:
        with (
            path.open("rb") as file,
            av.open(file, "r", container_options=options) as container,
        ):
            audio_mime, video_mime = MIME_TYPES_BY_DEMUXER[container.format.name.split(",")[0]]
            has_picture = any(
                Disposition.attached_pic not in stream.disposition
                for stream in container.streams.video
            )
            if has_picture:
                brand = container.metadata.get("major_brand", "")[:2]
                mime = VIDEO_TYPES_BY_BRAND.get(brand, video_mime)
            else:
                mime = audio_mime if container.streams.audio else None
            seconds = (container.duration or 0) / av.time_base
    except (av.FFmpegError, OSError):
        return None
    if mime is None:
        return None
    return FileType(mime, max(1, round(seconds)) if 0 < seconds < DURATION_MAX_SECONDS else None)
