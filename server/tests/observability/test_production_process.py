"""Runs two API processes under uvicorn, sends one series of requests and stops them."""

import json
import os
import secrets
import socket
import subprocess
import sys
from contextlib import contextmanager
from types import SimpleNamespace

import httpx2
import pytest

from dev.database import open_temporary_database
from tests.accounts.factories import PASSWORD, build_headers
from tests.observability.test_metrics import METRICS_TOKEN, read_metric

EMAIL = "dana@shopper.example"
LATITUDE = "40.7506"
UNSUBSCRIBE_TOKEN = secrets.token_hex(16)
HEALTH_REQUEST_COUNT = 30
TIMEOUT_SECONDS = 120


@contextmanager
def run_api(database_url, directory, log_file):
    environment = os.environ | {
        "DATABASE_URL": database_url,
        "REDIS_URL": "redis://localhost",
        "SECRET_KEY": secrets.token_hex(32),
        "SMTP_URL": "smtp://127.0.0.1:1",
        "PUBLIC_URL": "https://lowtag.example",
        "MEDIA_DIRECTORY": str(directory / "media"),
        "METRICS_TOKEN": METRICS_TOKEN,
        "AUTH_ATTEMPTS_PER_IP": "1",
        "LOG_LEVEL": "DEBUG",
        "PROMETHEUS_MULTIPROC_DIR": str(directory),
    }
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    application = "tests.observability.failing_api:create_failing_app"
    options = ["--factory", "--workers", "2", "--port", str(port)]
    process = subprocess.Popen(
        [sys.executable, "-m", "uvicorn", application, *options, "--timeout-worker-healthcheck=60"],
        env=environment,
        stdout=log_file,
        stderr=log_file,
    )
    try:
        # Each request has a new connection, so that both processes receive some.
        with httpx2.Client(
            base_url=f"http://127.0.0.1:{port}",
            headers={"Connection": "close"},
            timeout=TIMEOUT_SECONDS,
            transport=httpx2.HTTPTransport(retries=9),
        ) as client:
            yield process, client
    finally:
        process.terminate()
        process.wait(TIMEOUT_SECONDS)


def send_requests(process, client):
    def request_reset(forwarded_for):
        headers = {"X-Forwarded-For": forwarded_for}
        return client.post("/auth/password-reset/code", json={"email": EMAIL}, headers=headers)

    results = SimpleNamespace()
    credentials = {"email": EMAIL, "password": PASSWORD}
    results.token = client.post("/auth/signup", json=credentials).json()["token"]
    results.second_client = request_reset("192.0.2.1")
    results.forging_client = request_reset("192.0.2.2, 192.0.2.1")
    client.get(f"/deals?lat={LATITUDE}", headers={"Geo-Position": f"{LATITUDE};-73.9972"})
    client.get(f"/unsubscribe/{UNSUBSCRIBE_TOKEN}")
    client.get(f"/unknown/{EMAIL}", headers={"X-Request-ID": EMAIL})
    results.failure = client.get("/failure", params={"email": EMAIL})
    for _ in range(HEALTH_REQUEST_COUNT):
        client.get("/health")
    results.health_count = read_metric(
        client, "lowtag_request_duration_seconds_count", route="/health"
    )
    results.metrics = client.get("/metrics", headers=build_headers(METRICS_TOKEN)).text
    with client.stream("GET", "/events", headers=build_headers(results.token)) as stream:
        process.terminate()
        results.exit_code = process.wait(TIMEOUT_SECONDS)
        results.stream_status = stream.status_code
    return results


@pytest.fixture(scope="module")
def results(tmp_path_factory):
    directory = tmp_path_factory.mktemp("api")
    log_path = directory / "api.log"
    with (
        open_temporary_database() as database_url,
        log_path.open("a") as log_file,
        run_api(database_url, directory, log_file) as (process, client),
    ):
        results = send_requests(process, client)
    results.log = log_path.read_text()
    results.events = [json.loads(line) for line in results.log.splitlines() if line[:1] == "{"]
    return results


def test_log_holds_no_password_token_address_or_coordinate(results):
    values = [PASSWORD, results.token, UNSUBSCRIBE_TOKEN, METRICS_TOKEN, "dana", LATITUDE]

    assert [value for value in values if value in results.log] == []


def test_request_and_its_exception_are_logged_with_the_response_id(results):
    request_id = results.failure.headers["x-request-id"]

    request, failure = [event for event in results.events if event.get("request_id") == request_id]

    assert (request["route"], request["status"]) == ("/failure", 500)
    assert failure["exceptions"][0]["type"] == "builtins.RuntimeError"


def test_metrics_count_the_requests_of_all_processes(results):
    assert results.health_count == HEALTH_REQUEST_COUNT


def test_database_metric_is_not_repeated_for_each_process(results):
    assert results.metrics.count("\nlowtag_failing_page_checks") == 1


def test_clients_behind_the_proxy_have_separate_rate_limits(results):
    assert results.second_client.status_code == 204


def test_client_cannot_avoid_its_rate_limit_with_a_forwarded_address(results):
    assert results.forging_client.status_code == 429


def test_server_stops_although_an_event_stream_is_open(results):
    assert (results.stream_status, results.exit_code) == (200, 0)
