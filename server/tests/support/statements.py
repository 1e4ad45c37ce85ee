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
