from sqlalchemy.orm import Session

from awning.core.clock import get_current_time
from awning.core.translation import translate_text
from awning.features.accounts import apple_attempts, sign_in_codes, tokens
from awning.features.accounts import service as accounts
from awning.features.accounts.errors import InvalidSignInCodeError
from awning.features.accounts.schemas import SignInCodeRequest, SignInCodeVerification, SignInResult
from awning.features.members import invites
from awning.features.rate_limits.service import RateLimit, delete_expired_counters, record_hit
from awning.features.stores import service as stores
from awning.integrations import events
from awning.integrations.mailer import OutgoingEmail
from awning.models.accounts import User
from awning.services import Services


def send_sign_in_code(services: Services, body: SignInCodeRequest, client_address: str) -> None:
    now = get_current_time()
    settings = services.settings
    sender_name = "Awning"
    with services.database.begin_system_transaction() as session:
        record_hit(
            session, RateLimit("code_per_address", settings.sign_in_codes_per_address_per_hour), client_address, now
        )
        record_hit(session, RateLimit("code_per_email", settings.sign_in_codes_per_email_per_hour), body.email, now)
        code = sign_in_codes.issue_code(session, settings.secret_key, body.email, now)
        if body.store_slug:
            sender_name = stores.get_store(session, stores.get_store_id(session, body.store_slug)).name
    services.mailer.send_email(
        OutgoingEmail(
            to=body.email,
            subject=translate_text(None, body.lang, "auth.emailSubject", code=code, storeName=sender_name),
            text=translate_text(None, body.lang, "auth.emailBody", code=code),
            sender_name=sender_name,
        )
    )


def start_session(services: Services, session: Session, user: User) -> SignInResult:
    invites.accept_waiting_invites(session, user)
    token = tokens.issue_token(session, services.settings.secret_key, user.id, get_current_time())
    return SignInResult(token=token, user=user)


def verify_sign_in_code(services: Services, body: SignInCodeVerification) -> SignInResult:
    with services.database.begin_system_transaction() as session:
        if sign_in_codes.consume_code(session, services.settings.secret_key, body.email, body.code, get_current_time()):
            return start_session(services, session, accounts.get_or_create_user(session, body.email))
    # Raised after the commit, so that the failed attempt stays counted.
    raise InvalidSignInCodeError


def end_session(services: Services, token_hash: bytes) -> None:
    with services.database.begin_system_transaction() as session:
        tokens.revoke_token(session, token_hash)
    services.publisher.publish_event(events.build_disconnect_event(events.get_session_channel(token_hash)))


def delete_expired_credentials(services: Services) -> None:
    now = get_current_time()
    with services.database.begin_system_transaction() as session:
        delete_expired_counters(session, now)
        sign_in_codes.delete_expired_codes(session, now)
        tokens.delete_expired_tokens(session, now)
        apple_attempts.delete_expired_attempts(session, now)
