from pathlib import Path

from pydantic import SecretStr

from cartera.settings import Settings
from dev.databases import DEFAULT_DATABASE_URL


class DevSettings(Settings):
    """Defaults for development and tests. The environment still overrides each."""

    database_url: str = DEFAULT_DATABASE_URL
    database_pool_size: int = 5
    secret_key: SecretStr = SecretStr("development-key-that-protects-no-real-data")
    storage_directory: Path = Path(__file__).parent.parent / "storage"
    whatsapp_api_url: str = "http://127.0.0.1:8000/dev/whatsapp"
    mail_from: str | None = "cartera@example.com"
    bcrypt_rounds: int = 4
