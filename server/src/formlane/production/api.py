"""Serves /api: `gunicorn --workers 4 --threads 4 formlane.production.api:app`."""

import os

from formlane.production.app import create_production_app

app = create_production_app(os.environ)
