"""Turns the rows of a CSV or XLSX file into records."""
