"""Delivers live events from request threads to the sockets of this process."""

import asyncio
import random
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from queue import SimpleQueue
from threading import Lock

from awning.integrations.events import DISCONNECT_MESSAGE, Event

MAX_QUEUED_MESSAGE_COUNT = 1000
MAX_DISCONNECT_DELAY_SECONDS = 2


@dataclass(eq=False)
class Subscriber:
    loop: asyncio.AbstractEventLoop = field(default_factory=asyncio.get_running_loop)
    queue: asyncio.Queue[str] = field(default_factory=asyncio.Queue)

    def enqueue_message(self, message: str) -> None:
        """Queue `message`. A subscriber with a full queue is disconnected instead, and refetches on reconnection."""
        if self.queue.qsize() < MAX_QUEUED_MESSAGE_COUNT:
            self.queue.put_nowait(message)
        elif self.queue.qsize() == MAX_QUEUED_MESSAGE_COUNT:
            self.queue.put_nowait(DISCONNECT_MESSAGE)


class Publisher:
    def __init__(self) -> None:
        self.subscribers_by_channel: defaultdict[str, set[Subscriber]] = defaultdict(set)
        self.lock = Lock()
        # Set while a relay carries events to other processes.
        self.relay_outbox: SimpleQueue[Event] | None = None

    def publish_event(self, event: Event) -> None:
        """Deliver `event` once to each subscriber of any of its channels. Call it after the commit."""
        self.deliver_event(event)
        if relay_outbox := self.relay_outbox:
            relay_outbox.put(event)

    def deliver_event(self, event: Event) -> None:
        with self.lock:
            subscribers = {
                subscriber for channel in event.channels for subscriber in self.subscribers_by_channel.get(channel, ())
            }
            for subscriber in subscribers:
                subscriber.loop.call_soon_threadsafe(subscriber.enqueue_message, event.message)

    def disconnect_subscribers(self) -> None:
        """Close every socket, each after a random delay so that the clients do not all refetch at once."""
        with self.lock:
            for subscriber in set().union(*self.subscribers_by_channel.values()):
                delay_seconds = random.uniform(0, MAX_DISCONNECT_DELAY_SECONDS)
                subscriber.loop.call_soon_threadsafe(
                    subscriber.loop.call_later, delay_seconds, subscriber.enqueue_message, DISCONNECT_MESSAGE
                )

    @contextmanager
    def open_subscription(self, channels: list[str]) -> Iterator[asyncio.Queue[str]]:
        subscriber = Subscriber()
        with self.lock:
            for channel in channels:
                self.subscribers_by_channel[channel].add(subscriber)
        try:
            yield subscriber.queue
        finally:
            with self.lock:
                for channel in channels:
                    self.subscribers_by_channel[channel].discard(subscriber)
                    if not self.subscribers_by_channel[channel]:
                        del self.subscribers_by_channel[channel]
