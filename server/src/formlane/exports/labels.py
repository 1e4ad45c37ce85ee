"""The texts of an export that do not come from a form or a workflow."""

from dataclasses import dataclass

from formlane.core.languages import Language
from formlane.workflows.definitions import RecordStatus


@dataclass(frozen=True)
class ExportLabels:
    record_number: str
    # In the order of `RecordTable.build_summary_cells`.
    summary_headers: list[str]
    text_by_status: dict[RecordStatus, str]


LABELS_BY_LANGUAGE = {
    Language.ENGLISH: ExportLabels(
        record_number="Record",
        summary_headers=["Process", "Status", "Step", "Approved by", "Submitted by", "Submitted", "Last changed"],
        text_by_status={
            RecordStatus.OPEN: "Open",
            RecordStatus.DONE: "Done",
            RecordStatus.REJECTED: "Rejected",
            RecordStatus.WITHDRAWN: "Withdrawn",
            RecordStatus.LISTED: "In list",
        },
    ),
    Language.GERMAN: ExportLabels(
        record_number="Eintrag",
        summary_headers=["Prozess", "Status", "Schritt", "Genehmigt von", "Eingereicht von", "Eingereicht", "Geändert"],
        text_by_status={
            RecordStatus.OPEN: "Offen",
            RecordStatus.DONE: "Erledigt",
            RecordStatus.REJECTED: "Abgelehnt",
            RecordStatus.WITHDRAWN: "Zurückgezogen",
            RecordStatus.LISTED: "In Liste",
        },
    ),
    Language.SPANISH: ExportLabels(
        record_number="Registro",
        summary_headers=["Proceso", "Estado", "Paso", "Aprobado por", "Enviado por", "Enviado", "Último cambio"],
        text_by_status={
            RecordStatus.OPEN: "Abierto",
            RecordStatus.DONE: "Terminado",
            RecordStatus.REJECTED: "Rechazado",
            RecordStatus.WITHDRAWN: "Retirado",
            RecordStatus.LISTED: "En lista",
        },
    ),
}
