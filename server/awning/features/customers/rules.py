import re

PHONE_SEARCH_PATTERN = re.compile(r"[\d\s()+.-]+")


def extract_digits(text: str) -> str:
    """Return the digits of `text`, in any script, as 0 to 9."""
    return "".join(str(int(character)) for character in text if character.isdecimal())


def parse_phone_search(search_text: str) -> str:
    """Return the digits to find in a phone number, or an empty string if `search_text` cannot be part of one."""
    # A leading zero is a dialling prefix, which the international form of the same number omits.
    return extract_digits(search_text).lstrip("0") if PHONE_SEARCH_PATTERN.fullmatch(search_text) else ""
