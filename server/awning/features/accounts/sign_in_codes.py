import hmac
import secrets
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import delete
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from awning.core.crypto import compute_keyed_hash
from awning.models.accounts import SignInCode

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def hash_code(secret_key: SecretStr, email: str, code: str) -> str:
    """Hash the digits of `code`, which may be typed in any script and with spaces."""
    digits = "".join(str(int(character)) for character in code if character.isdecimal())
    return compute_keyed_hash(secret_key, "sign-in-code", f"{email}:{digits}")


def issue_code(session: Session, secret_key: SecretStr, email: str, now: datetime) -> str:
    """Return a new code for `email`, which replaces any earlier one."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    values = {"code_hash": hash_code(secret_key, email, code), "attempt_count": 0, "expires_at": now + CODE_LIFETIME}
    session.execute(insert(SignInCode).values(email=email, **values).on_duplicate_key_update(values))
    return code


def consume_code(session: Session, secret_key: SecretStr, email: str, code: str, now: datetime) -> bool:
    """Return whether `code` is valid. The caller must commit in both cases, so that a failed attempt counts."""
    stored_code = session.get(SignInCode, email, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= now or stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
        return False
    if not hmac.compare_digest(stored_code.code_hash, hash_code(secret_key, email, code)):
        stored_code.attempt_count += 1
        return False
    session.delete(stored_code)
    return True


def delete_expired_codes(session: Session, now: datetime) -> None:
    session.execute(delete(SignInCode).where(SignInCode.expires_at < now))
