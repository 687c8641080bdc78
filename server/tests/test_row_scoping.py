from sqlalchemy import text

from awning.core.row_policies import POLICIES, SYSTEM_TABLES
from awning.models.base import Base


def test_every_table_has_a_scoping_decision():
    assert set(Base.metadata.tables) == POLICIES.keys() | SYSTEM_TABLES


def test_query_without_a_where_clause_returns_nothing_of_another_store(services, factory, create_factory):
    own_order = factory.create_order()
    create_factory().create_order()

    with services.database.begin_scoped_read(factory.admin.caller) as session:
        order_ids = session.scalars(text("SELECT id FROM orders")).all()

    assert order_ids == [own_order.id.bytes]
