from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from unittest.mock import patch

import psycopg


@contextmanager
def observe_statements(callback):
    """Call `callback(sql)` before each statement. SQLAlchemy's events would miss the compiled statements."""

    def observe_method(name):
        run_query = getattr(psycopg.Cursor, name)

        def run_observed_query(cursor, query, *args, **kwargs):
            callback(query if isinstance(query, str) else query.as_string(cursor))
            return run_query(cursor, query, *args, **kwargs)

        return patch.object(psycopg.Cursor, name, run_observed_query)

    with observe_method("execute"), observe_method("executemany"):
        yield


@contextmanager
def capture_statements():
    """Collect the SQL of every statement that runs inside the block."""
    statements = []
    with observe_statements(statements.append):
        yield statements


@contextmanager
def run_before_statement(sql_fragment, callback):
    """Run `callback` once, as a concurrent request would, before the first statement that contains `sql_fragment`."""
    pending_callbacks = [callback]

    def run_pending_callback(statement):
        if pending_callbacks and sql_fragment in statement:
            # In another thread, the callback has its own application context and transaction.
            with ThreadPoolExecutor(1) as executor:
                executor.submit(pending_callbacks.pop()).result()

    with observe_statements(run_pending_callback):
        yield
    assert not pending_callbacks, f"No statement contains sql_fragment={sql_fragment!r}"
