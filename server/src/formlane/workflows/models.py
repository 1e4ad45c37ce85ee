from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from formlane.core.models import Base, CreationTime, PrimaryKey, TypedJson
from formlane.workflows.definitions import Step, Transition, WorkflowOptions


class Workflow(Base):
    """The editable draft of a process's workflow. It may be invalid."""

    __tablename__ = "workflows"

    process_id: Mapped[UUID] = mapped_column(ForeignKey("processes.id", ondelete="CASCADE"), primary_key=True)
    revision: Mapped[int] = mapped_column(default=0)
    start_step_id: Mapped[str | None]
    steps: Mapped[list[Step]] = mapped_column(TypedJson(list[Step]))
    transitions: Mapped[list[Transition]] = mapped_column(TypedJson(list[Transition]))
    options: Mapped[WorkflowOptions] = mapped_column(TypedJson(WorkflowOptions), default=WorkflowOptions())
    published_at: Mapped[datetime | None]

    @property
    def id(self) -> UUID:
        return self.process_id


class WorkflowVersion(Base):
    """An immutable, valid copy of the draft, created by Publish."""

    __tablename__ = "workflow_versions"
    __table_args__ = (UniqueConstraint("process_id", "version"),)

    id: Mapped[PrimaryKey]
    process_id: Mapped[UUID] = mapped_column(ForeignKey("processes.id", ondelete="CASCADE"))
    version: Mapped[int]
    start_step_id: Mapped[str]
    steps: Mapped[list[Step]] = mapped_column(TypedJson(list[Step]))
    transitions: Mapped[list[Transition]] = mapped_column(TypedJson(list[Transition]))
    options: Mapped[WorkflowOptions] = mapped_column(TypedJson(WorkflowOptions), default=WorkflowOptions())
    published_at: Mapped[CreationTime]
