import pytest


@pytest.fixture
def process(factory, workspace):
    return factory.create_process(workspace)
