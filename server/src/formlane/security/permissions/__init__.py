"""What each role may do in each process, and which fields are hidden from it."""
