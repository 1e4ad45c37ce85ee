from uuid import UUID

from formlane.access.guards import build_unavailable_error, require_entity
from formlane.access.rules import Member
from formlane.imports.models import ImportJob


def can_use_import(member: Member, job: ImportJob) -> bool:
    """A file can hold anything, so it stays private to its uploader, who must still administer its target."""
    is_admin = member.get_access(job.process_id).admin if job.process_id else member.is_admin
    return is_admin and job.user_id == member.user_id


def require_import(import_id: UUID) -> tuple[Member, ImportJob]:
    member, job = require_entity(ImportJob, import_id)
    if not can_use_import(member, job):
        raise build_unavailable_error("ImportJob", import_id)
    return member, job
