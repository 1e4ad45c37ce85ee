"""Writes records to CSV and XLSX files."""
