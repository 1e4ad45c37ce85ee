"""Numbers as people write them: "1.234,50 €", "(£12.00)", "6 kg"."""

import math
import re
import unicodedata
from dataclasses import dataclass

from formlane.imports.definitions import Cell, Notation

# The first code is the one to suggest for a new field.
CURRENCY_CODES_BY_SYMBOL = {
    "€": ["EUR"],
    "£": ["GBP"],
    "$": ["USD", "ARS", "AUD", "CAD", "CLP", "COP", "HKD", "MXN", "NZD", "SGD"],
    "¥": ["JPY", "CNY"],
    "₹": ["INR"],
    "R$": ["BRL"],
    "zł": ["PLN"],
    "Fr.": ["CHF"],
}
CURRENCY_CODES = {code for codes in CURRENCY_CODES_BY_SYMBOL.values() for code in codes}
CURRENCY_SOURCE = "|".join(map(re.escape, [*CURRENCY_CODES_BY_SYMBOL, *sorted(CURRENCY_CODES)]))

QUANTITY_PATTERN = re.compile(
    rf"""
    (?P<outer_sign>[-+]?) \s* (?P<prefix>{CURRENCY_SOURCE})? \s* (?P<inner_sign>-?)
    (?P<digits>[.,]?[0-9](?:[0-9.,'’ ]*[0-9])?(?:[eE][-+]?[0-9]{{1,3}})?)
    (?P<trailing_sign>-?) \s* (?P<suffix>{CURRENCY_SOURCE}|%|°?[^\W\d_]{{1,5}}[23]?)?
    """,
    re.VERBOSE,
)
MAX_QUANTITY_LENGTH = 50
DECIMAL_SEPARATOR_BY_NOTATION = {Notation.DECIMAL_POINT: ".", Notation.DECIMAL_COMMA: ","}
NUMBER_NOTATIONS = (Notation.DECIMAL_POINT, Notation.DECIMAL_COMMA)
# Either no grouping, or groups of three with one kind of separator.
INTEGER_PATTERN = re.compile(r"\d*|[1-9]\d{0,2}([.,'’ ])\d{3}(\1\d{3})*")


@dataclass(frozen=True)
class Quantity:
    digits: str
    is_negative: bool
    unit: str | None


def split_quantity(cell_text: str) -> Quantity | None:
    text = unicodedata.normalize("NFKC", cell_text).replace("−", "-")
    # Accountants write a negative amount in parentheses.
    is_parenthesized = text.startswith("(") and text.endswith(")")
    match = len(text) <= MAX_QUANTITY_LENGTH and QUANTITY_PATTERN.fullmatch(text[1:-1] if is_parenthesized else text)
    if not match or (match["prefix"] and match["suffix"]):
        return None
    is_negative = is_parenthesized or "-" in match.group("outer_sign", "inner_sign", "trailing_sign")
    return Quantity(match["digits"], is_negative, match["prefix"] or match["suffix"])


def parse_quantity(quantity: Quantity, notation: Notation) -> float | None:
    mantissa, _, exponent = quantity.digits.lower().partition("e")
    integer_part, _, fraction = mantissa.partition(DECIMAL_SEPARATOR_BY_NOTATION[notation])
    if not INTEGER_PATTERN.fullmatch(integer_part) or (fraction and not fraction.isdecimal()):
        return None
    integer_digits = "".join(filter(str.isdecimal, integer_part))
    number = float(f"{'-' if quantity.is_negative else ''}{integer_digits}.{fraction}e{exponent or 0}")
    if not math.isfinite(number):
        return None
    return int(number) if number.is_integer() else number


def parse_number(cell: Cell, notation: Notation) -> float | None:
    """Return None if `cell` is not a number in `notation`. Any unit is ignored."""
    if not isinstance(cell, str):
        return cell
    quantity = split_quantity(cell)
    return parse_quantity(quantity, notation) if quantity else None


def get_unit(cell: Cell) -> str | None:
    quantity = split_quantity(cell) if isinstance(cell, str) else None
    return quantity.unit if quantity else None


def get_currency_code(unit: str | None) -> str | None:
    if unit in CURRENCY_CODES_BY_SYMBOL:
        return CURRENCY_CODES_BY_SYMBOL[unit][0]
    return unit if unit in CURRENCY_CODES else None


def is_same_unit(unit: str, expected_unit: str | None) -> bool:
    normalized_unit = unicodedata.normalize("NFKC", expected_unit or "").casefold()
    return unit.casefold() == normalized_unit or expected_unit in CURRENCY_CODES_BY_SYMBOL.get(unit, [])
