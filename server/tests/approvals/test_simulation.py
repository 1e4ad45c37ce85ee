def simulate_actions(team, *actions):
    body = {"values": {"amount": 800}, "actions": actions}
    return team.owner.client.post(f"/api/workflows/{team.process.id}/simulate", json=body).json


def test_parallel_step_takes_one_action_for_each_role(team):
    team.publish_process(parallel_role_ids=[team.director.role.id])

    simulation = simulate_actions(team, "approve")

    assert (simulation["currentStepId"], simulation["pendingRoleIds"]) == ("manager", [str(team.director.role.id)])


def test_returned_record_waits_for_its_submitter(team):
    team.publish_process()

    assert simulate_actions(team, "approve", "returnToSubmitter")["availableActions"] == ["resubmit", "withdraw"]


def test_resubmission_starts_at_the_first_step(team):
    team.publish_process()

    assert simulate_actions(team, "approve", "returnToSubmitter", "resubmit")["currentStepId"] == "manager"
