"""Records that a transition creates in another process, such as a repair after a failed inspection."""
