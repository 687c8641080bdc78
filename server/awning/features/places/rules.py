from math import log10

from slugify import slugify

from awning.core.distance import Point, calculate_distance_km
from awning.features.places.schemas import PlaceQuery
from awning.models.places import Place

MAX_SEARCH_NAME_LENGTH = 120
MAX_PHRASE_WORD_COUNT = 5
SAME_TIME_ZONE_SCORE = 3


def normalize_search_text(text: str) -> str:
    """Transliterate `text` to lowercase ASCII words."""
    return slugify(text, separator=" ", max_length=MAX_SEARCH_NAME_LENGTH, replacements=[["'", ""], ["’", ""]])


def list_phrases(words: list[str]) -> list[str]:
    """Return every run of consecutive `words` that could be the name of a place."""
    return [
        " ".join(words[start:end])
        for start in range(len(words))
        for end in range(start + 1, min(start + MAX_PHRASE_WORD_COUNT, len(words)) + 1)
    ]


def calculate_rank(place: Place, words: list[str], query: PlaceQuery) -> tuple[int, float]:
    """Return a descending sort key: the count of matched `words`, then population against distance."""
    label_words = normalize_search_text(place.label).split()
    match_count = sum(any(label_word.startswith(word) for label_word in label_words) for word in words)
    score = log10(place.population + 1000)
    if " ".join(words).startswith(place.search_name):
        score += 2
    if query.lat is not None and query.lon is not None:
        score -= 2 * log10(calculate_distance_km(Point(query.lat, query.lon), place) + 5)
    elif place.time_zone == query.time_zone:
        score += SAME_TIME_ZONE_SCORE
    return match_count, score
