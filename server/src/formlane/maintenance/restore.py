"""Devices outlive a restore. They hold cursors, revisions and tokens from a history that the database has lost."""

import click
from flask.cli import with_appcontext
from sqlalchemy import delete, func, update

from formlane.accounts.models import AuthSession, PasswordResetCode
from formlane.core.database import commit_transaction, db
from formlane.records.models import Record
from formlane.records.writes.conflicts import REVISION_BLOCK_SIZE
from formlane.records.writes.storage.state_updates import build_state_update
from formlane.workflows.definitions import RecordStatus
from formlane.workspaces.models import ChangeCounter


def replace_feed_epochs() -> None:
    """Sequence numbers are used again after a restore, so an old cursor would skip changes."""
    db.session.execute(update(ChangeCounter).values(epoch=func.gen_random_uuid()))


def skip_lost_revisions() -> None:
    """Keep the numbers of lost revisions unused, so that `is_lost_revision` recognizes an action based on one."""
    next_block_start = (Record.revision // REVISION_BLOCK_SIZE + 1) * REVISION_BLOCK_SIZE
    db.session.execute(build_state_update(revision=next_block_start).where(Record.status == RecordStatus.OPEN))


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
