from datetime import datetime
from uuid import UUID

from sqlalchemy import BINARY, ForeignKey, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from awning.core.access import Role
from awning.models.base import Base, Entity, build_exact_string_type


class User(Entity):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(build_exact_string_type(254), unique=True)
    name: Mapped[str] = mapped_column(default="")
    phone: Mapped[str] = mapped_column(String(32), default="")
    apple_subject: Mapped[str | None] = mapped_column(build_exact_string_type(255), unique=True)
    encrypted_apple_refresh_token: Mapped[str | None] = mapped_column(Text)


class AuthSession(Base):
    __tablename__ = "auth_sessions"

    token_hash: Mapped[bytes] = mapped_column(BINARY(32), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(build_exact_string_type(254), primary_key=True)
    code_hash: Mapped[str] = mapped_column(String(64))
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AppleSignInAttempt(Entity):
    __tablename__ = "apple_sign_in_attempts"

    # Sent to Apple. `state` is cleared when Apple's callback uses it.
    state: Mapped[str | None] = mapped_column(build_exact_string_type(64), unique=True)
    nonce: Mapped[str] = mapped_column(String(64))
    # Received from the app.
    app_state: Mapped[str]
    code_challenge: Mapped[str] = mapped_column(String(64))
    return_url: Mapped[str]
    # Set once Apple has identified the user.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    code_hash: Mapped[bytes | None] = mapped_column(BINARY(32), unique=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class ConnectionScope(Base):
    """The caller of a connection's open transaction. `begin_scope` writes it, and every scoped view reads it."""

    __tablename__ = "connection_scopes"

    connection_id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    store_id: Mapped[UUID]
    role: Mapped[Role]
    user_id: Mapped[UUID | None]
    member_id: Mapped[UUID | None]
    outlet_id: Mapped[UUID | None]
    customer_id: Mapped[UUID | None]
    perms: Mapped[list[str] | None]
