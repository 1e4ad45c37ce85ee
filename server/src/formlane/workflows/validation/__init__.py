"""Finds the issues of a workflow draft: those that block Publish, and advisories."""
