"""Caches depend on `configuration_id`, which triggers replace."""

import re
from functools import cached_property
from operator import attrgetter

import pytest
from sqlalchemy import select, update

from formlane.access.callers import CALLER_STATEMENT
from formlane.core.database import db
from formlane.core.models import Base
from formlane.records.writes.configuration import Configuration
from formlane.workspaces.models import ChangeCounter
from tests.support.api.records import submit_record
from tests.support.migrations import repeat_migration
from tests.support.scenarios.approvals import save_delegation
from tests.support.statements import capture_statements

COLUMN_NAME_BY_TRACKED_TABLE = {
    "change_counters": "epoch",
    "delegation_periods": "ends_at",
    "form_versions": "replaced_at",
    "memberships": "role_id",
    "permissions": "read",
    "processes": "status",
    "roles": "is_admin",
    "workflow_versions": "steps",
    "workspaces": "owner_id",
}


def get_configuration_id(app, workspace):
    with app.app_context():
        return db.session.scalar(select(ChangeCounter.configuration_id).filter_by(workspace_id=workspace.id))


def find_table_names(sql):
    return {name for name in Base.metadata.tables if re.search(rf"\b{name}\b", sql)}


@pytest.mark.parametrize(("table_name", "column_name"), COLUMN_NAME_BY_TRACKED_TABLE.items())
def test_update_of_a_tracked_table_replaces_the_id(app, workspace, team, table_name, column_name):
    save_delegation(team.manager, team.director)
    old_id, table = get_configuration_id(app, workspace), Base.metadata.tables[table_name]

    with app.app_context(), db.engine.begin() as connection:
        connection.execute(update(table).values({column_name: table.c[column_name]}))

    assert get_configuration_id(app, workspace) != old_id


def test_record_write_keeps_the_id(app, workspace, team):
    old_id = get_configuration_id(app, workspace)

    submit_record(team.submitter, team.process)

    assert get_configuration_id(app, workspace) == old_id


def test_change_in_another_workspace_keeps_the_id(app, factory, workspace):
    old_id = get_configuration_id(app, workspace)

    factory.create_process(factory.create_workspace())

    assert get_configuration_id(app, workspace) == old_id


def test_caller_reads_only_tracked_tables_and_its_session():
    assert find_table_names(str(CALLER_STATEMENT)) - COLUMN_NAME_BY_TRACKED_TABLE.keys() == {"auth_sessions"}


def test_configuration_reads_only_tracked_tables(app, workspace, process):
    configuration = Configuration(workspace.id)
    property_names = [name for name, value in vars(Configuration).items() if isinstance(value, cached_property)]

    with app.app_context(), capture_statements() as statements:
        attrgetter(*property_names)(configuration)
        configuration.load_form_versions({process.current_form_version_id})
        configuration.get_workflow_version(process.current_workflow_version_id)

    assert find_table_names(" ".join(statements)) <= COLUMN_NAME_BY_TRACKED_TABLE.keys()


def test_record_numbers_continue_after_the_migration(app, team):
    submit_record(team.submitter, team.process)

    repeat_migration(app, "0005")

    assert submit_record(team.submitter, team.process)["recordNumber"] == "EXP-2"
