from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from formlane.core.models import Base, CreationTime, PrimaryKey


class Attachment(Base):
    """Private to its uploader until it is linked. It then belongs to one field of one record permanently."""

    __tablename__ = "attachments"

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id", ondelete="CASCADE"), index=True)
    # A user id, or VISITOR_USER_ID.
    uploader_id: Mapped[UUID]
    # Deferred, so that a new record's attachments can be linked before its row is inserted.
    record_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("records.id", ondelete="CASCADE", deferrable=True, initially="DEFERRED"), index=True
    )
    field_key: Mapped[str | None]
    content_type: Mapped[str]
    created_at: Mapped[CreationTime]
