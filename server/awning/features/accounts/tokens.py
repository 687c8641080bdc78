"""Session tokens: signed JWTs that are valid only while their hash is stored, so that they can be revoked."""

import hashlib
import secrets
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from awning.core.crypto import derive_key
from awning.core.errors import UnauthenticatedError
from awning.models.accounts import AuthSession, User

TOKEN_LIFETIME = timedelta(days=180)
TOKEN_ALGORITHM = "HS256"
KEY_PURPOSE = "session-token"
SELECT_TOKEN_USER = select(User).join(AuthSession).where(AuthSession.token_hash == bindparam("token_hash"))


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


def issue_token(session: Session, secret_key: SecretStr, user_id: UUID, now: datetime) -> str:
    expires_at = now + TOKEN_LIFETIME
    claims = {"sub": str(user_id), "exp": expires_at, "jti": secrets.token_urlsafe(16)}
    token = jwt.encode(claims, derive_key(secret_key, KEY_PURPOSE), TOKEN_ALGORITHM)
    session.add(AuthSession(token_hash=hash_token(token), user_id=user_id, expires_at=expires_at))
    return token


def verify_token(secret_key: SecretStr, token: str) -> bytes:
    """Check the signature and expiry of `token`, and return the hash that identifies its session."""
    try:
        jwt.decode(token, derive_key(secret_key, KEY_PURPOSE), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError from error
    return hash_token(token)


def get_token_user(session: Session, token_hash: bytes | None) -> User:
    user = session.scalar(SELECT_TOKEN_USER, {"token_hash": token_hash})
    if user is None:
        raise UnauthenticatedError
    return user


def lock_token_user(session: Session, token_hash: bytes | None) -> User:
    """Take the lock that precedes all others, which keeps the account from being deleted meanwhile."""
    user = session.get(User, get_token_user(session, token_hash).id, with_for_update=True)
    if user is None:
        raise UnauthenticatedError
    return user


def list_token_hashes(session: Session, user_id: UUID) -> Sequence[bytes]:
    return session.scalars(select(AuthSession.token_hash).where(AuthSession.user_id == user_id)).all()


def revoke_token(session: Session, token_hash: bytes) -> None:
    session.execute(delete(AuthSession).where(AuthSession.token_hash == token_hash))


def delete_expired_tokens(session: Session, now: datetime) -> None:
    session.execute(delete(AuthSession).where(AuthSession.expires_at < now))
