from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from formlane.core.models import Base, CreationTime, PrimaryKey


class ProcessStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    ARCHIVED = "archived"


class ProcessColor(StrEnum):
    ORANGE = "orange"
    YELLOW = "yellow"
    GREEN = "green"
    BLUE = "blue"
    RED = "red"
    GRAY = "gray"


class Process(Base):
    __tablename__ = "processes"
    __table_args__ = (UniqueConstraint("workspace_id", "record_number_prefix"),)

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id", ondelete="CASCADE"))
    name: Mapped[str]
    icon: Mapped[str] = mapped_column(default="description")
    color: Mapped[ProcessColor] = mapped_column(default=ProcessColor.ORANGE)
    status: Mapped[ProcessStatus] = mapped_column(default=ProcessStatus.DRAFT)
    # A list of things, such as assets or rooms. It is fixed at creation, as is its workflow.
    is_lookup_table: Mapped[bool] = mapped_column(default=False)
    # Puts every readable record into each member's sync scope.
    is_available_offline: Mapped[bool] = mapped_column(default=False)
    current_form_version_id: Mapped[UUID | None]
    current_workflow_version_id: Mapped[UUID | None]
    record_number_prefix: Mapped[str]
    created_at: Mapped[CreationTime]
    # The last change to the name, the form or the workflow.
    edited_at: Mapped[CreationTime]
    archived_at: Mapped[datetime | None]

    @property
    def workflow_id(self) -> UUID:
        """A process has exactly one workflow, which shares its id."""
        return self.id
