"""Encrypts a team's access token and app secret with a key derived from SECRET_KEY."""

import base64
from dataclasses import asdict, dataclass
from functools import cache

import orjson
from cryptography.fernet import Fernet, InvalidToken
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from cartera.settings import Settings

FORMAT_VERSION = 1


@dataclass(frozen=True, repr=False)
class Credentials:
    access_token: str
    app_secret: str


@cache
def create_cipher(secret_key: str) -> Fernet:
    derivation = HKDF(SHA256(), length=32, salt=None, info=b"whatsapp-credentials")
    return Fernet(base64.urlsafe_b64encode(derivation.derive(secret_key.encode())))


def encrypt_credentials(settings: Settings, credentials: Credentials) -> bytes:
    plaintext = orjson.dumps({"version": FORMAT_VERSION, **asdict(credentials)})
    return create_cipher(settings.secret_key.get_secret_value()).encrypt(plaintext)


def decrypt_credentials(settings: Settings, ciphertext: bytes) -> Credentials | None:
    """Return None if `ciphertext` was written under another SECRET_KEY."""
    try:
        plaintext = create_cipher(settings.secret_key.get_secret_value()).decrypt(ciphertext)
    except InvalidToken:
        return None
    values = orjson.loads(plaintext)
    return Credentials(values["access_token"], values["app_secret"])
