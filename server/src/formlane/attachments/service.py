from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from formlane.access.guards import build_unavailable_error
from formlane.access.rules import Member
from formlane.attachments.images import decode_image, encode_image
from formlane.attachments.models import Attachment
from formlane.attachments.storage import ImageVariant, write_file
from formlane.core.database import db
from formlane.core.errors import ErrorCode, ValidationError
from formlane.forms.definitions import FieldDef, FieldValues
from formlane.forms.field_types import get_attachment_ids

MAX_EDGE_LENGTH = 2560
THUMBNAIL_EDGE_LENGTH = 480


def is_uploader(member: Member, attachment: Attachment) -> bool:
    return attachment.uploader_id == member.user_id and attachment.workspace_id == member.workspace_id


def insert_attachment(member: Member, attachment_id: UUID, content: bytes) -> None:
    image = decode_image(content, MAX_EDGE_LENGTH)
    full_image = encode_image(image)
    image.thumbnail((THUMBNAIL_EDGE_LENGTH, THUMBNAIL_EDGE_LENGTH))
    statement = insert(Attachment).values(
        id=attachment_id,
        workspace_id=member.workspace_id,
        uploader_id=member.user_id,
        content_type=full_image.content_type,
    )
    # Among concurrent uploads of one id, only the one that inserts the row writes the files.
    if attachment := db.session.scalar(statement.on_conflict_do_nothing().returning(Attachment)):
        write_file(attachment, ImageVariant.FULL, full_image.content)
        write_file(attachment, ImageVariant.THUMBNAIL, encode_image(image).content)


def store_attachment(member: Member, attachment_id: UUID, content: bytes) -> None:
    """An attachment is immutable: a repeated upload succeeds and leaves the first content in place."""
    if db.session.get(Attachment, attachment_id) is None:
        insert_attachment(member, attachment_id, content)
    if not is_uploader(member, db.session.get_one(Attachment, attachment_id)):
        raise build_unavailable_error("Attachment", attachment_id)


def lock_unlinked_attachments(member: Member) -> Sequence[Attachment]:
    """Protect the member's uploads from clean-up. While the result is referenced, linking one costs no statement."""
    statement = select(Attachment).where(
        Attachment.workspace_id == member.workspace_id,
        Attachment.uploader_id == member.user_id,
        Attachment.record_id.is_(None),
    )
    return db.session.scalars(statement.with_for_update()).all()


def link_attachments(member: Member, record_id: UUID, fields: Sequence[FieldDef], values: FieldValues) -> None:
    """Link each attachment in the validated `values` to its field of the record. On an error, none is linked.

    Only the uploader can link an attachment, and only once. Another member's attachment is reported as missing.
    The caller has called `lock_unlinked_attachments`, and flushes the links of all its records together.
    """
    references = [
        (attachment_id, field.key)
        for field in fields
        for attachment_id in get_attachment_ids(field, values.get(field.key))
    ]
    missing_ids = []
    field_keys_by_attachment: dict[Attachment, str] = {}
    for attachment_id, field_key in references:
        attachment = db.session.get(Attachment, attachment_id)
        if attachment and (attachment.record_id, attachment.field_key) == (record_id, field_key):
            continue
        if attachment is None or not is_uploader(member, attachment):
            missing_ids.append(str(attachment_id))
        elif attachment.record_id or attachment in field_keys_by_attachment:
            raise ValidationError(f"values.{field_key}: attachment id={attachment_id} belongs to another field")
        else:
            field_keys_by_attachment[attachment] = field_key
    if missing_ids:
        raise ValidationError(
            f"Attachments have not been uploaded: {', '.join(missing_ids)}",
            ErrorCode.ATTACHMENT_MISSING,
            {"attachmentIds": missing_ids},
        )

    for attachment, field_key in field_keys_by_attachment.items():
        attachment.record_id = record_id
        attachment.field_key = field_key
