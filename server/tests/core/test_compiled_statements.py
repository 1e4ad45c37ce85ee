import gc
import itertools
import weakref

import psycopg
import pytest
from sqlalchemy import Integer, Text, bindparam, func, literal, select, type_coerce
from sqlalchemy.dialects.postgresql import JSON

from formlane.core.compiled_statements import execute_compiled_statement, fetch_compiled_rows
from formlane.core.database import READ_ONLY_BIND_KEY, db
from formlane.core.models import TypedJsonText
from formlane.workspaces.models import ChangeCounter
from tests.support.statements import capture_statements

LITERAL_STATEMENT = select(bindparam("text", "", Text, literal_execute=True), bindparam("number", type_=Integer))


@pytest.fixture(autouse=True)
def app_context(app):
    with app.app_context():
        yield


def test_each_execution_has_its_own_arguments():
    statement = select(literal("Taxi"), bindparam("number", type_=Integer))

    rows = [fetch_compiled_rows(statement, {"number": number})[0] for number in (1, 2)]

    assert rows == [("Taxi", 1), ("Taxi", 2)]


def test_missing_argument_is_refused():
    with pytest.raises(KeyError, match="number"):
        fetch_compiled_rows(select(bindparam("number", type_=Integer)), {})


def test_callable_parameter_is_read_at_each_execution():
    statement = select(bindparam("number", callable_=itertools.count(1).__next__, type_=Integer))

    rows = [fetch_compiled_rows(statement, {})[0] for _ in range(2)]

    assert rows == [(1,), (2,)]


def test_types_convert_parameters_and_columns():
    statement = select(type_coerce(bindparam("items", type_=JSON).cast(JSON), TypedJsonText(set[int])))

    assert fetch_compiled_rows(statement, {"items": [1, 2]})[0][0] == {1, 2}


def test_literal_parameter_is_part_of_the_sql():
    with capture_statements() as statements:
        fetch_compiled_rows(LITERAL_STATEMENT, {"text": "Taxi", "number": 1})

    assert "'Taxi'" in statements[-1]


@pytest.mark.parametrize("text", ["O'Brien", "\\'", "100%s", "$1", "{0}", "Łódź", "'; SELECT 1 --"])
def test_literal_parameter_stays_text(text):
    assert fetch_compiled_rows(LITERAL_STATEMENT, {"text": text, "number": 1}) == [(text, 1)]


def test_expanding_parameter_is_refused():
    with pytest.raises(ValueError, match="expanding parameter"):
        fetch_compiled_rows(select(literal(1).in_([1, 2])), {})


def test_execution_joins_the_transaction_of_the_session():
    statement = select(func.txid_current())

    ((transaction_id,),) = execute_compiled_statement(statement, {})

    assert transaction_id == db.session.scalar(statement)


def test_lock_outside_a_transaction_is_refused():
    with pytest.raises(psycopg.errors.ReadOnlySqlTransaction):
        fetch_compiled_rows(select(ChangeCounter.workspace_id).with_for_update(), {})


def get_two_backend_pids(bind_key):
    with db.engines[bind_key].connect() as first, db.engines[bind_key].connect() as second:
        return {connection.scalar(select(func.pg_backend_pid())) for connection in (first, second)}


@pytest.mark.parametrize(
    ("run_statement", "bind_key"), [(execute_compiled_statement, None), (fetch_compiled_rows, READ_ONLY_BIND_KEY)]
)
def test_connection_loss_replaces_every_pooled_connection(run_statement, bind_key):
    """After a failover, the other connections look open, and each would fail one more request."""
    previous_pids = get_two_backend_pids(bind_key)

    with pytest.raises(psycopg.OperationalError):
        run_statement(select(func.pg_terminate_backend(func.pg_backend_pid())), {})

    assert get_two_backend_pids(bind_key).isdisjoint(previous_pids)


def test_cache_does_not_keep_a_statement_alive():
    statement = select(literal(1))
    fetch_compiled_rows(statement, {})
    reference = weakref.ref(statement)

    del statement
    gc.collect()

    assert reference() is None
