"""Security and caching headers. There is no CORS header, because the web app has the API's origin."""

from urllib.parse import urlsplit

from flask import Flask, Response, request

from formlane.core.settings import Settings

SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Frame-Options": "DENY",
}
STRICT_TRANSPORT_SECURITY = "max-age=63072000; includeSubDomains"


def init_response_headers(app: Flask, settings: Settings) -> None:
    is_https = urlsplit(settings.public_url).scheme == "https"

    @app.after_request
    def add_security_headers(response: Response) -> Response:
        if request.path.startswith("/api/"):
            response.headers.update(SECURITY_HEADERS)
        if is_https:
            response.headers["Strict-Transport-Security"] = STRICT_TRANSPORT_SECURITY
        return response
