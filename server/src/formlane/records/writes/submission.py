from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from formlane.forms.definitions import FieldValues


@dataclass(frozen=True)
class Submission:
    record_id: UUID
    process_id: UUID
    form_version_id: UUID
    values: FieldValues
    # When a device queued the record. None means now.
    queued_at: datetime | None = None
    source_record_id: UUID | None = None
