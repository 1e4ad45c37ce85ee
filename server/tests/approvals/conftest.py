import pytest

from tests.support.scenarios.approvals import ApprovalTeam


@pytest.fixture
def team(factory, workspace, owner):
    return ApprovalTeam(factory, workspace, owner)
