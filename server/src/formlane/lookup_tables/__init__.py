"""Lists of things, such as assets or rooms: processes whose records have no workflow to follow."""
