import time_machine

from formlane.core.clock import get_current_time


def advance_clock(duration):
    """Return a context manager in which the current time is `duration` later."""
    return time_machine.travel(get_current_time() + duration)
