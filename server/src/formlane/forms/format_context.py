"""What a field type needs to write a value as text for a reader, such as in a notification."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from babel import Locale

YES_BY_LANGUAGE = {"en": "Yes", "de": "Ja", "es": "Sí"}
NO_BY_LANGUAGE = {"en": "No", "de": "Nein", "es": "No"}


@dataclass(frozen=True)
class FormatContext:
    locale: Locale
    # The names of users, and the titles of the referenced records that the reader may read.
    names_by_id: Mapping[str, str] = field(default_factory=dict)

    def format_boolean(self, value: bool) -> str:
        return (YES_BY_LANGUAGE if value else NO_BY_LANGUAGE)[self.locale.language]
