import re

from sqlalchemy import select

from awning.models.base import Base


def sign_in(factory, client, email):
    """Sign in through the API, and return a client whose paths are relative to /api/v1."""
    client.post("/auth/code", json={"email": email})
    code = re.search(r"\d{6}", factory.services.mailer.list_emails(email)[0].subject)[0]
    return factory.build_client(client.post("/auth/verify", json={"email": email, "code": code}).json()["token"])


def read_invite_token(factory, email):
    return re.search(r"/invite/(\w+)", factory.services.mailer.list_emails(email)[0].text)[1]


def list_tables_containing(factory, text):
    with factory.begin_transaction() as session:
        return [
            table.name for table in Base.metadata.sorted_tables if text in str(session.execute(select(table)).all())
        ]
