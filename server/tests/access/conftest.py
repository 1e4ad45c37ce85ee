import pytest

from tests.access.scenario import Scenario


@pytest.fixture
def scenario(factory):
    return Scenario(factory)
