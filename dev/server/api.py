"""Runs the API for development."""

import logging

from flask import Flask
from flask_cors import CORS
from werkzeug.serving import run_simple

from dev.server.app import create_dev_app
from dev.server.settings import read_variables


def serve_api(app: Flask, host: str, port: int, use_reloader: bool) -> None:
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    run_simple(host, port, app, threaded=True, use_reloader=use_reloader)


def main() -> None:
    app = create_dev_app()
    # Metro serves the web app from another port.
    CORS(app, origins=[r"^http://(localhost|127\.0\.0\.1):\d+$"])
    # Listens on every interface for phones on the local network, which is why Werkzeug's debugger stays off.
    serve_api(app, "0.0.0.0", int(read_variables()["API_PORT"]), use_reloader=True)


if __name__ == "__main__":
    main()
