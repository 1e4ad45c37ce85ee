from formlane.access.rules import Member
from formlane.core.database import db
from formlane.core.languages import Language
from formlane.processes.models import Process
from formlane.workflows.definitions import Action, Step, Transition
from formlane.workflows.models import Workflow

STEP_NAMES_BY_LANGUAGE = {
    Language.ENGLISH: ("Review", "Approved", "Rejected"),
    Language.GERMAN: ("Prüfung", "Genehmigt", "Abgelehnt"),
    Language.SPANISH: ("Revisión", "Aprobado", "Rechazado"),
}


def create_default_workflow(member: Member, process: Process, language: Language) -> Workflow:
    """Create a valid draft at revision 0, with one review step that is assigned to the role of `member`."""
    review_name, approved_name, rejected_name = STEP_NAMES_BY_LANGUAGE[language]
    workflow = Workflow(
        process_id=process.id,
        start_step_id="review",
        steps=[
            Step("review", review_name, member.role_id, [Action.APPROVE, Action.REJECT]),
            Step("approved", approved_name, terminal=True),
            Step("rejected", rejected_name, terminal=True),
        ],
        transitions=[Transition("review", Action.APPROVE, "approved"), Transition("review", Action.REJECT, "rejected")],
    )
    db.session.add(workflow)
    db.session.flush()
    return workflow
