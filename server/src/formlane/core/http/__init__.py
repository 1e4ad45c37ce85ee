"""The HTTP boundary: blueprints, request parsing, error responses, headers and rate limits."""
