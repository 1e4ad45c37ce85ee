"""Reads records: filters, sorts and pages."""
