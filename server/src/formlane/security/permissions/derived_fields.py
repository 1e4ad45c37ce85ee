"""Hides each calculated field from the roles that one of its inputs is hidden from."""

from collections.abc import Iterable

from sqlalchemy import select

from formlane.core.database import db
from formlane.forms.compatibility import build_published_predicate
from formlane.forms.models import FormVersion
from formlane.forms.rules.dependencies import add_calculated_keys
from formlane.processes.models import Process
from formlane.security.models import Permission


def update_derived_hidden_keys(process: Process, permissions: Iterable[Permission]) -> None:
    """Call after a change to the form or to a permission. Earlier versions count, since records keep their values."""
    statement = select(FormVersion.fields).where(build_published_predicate(process))
    fields = [field for version_fields in db.session.scalars(statement) for field in version_fields]
    for permission in permissions:
        hidden_keys = set(permission.hidden_field_keys)
        permission.derived_hidden_keys = sorted(add_calculated_keys(fields, hidden_keys) - hidden_keys)
