import asyncio
import base64
import hashlib

import bcrypt


def digest_password(password: str) -> bytes:
    """Shorten `password` to fit bcrypt, which accepts at most 72 bytes."""
    return base64.b64encode(hashlib.sha256(password.encode()).digest())


async def hash_password(password: str, *, rounds: int) -> str:
    salt = bcrypt.gensalt(rounds)
    return (await asyncio.to_thread(bcrypt.hashpw, digest_password(password), salt)).decode()


async def verify_password(password: str, password_hash: str) -> bool:
    return await asyncio.to_thread(
        bcrypt.checkpw, digest_password(password), password_hash.encode()
    )
