import logging
from collections.abc import Callable, Iterable
from uuid import UUID

from awning.core.clock import get_current_time
from awning.core.due_rows import DueColumn, list_due_ids
from awning.services import Services

logger = logging.getLogger(__name__)


def process_each(services: Services, process_row: Callable[[Services, UUID], None], row_ids: Iterable[UUID]) -> None:
    """Call `process_row` for each of `row_ids`. A failure is logged and does not block the remaining rows."""
    for row_id in row_ids:
        if services.stop_requested.is_set():
            return
        try:
            process_row(services, row_id)
        except Exception:
            logger.exception("%s failed for row_id=%s", process_row.__name__, row_id)


def process_due_rows(services: Services, process_row: Callable[[Services, UUID], None], due_at: DueColumn) -> None:
    with services.database.begin_system_transaction() as session:
        row_ids = list_due_ids(session, due_at, get_current_time())
    process_each(services, process_row, row_ids)
