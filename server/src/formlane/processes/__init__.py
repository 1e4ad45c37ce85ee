"""Processes: a form with its workflow."""
