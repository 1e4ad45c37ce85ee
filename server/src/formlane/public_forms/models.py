from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from formlane.core.models import Base, CreationTime, PrimaryKey


class PublicLink(Base):
    """A process is public while it has a link. Deleting the row revokes the link and its posters."""

    __tablename__ = "public_links"

    id: Mapped[PrimaryKey]
    process_id: Mapped[UUID] = mapped_column(ForeignKey("processes.id", ondelete="CASCADE"), index=True)
    # The secret in the URL. The server chooses it, so a link that is created again under one id gets a new URL.
    token: Mapped[UUID] = mapped_column(unique=True, default=uuid4)
    # Shown to visitors, such as "Room 2.14".
    label: Mapped[str | None]
    # Written into every record of this link. A visitor cannot change them.
    preset_values: Mapped[dict[str, Any]]
    created_at: Mapped[CreationTime]
