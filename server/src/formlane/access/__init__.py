"""Answers every access question. Routes obtain workspaces, processes and records only through it."""
