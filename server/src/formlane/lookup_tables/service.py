"""Creates lookup tables. The caller is a workspace admin and holds the change counter lock."""

from collections.abc import Sequence
from uuid import UUID

from formlane.access.rules import Member
from formlane.core.database import db
from formlane.core.languages import Language
from formlane.forms.definitions import FieldDef
from formlane.forms.service import save_form
from formlane.processes.models import Process, ProcessColor
from formlane.processes.service import insert_process
from formlane.workflows.definitions import Step
from formlane.workflows.models import Workflow
from formlane.workflows.service import publish_draft

STEP_NAME_BY_LANGUAGE = {Language.ENGLISH: "In list", Language.GERMAN: "In Liste", Language.SPANISH: "En lista"}


def create_draft_lookup_table(
    member: Member,
    process_id: UUID,
    language: Language,
    name: str,
    icon: str | None = "inventory-2",
    color: ProcessColor | None = ProcessColor.BLUE,
) -> Process:
    process = insert_process(member, process_id, name, icon, color)
    process.is_lookup_table = True
    process.is_available_offline = True
    # One terminal step lets Publish, writes and sync treat the table like any other process.
    step = Step("listed", STEP_NAME_BY_LANGUAGE[language], terminal=True)
    db.session.add(Workflow(process_id=process.id, start_step_id=step.id, steps=[step], transitions=[]))
    db.session.flush()
    return process


def create_lookup_table(
    member: Member,
    process_id: UUID,
    language: Language,
    name: str,
    fields: Sequence[FieldDef],
    title_field_key: str | None = None,
) -> Process:
    """Create and publish a lookup table, with the permissions that Publish proposes."""
    process = create_draft_lookup_table(member, process_id, language, name)
    save_form(member, process, fields, title_field_key)
    publish_draft(member, process, permissions=None)
    return process
