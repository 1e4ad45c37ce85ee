import subprocess
import sys

PROGRAM = """
from sqlalchemy.dialects import postgresql
from formlane.core.bulk_statements import build_bulk_insert
from formlane.dashboard.models import Widget

print(build_bulk_insert(Widget, "rows").compile(dialect=postgresql.dialect()))
"""


def test_foreign_key_has_a_type_before_its_target_model_is_imported():
    assert "workspace_id UUID" in subprocess.check_output([sys.executable, "-c", PROGRAM], text=True)
