"""The Formlane server: HTTP API, background tasks and live updates."""
