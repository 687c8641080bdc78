"""Customers as staff see them. For a manager, the views leave only their outlet's customers and orders."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select

from awning.core.database import ScopedSession
from awning.core.errors import NotFoundError
from awning.core.pagination import Page, SearchRequest, build_page, limit_to_page
from awning.features.customer_directory.rules import (
    OUTLET_CUSTOMERS,
    build_listed_customer_condition,
    select_customer_sales,
)
from awning.features.customer_directory.schemas import CustomerDetail, CustomerSales, CustomerSummary
from awning.features.customers.rules import parse_phone_search
from awning.models.customers import Customer, CustomerNote, CustomerTotal


def build_search_condition(search_text: str) -> ColumnElement[bool]:
    """Match every word in the name or email, or else the digits of a phone number, however it is punctuated."""
    text_condition = and_(
        *(
            Customer.name.contains(word, autoescape=True) | Customer.email.contains(word, autoescape=True)
            for word in search_text.split()
        )
    )
    if digits := parse_phone_search(search_text):
        return or_(text_condition, Customer.phone.regexp_match("[^0-9]*".join(digits)))
    return text_condition


def load_sales(session: ScopedSession, customer_ids: list[UUID]) -> defaultdict[UUID, CustomerSales]:
    statement = select_customer_sales(session.scope.store_id)
    rows = session.execute(statement.where(CustomerTotal.customer_id.in_(customer_ids)))
    return defaultdict(CustomerSales, {row.customer_id: CustomerSales.model_validate(row) for row in rows})


def list_customers(
    session: ScopedSession, query: SearchRequest, candidate_ids: Sequence[UUID] | None
) -> Page[CustomerSummary]:
    # A search starts from the customers instead, because with no match it would read every order of the outlet.
    starts_from_outlet = session.scope.outlet_id is not None and not query.q
    id_column = OUTLET_CUSTOMERS.c.id if starts_from_outlet else Customer.id
    statement = select(id_column, Customer.name, Customer.email, Customer.phone, Customer.marketing_opt_in).where(
        build_listed_customer_condition(session.scope.store_id)
    )
    if starts_from_outlet:
        statement = statement.join_from(OUTLET_CUSTOMERS, Customer, Customer.id == id_column)
        statement = statement.distinct().prefix_with("STRAIGHT_JOIN")
    if query.q.split():
        statement = statement.where(build_search_condition(query.q))
    if candidate_ids is not None:
        statement = statement.where(Customer.id.in_(candidate_ids))
    rows = session.execute(limit_to_page(statement, id_column, query)).all()
    sales = load_sales(session, [row.id for row in rows])
    return build_page([CustomerSummary.build_from_row(row, **sales[row.id].model_dump()) for row in rows], query)


def get_customer(session: ScopedSession, customer_id: UUID, *, for_update: bool = False) -> Customer:
    customer = session.get(Customer, customer_id, with_for_update=for_update)
    if customer is None or customer.user_id is None:
        raise NotFoundError("customer", customer_id)
    return customer


def get_customer_detail(session: ScopedSession, customer_id: UUID) -> CustomerDetail:
    return CustomerDetail.build_from_row(
        get_customer(session, customer_id),
        note=session.scalar(select(CustomerNote.text).where(build_note_condition(session, customer_id))) or "",
        **load_sales(session, [customer_id])[customer_id].model_dump(),
    )


def build_note_condition(session: ScopedSession, customer_id: UUID) -> ColumnElement[bool]:
    return (CustomerNote.store_id == session.scope.store_id) & (CustomerNote.customer_id == customer_id)


def save_note(session: ScopedSession, customer_id: UUID, text: str) -> None:
    customer = get_customer(session, customer_id, for_update=True)
    note = session.scalar(select(CustomerNote).where(build_note_condition(session, customer_id)))
    if note is None:
        session.add(CustomerNote(store_id=customer.store_id, customer_id=customer_id, text=text))
    else:
        note.text = text
