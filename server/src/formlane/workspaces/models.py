from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from formlane.core.models import Base, CreationTime, PrimaryKey


class Workspace(Base):
    __tablename__ = "workspaces"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[CreationTime]
    archived: Mapped[bool] = mapped_column(default=False)


class ChangeCounter(Base):
    """Orders a workspace's record changes. Writers lock this row, so sequence numbers follow commit order."""

    __tablename__ = "change_counters"

    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id", ondelete="CASCADE"), primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, default=0)
    # Part of every feed cursor. Replacing it, as after restoring a backup, makes every device reset its cache.
    epoch: Mapped[UUID] = mapped_column(default=uuid4)
