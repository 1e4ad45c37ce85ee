"""Workspaces and their change counters."""
