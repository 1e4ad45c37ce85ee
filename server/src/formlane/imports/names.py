"""Resolves the names in a file to ids, for the field types whose value is an id."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from uuid import UUID

from sqlalchemy import select

from formlane.access.predicates import build_readable_predicate
from formlane.access.rules import Member
from formlane.accounts.models import User
from formlane.core.database import db
from formlane.forms.definitions import FieldType
from formlane.imports.cells.values import NameIndex
from formlane.imports.definitions import ImportColumn
from formlane.lookup_tables.titles import load_titles
from formlane.members.models import Membership, MembershipStatus
from formlane.records.models import Record
from formlane.search.normalization import normalize_text


def list_member_names(member: Member) -> Iterator[tuple[str, str]]:
    """Yield `(name, user id)`. Only workspace admins see email addresses, so only for them is one a name."""
    statement = (
        select(User.id, User.display_name, User.email)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.workspace_id == member.workspace_id, Membership.status == MembershipStatus.ACTIVE)
    )
    for user_id, display_name, email in db.session.execute(statement):
        yield display_name, str(user_id)
        if member.is_admin and email:
            yield email, str(user_id)


def list_record_names(member: Member, lookup_table_id: UUID) -> Iterator[tuple[str, str]]:
    """Yield `(title, record id)` and `(record number, record id)` for each record that `member` may read."""
    is_in_table = Record.process_id == lookup_table_id
    yield from ((title, record_id) for record_id, title in load_titles(member, is_in_table).items())
    statement = select(Record.record_number, Record.id).where(build_readable_predicate(member), is_in_table)
    yield from ((record_number, str(record_id)) for record_number, record_id in db.session.execute(statement))


def build_name_index(names: Iterable[tuple[str, str]]) -> NameIndex:
    ids_by_name = defaultdict(set)
    for name, entity_id in names:
        ids_by_name[normalize_text(name)].add(entity_id)
    return ids_by_name


def load_name_indexes(member: Member, columns: Iterable[ImportColumn]) -> dict[str, NameIndex]:
    index_by_field_key = {}
    for field in (column.field for column in columns if column.field):
        if field.type == FieldType.USER:
            index_by_field_key[field.key] = build_name_index(list_member_names(member))
        elif field.lookup_table_id:
            index_by_field_key[field.key] = build_name_index(list_record_names(member, field.lookup_table_id))
    return index_by_field_key
