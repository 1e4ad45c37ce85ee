"""What a field type needs to write a value as text for a reader, such as in a notification."""

from collections.abc import Mapping
from dataclasses import dataclass


@dataclass(frozen=True)
class LocaleConventions:
    decimal_separator: str
    group_separator: str
    # A `str.format` template that receives a `date`.
    date_template: str
    yes: str
    no: str


CONVENTIONS_BY_LANGUAGE = {
    "en": LocaleConventions(".", ",", "{0.day} {0:%b %Y}", "Yes", "No"),
    "de": LocaleConventions(",", ".", "{0:%d.%m.%Y}", "Ja", "Nein"),
    "es": LocaleConventions(",", ".", "{0:%d/%m/%Y}", "Sí", "No"),
}


@dataclass(frozen=True)
class FormatContext:
    conventions: LocaleConventions
    # The names of users, and the titles of the referenced records that the reader may read.
    names_by_id: Mapping[str, str]
