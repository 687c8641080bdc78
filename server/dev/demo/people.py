import zlib

from slugify import slugify
from sqlalchemy.orm import Session

from awning.features.accounts import service as accounts
from awning.models.accounts import User

FIRST_NAMES = ("Priya", "Jonas", "Amara", "Oliver", "Sofia", "Yusuf", "Grace", "Hana", "Leo", "Nadia", "Ellis")
LAST_NAMES = ("Shah", "Weber", "Mensah", "Clarke", "Rossi", "Demir", "Murphy")
CUSTOMER_NAMES = (
    "Maya Lin",
    "Tom Reed",
    *(f"{FIRST_NAMES[index % len(FIRST_NAMES)]} {LAST_NAMES[index % len(LAST_NAMES)]}" for index in range(58)),
)
STREET_NAMES = ("Cedar Lane", "Pine Street", "Alder Road", "Willow Walk", "Hazel Grove", "Rowan Terrace", "Elm Row")


def build_email(name: str) -> str:
    return f"{slugify(name, separator='.')}@example.com"


def get_or_create_person(session: Session, name: str) -> User:
    user = accounts.get_or_create_user(session, build_email(name))
    user.name = name
    # Ofcom reserves 07700 900000 to 900999 for fiction.
    user.phone = f"+44 7700 900{zlib.crc32(name.encode()) % 1000:03}"
    return user
