"""Infrastructure that every feature uses. Imports no feature."""
