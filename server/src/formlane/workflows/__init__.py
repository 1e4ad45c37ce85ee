"""Workflow drafts, published versions, validation and transition selection."""
