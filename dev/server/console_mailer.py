from formlane.mail.mailer import Email


class ConsoleMailer:
    """Prints each email in place of sending it."""

    def send_email(self, email: Email) -> None:
        print(f"\nEmail to {email.recipient}: {email.subject}\n{email.body}\n", flush=True)
