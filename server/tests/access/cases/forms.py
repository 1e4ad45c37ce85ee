from tests.access.request_case import Level, RequestCase


def build_form_body(scenario):
    form = scenario.owner.client.get(f"/api/forms/{scenario.process.id}").json
    hidden_role_ids = {"amount": [scenario.referenced.role.id]}
    return {"baseVersion": form["version"], "fields": form["fields"], "hiddenRoleIdsByFieldKey": hidden_role_ids}


CASES = [
    RequestCase("getForm", Level.PARTICIPANT),
    RequestCase("getFormDesign", Level.PROCESS_ADMIN),
    RequestCase("saveForm", Level.PROCESS_ADMIN, body=build_form_body, reference="hiddenRoleIdsByFieldKey"),
]
