from typing import Any
from uuid import UUID

from formlane.forms.definitions import FieldDef
from formlane.forms.field_types.base import FieldHandler, MergeResult, is_canonical_uuid, is_unique_string_list
from formlane.forms.format_context import FormatContext
from formlane.forms.issues import ValueIssue, ValueIssueCode

MAX_PHOTO_COUNT = 20


class PhotoHandler(FieldHandler):
    """A list of attachment ids."""

    supports_default = False
    # An attachment belongs to one record.
    is_copyable = False
    is_public = True
    accepts_uploads = True

    def validate_value(self, field: FieldDef, value: Any) -> ValueIssue | None:
        if not (is_unique_string_list(value) and all(map(is_canonical_uuid, value))):
            return ValueIssue(field.key, ValueIssueCode.INVALID_TYPE)
        if len(value) > MAX_PHOTO_COUNT:
            return ValueIssue(field.key, ValueIssueCode.TOO_MANY_PHOTOS, MAX_PHOTO_COUNT)
        return None

    def merge_value(self, field: FieldDef, base: Any, local: Any, remote: Any) -> MergeResult:
        """Apply the local additions and removals to `remote`. Only exceeding MAX_PHOTO_COUNT is a conflict."""
        base_ids, local_ids, remote_ids = (ids if isinstance(ids, list) else [] for ids in (base, local, remote))
        retained_ids = [photo_id for photo_id in remote_ids if photo_id in local_ids or photo_id not in base_ids]
        added_ids = [photo_id for photo_id in local_ids if photo_id not in base_ids and photo_id not in remote_ids]
        if len(retained_ids) + len(added_ids) > MAX_PHOTO_COUNT:
            return MergeResult(remote, has_conflict=True)
        return MergeResult(retained_ids + added_ids)

    def format_value(self, field: FieldDef, value: list[str], context: FormatContext) -> str:
        return str(len(value))

    def get_attachment_ids(self, field: FieldDef, value: list[str]) -> list[UUID]:
        return [UUID(attachment_id) for attachment_id in value]
