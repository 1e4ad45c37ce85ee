"""Removes the attachment files that no record uses."""

import logging
from datetime import datetime
from pathlib import Path
from uuid import UUID

from sqlalchemy import any_, delete, literal, select

from formlane.attachments.models import Attachment
from formlane.attachments.storage import delete_files, get_workspace_directory
from formlane.core.database import db, run_after_commit
from formlane.workspaces.models import Workspace

logger = logging.getLogger(__name__)


def delete_unlinked_attachments(created_before: datetime) -> None:
    """A device whose change arrives afterwards receives `attachment_missing` and uploads again."""
    statement = delete(Attachment).where(Attachment.record_id.is_(None), Attachment.created_at < created_before)
    for attachment in db.session.scalars(statement.returning(Attachment)):
        run_after_commit(delete_files, attachment)


def parse_attachment_id(path: Path) -> UUID | None:
    try:
        return UUID(path.stem)
    except ValueError:
        return None


def list_orphaned_files(directory: Path) -> list[Path]:
    id_by_path = {path: attachment_id for path in directory.iterdir() if (attachment_id := parse_attachment_id(path))}
    if not id_by_path:
        return []
    statement = select(Attachment.id).where(Attachment.id == any_(literal(list(id_by_path.values()))))
    stored_ids = set(db.session.scalars(statement))
    return [path for path, attachment_id in id_by_path.items() if attachment_id not in stored_ids]


def delete_orphaned_files(created_before: datetime) -> None:
    """Delete the files without a row, which a crash during an upload or the restore of a backup leaves behind.

    Only the directories of known workspaces are read, so a wrong DATABASE_URL cannot erase the volume.
    """
    for workspace_id in db.session.scalars(select(Workspace.id)).all():
        for directory in get_workspace_directory(workspace_id).glob("??/"):
            for path in list_orphaned_files(directory):
                if path.stat().st_mtime < created_before.timestamp():
                    path.unlink()
                    logger.info("Deleted orphaned file %s of workspace_id=%s", path.name, workspace_id)
