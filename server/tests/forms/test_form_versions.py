from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from formlane.access.rules import Scope
from formlane.forms.definitions import FieldDef, FieldType
from formlane.workflows.definitions import Action, Transition

TITLE = {"key": "title", "label": "Title", "type": "text"}
AMOUNT = {"key": "amount", "label": "Amount", "type": "number"}
SALARY = {"key": "salary", "label": "Salary", "type": "number"}
CATEGORY = {"key": "category", "label": "Category", "type": "choice", "options": ["Meals"]}


@pytest.fixture
def draft_id(workspace, owner):
    body = {"workspaceId": str(workspace.id), "name": "Expense claim"}
    return owner.client.put(f"/api/processes/{uuid4()}", json=body).json["id"]


@pytest.fixture
def viewer(factory, workspace, process):
    member = factory.create_member(workspace)
    factory.create_permission(member.role, process, read=Scope.ALL, hidden_field_keys=["amount"])
    return member


def put_form(actor, process_id, base_version, fields, **body):
    return actor.client.put(f"/api/forms/{process_id}", json={"baseVersion": base_version, "fields": fields} | body)


def get_keys(actor, process_id):
    return [field["key"] for field in actor.client.get(f"/api/forms/{process_id}").json["fields"]]


def test_process_has_no_form_before_the_first_save(owner, draft_id):
    assert owner.client.get(f"/api/forms/{draft_id}").status_code == 404


def test_each_save_creates_the_next_version(owner, draft_id):
    versions = [put_form(owner, draft_id, base_version, [TITLE]).json["version"] for base_version in (0, 1)]

    assert versions == [1, 2]


def test_replaced_version_stays_in_the_snapshot(workspace, owner, process):
    put_form(owner, process.id, 1, [AMOUNT])

    previous, current = owner.client.get(f"/api/workspaces/{workspace.id}/snapshot").json["formVersions"]

    assert [field["key"] for field in previous["fields"]] == ["title", "amount"]
    assert previous["replacedAt"] == current["createdAt"]


def test_fields_are_sorted_by_order(owner, draft_id):
    put_form(owner, draft_id, 0, [TITLE | {"order": 7}, AMOUNT | {"order": 3}])

    assert get_keys(owner, draft_id) == ["amount", "title"]


def test_stale_base_version_is_a_conflict(owner, process):
    response = put_form(owner, process.id, 0, [AMOUNT])

    assert (response.status_code, response.json["details"]) == (409, {"currentVersion": 1})


def test_one_of_two_concurrent_saves_succeeds(factory, workspace, owner, draft_id):
    builders = [owner, factory.create_member(workspace, owner.role)]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda builder: put_form(builder, draft_id, 0, [TITLE]), builders)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_form_at_every_limit_is_accepted(owner, draft_id):
    options = [f"Option {index}" for index in range(50)]
    fields = [CATEGORY | {"key": f"{index:040}", "options": options} for index in range(100)]

    assert put_form(owner, draft_id, 0, fields).status_code == 200


@pytest.mark.parametrize(
    ("fields", "body", "expected_path"),
    [
        ([TITLE | {"key": "Title"}], {}, "fields.0.key"),
        ([TITLE | {"key": "k" * 41}], {}, "fields.0.key"),
        ([TITLE | {"key": "__proto__"}], {}, "fields.0.key"),
        ([TITLE, TITLE], {}, "fields.1.key"),
        ([TITLE | {"key": f"key_{index}"} for index in range(101)], {}, "fields"),
        ([CATEGORY | {"options": [str(index) for index in range(51)]}], {}, "fields.0.options"),
        ([AMOUNT | {"min": 2, "max": 1}], {}, "fields.0.max"),
        ([TITLE], {"titleFieldKey": "amount"}, "titleFieldKey"),
        ([TITLE], {"hiddenRoleIdsByFieldKey": {"amount": []}}, "hiddenRoleIdsByFieldKey"),
    ],
)
def test_invalid_form_error_names_the_path(owner, draft_id, fields, body, expected_path):
    response = put_form(owner, draft_id, 0, fields, **body)

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, [expected_path])


def test_unpublished_key_can_change_its_type(owner, draft_id):
    put_form(owner, draft_id, 0, [TITLE])

    assert put_form(owner, draft_id, 1, [TITLE | {"type": "date"}]).status_code == 200


def test_published_key_keeps_its_type_after_removal(owner, process):
    put_form(owner, process.id, 1, [AMOUNT])

    error = put_form(owner, process.id, 2, [AMOUNT, TITLE | {"type": "date"}]).json

    assert (error["code"], error["details"]) == ("field_type_changed", {"fieldKey": "title"})


def test_removing_a_field_that_the_workflow_uses_names_the_step(owner, process):
    error = put_form(owner, process.id, 1, [TITLE]).json

    assert error["code"] == "field_used_by_workflow"
    assert error["details"]["dependencies"] == [{"stepName": "Manager", "fieldKey": "amount", "option": None}]


def test_removing_an_option_that_the_workflow_uses_names_the_step(factory, workspace, owner):
    process = factory.create_process(
        workspace,
        fields=[FieldDef("category", "Category", FieldType.CHOICE, options=["Meals", "Travel"])],
        transitions=[Transition("manager", Action.APPROVE, "director", 'category = "Travel"')],
    )

    error = put_form(owner, process.id, 1, [CATEGORY]).json

    assert error["details"]["dependencies"] == [{"stepName": "Manager", "fieldKey": "category", "option": "Travel"}]


def test_new_field_is_hidden_by_the_save_that_adds_it(owner, viewer, process):
    put_form(owner, process.id, 1, [TITLE, AMOUNT, SALARY], hiddenRoleIdsByFieldKey={"salary": [str(viewer.role.id)]})

    assert get_keys(viewer, process.id) == ["title"]


def test_empty_role_list_reveals_a_field(owner, viewer, process):
    put_form(owner, process.id, 1, [TITLE, AMOUNT], hiddenRoleIdsByFieldKey={"amount": []})

    assert get_keys(viewer, process.id) == ["title", "amount"]


def test_form_is_not_saved_if_its_hidden_roles_are_invalid(factory, owner, process):
    foreign_role = factory.create_role(factory.create_workspace())

    response = put_form(owner, process.id, 1, [AMOUNT], hiddenRoleIdsByFieldKey={"amount": [str(foreign_role.id)]})

    assert (response.status_code, get_keys(owner, process.id)) == (403, ["title", "amount"])


def test_design_lists_hidden_roles_and_published_types(owner, viewer, process):
    design = owner.client.get(f"/api/forms/{process.id}/design").json

    assert design["hiddenRoleIdsByFieldKey"] == {"amount": [str(viewer.role.id)]}
    assert design["publishedTypeByFieldKey"] == {"title": "text", "amount": "number"}


def test_key_that_was_removed_before_the_first_publish_is_not_published(owner, draft_id):
    put_form(owner, draft_id, 0, [SALARY])
    put_form(owner, draft_id, 1, [TITLE])
    owner.client.post(f"/api/workflows/{draft_id}/publish", json={})

    assert owner.client.get(f"/api/forms/{draft_id}/design").json["publishedTypeByFieldKey"] == {"title": "text"}
