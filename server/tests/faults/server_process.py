"""The production `serve` command as a child process on loopback."""

import os
import subprocess
import sys
import time
from contextlib import suppress
from pathlib import Path

import httpx

from tests.mailbox import find_free_port

SERVER_DIRECTORY = Path(__file__).parents[2]
STARTUP_TIMEOUT_SECONDS = 60


class ServerProcess:
    def __init__(self, settings, log_path):
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        self.log_path = log_path
        self._environment = {
            "PATH": os.environ["PATH"],
            "PYTHONPATH": str(SERVER_DIRECTORY),
            "TIDEMARK_SECRET": settings.secret.get_secret_value(),
            "TIDEMARK_DATA_DIRECTORY": str(settings.data_directory),
            "TIDEMARK_SMTP_HOST": settings.smtp_host,
            "TIDEMARK_SMTP_PORT": str(settings.smtp_port),
            "TIDEMARK_SMTP_SECURITY": settings.smtp_security,
            "TIDEMARK_CODE_REQUESTS_PER_CLIENT_PER_HOUR": "10000",
        }

    def start(self):
        with self.log_path.open("a") as log_file:
            self._process = subprocess.Popen(
                [sys.executable, "-m", "tidemark", "serve", "--port", str(self.port)],
                # Outside the server directory, so that a developer's .env file is not read.
                cwd=self.log_path.parent,
                env=self._environment,
                stderr=log_file,
            )
        deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
        while time.monotonic() < deadline and self._process.poll() is None:
            with suppress(httpx.TransportError):
                httpx.get(f"{self.url}/health", trust_env=False).raise_for_status()
                return
            time.sleep(0.05)
        self.kill()
        raise TimeoutError(f"The server did not start:\n{self.log_path.read_text()}")

    def kill(self):
        self._process.kill()
        self._process.wait()

    def create_client(self):
        # There is no TLS on loopback, and loading the CA bundle for each of 200 clients is slow.
        return httpx.Client(base_url=self.url, timeout=60, trust_env=False, verify=False)

    def get_peak_memory_megabytes(self):
        status = Path(f"/proc/{self._process.pid}/status").read_text()
        return int(status.split("VmHWM:")[1].split()[0]) / 1024
