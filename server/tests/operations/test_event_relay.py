import pytest

from awning.integrations.event_relay import SENDER_TIMEOUT_SECONDS, Batch, LossDetector

AFTER_TIMEOUT = SENDER_TIMEOUT_SECONDS + 1


@pytest.fixture
def detector():
    """A detector that received the first batch of the sender `peer` at time 0."""
    detector = LossDetector("own", now=0)
    detector.record_batch(Batch(sender_id="peer", sequence_number=1), now=0)
    return detector


@pytest.mark.parametrize(("sequence_number", "is_loss_expected"), [(2, False), (3, True)])
def test_skipped_sequence_number_is_a_loss(detector, sequence_number, is_loss_expected):
    assert detector.record_batch(Batch(sender_id="peer", sequence_number=sequence_number), now=1) is is_loss_expected


@pytest.mark.parametrize(
    ("sequence_number", "now", "is_loss_expected"), [(1, AFTER_TIMEOUT, False), (9, 1, False), (9, AFTER_TIMEOUT, True)]
)
def test_unknown_sender_is_a_loss_only_if_neither_process_is_new(detector, sequence_number, now, is_loss_expected):
    assert detector.record_batch(Batch(sender_id="new", sequence_number=sequence_number), now) is is_loss_expected


def test_silent_peer_expires_once(detector):
    detector.record_batch(Batch(sender_id="own", sequence_number=1), AFTER_TIMEOUT)

    assert [detector.expire_senders(AFTER_TIMEOUT), detector.expire_senders(AFTER_TIMEOUT)] == [True, False]


def test_peer_that_shut_down_does_not_expire(detector):
    detector.record_batch(Batch(sender_id="peer", sequence_number=2, is_final=True), now=0)
    detector.record_batch(Batch(sender_id="own", sequence_number=1), AFTER_TIMEOUT)

    assert not detector.expire_senders(AFTER_TIMEOUT)


def test_own_process_expires_repeatedly_during_an_outage(detector):
    detector.expire_senders(AFTER_TIMEOUT)

    assert [detector.expire_senders(AFTER_TIMEOUT + 1), detector.expire_senders(2 * AFTER_TIMEOUT)] == [False, True]
