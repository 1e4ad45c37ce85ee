"""Devices outlive a restore. They hold cursors, revisions and tokens from a history that the database has lost."""

import click
from flask.cli import with_appcontext
from sqlalchemy import Text, cast, delete, func, update
from sqlalchemy.dialects.postgresql import JSONB

from formlane.accounts.models import AuthSession, PasswordResetCode
from formlane.core.database import commit_transaction, db
from formlane.records.models import Record
from formlane.records.writes.conflicts import REVISION_BLOCK_SIZE
from formlane.workflows.definitions import RecordStatus
from formlane.workspaces.models import ChangeCounter


def replace_feed_epochs() -> None:
    """Sequence numbers are used again after a restore, so an old cursor would skip changes."""
    db.session.execute(update(ChangeCounter).values(epoch=func.gen_random_uuid()))


def skip_lost_revisions() -> None:
    """Keep the numbers of lost revisions unused, so that `is_lost_revision` recognizes an action based on one."""
    next_block_start = (Record.revision // REVISION_BLOCK_SIZE + 1) * REVISION_BLOCK_SIZE
    new_state = cast(Record.state_json, JSONB).concat(func.jsonb_build_object("revision", next_block_start))
    statement = update(Record).where(Record.status == RecordStatus.OPEN)
    db.session.execute(statement.values(revision=next_block_start, state_json=cast(new_state, Text)))


def revoke_all_credentials() -> None:
    """The backup holds sessions that were revoked, and reset codes that were used, after it was taken."""
    db.session.execute(delete(AuthSession))
    db.session.execute(delete(PasswordResetCode))


@click.command("finish-restore")
@with_appcontext
def finish_restore() -> None:
    """Prepare a restored database for devices. Run it once, before the API starts."""
    replace_feed_epochs()
    skip_lost_revisions()
    revoke_all_credentials()
    commit_transaction()
    click.echo("Feed epochs replaced and sessions revoked. Devices keep their queues and resync after sign-in.")
