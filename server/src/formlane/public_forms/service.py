"""An admin's side of public forms."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from formlane.access.guards import build_unavailable_error
from formlane.access.rules import Member
from formlane.access.visitors import get_private_field_keys
from formlane.core.database import db
from formlane.core.http.request_parsing import build_field_error
from formlane.forms.definitions import FieldDef, FieldValues
from formlane.processes.models import Process
from formlane.processes.publication import get_published_form, list_submission_fields, load_step_only_keys
from formlane.processes.versions import get_current_fields
from formlane.public_forms.models import PublicLink
from formlane.public_forms.presets import select_valid_presets
from formlane.security.log import log_security_event
from formlane.security.models import SecurityEventType
from formlane.security.permissions.grants import get_hidden_role_ids


@dataclass(frozen=True)
class PublicAccess:
    links: Sequence[PublicLink]
    private_field_keys: list[str]


def load_private_keys(process: Process, fields: Sequence[FieldDef]) -> frozenset[str]:
    return get_private_field_keys(fields, load_step_only_keys(process.id).union(get_hidden_role_ids(process)))


def build_public_access(process: Process) -> PublicAccess:
    links = select(PublicLink).where(PublicLink.process_id == process.id).order_by(PublicLink.created_at)
    private_keys = load_private_keys(process, get_current_fields(process))
    return PublicAccess(db.session.scalars(links).all(), sorted(private_keys))


def create_link(
    member: Member, process: Process, link_id: UUID, label: str | None, preset_values: FieldValues
) -> PublicLink:
    """A link is immutable, because its poster is. A repeated request returns the first link."""
    valid_values = select_valid_presets(member, list_submission_fields(get_published_form(process)), preset_values)
    if invalid_keys := sorted(preset_values.keys() - valid_values.keys()):
        raise build_field_error({f"presetValues.{key}": ["Must be a valid value of a field."] for key in invalid_keys})
    statement = insert(PublicLink).values(id=link_id, process_id=process.id, label=label, preset_values=preset_values)
    if db.session.scalar(statement.on_conflict_do_nothing().returning(PublicLink.id)):
        log_security_event(member, SecurityEventType.PUBLIC_LINK_CREATED, process_name=process.name)
    link = db.session.get_one(PublicLink, link_id)
    if link.process_id != process.id:
        raise build_unavailable_error("PublicLink", link_id)
    return link


def revoke_link(member: Member, process: Process, link_id: UUID) -> None:
    statement = delete(PublicLink).where(PublicLink.id == link_id, PublicLink.process_id == process.id)
    if db.session.scalar(statement.returning(PublicLink.id)):
        log_security_event(member, SecurityEventType.PUBLIC_LINK_REVOKED, process_name=process.name)
