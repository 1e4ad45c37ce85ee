"""From the cells of a column to field values."""
