"""Ready-made processes, stored as TOML files in data/."""
