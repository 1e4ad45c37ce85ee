"""Links through which people without an account submit records."""
