"""The server's record of one Sign in with Apple, from the app's request to its one-time code."""

import hmac
import secrets
from datetime import datetime, timedelta

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from awning.features.accounts.schemas import AppleAuthorizationQuery, AppleCodeExchange
from awning.features.accounts.tokens import hash_token
from awning.integrations.apple import AppleSignInError
from awning.models.accounts import AppleSignInAttempt, User

ATTEMPT_LIFETIME = timedelta(minutes=15)
CODE_LIFETIME = timedelta(minutes=2)


def create_attempt(session: Session, query: AppleAuthorizationQuery, state: str, now: datetime) -> AppleSignInAttempt:
    attempt = AppleSignInAttempt(
        state=state,
        nonce=secrets.token_urlsafe(32),
        app_state=query.state,
        code_challenge=query.code_challenge,
        return_url=query.redirect_uri,
        expires_at=now + ATTEMPT_LIFETIME,
    )
    session.add(attempt)
    return attempt


def consume_state(session: Session, state: str, now: datetime) -> AppleSignInAttempt:
    attempt = session.scalar(select(AppleSignInAttempt).where(AppleSignInAttempt.state == state).with_for_update())
    if attempt is None or attempt.expires_at <= now:
        raise AppleSignInError("state is unknown, expired or already used")
    attempt.state = None
    return attempt


def issue_code(session: Session, attempt: AppleSignInAttempt, user: User, now: datetime) -> str:
    code = secrets.token_urlsafe(32)
    session.add(attempt)
    attempt.user_id = user.id
    attempt.code_hash = hash_token(code)
    attempt.expires_at = now + CODE_LIFETIME
    return code


def consume_code(session: Session, body: AppleCodeExchange, now: datetime) -> User:
    attempt = session.scalar(
        select(AppleSignInAttempt).where(AppleSignInAttempt.code_hash == hash_token(body.code)).with_for_update()
    )
    if attempt is None or attempt.expires_at <= now:
        raise AppleSignInError("code is unknown, expired or already used")
    if not hmac.compare_digest(attempt.code_challenge, create_s256_code_challenge(body.code_verifier)):
        raise AppleSignInError("code_verifier does not match code_challenge")
    session.delete(attempt)
    return session.get_one(User, attempt.user_id)


def delete_expired_attempts(session: Session, now: datetime) -> None:
    session.execute(delete(AppleSignInAttempt).where(AppleSignInAttempt.expires_at < now))
