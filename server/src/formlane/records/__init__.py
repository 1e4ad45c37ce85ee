"""Records, their history and the queries that read them."""
