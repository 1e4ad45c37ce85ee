"""Form versions, field types and value validation."""
