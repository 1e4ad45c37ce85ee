"""The condition language: parsing, type checking and evaluation."""
