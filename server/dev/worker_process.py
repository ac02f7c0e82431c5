"""Runs a real Celery worker with beat, for the test harness, fault checks and benchmarks."""

import os
import signal
import subprocess
import sys
from dataclasses import dataclass
from pathlib import Path

import redis
from pydantic import SecretStr
from sqlalchemy import make_url

from lowtag.core.settings import Settings
from lowtag.jobs.application import build_key_prefix

SERVER_DIRECTORY = Path(__file__).parent.parent


def build_environment(settings: Settings) -> dict[str, str]:
    return os.environ | {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
        if value is not None
    }


@dataclass
class WorkerProcess:
    settings: Settings
    process: subprocess.Popen[bytes] | None = None

    def start(self) -> None:
        if self.process is None:
            command = [sys.executable, "-m", "celery", "--quiet", "-A", "dev.harness.worker"]
            self.process = subprocess.Popen(
                [*command, "worker", "--beat", "--without-mingle", "--without-gossip"],
                cwd=SERVER_DIRECTORY,
                env=build_environment(self.settings),
                stdin=subprocess.DEVNULL,
                stdout=subprocess.DEVNULL,
                # Beat is a child process; the group lets one signal reach both.
                start_new_session=True,
            )

    def kill(self) -> None:
        if self.process is not None:
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()
            self.process = None

    def stop(self) -> None:
        """Kill the worker and delete its Redis keys."""
        if self.process is None:
            return
        self.kill()
        database_name = make_url(self.settings.database_url.get_secret_value()).database
        with redis.from_url(self.settings.redis_url.get_secret_value()) as client:
            for key in client.scan_iter(build_key_prefix(database_name) + "*"):
                client.delete(key)
