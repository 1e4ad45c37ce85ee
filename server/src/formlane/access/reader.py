"""The member for whom the current response is written. Schemas use it to strip hidden fields.

The guards set the reader. A route that skipped its guard therefore cannot serialize a form or a record.
"""

from typing import cast
from uuid import UUID

from flask import g

from formlane.access.rules import Member


def set_reader(member: Member) -> None:
    g.reader = member


def get_reader() -> Member:
    return cast(Member, g.reader)


def get_hidden_field_keys(process_id: UUID) -> frozenset[str]:
    return get_reader().get_access(process_id).hidden_field_keys
