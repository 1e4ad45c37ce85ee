from dataclasses import dataclass, field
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
    # Valid values that the server supplies for fields that are hidden from the author.
    hidden_values: FieldValues = field(default_factory=dict)
