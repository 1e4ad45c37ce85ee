from types import SimpleNamespace
from uuid import uuid4

import pytest

from formlane.core.languages import Language
from formlane.processes.schemas import PROCESS_ICONS
from formlane.templates.catalog import TEMPLATE_PATHS_BY_ID, load_template
from tests.support.api.images import upload_attachment
from tests.support.api.records import act_on_record, submit_record
from tests.support.api.responses import get_snapshot
from tests.support.scenarios.approvals import get_action_error

# The steps that a record with the largest numbers and the last option of every choice passes.
EXPECTED_STEP_IDS = {
    "expense_claim": ["manager", "director", "payment", "paid"],
    "leave_request": ["manager", "review", "approved"],
    "maintenance_request": ["triage", "repair", "sign_off", "fixed"],
    "onboarding": ["preparation", None, None, "welcome", "started"],
    "purchase_order": ["manager", "director", "ordering", "ordered"],
    "safety_inspection": ["review", "correction", "follow_up", "closed"],
    "visitor_pass": ["manager", "arrival", "departure", "left"],
}


def use_template(actor, template_id="expense_claim", language="en"):
    body = {"workspaceId": actor.membership.workspace_id, "templateId": template_id}
    return actor.client.post("/api/processes/from-template", json=body, headers={"Accept-Language": language})


def publish_template(actor, template_id="expense_claim", language="en"):
    process = use_template(actor, template_id, language).json
    response = actor.client.post(f"/api/workflows/{process['id']}/publish", json={})
    assert response.status_code < 300, response.json
    return SimpleNamespace(id=process["id"], current_form_version_id=process["currentFormVersionId"])


def get_role_names(actor):
    return {role["name"] for role in get_snapshot(actor)["roles"]}


def create_member_of_role(factory, workspace, role_id):
    return factory.create_member(workspace, SimpleNamespace(id=role_id))


def build_value(actor, field):
    match field["type"]:
        case "number":
            return field["max"] or 10_000
        case "date":
            return "2027-03-01"
        case "choice":
            return field["options"][-1]
        case "table":
            cells = {column["key"]: build_value(actor, column) for column in field["columns"]}
            return [{"id": str(uuid4()), "values": cells}]
        case "checkbox":
            return True
        case "photo":
            return [upload_attachment(actor)]
        case "signature":
            return upload_attachment(actor)
        case "user":
            return str(actor.user.id)
        case _:
            return "Example"


def submit_filled_record(actor, process):
    fields = actor.client.get(f"/api/forms/{process.id}").json["fields"]
    steps = get_snapshot(actor)["workflowVersions"][0]["steps"]
    step_only_keys = {field["key"] for step in steps for field in step["stepFields"] if field["isStepOnly"]}
    values = {field["key"]: build_value(actor, field) for field in fields if field["key"] not in step_only_keys}
    return submit_record(actor, process, **values)


def complete_step(actor, record, step):
    values = {field.key: "Example" for field in step.step_fields if field.required}
    return act_on_record(actor, record, step.actions[0], values=values)


@pytest.fixture
def participant(factory, workspace):
    return factory.create_member(workspace, factory.create_role(workspace, "Participant"))


@pytest.mark.parametrize("language", list(Language))
@pytest.mark.parametrize("template_id", list(TEMPLATE_PATHS_BY_ID))
def test_template_publishes_and_runs_to_a_terminal_step(factory, workspace, owner, participant, template_id, language):
    submitter = owner if template_id == "onboarding" else participant
    record = submit_filled_record(submitter, publish_template(owner, template_id, language))

    for _ in EXPECTED_STEP_IDS[template_id][1:]:
        step = next(step for step in load_template(template_id, language).steps if step.id == record["currentStepId"])
        assignee = (
            create_member_of_role(factory, workspace, record["assigneeIds"][0])
            if step.assignee_type != "submitter"
            else submitter
        )
        record = complete_step(assignee, record, step)

    assert [entry["toStepId"] for entry in record["history"]] == EXPECTED_STEP_IDS[template_id]
    assert record["status"] == "done"


@pytest.mark.parametrize("language", list(Language))
@pytest.mark.parametrize("template_id", list(TEMPLATE_PATHS_BY_ID))
def test_template_form_can_be_saved_again(owner, template_id, language):
    path = f"/api/forms/{use_template(owner, template_id, language).json['id']}"
    form = owner.client.get(path).json

    body = {"baseVersion": 1, "fields": form["fields"], "titleFieldKey": form["titleFieldKey"]}

    assert owner.client.put(path, json=body).status_code == 200


@pytest.mark.parametrize("template_id", list(TEMPLATE_PATHS_BY_ID))
def test_template_icon_is_a_process_icon(template_id):
    assert load_template(template_id, Language.ENGLISH).icon in PROCESS_ICONS


@pytest.mark.parametrize("template_id", list(TEMPLATE_PATHS_BY_ID))
def test_only_member_of_a_workspace_finishes_their_own_record(owner, template_id):
    record = submit_filled_record(owner, publish_template(owner, template_id))
    step_by_id = {step.id: step for step in load_template(template_id, Language.ENGLISH).steps}

    for _ in EXPECTED_STEP_IDS[template_id][1:]:
        record = complete_step(owner, record, step_by_id[record["currentStepId"]])

    assert record["status"] == "done"


def test_approval_template_prevents_self_approval_in_a_workspace_with_two_members(owner, participant):
    assert submit_filled_record(participant, publish_template(owner))["preventSelfApproval"]


def test_template_that_was_published_alone_prevents_self_approval_once_a_member_joins(factory, workspace, owner):
    process = publish_template(owner)
    factory.create_member(workspace)

    record = submit_filled_record(owner, process)

    assert get_action_error(owner, record) == "action_not_allowed"


def test_template_creates_a_draft_in_the_request_language(owner):
    process = use_template(owner, "leave_request", "de").json

    assert (process["name"], process["status"]) == ("Urlaubsantrag", "draft")


def test_template_reuses_a_role_with_its_name_in_any_case_or_language(factory, workspace, owner, participant):
    factory.create_role(workspace, "führungskraft")

    use_template(owner, "leave_request", "de")

    assert get_role_names(owner) == {"Builder", "Participant", "führungskraft", "Personalabteilung"}


def test_template_reuses_the_renamed_default_submitter_role(factory, workspace, owner):
    role = factory.create_role(workspace, "Staff")
    role.is_default_submitter = True
    factory.save_rows(role)

    use_template(owner, "leave_request")

    assert get_role_names(owner) == {"Builder", "Staff", "Manager", "HR"}


def test_expense_template_hides_the_bank_account_from_the_manager(factory, workspace, owner, participant):
    record = submit_filled_record(participant, publish_template(owner))
    manager = create_member_of_role(factory, workspace, record["assigneeRoleId"])

    assert record["values"].keys() - act_on_record(manager, record)["values"].keys() == {"bank_account"}


def test_gallery_distinguishes_existing_roles_from_new_ones(workspace, owner, participant):
    roles_by_key = owner.client.get(f"/api/templates?workspaceId={workspace.id}").json["rolesByKey"]

    assert (roles_by_key["participant"]["id"], roles_by_key["finance"]["id"]) == (str(participant.role.id), None)


def test_unknown_template_id_is_named_in_the_error(owner):
    assert list(use_template(owner, "unknown").json["details"]["fields"]) == ["templateId"]
