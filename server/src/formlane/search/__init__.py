"""Substring search that ignores case and accents."""
