"""Creates lookup tables. The caller is a workspace admin and holds the change counter lock."""

from uuid import UUID

from formlane.access.rules import Member
from formlane.core.database import db
from formlane.core.languages import Language
from formlane.processes.models import Process, ProcessColor
from formlane.processes.service import insert_process
from formlane.workflows.definitions import Step
from formlane.workflows.models import Workflow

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
