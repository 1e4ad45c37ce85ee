"""The workspace definitions that a device caches for offline use."""
