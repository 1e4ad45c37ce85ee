"""Receives the changes that devices queued, and serves the change feed that they pull."""
