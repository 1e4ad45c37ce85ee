from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from formlane.core.clock import get_current_time
from formlane.core.models import Base, CreationTime, PrimaryKey


class PendingEmail(Base):
    """Stored by the transaction that causes the email, and deleted once the mail server accepts it."""

    __tablename__ = "pending_emails"

    id: Mapped[PrimaryKey]
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[CreationTime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
