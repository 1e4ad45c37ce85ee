import secrets
import socket
import subprocess
import sys

import pytest

from formlane.core.database import close_connections
from formlane.core.http.rate_limits import get_client_address
from formlane.core.settings import SettingsError
from formlane.production.app import create_production_app
from tests.support.api.credentials import sign_in

PUBLIC_URL = "https://formlane.example.com"


@pytest.fixture
def environment(app, settings):
    return {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "SECRET_KEY": secrets.token_urlsafe(48),
        "PUBLIC_URL": PUBLIC_URL,
        "ATTACHMENT_DIRECTORY": str(settings.attachment_directory),
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_DEFAULT_SENDER": "formlane@example.com",
    }


@pytest.fixture
def closed_port():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("PUBLIC_URL", "http://formlane.example.com"),
        ("PUBLIC_URL", "formlane.example.com"),
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "abcdefghijklmnop"),
        ("SECRET_KEY", "changeme" * 8),
        ("MAIL_SERVER", ""),
        ("MAIL_PORT", "smtp"),
    ],
)
def test_unsafe_or_invalid_setting_is_refused_by_name(environment, name, value):
    with pytest.raises(SettingsError, match=name):
        create_production_app(environment | {name: value})


@pytest.mark.parametrize("path", ["/api/health", "/api/account"])
def test_response_has_security_headers(environment, path):
    response = create_production_app(environment).test_client().get(path)

    expected_headers = {
        "Strict-Transport-Security": "max-age=63072000; includeSubDomains",
        "Cache-Control": "no-store",
        "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
        "X-Content-Type-Options": "nosniff",
    }
    assert {name: response.headers.get(name) for name in expected_headers} == expected_headers


def test_application_does_not_import_alembic(environment):
    script = (
        "import os, sys; from formlane.production.app import create_production_app;"
        "create_production_app(os.environ); print(*sys.modules)"
    )

    output = subprocess.check_output([sys.executable, "-c", script], env=environment, text=True)

    assert "alembic" not in output.split()


def test_other_origins_get_no_cors_header(environment):
    client = create_production_app(environment).test_client()

    response = client.options(
        "/api/account", headers={"Origin": "https://example.org", "Access-Control-Request-Method": "GET"}
    )

    assert "Access-Control-Allow-Origin" not in response.headers


def test_rate_limit_address_is_the_one_that_the_proxy_appended(environment):
    app = create_production_app(environment)
    app.add_url_rule("/address", view_func=get_client_address)

    response = app.test_client().get("/address", headers={"X-Forwarded-For": "192.0.2.1, 192.0.2.2"})

    assert response.text == "192.0.2.2"


def test_sign_in_is_limited_while_redis_is_unavailable(environment, closed_port):
    app = create_production_app(environment | {"REDIS_URL": f"redis://127.0.0.1:{closed_port}"})

    status_codes = [sign_in(app.test_client()).status_code for _ in range(11)]

    with app.app_context():
        close_connections()
    assert status_codes == [401] * 10 + [429]
