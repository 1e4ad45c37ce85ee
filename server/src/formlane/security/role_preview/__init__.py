"""Shows an admin a process as a member of another role receives it."""
