from typing import Annotated

from fastapi import APIRouter, Query

from awning.core.pagination import Page
from awning.features.places import service as places
from awning.features.places.schemas import PlaceDetail, PlaceQuery, Position
from awning.routes.dependencies import AppServices

router = APIRouter(prefix="/places", tags=["places"])


@router.get("")
def search_places(services: AppServices, query: Annotated[PlaceQuery, Query()]) -> Page[PlaceDetail]:
    with services.database.begin_system_transaction() as session:
        return Page(items=places.search_places(session, query))


@router.get("/nearest")
def find_nearest_place(services: AppServices, position: Annotated[Position, Query()]) -> PlaceDetail | None:
    with services.database.begin_system_transaction() as session:
        return places.find_nearest_place(session, position)
