"""Reduces the spellings of one street address to one search text."""

import re

COMPASS_WORDS = "n north s south e east w west ne northeast nw northwest se southeast sw southwest"
STREET_TYPE_WORDS = (
    "av ave avenue blvd boulevard cir circle ct court cres crescent dr drive hwy highway ln lane loop pkwy parkway"
    " pl place rd road sq square st street ter terrace trl trail way"
)
GENERIC_WORDS = frozenset(f"{COMPASS_WORDS} {STREET_TYPE_WORDS}".split())
HOUSE_NUMBER_PATTERN = re.compile(r"\d+[a-z]?")
# A British or Canadian postcode that was typed without its space.
UNSPACED_POSTCODE_PATTERN = re.compile(r"\b([a-z]{1,2}\d[a-z\d]?)(\d[a-z][a-z\d])\b")


def simplify_address(search_text: str) -> str:
    """Put the house number first, and drop the words that people abbreviate or omit, unless no word would remain."""
    words = UNSPACED_POSTCODE_PATTERN.sub(r"\1 \2", search_text).split()
    if words and HOUSE_NUMBER_PATTERN.fullmatch(words[-1]) and not HOUSE_NUMBER_PATTERN.fullmatch(words[0]):
        words.insert(0, words.pop())
    specific_words = [word for word in words if word not in GENERIC_WORDS]
    return " ".join(specific_words or words)
