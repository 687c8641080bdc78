"""Serves the Stripe simulator over loopback HTTP, so that it outlives the servers and its timeouts are real."""

import threading
import time
from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import httpx2

from awning.integrations.gateways.http_client import TIMEOUT_SECONDS
from tests.support.gateway_simulators import StripeSimulator
from tests.support.processes import HOST


class LoopbackTransport(httpx2.HTTPTransport):
    """Sends every request to `port` on loopback, whatever its URL."""

    def __init__(self, port):
        super().__init__()
        self.port = port

    def handle_request(self, request):
        request.url = request.url.copy_with(scheme="http", host=HOST, port=self.port)
        return super().handle_request(request)


class GatewayRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        content = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        request = httpx2.Request(self.command, f"http://{HOST}{self.path}", headers=dict(self.headers), content=content)
        response = self.server.execute_request(request)
        if self.command == "POST" and self.path == self.server.stalled_path:
            time.sleep(TIMEOUT_SECONDS + 1)
        with suppress(ConnectionError):
            self.send_response_only(response.status_code)
            self.end_headers()
            self.wfile.write(response.content)

    def do_GET(self):
        self.do_POST()


class GatewayServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__((HOST, 0), GatewayRequestHandler)
        self.simulator = StripeSimulator()
        self.responses_by_idempotency_key = {}
        self.lock = threading.Lock()
        self.stalled_path = None

    @contextmanager
    def stall_path(self, path):
        """Let each write to `path` take effect, and its caller time out."""
        self.stalled_path = path
        try:
            yield
        finally:
            self.stalled_path = None

    def execute_request(self, request):
        with self.lock:
            key = request.headers.get("Idempotency-Key")
            if key is None or key not in self.responses_by_idempotency_key:
                self.responses_by_idempotency_key[key] = self.simulator.handle_request(request)
            return self.responses_by_idempotency_key[key]

    def pay_page(self, page_url):
        with self.lock:
            page = self.simulator.pages[page_url.rpartition("/")[2]]
            if page["status"] == "open":
                # The simulator pays its last page.
                self.simulator.pages[page["id"]] = self.simulator.pages.pop(page["id"])
                self.simulator.pay_page()


@contextmanager
def run_gateway_server():
    with GatewayServer() as server:
        threading.Thread(target=server.serve_forever, daemon=True).start()
        try:
            yield server
        finally:
            server.shutdown()
