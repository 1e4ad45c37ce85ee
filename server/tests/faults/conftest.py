import itertools
import tempfile
from pathlib import Path

import pytest

from formlane.core.database import close_connections
from formlane.core.migration_commands import upgrade_database
from tests.faults.installation import Installation

ROW_COUNTER = itertools.count(1)


@pytest.fixture(scope="session")
def installation():
    # The parent of pytest's own temporary directory is closed to the user that runs PostgreSQL.
    with tempfile.TemporaryDirectory(prefix="formlane-faults-") as directory:
        installation = Installation(Path(directory))
        yield installation
        installation.kill_processes()


@pytest.fixture
def app(installation):
    """Replaces the in-process application for `factory`, `owner` and `team`."""
    app = installation.create_client_app()
    installation.start_database()
    with app.app_context():
        upgrade_database()
    installation.start_processes()
    yield app
    with app.app_context():
        close_connections()
    # pytest shows this output for a failed test.
    for process in installation.processes:
        print(f"{process.log_path.name}:\n{process.log_path.read_text()[-3000:]}")


@pytest.fixture
def factory(factory):
    """Rows outlive a test here, so generated email addresses must differ between tests."""
    factory.counter = ROW_COUNTER
    return factory
