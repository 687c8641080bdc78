"""Stands in for the phones of the demo agents: uploads their positions as they travel to their next stop."""

from datetime import datetime, timedelta
from math import atan2, cos, degrees, pi, radians, sin
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from awning.core.access import Caller, PrincipalType
from awning.core.clock import get_current_time
from awning.core.distance import EARTH_RADIUS_KM, STRAIGHT_LINE_SPEED_KMH, Located, Point, calculate_distance_km
from awning.features.accounts import tokens
from awning.features.delivery import locations, routing
from awning.features.delivery.location_schemas import LocationBatch, PointInput
from awning.features.outlets import service as outlets
from awning.models.delivery import AgentLocation
from awning.models.members import Member
from awning.services import Services
from awning.workflows.agent_locations import upload_locations
from dev.demo.agents import AGENT_EMAILS

STEP_SECONDS = 5
STEP_KM = STRAIGHT_LINE_SPEED_KMH * STEP_SECONDS / 3600
WAITING_RADIUS_KM = 0.4
# An agent is left alone for this long after a real phone reports their position.
PHONE_PRIORITY_DURATION = timedelta(seconds=30)


def calculate_next_position(position: Located, target: Located) -> Point:
    """Move one step towards `target`, ending in a circle of `WAITING_RADIUS_KM` around it."""
    longitude_scale = cos(radians(position.lat))
    bearing = atan2((target.lon - position.lon) * longitude_scale, target.lat - position.lat)
    # The turn grows from none at twice the radius to a right angle at the radius.
    bearing += pi / 2 * max(0, 2 - calculate_distance_km(position, target) / WAITING_RADIUS_KM)
    step_degrees = degrees(STEP_KM / EARTH_RADIUS_KM)
    return Point(
        position.lat + step_degrees * cos(bearing), position.lon + step_degrees * sin(bearing) / longitude_scale
    )


def move_agent(session: Session, location: AgentLocation, position: Located) -> Point:
    store_outlets = outlets.list_outlets(session, location.store_id)
    outlet = min(store_outlets, key=lambda store_outlet: calculate_distance_km(position, store_outlet))
    if calculate_distance_km(position, outlet) > 2 * outlet.delivery_radius_km:
        # A real phone has left the agent far from the store.
        position = outlet
    route = routing.plan_route(location, routing.list_active_tasks(session, location.agent_id))
    return calculate_next_position(position, route[0].point if route else outlet)


class AgentSimulator:
    def __init__(self, services: Services) -> None:
        self.services = services
        self.token_hashes_by_user_id: dict[UUID, bytes] = {}
        self.capture_times_by_agent_id: dict[UUID, datetime] = {}

    def get_caller(self, session: Session, user_id: UUID, store_id: UUID) -> Caller:
        if user_id not in self.token_hashes_by_user_id:
            token = tokens.issue_token(session, self.services.settings.secret_key, user_id, get_current_time())
            self.token_hashes_by_user_id[user_id] = tokens.hash_token(token)
        return Caller(self.token_hashes_by_user_id[user_id], store_id, PrincipalType.STAFF)

    def move_agents(self) -> None:
        now = get_current_time()
        uploads = []
        with self.services.database.begin_system_transaction() as session:
            rows = session.execute(
                select(Member.user_id, AgentLocation)
                .join(AgentLocation, AgentLocation.agent_id == Member.id)
                .where(Member.email.in_(AGENT_EMAILS))
            )
            for user_id, location in rows.all():
                position = locations.build_position(location)
                if user_id is None or position is None:
                    continue
                is_simulated = position.at == self.capture_times_by_agent_id.get(location.agent_id)
                if is_simulated or now - position.at > PHONE_PRIORITY_DURATION:
                    point = PointInput.build_from_row(move_agent(session, location, position), at=now)
                    uploads.append((self.get_caller(session, user_id, location.store_id), point))
                    self.capture_times_by_agent_id[location.agent_id] = now
        for caller, point in uploads:
            upload_locations(self.services, caller, LocationBatch(points=[point]))
