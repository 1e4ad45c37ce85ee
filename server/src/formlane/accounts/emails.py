from formlane.core.languages import Language
from formlane.mail.mailer import Email

PASSWORD_RESET_SUBJECTS = {
    Language.ENGLISH: "Reset your Formlane password",
    Language.GERMAN: "Setzen Sie Ihr Formlane-Passwort zurück",
    Language.SPANISH: "Restablece tu contraseña de Formlane",
}

PASSWORD_RESET_BODIES = {
    Language.ENGLISH: (
        "Enter this code in Formlane to choose a new password:\n\n{code}\n\n"
        "It works once, within {lifetime_minutes} minutes. Do not share it with anyone.\n\n"
        "If you did not ask for it, ignore this email. Your password stays the same.\n"
    ),
    Language.GERMAN: (
        "Geben Sie diesen Code in Formlane ein, um ein neues Passwort zu wählen:\n\n{code}\n\n"
        "Er gilt einmalig für {lifetime_minutes} Minuten. Geben Sie ihn an niemanden weiter.\n\n"
        "Falls Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail. Ihr Passwort bleibt unverändert.\n"
    ),
    Language.SPANISH: (
        "Introduce este código en Formlane para elegir una contraseña nueva:\n\n{code}\n\n"
        "Sirve una sola vez y caduca en {lifetime_minutes} minutos. No lo compartas con nadie.\n\n"
        "Si no lo has pedido, ignora este correo. Tu contraseña no cambiará.\n"
    ),
}


def build_password_reset_email(recipient: str, code: str, lifetime_minutes: int, language: Language) -> Email:
    body = PASSWORD_RESET_BODIES[language].format(code=code, lifetime_minutes=lifetime_minutes)
    return Email(recipient, PASSWORD_RESET_SUBJECTS[language], body)
