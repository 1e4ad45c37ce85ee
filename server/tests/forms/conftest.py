import pytest

from tests.support.scenarios.claim_form import create_claim_team


@pytest.fixture
def team(factory, workspace):
    return create_claim_team(factory, workspace)
