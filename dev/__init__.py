"""Development tooling. The product imports nothing from this package."""
