"""The searchable text of a record."""

import re
from collections.abc import Iterable

from formlane.forms.definitions import FieldDef
from formlane.forms.field_types import get_search_text
from formlane.records.definitions import RecordData
from formlane.search.normalization import normalize_text

# No field key contains "#", and no normalized text contains a line break.
RECORD_NUMBER_KEY = "#number"
RECORD_ID_KEY = "#id"
LINE_SEPARATOR = "\n"
ID_FRAGMENT_PATTERN = re.compile(r"[0-9a-f-]+")


def build_search_document(record: RecordData, fields: Iterable[FieldDef]) -> dict[str, str]:
    """Return normalized text by key: the searchable `fields` in form order, then the record number and the id."""
    document = {
        field.key: normalize_text(text)
        for field in fields
        if field.key in record.values and (text := get_search_text(field, record.values[field.key]))
    }
    return document | {RECORD_NUMBER_KEY: normalize_text(record.record_number), RECORD_ID_KEY: str(record.id)}
