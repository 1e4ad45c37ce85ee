"""The widgets of a workspace, and their figures for one viewer."""
