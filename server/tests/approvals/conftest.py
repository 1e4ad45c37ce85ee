import pytest

from tests.support.approvals import ApprovalTeam


@pytest.fixture
def team(factory, workspace, owner):
    return ApprovalTeam(factory, workspace, owner)
