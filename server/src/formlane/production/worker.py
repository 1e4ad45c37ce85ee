"""Runs background tasks: `celery --app formlane.production.worker worker`, and one process with `beat`."""

import os
from typing import Any

from celery.signals import setup_logging

from formlane.core.logs import configure_json_logging
from formlane.production.app import create_production_app

celery = create_production_app(os.environ).extensions["celery"]


@setup_logging.connect
def replace_celery_logging(**_arguments: Any) -> None:
    configure_json_logging()
