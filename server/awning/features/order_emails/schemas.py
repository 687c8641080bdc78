from awning.core.schemas import Schema


class Receipt(Schema):
    html: str
