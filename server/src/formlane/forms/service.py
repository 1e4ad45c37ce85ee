from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, replace
from uuid import UUID

from formlane.access.rules import Member
from formlane.core.clock import get_current_time
from formlane.core.database import db
from formlane.core.errors import ConflictError
from formlane.core.http.request_parsing import build_field_error
from formlane.forms.compatibility import check_published_types, check_workflow_dependencies, get_published_types
from formlane.forms.definitions import FieldDef, FieldType
from formlane.forms.models import FormVersion
from formlane.forms.validation import validate_definitions
from formlane.live.events import LiveEvent, publish_workspace_event
from formlane.lookup_tables.references import check_lookup_table_ids
from formlane.processes.models import Process
from formlane.processes.versions import find_current_form_version
from formlane.security.permissions.derived_fields import update_derived_hidden_keys
from formlane.security.permissions.grants import get_hidden_role_ids, set_hidden_fields
from formlane.security.permissions.service import list_process_permissions


@dataclass(frozen=True)
class FormDesign:
    form_version: FormVersion | None
    hidden_role_ids_by_field_key: dict[str, list[UUID]]
    published_type_by_field_key: dict[str, FieldType]
    process_admin_role_ids: list[UUID]


def build_form_design(process: Process) -> FormDesign:
    return FormDesign(
        form_version=find_current_form_version(process),
        hidden_role_ids_by_field_key=get_hidden_role_ids(process),
        published_type_by_field_key=get_published_types(process),
        process_admin_role_ids=[row.role_id for row in list_process_permissions(process.id) if row.admin],
    )


def check_base_version(process: Process, base_version: int) -> None:
    form_version = find_current_form_version(process)
    current_version = form_version.version if form_version else 0
    if base_version != current_version:
        raise ConflictError(
            f"baseVersion={base_version} is not the current version={current_version} of process_id={process.id}",
            details={"currentVersion": current_version},
        )


def check_form(fields: Sequence[FieldDef], title_field_key: str | None, hidden_keys: Iterable[str]) -> None:
    index_by_key = {field.key: index for index, field in enumerate(fields)}
    messages_by_path = {
        f"fields.{index_by_key[issue.key]}.{issue.attribute}": [issue.message] for issue in validate_definitions(fields)
    }
    if title_field_key and title_field_key not in index_by_key:
        messages_by_path["titleFieldKey"] = ["Must be the key of a field."]
    if unknown_keys := sorted(set(hidden_keys) - index_by_key.keys()):
        messages_by_path["hiddenRoleIdsByFieldKey"] = [f"No field has the keys {unknown_keys}."]
    if messages_by_path:
        raise build_field_error(messages_by_path)


def create_form_version(
    member: Member, process: Process, fields: Sequence[FieldDef], title_field_key: str | None
) -> FormVersion:
    """Make `fields` the current form, sorted by `order`. Fields with equal `order` keep their sequence."""
    current_time = get_current_time()
    previous_version = find_current_form_version(process)
    if previous_version:
        previous_version.replaced_at = current_time
    sorted_fields = sorted(fields, key=lambda field: field.order)
    form_version = FormVersion(
        process_id=process.id,
        version=previous_version.version + 1 if previous_version else 1,
        fields=[replace(field, order=index) for index, field in enumerate(sorted_fields)],
        title_field_key=title_field_key,
        created_by=member.user_id,
        created_at=current_time,
    )
    db.session.add(form_version)
    db.session.flush()
    process.current_form_version_id = form_version.id
    process.edited_at = current_time
    update_derived_hidden_keys(process, list_process_permissions(process.id))
    publish_workspace_event(process.workspace_id, LiveEvent.WORKSPACE_CHANGED)
    return form_version


def save_form(
    member: Member,
    process: Process,
    field_definitions: Sequence[FieldDef],
    title_field_key: str | None = None,
    hidden_role_ids_by_field_key: Mapping[str, list[UUID]] | None = None,
) -> FormVersion:
    hidden_role_ids = hidden_role_ids_by_field_key or {}
    check_form(field_definitions, title_field_key, hidden_role_ids)
    check_lookup_table_ids(process.workspace_id, field_definitions)
    check_published_types(process, field_definitions)
    check_workflow_dependencies(process, field_definitions)
    form_version = create_form_version(member, process, field_definitions, title_field_key)
    set_hidden_fields(member, process, hidden_role_ids)
    return form_version
