from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from formlane.core.models import Base, CreationTime, PrimaryKey, TypedJson
from formlane.forms.definitions import FieldDef


class FormVersion(Base):
    """Immutable, except that `replaced_at` is set when the next version is saved."""

    __tablename__ = "form_versions"
    __table_args__ = (UniqueConstraint("process_id", "version"),)

    id: Mapped[PrimaryKey]
    process_id: Mapped[UUID] = mapped_column(ForeignKey("processes.id", ondelete="CASCADE"))
    version: Mapped[int]
    fields: Mapped[list[FieldDef]] = mapped_column(TypedJson(list[FieldDef]))
    title_field_key: Mapped[str | None]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreationTime]
    replaced_at: Mapped[datetime | None]
