"""Rules that span fields. lib/fields/rules/ repeats them, and test-vectors/form-rules.json checks both."""
