import pytest

from formlane.accounts.secret_hashes import hash_secret
from tests.support.api.credentials import EMAIL, PASSWORD


@pytest.fixture
def client(app):
    """A client without a token."""
    return app.test_client()


@pytest.fixture
def user(factory):
    return factory.create_user(email=EMAIL, password_hash=hash_secret(PASSWORD))
