"""Loopback servers and fetchers. Every host name resolves to a server that the test started."""

import threading
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from functools import partial
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from ipaddress import ip_address

from dev.demo_source.fetching import DemoTransport
from lowtag.fetching.client import Fetcher

LOOPBACK = ip_address("127.0.0.1")


@dataclass
class Reply:
    body: bytes | str = b""
    status: int = 200
    headers: dict = field(default_factory=dict)
    is_endless: bool = False


class Handler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requests.append((self.path, self.headers))
        self.server.has_request.set()
        reply = self.server.replies.get(self.path, Reply(status=404))
        etag = reply.headers.get("ETag")
        if etag and self.headers["If-None-Match"] == etag:
            reply = Reply(status=304)
        self.send_response(reply.status)
        for name, value in reply.headers.items():
            self.send_header(name, value)
        self.end_headers()
        with suppress(ConnectionError):
            self.wfile.write(reply.body.encode() if isinstance(reply.body, str) else reply.body)
            while reply.is_endless and not self.server.stopped.wait(0.01):
                self.wfile.write(b".")

    def log_message(self, *_):
        pass


class Server(ThreadingHTTPServer):
    def __init__(self, address, port):
        super().__init__((str(address), port), Handler)
        self.replies = {}
        self.requests = []
        self.has_request = threading.Event()
        self.stopped = threading.Event()

    def build_url(self, path, host="shop.example", scheme="http"):
        return f"{scheme}://{host}:{self.server_port}{path}"

    def list_paths(self):
        return [path for path, _ in self.requests]


@contextmanager
def run_server(address=LOOPBACK, port=0, ssl_context=None):
    with Server(address, port) as server:
        if ssl_context:
            server.socket = ssl_context.wrap_socket(server.socket, server_side=True)
        threading.Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        try:
            yield server
        finally:
            server.stopped.set()
            server.shutdown()


def create_loopback_fetcher(**overrides):
    """Return a fetcher for URLs from `Server.build_url`."""
    defaults = {"resolve": lambda _: [LOOPBACK], "is_allowed": lambda address: address == LOOPBACK}
    return Fetcher(**defaults | overrides)


def create_routing_fetcher(server):
    """Return a fetcher that sends every URL to `server`."""
    return create_loopback_fetcher(create_transport=partial(DemoTransport, server.server_port))
