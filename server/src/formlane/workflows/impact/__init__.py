"""The effect of a workflow on records: simulation, replay, and moving open records to the current version."""
