"""The language of text that the server writes for users, such as emails."""

from enum import StrEnum

from flask import request


class Language(StrEnum):
    ENGLISH = "en"
    GERMAN = "de"
    SPANISH = "es"


def get_request_language() -> Language:
    """The app sends its display language in the Accept-Language header of every request."""
    return Language(request.accept_languages.best_match(list(Language), default=Language.ENGLISH))
