"""The development entry points of the server."""
