from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from formlane.core.models import Base, CreationTime, PrimaryKey, TypedJson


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
    # By process id. The record number EXP-142 is the prefix and the value of the counter when the record was created.
    record_counters: Mapped[dict[UUID, int]] = mapped_column(TypedJson(dict[UUID, int]), default=dict)
    # Triggers replace it with every change to `epoch` or to the workspace's own row, members, delegations, roles,
    # permissions, processes, form versions or workflow versions. It does not cover sessions.
    configuration_id: Mapped[UUID] = mapped_column(default=uuid4)
