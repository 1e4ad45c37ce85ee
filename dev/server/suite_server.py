"""Runs the API, a worker and the exported web build on empty storage, for one test suite."""

import argparse
import multiprocessing

from flask import Response, abort, send_from_directory

from dev.server.api import serve_api
from dev.server.app import create_dev_app
from dev.server.settings import ROOT_DIRECTORY, load_dev_settings
from dev.server.storage import reset_storage
from dev.server.worker import run_worker
from formlane.core.migration_commands import upgrade_database

WEB_BUILD_DIRECTORY = ROOT_DIRECTORY / "dist" / "web"


def send_web_file(path: str = "") -> Response:
    """Serve the single-page app as the production proxy does."""
    if path.startswith("api/"):
        abort(404)
    return send_from_directory(WEB_BUILD_DIRECTORY, path if (WEB_BUILD_DIRECTORY / path).is_file() else "index.html")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("suite_name")
    parser.add_argument("port", type=int)
    arguments = parser.parse_args()

    reset_storage(load_dev_settings(arguments.suite_name))
    app = create_dev_app(arguments.suite_name)
    app.add_url_rule("/", view_func=send_web_file)
    app.add_url_rule("/<path:path>", view_func=send_web_file)
    with app.app_context():
        upgrade_database()

    worker = multiprocessing.get_context("spawn").Process(target=run_worker, args=[arguments.suite_name])
    worker.start()
    try:
        serve_api(app, "127.0.0.1", arguments.port, use_reloader=False)
    finally:
        worker.terminate()


if __name__ == "__main__":
    main()
