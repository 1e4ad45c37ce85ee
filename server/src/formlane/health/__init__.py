"""The route that the app probes to detect connectivity."""
