"""Sign in with Apple. The app runs an OAuth code flow with PKCE against this server, which in turn asks Apple."""

import logging
import secrets
from urllib.parse import urlencode

from cryptography.fernet import InvalidToken

from awning.core.clock import get_current_time
from awning.core.crypto import create_cipher
from awning.core.errors import AppError, NotFoundError
from awning.features.accounts import apple_attempts
from awning.features.accounts import service as accounts
from awning.features.accounts.schemas import AppleAuthorizationQuery, AppleCallback, AppleCodeExchange, SignInResult
from awning.features.rate_limits.service import RateLimit, record_hit
from awning.integrations.apple import AppleClient, AppleSignInError, AppleUnavailableError
from awning.models.accounts import AppleSignInAttempt, User
from awning.services import Services
from awning.workflows.sign_in import start_session

KEY_PURPOSE = "apple-refresh-token"

logger = logging.getLogger(__name__)


def get_apple_client(services: Services) -> AppleClient:
    if services.apple_client is None:
        raise NotFoundError("sign-in method", "apple")
    return services.apple_client


def start_attempt(services: Services, query: AppleAuthorizationQuery, client_address: str) -> str:
    """Return the URL of Apple's sign-in page."""
    now = get_current_time()
    apple_client = get_apple_client(services)
    if not apple_client.is_return_url_allowed(query.redirect_uri):
        raise AppleSignInError(f"redirect_uri={query.redirect_uri} is not the app's")
    state = secrets.token_urlsafe(32)
    limit = RateLimit("apple_attempts_per_address", services.settings.sign_in_codes_per_address_per_hour)
    with services.database.begin_system_transaction() as session:
        record_hit(session, limit, client_address, now)
        attempt = apple_attempts.create_attempt(session, query, state, now)
    return apple_client.build_authorization_url(state, attempt.nonce)


def issue_app_code(services: Services, attempt: AppleSignInAttempt, callback: AppleCallback) -> str:
    identity = get_apple_client(services).exchange_code(callback.code, attempt.nonce)
    cipher = create_cipher(services.settings.secret_key, KEY_PURPOSE)
    with services.database.begin_system_transaction() as session:
        user = accounts.get_or_create_apple_user(session, identity)
        user.encrypted_apple_refresh_token = cipher.encrypt(identity.refresh_token.encode()).decode()
        if callback.user and not user.name:
            user.name = callback.user.name.format_full_name()
        return apple_attempts.issue_code(session, attempt, user, get_current_time())


def build_return_url(attempt: AppleSignInAttempt, **parameters: str) -> str:
    return f"{attempt.return_url}?{urlencode(parameters | {'state': attempt.app_state})}"


def complete_attempt(services: Services, callback: AppleCallback) -> str:
    """Return the URL that hands the app either a one-time code or an OAuth error."""
    with services.database.begin_system_transaction() as session:
        attempt = apple_attempts.consume_state(session, callback.state, get_current_time())
    if callback.error == "user_cancelled_authorize":
        return build_return_url(attempt, error="access_denied")
    try:
        return build_return_url(attempt, code=issue_app_code(services, attempt, callback))
    except AppError as error:
        logger.warning("Apple sign-in attempt_id=%s failed: %s", attempt.id, error.message)
        return build_return_url(attempt, error="server_error")


def exchange_app_code(services: Services, body: AppleCodeExchange) -> SignInResult:
    with services.database.begin_system_transaction() as session:
        return start_session(services, session, apple_attempts.consume_code(session, body, get_current_time()))


def revoke_authorization(services: Services, deleted_user: User) -> None:
    """Tell Apple that the account no longer exists. A failure is only logged, since the deletion is committed."""
    if services.apple_client is None or deleted_user.encrypted_apple_refresh_token is None:
        return
    cipher = create_cipher(services.settings.secret_key, KEY_PURPOSE)
    try:
        services.apple_client.revoke_token(cipher.decrypt(deleted_user.encrypted_apple_refresh_token).decode())
    except (AppleUnavailableError, InvalidToken) as error:
        logger.warning("Apple token of user_id=%s was not revoked: %r", deleted_user.id, error)
