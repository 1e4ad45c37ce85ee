"""The entry points of the production processes."""
