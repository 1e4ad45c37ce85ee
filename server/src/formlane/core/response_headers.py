"""Security, caching and CORS headers of API responses."""

from urllib.parse import urlsplit

from flask import Flask, Response, request
from flask_cors import CORS

from formlane.core.settings import Settings, get_settings

SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Frame-Options": "DENY",
}
STRICT_TRANSPORT_SECURITY = "max-age=63072000; includeSubDomains"


def add_security_headers(response: Response) -> Response:
    if request.path.startswith("/api/"):
        response.headers.update(SECURITY_HEADERS)
    if urlsplit(get_settings().public_url).scheme == "https":
        response.headers["Strict-Transport-Security"] = STRICT_TRANSPORT_SECURITY
    return response


def init_response_headers(app: Flask, settings: Settings) -> None:
    public_url = urlsplit(settings.public_url)
    CORS(app, origins=[f"{public_url.scheme}://{public_url.netloc}"], always_send=False)
    app.after_request(add_security_headers)
