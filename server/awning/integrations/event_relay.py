"""Carries live events between server processes through Redis pub/sub.

Requests only append to a queue, so Redis can neither fail nor delay them. Pub/sub does not redeliver, so each
process numbers its batches and sends an empty one as a heartbeat. A process that finds a number missing, or a sender
silent, closes its sockets. Their clients reconnect, authenticate again and refetch.
"""

import logging
import secrets
import threading
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from queue import Empty, SimpleQueue
from time import monotonic
from typing import NamedTuple

from pydantic import BaseModel, ValidationError
from redis import Redis, RedisError

from awning.integrations.events import Event
from awning.integrations.publisher import Publisher

HEARTBEAT_INTERVAL_SECONDS = 1
REDIS_TIMEOUT_SECONDS = 3
SENDER_TIMEOUT_SECONDS = 15

logger = logging.getLogger(__name__)


class Batch(BaseModel):
    sender_id: str
    sequence_number: int
    events: list[Event] = []
    # The sender is shutting down, and has sent all of its events.
    is_final: bool = False


class SenderState(NamedTuple):
    sequence_number: int
    received_at: float


class LossDetector:
    """Tracks the batches of every process, including its own, whose absence means that Redis is unreachable."""

    def __init__(self, own_sender_id: str, now: float) -> None:
        self.own_sender_id = own_sender_id
        self.started_at = now
        self.senders = {own_sender_id: SenderState(0, now)}

    def record_batch(self, batch: Batch, now: float) -> bool:
        """Return whether an earlier batch of the same sender was lost."""
        previous_state = self.senders.pop(batch.sender_id, None)
        if not batch.is_final:
            self.senders[batch.sender_id] = SenderState(batch.sequence_number, now)
        if previous_state:
            return batch.sequence_number != previous_state.sequence_number + 1
        # A process that has just started had no sockets when the earlier batches were sent.
        return batch.sequence_number > 1 and now - self.started_at > SENDER_TIMEOUT_SECONDS

    def expire_senders(self, now: float) -> bool:
        """Return whether a sender timed out. This process is never removed, so it times out throughout an outage."""
        expired_ids = [
            sender_id for sender_id, state in self.senders.items() if now - state.received_at > SENDER_TIMEOUT_SECONDS
        ]
        for sender_id in expired_ids:
            state = self.senders.pop(sender_id)
            if sender_id == self.own_sender_id:
                self.senders[sender_id] = SenderState(state.sequence_number, now)
        return bool(expired_ids)


class EventRelay:
    def __init__(self, publisher: Publisher, client: Redis, channel: str) -> None:
        self.publisher = publisher
        self.client = client
        self.channel = channel
        self.sender_id = secrets.token_hex(8)
        self.sequence_number = 0
        self.outbox: SimpleQueue[Event] = SimpleQueue()
        self.loss_detector = LossDetector(self.sender_id, monotonic())
        self.stop_requested = threading.Event()

    def send_batch(self, timeout_seconds: float, *, is_final: bool) -> None:
        """Send the whole outbox, after waiting up to `timeout_seconds` for its first event."""
        self.sequence_number += 1
        batch = Batch(sender_id=self.sender_id, sequence_number=self.sequence_number, is_final=is_final)
        with suppress(Empty):
            batch.events.append(self.outbox.get(timeout=timeout_seconds))
        batch.events += [self.outbox.get() for _ in range(self.outbox.qsize())]
        # Every receiver, including this process, detects and logs the missing sequence number.
        with suppress(RedisError):
            self.client.publish(self.channel, batch.model_dump_json())

    def run_sender(self) -> None:
        while not self.stop_requested.is_set():
            self.send_batch(HEARTBEAT_INTERVAL_SECONDS, is_final=False)
        self.send_batch(0, is_final=True)

    def close_sockets(self, cause: str) -> None:
        logger.warning("closing all sockets so that their clients refetch; cause=%s", cause)
        self.publisher.disconnect_subscribers()

    def check_senders(self) -> None:
        if self.loss_detector.expire_senders(monotonic()):
            self.close_sockets("sender_timeout")

    def deliver_batch(self, batch: Batch) -> None:
        if self.loss_detector.record_batch(batch, monotonic()):
            self.close_sockets("missing_batch")
        if batch.sender_id != self.sender_id:
            for event in batch.events:
                self.publisher.deliver_event(event)

    def receive_batches(self) -> None:
        """Return when not even a heartbeat arrives, which is the only sign of a half-open connection."""
        with self.client.pubsub() as subscription:  # type: ignore[no-untyped-call]
            subscription.subscribe(self.channel)
            while message := subscription.get_message(timeout=REDIS_TIMEOUT_SECONDS):
                if self.stop_requested.is_set():
                    return
                if message["type"] == "message":
                    self.deliver_batch(Batch.model_validate_json(message["data"]))
                self.check_senders()

    def run_receiver(self) -> None:
        while not self.stop_requested.is_set():
            try:
                self.receive_batches()
            except (RedisError, ValidationError) as error:
                logger.warning("Redis subscription failed with %s", type(error).__name__)
                self.stop_requested.wait(HEARTBEAT_INTERVAL_SECONDS)
            self.check_senders()


@contextmanager
def relay_events(publisher: Publisher, redis_url: str, channel: str) -> Iterator[None]:
    """Exchange the events of `publisher` with every other process that uses `channel`."""
    client = Redis.from_url(
        redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS, socket_connect_timeout=REDIS_TIMEOUT_SECONDS
    )
    relay = EventRelay(publisher, client, channel)
    threads = [threading.Thread(target=target, daemon=True) for target in (relay.run_receiver, relay.run_sender)]
    publisher.relay_outbox = relay.outbox
    for thread in threads:
        thread.start()
    try:
        yield
    finally:
        publisher.relay_outbox = None
        relay.stop_requested.set()
        for thread in threads:
            thread.join()
        client.close()
