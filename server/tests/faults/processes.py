"""Starts and kills the child processes of the fault tests."""

import os
import signal
import socket
import subprocess
import time
from dataclasses import dataclass, field
from pathlib import Path

TIMEOUT_SECONDS = 180


def wait_until(condition, description):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"Timeout of {TIMEOUT_SECONDS} seconds while waiting for {description}"
        time.sleep(0.1)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def is_port_open(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


@dataclass
class ManagedProcess:
    """Runs `command` in a process group of its own, so that killing it also kills its workers."""

    command: list
    log_path: Path
    port: int | None = None
    kill_signal: int = signal.SIGKILL
    popen_options: dict = field(default_factory=dict)
    popen: subprocess.Popen | None = None

    def start(self):
        if self.popen is None:
            with self.log_path.open("a") as log_file:
                self.popen = subprocess.Popen(
                    self.command,
                    cwd=self.log_path.parent,
                    stdout=log_file,
                    stderr=log_file,
                    start_new_session=True,
                    **self.popen_options,
                )

    def is_listening(self):
        assert self.popen.poll() is None, f"{self.log_path.stem} has exited:\n{self.log_path.read_text()}"
        return self.port is None or is_port_open(self.port)

    def kill(self):
        if self.popen is not None and self.popen.poll() is None:
            os.killpg(self.popen.pid, self.kill_signal)
            self.popen.wait(TIMEOUT_SECONDS)
        self.popen = None
