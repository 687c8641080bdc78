from fastapi import APIRouter

health_router = APIRouter(include_in_schema=False)


@health_router.api_route("/health", methods=["GET", "HEAD"])
async def get_health() -> dict[str, str]:
    return {"status": "ok"}
