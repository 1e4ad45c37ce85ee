"""Notification rules, their evaluation in the background, and the inbox."""
