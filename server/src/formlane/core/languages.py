"""The language and the locale of text that the server writes for users, such as emails."""

from enum import StrEnum

from babel import Locale
from babel.localedata import locale_identifiers
from flask import request


class Language(StrEnum):
    ENGLISH = "en"
    GERMAN = "de"
    SPANISH = "es"


DEFAULT_LOCALE = Locale(Language.ENGLISH)
# Each language comes before its regional variants, such as de_CH, so that it is the match for an unknown region.
LOCALE_IDENTIFIERS = [
    *Language,
    *(
        identifier
        for identifier in locale_identifiers()
        for language in Language
        if identifier.startswith(f"{language}_")
    ),
]


def get_request_locale() -> Locale:
    """The app sends its display language and the device's region in the Accept-Language header of every request."""
    return Locale.parse(request.accept_languages.best_match(LOCALE_IDENTIFIERS) or DEFAULT_LOCALE)


def get_request_language() -> Language:
    return Language(get_request_locale().language)
