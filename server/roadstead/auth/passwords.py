from passlib.context import CryptContext

from roadstead.errors import InvalidFieldError

MIN_PASSWORD_LENGTH = 8
# bcrypt ignores every byte after this one.
MAX_PASSWORD_BYTES = 72

password_context = CryptContext(schemes=["bcrypt"])


def hash_password(password: str, field_name: str = "password") -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        message = f"password is shorter than {MIN_PASSWORD_LENGTH} characters"
        raise InvalidFieldError(field_name, "password_too_short", message)
    if not _is_hashable(password):
        message = f"password is longer than {MAX_PASSWORD_BYTES} bytes or contains NUL"
        raise InvalidFieldError(field_name, "password_too_long", message)
    return password_context.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Take equal time without a hash, so that timing does not reveal which accounts exist."""
    if password_hash is None or not _is_hashable(password):
        password_context.dummy_verify()
        return False
    return password_context.verify(password, password_hash)


def _is_hashable(password: str) -> bool:
    return len(password.encode()) <= MAX_PASSWORD_BYTES and "\0" not in password
