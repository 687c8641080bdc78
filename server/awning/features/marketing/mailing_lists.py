"""Saved segments, which the app calls mailing lists."""

from uuid import UUID

from sqlalchemy import select

from awning.core.database import ScopedSession
from awning.core.errors import NotFoundError
from awning.features.marketing.errors import SegmentLimitError
from awning.features.marketing.schemas import SegmentDetail, SegmentInput
from awning.models.campaigns import Segment

MAX_SEGMENT_COUNT = 50


def list_segments(session: ScopedSession) -> list[SegmentDetail]:
    statement = select(Segment).where(Segment.store_id == session.scope.store_id).order_by(Segment.name)
    return [SegmentDetail.model_validate(segment) for segment in session.scalars(statement)]


def get_segment(session: ScopedSession, segment_id: UUID) -> Segment:
    segment = session.get(Segment, segment_id)
    if segment is None:
        raise NotFoundError("segment", segment_id)
    return segment


def create_segment(session: ScopedSession, body: SegmentInput) -> SegmentDetail:
    """A repeated `body` returns the first segment."""
    segments = list_segments(session)
    for existing_segment in segments:
        if (existing_segment.name, existing_segment.filters) == (body.name, body.filters):
            return existing_segment
    if len(segments) >= MAX_SEGMENT_COUNT:
        raise SegmentLimitError(MAX_SEGMENT_COUNT)
    segment = Segment(store_id=session.scope.store_id, **body.model_dump())
    session.add(segment)
    session.flush()
    return SegmentDetail.model_validate(segment)


def update_segment(session: ScopedSession, segment_id: UUID, body: SegmentInput) -> SegmentDetail:
    segment = get_segment(session, segment_id)
    body.copy_to_row(segment)
    return SegmentDetail.model_validate(segment)
