import pytest
from werkzeug.security import generate_password_hash

from tests.support.api.credentials import EMAIL, PASSWORD


@pytest.fixture
def client(app):
    """A client without a token."""
    return app.test_client()


@pytest.fixture
def user(factory):
    # One iteration keeps the tests fast; the stored hash names its own method.
    return factory.create_user(email=EMAIL, password_hash=generate_password_hash(PASSWORD, "pbkdf2:sha256:1"))
