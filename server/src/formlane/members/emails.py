from dataclasses import asdict, dataclass

from formlane.core.languages import Language
from formlane.mail.mailer import Email

INVITE_SUBJECTS = {
    Language.ENGLISH: "{inviter_name} invited you to {workspace_name} on Formlane",
    Language.GERMAN: "{inviter_name} hat Sie zu {workspace_name} auf Formlane eingeladen",
    Language.SPANISH: "{inviter_name} te ha invitado a {workspace_name} en Formlane",
}

INVITE_BODIES = {
    Language.ENGLISH: (
        "{inviter_name} invited you to join {workspace_name} as {role_name}.\n\n"
        "Open the Formlane app or {public_url}, sign in or create an account, and enter this invite code:\n\n"
        "{invite_code}\n\n"
        "It works once, within {lifetime_days} days. Do not share it with anyone.\n"
    ),
    Language.GERMAN: (
        "{inviter_name} hat Sie eingeladen, {workspace_name} als {role_name} beizutreten.\n\n"
        "Öffnen Sie die Formlane-App oder {public_url}, melden Sie sich an oder erstellen Sie ein Konto, "
        "und geben Sie diesen Einladungscode ein:\n\n{invite_code}\n\n"
        "Er gilt einmalig für {lifetime_days} Tage. Geben Sie ihn an niemanden weiter.\n"
    ),
    Language.SPANISH: (
        "{inviter_name} te ha invitado a unirte a {workspace_name} como {role_name}.\n\n"
        "Abre la aplicación Formlane o {public_url}, inicia sesión o crea una cuenta e introduce este código:\n\n"
        "{invite_code}\n\n"
        "Sirve una sola vez y caduca en {lifetime_days} días. No lo compartas con nadie.\n"
    ),
}


@dataclass(frozen=True)
class InviteDetails:
    inviter_name: str
    workspace_name: str
    role_name: str
    invite_code: str
    lifetime_days: int
    public_url: str


def build_invite_email(recipient: str, details: InviteDetails, language: Language) -> Email:
    values = asdict(details)
    return Email(recipient, INVITE_SUBJECTS[language].format_map(values), INVITE_BODIES[language].format_map(values))
