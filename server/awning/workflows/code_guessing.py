"""Limits how many promo and gift card codes a client can try."""

from awning.core.access import Caller
from awning.core.clock import get_current_time
from awning.core.errors import AppError
from awning.features.accounts import tokens
from awning.features.orders.checkout_schemas import QuoteRequest
from awning.features.promotions import redemption
from awning.features.rate_limits.service import RateLimit, record_hit, revert_hit
from awning.services import Services

UNKNOWN_CODES_PER_USER = RateLimit("unknown_codes_per_user", 10)
UNKNOWN_CODES_PER_ADDRESS = RateLimit("unknown_codes_per_address", 30)


def verify_codes(services: Services, caller: Caller, body: QuoteRequest, client_address: str) -> None:
    """Raise unless the codes of `body` exist. Only unknown codes count, but past a limit every code is refused."""
    if not body.promo_code and not body.gift_card_code:
        return
    now = get_current_time()
    with services.database.begin_system_transaction() as session:
        subjects = {}
        if caller.token_hash:
            subjects[UNKNOWN_CODES_PER_USER] = str(tokens.get_token_user(session, caller.token_hash).id)
        subjects[UNKNOWN_CODES_PER_ADDRESS] = f"{caller.store_id}:{client_address}"
        try:
            # Counting before the lookup locks the counters, so simultaneous guesses cannot exceed a limit.
            for limit, subject in subjects.items():
                record_hit(session, limit, subject, now)
            if body.promo_code:
                redemption.get_promo_by_code(session, caller.store_id, body.promo_code)
            if body.gift_card_code:
                redemption.get_gift_card_by_code(session, caller.store_id, body.gift_card_code)
        except AppError:
            # The guess stays counted although the request fails.
            session.commit()
            raise
        for limit, subject in subjects.items():
            revert_hit(session, limit, subject, now)
