from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from sqlalchemy import Engine, event


@contextmanager
def capture_statements():
    """Collect the SQL of every statement that runs inside the block."""
    statements = []

    def append_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", append_statement)


@contextmanager
def run_before_statement(sql_fragment, callback):
    """Run `callback` once, as a concurrent request would, before the first statement that contains `sql_fragment`."""
    pending_callbacks = [callback]

    def run_pending_callback(_connection, _cursor, statement, *_arguments):
        if pending_callbacks and sql_fragment in statement:
            # In another thread, the callback has its own application context and transaction.
            with ThreadPoolExecutor(1) as executor:
                executor.submit(pending_callbacks.pop()).result()

    event.listen(Engine, "before_cursor_execute", run_pending_callback)
    try:
        yield
    finally:
        event.remove(Engine, "before_cursor_execute", run_pending_callback)
    assert not pending_callbacks, f"No statement contains sql_fragment={sql_fragment!r}"
