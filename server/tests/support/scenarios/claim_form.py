"""An expense form with a rule of each kind. The workflow's condition reads its calculated field `amount`."""

from uuid import uuid4

from formlane.forms.schemas import FieldDefSchema
from tests.support.scenarios.expense_team import create_expense_team


def build_field(key, field_type="number", **attributes):
    return {"key": key, "label": key, "type": field_type, **attributes}


def build_calculated_field(key, operator, *operands, column_key=None):
    return build_field(key, calculation={"operator": operator, "operands": operands, "columnKey": column_key})


def build_check(operator, field_key):
    return {"operator": operator, "fieldKey": field_key, "message": f"Compare with {field_key}"}


def build_row(**cells):
    return {"id": str(uuid4()), "values": cells}


def edit_row(row, **cells):
    return {"id": row["id"], "values": row["values"] | cells}


COLUMNS = [build_field("name", "text"), build_field("cost", required=True), build_field("receipt", "photo")]
CLAIM_FIELDS = [
    build_field("items", "table", columns=COLUMNS),
    build_calculated_field("subtotal", "sum", "items", column_key="cost"),
    build_field("by_car", "checkbox"),
    build_field("mileage", required=True, visibilityCondition="by_car = true"),
    build_calculated_field("amount", "add", "subtotal", "mileage"),
    build_field("first_day", "date"),
    build_field("last_day", "date", checks=[build_check("greaterOrEqual", "first_day")]),
]


def put_form(admin, process, fields, base_version=1):
    return admin.client.put(f"/api/forms/{process.id}", json={"baseVersion": base_version, "fields": fields})


def create_claim_team(factory, workspace):
    return create_expense_team(factory, workspace, fields=FieldDefSchema(many=True).load(CLAIM_FIELDS))


def get_field_errors(result):
    return {
        path.removeprefix("payload.values."): messages
        for path, messages in result["error"]["details"]["fields"].items()
    }
