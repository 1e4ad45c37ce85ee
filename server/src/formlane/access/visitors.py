"""Someone without an account who has a public link. The access rules treat them as a member of one process."""

from collections.abc import Collection, Sequence
from uuid import UUID

from formlane.access.rules import Member, ProcessAccess, Scope
from formlane.forms.definitions import FieldDef
from formlane.forms.field_types import list_input_handlers
from formlane.forms.rules.dependencies import add_calculated_keys

# The submitter of every record from a public form. No account or role has this id.
VISITOR_USER_ID = UUID(int=0)
VISITOR_NAME_BY_LANGUAGE = {"en": "Visitor", "de": "Gast", "es": "Visitante"}


def get_private_field_keys(fields: Sequence[FieldDef], restricted_keys: Collection[str]) -> frozenset[str]:
    """`restricted_keys` are the fields that are hidden from at least one role."""
    picker_keys = [
        field.key for field in fields if not all(handler.is_public for handler in list_input_handlers(field))
    ]
    return frozenset(add_calculated_keys(fields, [*restricted_keys, *picker_keys]))


def build_visitor(workspace_id: UUID, process_id: UUID, hidden_field_keys: frozenset[str]) -> Member:
    """`read` and `edit` let a repeated submission correct its own record. No route returns a record to a visitor."""
    access = ProcessAccess(create=True, read=Scope.OWN, edit=Scope.OWN, hidden_field_keys=hidden_field_keys)
    return Member(
        user_id=VISITOR_USER_ID,
        workspace_id=workspace_id,
        role_id=VISITOR_USER_ID,
        is_owner=False,
        is_admin=False,
        access_by_process_id={process_id: access},
    )
