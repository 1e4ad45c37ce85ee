"""gunicorn settings of an API process. Command-line options override them."""

import os
import sys
from collections import deque
from typing import Any

from formlane.core.garbage_collection import reduce_garbage_collection

wsgi_app = "formlane.production.api:app"
bind = "127.0.0.1:8001"
# About one worker per core. Threads cover the time that a request waits for PostgreSQL.
workers = 2
threads = 8
# The workers share the memory of the imported code, and an invalid setting stops the process at once.
preload_app = True
# Longer than the proxy's 60 seconds, so that the proxy is the one to close an idle connection.
keepalive = 75
control_socket_disable = True


def when_ready(_server: object) -> None:
    reduce_garbage_collection()


if sys.platform == "linux":

    def pre_fork(server: Any, worker: Any) -> None:
        """Choose the least used core. Instances with consecutive numbers start from different ones."""
        cores = deque(sorted(os.sched_getaffinity(0)))
        cores.rotate(int(os.environ.get("API_INSTANCE_NUMBER", 0)) * server.num_workers)
        used_cores = [other_worker.core for other_worker in server.WORKERS.values()]
        worker.core = min(cores, key=used_cores.count)

    def post_fork(_server: Any, worker: Any) -> None:
        """Keep a worker's threads on one core. Passing the GIL between cores costs a quarter of the throughput."""
        os.sched_setaffinity(0, {worker.core})
