from uuid import uuid4

from tests.access.hidden_fields import HIDDEN_KEY, HIDDEN_KEYS, create_hidden_values
from tests.access.request_case import Level, RequestCase, has_error_status
from tests.support.api.notifications import build_rule_body, get_inbox, save_rule
from tests.support.api.records import submit_record


def notify_participant(scenario):
    """Return a notification whose template reads the hidden fields, directly, as the title and through a reference."""
    participant, owner = scenario.participant, scenario.owner
    template = " ".join(f"{{{name}}}" for name in [*HIDDEN_KEYS, "record.title", "site"])
    save_rule(owner, scenario.process, template=template, recipients=["assignee", "submitter"])
    values = create_hidden_values(owner, scenario.site_id)
    submit_record(owner, scenario.process, amount=800, site=scenario.site_id, **values)
    (notification,) = get_inbox(participant)["notifications"]
    return notification


def build_inbox_query(scenario):
    return {"workspaceId": notify_participant(scenario)["workspaceId"]}


def build_rule_query(scenario):
    save_rule(scenario.owner, scenario.process, template=f"{{{HIDDEN_KEY}}}")
    return {"processId": scenario.referenced.process.id}


def build_rule_path(scenario):
    return {"ruleId": save_rule(scenario.referenced.owner, scenario.referenced.process)["id"]}


CASES = [
    RequestCase(
        "listNotificationRules",
        Level.PROCESS_ADMIN,
        query=build_rule_query,
        reference="processId",
        is_refused=lambda response: has_error_status(response) or response.json == [],
    ),
    RequestCase(
        "saveNotificationRule",
        Level.PROCESS_ADMIN,
        path=lambda _: {"ruleId": uuid4()},
        body=lambda scenario: build_rule_body(
            scenario.process, recipients=["role"], recipientRoleIds=[scenario.referenced.role.id]
        ),
        reference="recipientRoleIds",
    ),
    RequestCase(
        "saveNotificationRule",
        Level.PROCESS_ADMIN,
        path=build_rule_path,
        body=lambda scenario: build_rule_body(scenario.process),
        reference="ruleId",
    ),
    RequestCase("deleteNotificationRule", Level.PROCESS_ADMIN, path=build_rule_path),
    RequestCase("listNotifications", Level.MEMBER, query=build_inbox_query),
    RequestCase(
        "markNotificationRead",
        Level.PARTICIPANT,
        path=lambda scenario: {"notificationId": notify_participant(scenario)["id"]},
    ),
    RequestCase("markAllNotificationsRead", Level.MEMBER, body=lambda scenario: {"workspaceId": scenario.workspace.id}),
]
