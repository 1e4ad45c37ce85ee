from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from formlane.access.predicates import build_visible_process_predicate
from formlane.access.rules import Member
from formlane.core.clock import get_current_time
from formlane.core.database import db
from formlane.core.errors import ConflictError
from formlane.core.languages import Language
from formlane.forms.service import create_form_version
from formlane.live.events import LiveEvent, publish_workspace_event
from formlane.notifications.rules import copy_rules, create_initial_rules
from formlane.processes.models import Process, ProcessColor, ProcessStatus
from formlane.processes.prefixes import build_unique_prefix
from formlane.processes.versions import find_current_form_version, get_draft
from formlane.records.queries.counting import build_count_source
from formlane.records.queries.definitions import RecordFilter
from formlane.security.permissions.grants import copy_permissions
from formlane.workflows.defaults import create_default_workflow
from formlane.workflows.definitions import RecordStatus
from formlane.workflows.models import Workflow
from formlane.workspaces.change_counter import replace_epoch
from formlane.workspaces.models import ChangeCounter


def list_processes(member: Member) -> Sequence[Process]:
    statement = select(Process).where(build_visible_process_predicate(member)).order_by(Process.name, Process.id)
    return db.session.scalars(statement).all()


def count_open_records(member: Member) -> dict[UUID, int]:
    """Count, by process id, the open records that `member` may read."""
    source = build_count_source(member, RecordFilter(statuses=(RecordStatus.OPEN,)))
    process_id = source.model.process_id
    statement = select(process_id, source.aggregate).where(source.predicate).group_by(process_id)
    return dict(db.session.execute(statement).all())


def choose_prefix(workspace_id: UUID, process_id: UUID, name: str) -> str:
    statement = select(Process.record_number_prefix).where(
        Process.workspace_id == workspace_id, Process.id != process_id
    )
    return build_unique_prefix(name, set(db.session.scalars(statement)))


def insert_process(
    member: Member, process_id: UUID, name: str, icon: str | None = None, color: ProcessColor | None = None
) -> Process:
    """Insert a draft process. The caller adds its workflow."""
    process = Process(
        id=process_id,
        workspace_id=member.workspace_id,
        name=name,
        icon=icon,
        color=color,
        record_number_prefix=choose_prefix(member.workspace_id, process_id, name),
    )
    db.session.add(process)
    try:
        db.session.flush()
    except IntegrityError as error:
        # The workspace's lock does not exclude a request that inserts the same id into another workspace.
        raise ConflictError(f"process_id={process_id} was inserted by a concurrent request") from error
    publish_workspace_event(member.workspace_id, LiveEvent.WORKSPACE_CHANGED)
    return process


def create_process(
    member: Member,
    process_id: UUID,
    language: Language,
    name: str,
    icon: str | None = None,
    color: ProcessColor | None = None,
) -> Process:
    process = insert_process(member, process_id, name, icon, color)
    create_default_workflow(member, process, language)
    create_initial_rules(process, language)
    return process


def has_records(process: Process) -> bool:
    statement = select(ChangeCounter.record_counters).filter_by(workspace_id=process.workspace_id)
    return process.id in db.session.scalars(statement).one()


def update_process(process: Process, name: str, icon: str | None = None, color: ProcessColor | None = None) -> Process:
    # Record numbers are quoted and printed, so the prefix follows the name only until the first one is issued.
    if name != process.name and not has_records(process):
        process.record_number_prefix = choose_prefix(process.workspace_id, process.id, name)
    process.name = name
    process.icon = icon or process.icon
    process.color = color or process.color
    process.edited_at = get_current_time()
    publish_workspace_event(process.workspace_id, LiveEvent.WORKSPACE_CHANGED)
    return process


def set_offline_availability(process: Process, is_available_offline: bool) -> None:
    # Existing records enter or leave the sync scope without a new revision, so the access version must change.
    if is_available_offline != process.is_available_offline and has_records(process):
        replace_epoch(process.workspace_id)
    process.is_available_offline = is_available_offline


def duplicate_process(member: Member, source: Process, name: str) -> Process:
    """Create a draft with the current form, the draft workflow, the permissions and the rules of `source`."""
    process = insert_process(member, uuid4(), name, source.icon, source.color)
    process.is_lookup_table = source.is_lookup_table
    process.is_available_offline = source.is_available_offline
    if form_version := find_current_form_version(source):
        create_form_version(member, process, form_version.fields, form_version.title_field_key)
    workflow = get_draft(source)
    db.session.add(
        Workflow(
            process_id=process.id,
            start_step_id=workflow.start_step_id,
            steps=workflow.steps,
            transitions=workflow.transitions,
            options=workflow.options,
        )
    )
    copy_permissions(member, source, process)
    copy_rules(source, process)
    return process


def archive_process(process: Process) -> Process:
    process.status = ProcessStatus.ARCHIVED
    process.archived_at = process.archived_at or get_current_time()
    publish_workspace_event(process.workspace_id, LiveEvent.WORKSPACE_CHANGED)
    return process


def restore_process(process: Process) -> Process:
    process.status = ProcessStatus.PUBLISHED if process.current_workflow_version_id else ProcessStatus.DRAFT
    process.archived_at = None
    publish_workspace_event(process.workspace_id, LiveEvent.WORKSPACE_CHANGED)
    return process
