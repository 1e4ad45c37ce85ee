class ImmediateThrottle:
    """Runs each call in the caller's thread, so that its effects are complete when the request returns."""

    def schedule_call(self, callback, *arguments):
        callback(*arguments)
