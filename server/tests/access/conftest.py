import pytest

from tests.access.scenario import Scenario


@pytest.fixture
def scenario(factory):
    return Scenario(factory)


@pytest.fixture
def record(scenario):
    return scenario.record
