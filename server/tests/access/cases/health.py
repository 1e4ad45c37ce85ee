from tests.access.request_case import Level, RequestCase

CASES = [RequestCase("checkHealth", Level.ANONYMOUS), RequestCase("checkReadiness", Level.ANONYMOUS)]
