"""Runs background tasks: `celery --app formlane.production.worker worker`, and one process with `beat`."""

import os

from formlane.production.app import create_production_app

celery = create_production_app(os.environ).extensions["celery"]
