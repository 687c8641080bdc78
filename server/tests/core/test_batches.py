from unittest.mock import Mock

from awning.core.ids import generate_id
from awning.workflows.batches import process_each


def test_batch_ends_after_the_current_row_when_the_server_stops(services):
    process_row = Mock(side_effect=lambda services, row_id: services.stop_requested.set())

    process_each(services, process_row, [generate_id(), generate_id()])

    assert process_row.call_count == 1
