from cartera.schemas import SyncedModel


class Attachment(SyncedModel):
    file_url: str
    name: str
    mime: str
    size_bytes: int
    duration_sec: int | None
    sha256: str
