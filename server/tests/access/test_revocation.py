"""A write that was waiting for the workspace's lock must not use rights that ended during the wait."""

from tests.access.openapi import OPERATION_BY_ID
from tests.access.request_case import Level, parametrize_cases
from tests.support.statements import run_before_statement

# These write nothing that another writer reads under the lock. An import checks its rights again for each chunk.
LOCK_FREE_OPERATION_IDS = {
    "checkCondition",
    "previewImport",
    "previewWidget",
    "simulateWorkflow",
    "startImport",
    "uploadImport",
}


def is_admin_write(case):
    is_write = OPERATION_BY_ID[case.operation_id].method != "GET" and case.operation_id not in LOCK_FREE_OPERATION_IDS
    return is_write and case.required_level >= Level.PROCESS_ADMIN


@parametrize_cases(is_admin_write)
def test_admin_whose_rights_end_before_the_lock_is_forbidden(factory, scenario, case):
    caller, request = scenario.get_caller(case.required_level), case.build_request(scenario)
    caller.membership.role_id = scenario.member.role.id
    scenario.workspace.owner_id = scenario.member.user.id

    def revoke_rights():
        factory.save_rows(caller.membership, scenario.workspace)

    with run_before_statement("FOR UPDATE OF change_counters", revoke_rights):
        response = caller.client.open(**request)

    assert response.status_code == 403
