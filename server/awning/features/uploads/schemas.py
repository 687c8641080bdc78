from awning.core.schemas import Schema


class UploadedImage(Schema):
    url: str
