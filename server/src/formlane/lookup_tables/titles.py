"""Resolves references to titles, under the permissions of the member who reads them."""

from collections.abc import Iterable, Sequence

from babel import Locale
from sqlalchemy import select

from formlane.access.predicates import Predicate, build_readable_predicate
from formlane.access.rules import Member
from formlane.core.database import db
from formlane.core.languages import DEFAULT_LOCALE
from formlane.forms.definitions import FieldDef, FieldValues
from formlane.forms.field_types import get_record_ids
from formlane.forms.format_context import FormatContext
from formlane.forms.models import FormVersion
from formlane.forms.titles import find_title
from formlane.records.models import Record


def load_titles(member: Member, predicate: Predicate, locale: Locale = DEFAULT_LOCALE) -> dict[str, str]:
    """Return the title, or else the number, of each readable record that `predicate` selects, by record id."""
    statement = select(Record.id, Record.form_version_id, Record.record_number, Record.values)
    rows = db.session.execute(statement.where(build_readable_predicate(member), predicate)).all()
    forms = db.session.scalars(select(FormVersion).where(FormVersion.id.in_({row.form_version_id for row in rows})))
    form_by_id = {form.id: form for form in forms}
    context = FormatContext(locale)
    title_by_id = {}
    for record_id, form_version_id, record_number, values in rows:
        form = form_by_id[form_version_id]
        hidden_keys = member.get_access(form.process_id).hidden_field_keys
        fields = [field for field in form.fields if field.key not in hidden_keys]
        title_by_id[str(record_id)] = find_title(fields, form.title_field_key, values, context) or record_number
    return title_by_id


def load_reference_titles(
    member: Member, forms: Iterable[tuple[Sequence[FieldDef], FieldValues]], locale: Locale
) -> dict[str, str]:
    """`forms` has the fields and the values of each record whose references are to be shown."""
    record_ids = {
        record_id
        for fields, values in forms
        for field in fields
        for record_id in get_record_ids(field, values.get(field.key))
    }
    return load_titles(member, Record.id.in_(record_ids), locale) if record_ids else {}
