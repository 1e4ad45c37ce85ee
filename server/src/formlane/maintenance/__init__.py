"""Scheduled clean-up, and the steps that follow the restore of a backup."""
