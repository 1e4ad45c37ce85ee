"""Memberships and invites."""
