from fastapi import Response


class EncodedJsonResponse(Response):
    """JSON that a route has encoded itself, which saves FastAPI's second validation in another thread."""

    media_type = "application/json"
