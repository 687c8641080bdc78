"""A client that behaves as the app does: it applies live events, and refetches after each reconnection."""

import json
import threading
from contextlib import suppress

import httpx2
from websockets.exceptions import WebSocketException
from websockets.sync.client import connect

from tests.support.processes import wait_until

RECONNECTION_DELAY_SECONDS = 0.5


def send_request(http_client, server, actor, method, path, body=None, headers=None):
    url = server.url + actor.client.base_url.path.rstrip("/") + path
    headers = {"Authorization": f"Bearer {actor.token}"} | (headers or {})
    return http_client.request(method, url, json=body, headers=headers)


class OrderListClient:
    """Keeps the revision of every order that `actor` can list, from one server's events."""

    def __init__(self, http_client, server, actor):
        self.http_client = http_client
        self.server = server
        self.actor = actor
        self.revisions = {}
        self.connection_count = 0
        self.event_count = 0
        self.stop_requested = threading.Event()
        self.thread = threading.Thread(target=self.run_connections, daemon=True)

    def __enter__(self):
        self.thread.start()
        wait_until(lambda: self.connection_count)
        return self

    def __exit__(self, *exception_details):
        self.stop_requested.set()
        self.thread.join()

    def record_order(self, order):
        self.revisions[order["id"]] = max(order["revision"], self.revisions.get(order["id"], 0))

    def refetch_orders(self):
        path = "/orders?limit=100"
        while path:
            page = send_request(self.http_client, self.server, self.actor, "GET", path).raise_for_status().json()
            for order in page["items"]:
                self.record_order(order)
            path = page["nextCursor"] and f"/orders?limit=100&cursor={page['nextCursor']}"

    def handle_event(self, event):
        if event["type"] == "ready":
            self.refetch_orders()
            self.connection_count += 1
        elif event["type"] == "order.updated":
            self.record_order(event["data"])
            self.event_count += 1

    def receive_events(self):
        credentials = {"token": self.actor.token, "storeId": str(self.actor.caller.store_id), "principalType": "staff"}
        with connect(self.server.socket_url, proxy=None) as socket:
            socket.send(json.dumps(credentials))
            while not self.stop_requested.is_set():
                with suppress(TimeoutError):
                    self.handle_event(json.loads(socket.recv(RECONNECTION_DELAY_SECONDS)))

    def run_connections(self):
        while not self.stop_requested.is_set():
            with suppress(OSError, EOFError, WebSocketException, httpx2.HTTPError):
                self.receive_events()
            self.stop_requested.wait(RECONNECTION_DELAY_SECONDS)
