"""Workflow events, stored in the transaction that caused them until a background task has handled them."""
