"""Serves /socket.io: `gunicorn --worker-class gevent formlane.production.sockets:app`."""

import os

from formlane.production.app import create_production_app

app = create_production_app(os.environ, async_mode="gevent")
