class ImmediateThrottle:
    """Runs each call in the caller's thread, so that its effects are complete when the request returns."""

    def __init__(self, callback, _interval_seconds):
        self.schedule_call = callback
