"""Serves /socket.io: `gunicorn --config deploy/gunicorn_sockets.py`."""

import os

from formlane.core.logs import configure_json_logging
from formlane.production.app import create_production_app

app = create_production_app(os.environ, async_mode="gevent")
configure_json_logging()
