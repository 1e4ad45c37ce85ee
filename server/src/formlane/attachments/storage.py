"""Attachment files, under ATTACHMENT_DIRECTORY/workspaces/<workspace id>/."""

import os
from enum import StrEnum, auto
from pathlib import Path
from uuid import UUID

from formlane.attachments.models import Attachment
from formlane.core.settings import get_settings


class ImageVariant(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


def get_workspace_directory(workspace_id: UUID) -> Path:
    return get_settings().attachment_directory / "workspaces" / str(workspace_id)


def get_file_path(attachment: Attachment, variant: ImageVariant) -> Path:
    # The prefix distributes a workspace's files over 256 directories.
    return get_workspace_directory(attachment.workspace_id) / attachment.id.hex[:2] / f"{attachment.id}.{variant}"


def write_file(attachment: Attachment, variant: ImageVariant, content: bytes) -> None:
    path = get_file_path(attachment, variant)
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        # The device deletes its copy once the row is committed, so the content must be durable before that.
        file.flush()
        os.fsync(file.fileno())


def delete_files(attachment: Attachment) -> None:
    for variant in ImageVariant:
        get_file_path(attachment, variant).unlink(missing_ok=True)
