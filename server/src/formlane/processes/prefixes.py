"""Derives the prefix of a process's record numbers, such as EXP in EXP-142."""

import itertools
import unicodedata
from collections.abc import Collection

PREFIX_LENGTH = 3
FALLBACK_PREFIX = "REC"


def split_letters(text: str) -> list[str]:
    """Return the letters and digits of `text`. A letter keeps its combining marks, which Thai and Hindi need."""
    letters: list[str] = []
    is_after_letter = False
    for character in text:
        if character.isalnum():
            letters.append(character)
            is_after_letter = character.isalpha()
        elif is_after_letter and unicodedata.category(character).startswith("M"):
            letters[-1] += character
        else:
            is_after_letter = False
    return letters


def build_unique_prefix(name: str, used_prefixes: Collection[str]) -> str:
    """Return the first letters of `name` in upper case, followed by a number if they are in `used_prefixes`."""
    letters = split_letters(unicodedata.normalize("NFKC", name).upper())
    stem = "".join(letters[:PREFIX_LENGTH]) or FALLBACK_PREFIX
    candidates = itertools.chain([stem], (f"{stem}{number}" for number in itertools.count(2)))
    return next(candidate for candidate in candidates if candidate not in used_prefixes)
