import secrets
from hashlib import sha256


def generate_ingest_token() -> str:
    return secrets.token_urlsafe(24)


def hash_ingest_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()
