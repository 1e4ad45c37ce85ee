from dataclasses import dataclass
from typing import Protocol, cast

from flask import current_app


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    body: str


class DeliveryError(Exception):
    """The mail server is unreachable or refused the email."""


class Mailer(Protocol):
    def send_email(self, email: Email) -> None:
        """Raise DeliveryError unless the mail server accepts `email`."""


def get_mailer() -> Mailer:
    return cast(Mailer, current_app.extensions["mailer"])
