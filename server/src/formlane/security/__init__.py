"""Roles, their permissions and the log of security changes."""
