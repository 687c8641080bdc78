"""Narrows a search for a rare substring, which would otherwise read every customer.

A search for a common substring needs no index, because a scan from the newest customer soon fills a page.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Session

from awning.core.database import Database
from awning.features.customers.rules import extract_digits, parse_phone_search
from awning.models.customers import MAX_SUFFIX_LENGTH, Customer, CustomerSuffix

MAX_CANDIDATE_COUNT = 500
MAX_LOOKUP_WORD_COUNT = 3


def index_customer(session: Session, customer: Customer) -> None:
    """Call it after any change to the name, email or phone of `customer`, whose lock the caller holds."""
    text = f"{customer.name} {customer.email} {extract_digits(customer.phone)}"
    owner_ids = {"store_id": customer.store_id, "customer_id": customer.id}
    rows = [
        owner_ids | {"position": position, "text": text[position : position + MAX_SUFFIX_LENGTH]}
        for position, character in enumerate(text)
        if character != " "
    ]
    session.execute(delete(CustomerSuffix).where(CustomerSuffix.customer_id == customer.id))
    session.connection().execute(insert(CustomerSuffix), rows)


def find_ids_by_words(database: Database, store_id: UUID, words: list[str]) -> Sequence[UUID] | None:
    """Return the customers who have a rare one of `words`, or None if all are common."""
    for word in sorted(words, key=len, reverse=True)[:MAX_LOOKUP_WORD_COUNT]:
        statement = select(CustomerSuffix.customer_id).where(
            CustomerSuffix.store_id == store_id,
            CustomerSuffix.text.startswith(word[:MAX_SUFFIX_LENGTH], autoescape=True),
        )
        with database.autocommit_engine.connect() as connection:
            customer_ids = connection.scalars(statement.limit(MAX_CANDIDATE_COUNT + 1)).all()
        if len(customer_ids) <= MAX_CANDIDATE_COUNT:
            return customer_ids
    return None


def find_candidate_ids(database: Database, store_id: UUID, search_text: str) -> Sequence[UUID] | None:
    """Return ids that include every match of `search_text`, or None if any customer may match.

    The ids are unscoped. They may only narrow a scoped query, which also applies the exact condition.
    """
    word_match_ids = find_ids_by_words(database, store_id, search_text.split())
    digits = parse_phone_search(search_text)
    if word_match_ids is None or not digits:
        return word_match_ids
    phone_match_ids = find_ids_by_words(database, store_id, [digits])
    return None if phone_match_ids is None else [*word_match_ids, *phone_match_ids]
