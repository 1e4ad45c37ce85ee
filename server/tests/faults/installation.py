"""PostgreSQL, Redis and the production processes, on loopback ports and in one temporary directory."""

import os
import secrets
import shutil
import signal
import subprocess
import sys
from pathlib import Path

from flask import Flask
from werkzeug.middleware.http_proxy import ProxyMiddleware

from dev.server.settings import ROOT_DIRECTORY
from formlane.accounts.authentication import init_authentication
from formlane.core.database import init_database
from formlane.core.settings import load_settings
from tests.faults.processes import TIMEOUT_SECONDS, ManagedProcess, find_free_port, wait_until

API_MEMORY_LIMIT_MEGABYTES = 512
MEMORY_LIMIT_PREFIX = ["sh", "-c", f'ulimit -d {API_MEMORY_LIMIT_MEGABYTES * 1024} && exec "$@"', "sh"]
CELERY_COMMAND = [sys.executable, "-m", "celery", "--quiet", "--app=formlane.production.worker"]
# PostgreSQL refuses to run as root.
POSTGRES_USER = "postgres" if os.geteuid() == 0 else None


def find_postgres_program(name):
    assert shutil.which("pg_config"), "pg_config is not on PATH. The fault tests need PostgreSQL's server programs."
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip()) / name


def create_postgres_process(directory):
    if POSTGRES_USER:
        shutil.chown(directory, POSTGRES_USER)
    data_directory, port = directory / "postgres", find_free_port()
    options = ["--username=formlane", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync"]
    subprocess.check_output(
        [find_postgres_program("initdb"), *options, data_directory], user=POSTGRES_USER, cwd=directory
    )
    command = [find_postgres_program("postgres"), "-D", data_directory, "-h", "127.0.0.1", "-p", str(port), "-k", ""]
    # SIGQUIT ends every backend without a checkpoint, so the next start runs crash recovery.
    return ManagedProcess(command, directory / "postgres.log", port, signal.SIGQUIT, {"user": POSTGRES_USER})


def create_redis_process(directory):
    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return ManagedProcess(command, directory / "redis.log", port)


def build_gunicorn_command(name, port):
    configuration_path = ROOT_DIRECTORY / "deploy" / f"gunicorn_{name}.py"
    return [sys.executable, "-m", "gunicorn", f"--config={configuration_path}", f"--bind=127.0.0.1:{port}"]


class Installation:
    def __init__(self, directory):
        self.directory = directory
        self.postgres = create_postgres_process(directory)
        self.redis = create_redis_process(directory)
        self.environment = {
            "DATABASE_URL": f"postgresql://formlane@127.0.0.1:{self.postgres.port}/postgres",
            "REDIS_URL": f"redis://127.0.0.1:{self.redis.port}",
            "SECRET_KEY": secrets.token_urlsafe(48),
            "PUBLIC_URL": "https://localhost",
            "ATTACHMENT_DIRECTORY": str(directory),
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_PORT": str(find_free_port()),
            "MAIL_DEFAULT_SENDER": "formlane@example.com",
        }
        api_port, socket_port = find_free_port(), find_free_port()
        self.api = self.create_process("api", MEMORY_LIMIT_PREFIX + build_gunicorn_command("api", api_port), api_port)
        self.sockets = self.create_process("sockets", build_gunicorn_command("sockets", socket_port), socket_port)
        self.worker = self.create_process("worker", [*CELERY_COMMAND, "worker", "--concurrency=2", "--without-mingle"])
        self.beat = self.create_process("beat", [*CELERY_COMMAND, "beat"])
        self.processes = [self.api, self.sockets, self.worker, self.beat, self.redis, self.postgres]

    def create_process(self, name, command, port=None):
        return ManagedProcess(command, self.directory / f"{name}.log", port, popen_options={"env": self.environment})

    def create_client_app(self):
        """Return an application for `Factory`: it writes to this database, and its test clients call this API."""
        app = Flask("client")
        settings = load_settings(self.environment)
        init_database(app, settings)
        init_authentication(app, settings)
        targets = {"/api/": {"target": f"http://127.0.0.1:{self.api.port}"}}
        app.wsgi_app = ProxyMiddleware(app.wsgi_app, targets, timeout=TIMEOUT_SECONDS)
        return app

    def start_database(self):
        self.postgres.start()
        command = [find_postgres_program("pg_isready"), "--quiet", "--dbname", self.environment["DATABASE_URL"]]
        wait_until(lambda: self.postgres.is_listening() and subprocess.call(command) == 0, "PostgreSQL")

    def start_processes(self):
        """Start every process that is not running."""
        self.start_database()
        for process in self.processes:
            process.start()
        wait_until(lambda: all(process.is_listening() for process in self.processes), "every process to listen")

    def kill_processes(self):
        for process in self.processes:
            process.kill()
