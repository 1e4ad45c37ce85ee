"""The SQL of record writes."""
