from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from formlane.core.models import Base, PrimaryKey, TypedJson
from formlane.dashboard.definitions import WidgetDefinition


class Widget(Base):
    __tablename__ = "widgets"

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id", ondelete="CASCADE"), index=True)
    definition: Mapped[WidgetDefinition] = mapped_column(TypedJson(WidgetDefinition))
    # A deletion leaves a gap, so that undoing it restores the widget's position.
    order: Mapped[int]
