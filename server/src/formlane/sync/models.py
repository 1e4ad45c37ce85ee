from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from formlane.core.models import Base, CreationTime
from formlane.sync.definitions import ChangeStatus


class AppliedChange(Base):
    """The idempotency key of a change, stored in the transaction that applied it.

    A refused change has no row, so a device can retry it under the same id.
    """

    __tablename__ = "applied_changes"

    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    change_id: Mapped[UUID] = mapped_column(primary_key=True)
    status: Mapped[ChangeStatus]
    created_at: Mapped[CreationTime]
