"""A write that was waiting for the workspace's lock must not use rights that ended during the wait."""

from contextlib import contextmanager

from sqlalchemy import Engine, event

from tests.access.openapi import OPERATION_BY_ID
from tests.access.request_case import Level, parametrize_cases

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


@contextmanager
def save_before_first_lock(factory, *rows):
    pending_rows = list(rows)

    def save_pending_rows(_connection, _cursor, statement, *_arguments):
        while pending_rows and "change_counters" in statement and "FOR UPDATE" in statement:
            factory.save_rows(pending_rows.pop())

    event.listen(Engine, "before_cursor_execute", save_pending_rows)
    try:
        yield
    finally:
        event.remove(Engine, "before_cursor_execute", save_pending_rows)


@parametrize_cases(is_admin_write)
def test_admin_whose_rights_end_before_the_lock_is_forbidden(factory, scenario, case):
    caller, request = scenario.get_caller(case.required_level), case.build_request(scenario)
    caller.membership.role_id = scenario.member.role.id
    scenario.workspace.owner_id = scenario.member.user.id

    with save_before_first_lock(factory, caller.membership, scenario.workspace):
        response = caller.client.open(**request)

    assert response.status_code == 403
