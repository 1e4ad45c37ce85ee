"""Serves /api: `gunicorn --config deploy/gunicorn_api.py`."""

import os

from formlane.core.logs import configure_json_logging
from formlane.production.app import create_production_app

app = create_production_app(os.environ)
configure_json_logging()
