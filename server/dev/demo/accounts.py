"""Lists the accounts that the app's demo account picker offers."""

from fastapi import APIRouter
from sqlalchemy import select

from awning.core.access import Role
from awning.core.schemas import Schema
from awning.features.stores.schemas import StoreSummary
from awning.models.customers import Customer
from awning.models.members import Member, MemberStatus
from awning.models.stores import Store
from awning.routes.dependencies import AppServices
from dev.demo.people import CUSTOMER_NAMES, build_email

router = APIRouter()


class DemoAccount(Schema):
    name: str
    email: str
    role: Role
    store: StoreSummary


@router.get("/accounts")
def list_demo_accounts(services: AppServices) -> list[DemoAccount]:
    """Return the first account of each role in each demo store."""
    demo_accounts = []
    with services.database.begin_system_transaction() as session:
        customer_rows = session.execute(
            select(Customer, Store)
            .join(Store)
            .where(Customer.email == build_email(CUSTOMER_NAMES[0]))
            .order_by(Store.id)
        )
        for customer, store in customer_rows.all():
            members = session.scalars(
                select(Member)
                .where(Member.store_id == store.id, Member.status == MemberStatus.ACTIVE)
                .order_by(Member.id)
            ).all()
            for role in (Role.ADMIN, Role.MANAGER, Role.AGENT):
                if member := next((member for member in members if member.role is role), None):
                    demo_accounts.append(DemoAccount.build_from_row(member, store=store))
            demo_accounts.append(DemoAccount.build_from_row(customer, role=Role.CUSTOMER, store=store))
    return demo_accounts
