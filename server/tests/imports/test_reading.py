"""A file gives the same values however it was saved. These tests need no database."""

import unicodedata
from datetime import date

import pytest

from formlane.imports.planning.mapping import map_columns
from formlane.imports.reading.files import read_sheets
from formlane.imports.reading.tables import extract_table, suggest_header
from formlane.imports.rows import RowParser
from tests.support.api.spreadsheets import build_csv, build_workbook, encode_workbook

HEADER = "Tag,Location,Price,Serviced"
ROWS = ["007,Küche Süd,1234.5,2025-01-15", "012,Büro Müller,89,2025-01-09"]
EXPECTED_VALUES = [
    {"tag": "007", "location": "Küche Süd", "price": 1234.5, "serviced": "2025-01-15"},
    {"tag": "012", "location": "Büro Müller", "price": 89, "serviced": "2025-01-09"},
]


def build_variant(prices=("1234.5", "89"), dates=("2025-01-15", "2025-01-09"), delimiter=";"):
    rows = [HEADER.split(","), ["007", "Küche Süd", prices[0], dates[0]], ["012", "Büro Müller", prices[1], dates[1]]]
    return build_csv(*(delimiter.join(row) for row in rows))


CONTENT_BY_VARIANT = {
    "clean": build_csv(HEADER, *ROWS),
    "byte order mark": build_csv(HEADER, *ROWS, encoding="utf-8-sig"),
    "utf-16": build_csv(HEADER, *ROWS, encoding="utf-16"),
    "utf-16 without a byte order mark": build_csv(HEADER, *ROWS, encoding="utf-16-le"),
    "decomposed accents": build_csv(HEADER, *(unicodedata.normalize("NFD", row) for row in ROWS)),
    "crlf": "\r\n".join([HEADER, *ROWS]).encode(),
    "cr": "\r".join([HEADER, *ROWS]).encode(),
    "semicolons": build_variant(),
    "tabs": build_variant(delimiter="\t"),
    "padded cells": build_variant(delimiter=" , "),
    "separator hint": b"sep=;\n" + build_variant(),
    "title rows": build_csv("Extinguishers 2025,,,", "Exported by,Sam,,", ",,,", HEADER, *ROWS),
    "group names": build_csv("Asset,,Service,", HEADER, *ROWS),
    "empty rows": build_csv("", HEADER, "", ROWS[0], ",,,", ROWS[1], ",,,", ""),
    "empty columns": build_csv(*(f",{line},," for line in [HEADER, *ROWS])),
    "total row": build_csv(HEADER, *ROWS, "Total,,1323.5,"),
    "footnote": build_csv(HEADER, *ROWS, "", "Prices exclude VAT"),
    "labelled note without an empty row": build_csv(HEADER, *ROWS, "Note: prices exclude VAT"),
    "starred note without an empty row": build_csv(HEADER, *ROWS, "* Prices exclude VAT,,,"),
    "currency signs": build_variant(prices=("£1,234.50", "£89.00")),
    "decimal commas": build_variant(prices=("1.234,50 €", "89,00 €")),
    "grouping spaces": build_variant(prices=("1\u00a0234,5", "89")),
    "day first": build_variant(dates=("15-01-2025", "09-01-2025")),
    "month first": build_variant(dates=("1/15/25", "1/9/25")),
    "month names": build_variant(dates=("15 Jan 2025", "January 9th, 2025")),
    "times of day": build_variant(dates=("2025-01-15T23:30:00-08:00", "2025-01-09 00:00")),
    "workbook": encode_workbook(
        build_workbook(
            [
                ["Extinguishers"],
                [],
                HEADER.split(","),
                ["007", "Küche Süd", 1234.5, date(2025, 1, 15)],
                ["012", "Büro Müller", 89, date(2025, 1, 9)],
            ]
        )
    ),
}


def read_values(content):
    sheet = read_sheets(content)[0]
    table = extract_table(sheet, suggest_header(sheet))
    parser = RowParser(table.header, map_columns(table, [], None), [], {})
    return [parser.parse_row(row).values for row in table.rows]


def read_formatted_number(value, number_format):
    workbook = build_workbook([["Value"], [value]])
    workbook.active["A2"].number_format = number_format
    return read_values(encode_workbook(workbook))[0]["value"]


@pytest.mark.parametrize("variant", CONTENT_BY_VARIANT)
def test_variant_gives_the_values_of_the_clean_file(variant):
    assert read_values(CONTENT_BY_VARIANT[variant]) == EXPECTED_VALUES


def test_file_with_one_column_is_read():
    assert read_values(build_csv("Room", "Boiler room", "Lobby")) == [{"room": "Boiler room"}, {"room": "Lobby"}]


def test_quoted_cell_keeps_its_delimiter_and_line_break():
    assert read_values(b'Tag,Note\r\nA1,"Dented, but\r\nworks"')[0]["note"] == "Dented, but\nworks"


def test_number_formatted_with_leading_zeros_is_text():
    assert read_formatted_number(7, "000") == "007"


def test_percentage_is_the_number_that_the_cell_shows():
    assert read_formatted_number(0.07, "0%") == 7


def test_hidden_sheet_is_not_read():
    workbook = build_workbook([["Tag"], ["A1"]])
    workbook.copy_worksheet(workbook.active).sheet_state = "hidden"

    assert [sheet.name for sheet in read_sheets(encode_workbook(workbook))] == ["Sheet"]


@pytest.mark.parametrize("name", ["Spare pump in the boiler room", "Notebook", "*007*"])
def test_last_row_with_one_cell_is_a_record(name):
    assert read_values(build_csv("Name,Room", "Fan,Lobby", f"{name},"))[-1] == {"name": name}


@pytest.mark.parametrize("header", ["Date", "due_date", "Date of purchase", "Prüfdatum", "Fecha de compra"])
def test_serial_numbers_under_a_date_header_are_dates(header):
    (values,) = read_values(encode_workbook(build_workbook([[header], [45672]])))

    assert list(values.values()) == ["2025-01-15"]


@pytest.mark.parametrize("header", ["Mileage", "Sales to date", "To date", "Salary at hire date", "Update"])
def test_five_digit_numbers_under_another_header_are_numbers(header):
    (values,) = read_values(encode_workbook(build_workbook([[header], [45672]])))

    assert list(values.values()) == [45672]


def test_digits_of_a_date_are_not_a_serial_number():
    assert read_values(build_csv("Date", "11525", "41525")) == [{"date": 11525}, {"date": 41525}]
