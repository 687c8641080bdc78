"""The stored form of promo and gift card codes."""

import secrets
import textwrap
import unicodedata

# Omits characters that are easily confused: 0 and O, and 1, I and L.
GIFT_CARD_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
GIFT_CARD_CHARACTER_COUNT = 16
GIFT_CARD_GROUP_LENGTH = 4


def normalize_code(code: str) -> str:
    """Return `code` in upper case, without full-width forms or the invisible marks that pasted text carries."""
    return "".join(filter(str.isprintable, unicodedata.normalize("NFKC", code))).strip().upper()


def normalize_gift_card_code(code: str) -> str:
    """Return `code` in hyphenated groups, whichever separators it was typed with."""
    characters = "".join(filter(str.isalnum, normalize_code(code)))
    return "-".join(textwrap.wrap(characters, GIFT_CARD_GROUP_LENGTH))


def generate_gift_card_code() -> str:
    characters = "".join(secrets.choice(GIFT_CARD_ALPHABET) for _ in range(GIFT_CARD_CHARACTER_COUNT))
    return normalize_gift_card_code(characters)
