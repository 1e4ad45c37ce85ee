"""Calendar dates as people write them: "15-01-2025", "1/15/25", "15. März 2025", "2025-01-15 09:30"."""

import re
from datetime import date, timedelta

from dateutil import parser
from openpyxl.utils.datetime import WINDOWS_EPOCH

from formlane.imports.definitions import Cell, Notation
from formlane.search.normalization import normalize_text

DATE_NOTATIONS = (Notation.DAY_FIRST, Notation.MONTH_FIRST)
MAX_DATE_LENGTH = 60
TIME_SUFFIX_PATTERN = re.compile(r",?[ t]\d{1,2}:\d{2}[\d:.]*( ?[ap]m)? ?(z|utc|[-+][\d:]{2,5})?$")
YEAR_FIRST_PATTERN = re.compile(r"(\d{4})[-/. ]+(\d{1,2})[-/. ]+(\d{1,2})")
YEAR_LAST_PATTERN = re.compile(r"(\d{1,2})[-/.]+ ?(\d{1,2})[-/.]+ ?(\d{2}|\d{4})")
# Requires a day and a year, since dateutil would fill in a missing part. The year comes last.
MONTH_NAME_PATTERN = re.compile(r"(?=.*[a-z]{3})\D*\d{1,2}\D+(\d{2}|\d{4})")


# Five digits cover the years 1927 to 2173.
SERIAL_PATTERN = re.compile(r"\d{5}")

# English, German and Spanish, without accents.
MONTH_NAMES = [
    ("jan", "january", "januar", "janner", "ene", "enero"),
    ("feb", "february", "februar", "febrero"),
    ("mar", "march", "mrz", "marz", "marzo"),
    ("apr", "april", "abr", "abril"),
    ("may", "mai", "mayo"),
    ("jun", "june", "juni", "junio"),
    ("jul", "july", "juli", "julio"),
    ("aug", "august", "ago", "agosto"),
    ("sep", "sept", "september", "septiembre"),
    ("oct", "october", "okt", "oktober", "octubre"),
    ("nov", "november", "noviembre"),
    ("dec", "december", "dez", "dezember", "dic", "diciembre"),
]
IGNORED_WORDS = [*parser.parserinfo.JUMP, "de", "del"]


class MultilingualParserInfo(parser.parserinfo):
    JUMP = IGNORED_WORDS
    MONTHS = MONTH_NAMES  # type: ignore[assignment]  # The stubs allow at most three names.


PARSER_INFO = MultilingualParserInfo(dayfirst=True)


def build_date(text: str, notation: Notation) -> date | None:
    if match := YEAR_FIRST_PATTERN.fullmatch(text):
        return date(*map(int, match.groups()))
    # dateutil is not used here: it swaps day and month when the requested order is impossible.
    if match := YEAR_LAST_PATTERN.fullmatch(text):
        first, second, year = map(int, match.groups())
        day, month = (first, second) if notation == Notation.DAY_FIRST else (second, first)
        return date(PARSER_INFO.convertyear(year), month, day)
    if MONTH_NAME_PATTERN.fullmatch(text) and any(map(PARSER_INFO.month, re.findall("[a-z]+", text))):
        return parser.parse(re.sub(r"[.,]", " ", text), PARSER_INFO).date()
    return None


def parse_date(cell: Cell, notation: Notation) -> str | None:
    """Return YYYY-MM-DD, or None if `cell` is not a date in `notation`. A time of day is dropped, never converted."""
    if not isinstance(cell, str) or len(cell) > MAX_DATE_LENGTH:
        return None
    try:
        parsed_date = build_date(TIME_SUFFIX_PATTERN.sub("", normalize_text(cell)), notation)
    except ValueError:
        return None
    return parsed_date.isoformat() if parsed_date else None


def parse_serial_date(cell: Cell) -> str | None:
    """Read the day count that a spreadsheet shows for a date whose cell has lost its format."""
    if not SERIAL_PATTERN.fullmatch(str(cell)):
        return None
    return (WINDOWS_EPOCH + timedelta(days=int(cell))).date().isoformat()
