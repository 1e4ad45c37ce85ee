"""From an uploaded file and the user's options to the columns and rows that an import would write."""
