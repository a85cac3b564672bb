"""Sends e-mail through the SMTP server that the `SMTP_*` settings name."""

import smtplib
import ssl
from collections.abc import Sequence
from contextlib import closing, suppress
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import make_msgid
from http import HTTPStatus

from pydantic import NameEmail

from roadstead.clock import get_current_time
from roadstead.config import Settings, get_settings
from roadstead.errors import ApiError, ConflictError

SMTP_TIMEOUT_S = 10
MIN_PERMANENT_REPLY_CODE = 500


class MailNotConfiguredError(ConflictError):
    def __init__(self) -> None:
        super().__init__("mail_not_configured", "SMTP_HOST and SMTP_SENDER must both be set")


class MailDeliveryError(ApiError):
    """The SMTP server is unreachable, misconfigured or busy. The same message may succeed later."""

    def __init__(self, cause: OSError) -> None:
        message = f"SMTP delivery failed with {type(cause).__name__}"
        super().__init__(HTTPStatus.BAD_GATEWAY, "mail_delivery_failed", message)


class MailRejectedError(ApiError):
    """The SMTP server permanently rejected this message or all of its recipients."""

    def __init__(self, cause: OSError) -> None:
        message = f"SMTP server rejected the message with {type(cause).__name__}"
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, "mail_rejected", message)


def is_mail_configured() -> bool:
    settings = get_settings()
    return bool(settings.smtp_host and settings.smtp_sender)


def build_message(recipients: Sequence[str], subject: str, body: str) -> EmailMessage:
    sender = _get_sender()
    sender_address = Address(sender.name, addr_spec=sender.email)
    message = EmailMessage()
    message["From"] = sender_address
    message["To"] = ", ".join(recipients)
    # A subject can hold users' text, and a header cannot hold a line break.
    message["Subject"] = " ".join(subject.split())
    message["Date"] = get_current_time()
    message["Message-ID"] = make_msgid(domain=sender_address.domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(body, cte="quoted-printable")
    return message


def send_message(message: EmailMessage) -> list[str]:
    """Return the recipients that the SMTP server refused while it accepted the others."""
    settings = get_settings()
    try:
        with closing(_open_connection(settings)) as client:
            if settings.smtp_security == "starttls":
                client.starttls(context=ssl.create_default_context())
            if settings.smtp_username:
                client.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            refused_recipients = client.send_message(message)
            # The message is accepted by now, so a failed QUIT must not cause a second delivery.
            with suppress(OSError):
                client.quit()
    except OSError as error:
        if _is_permanent_rejection(error):
            raise MailRejectedError(error) from error
        raise MailDeliveryError(error) from error
    return list(refused_recipients)


def _get_sender() -> NameEmail:
    sender = get_settings().smtp_sender
    if sender is None or not is_mail_configured():
        raise MailNotConfiguredError
    return sender


def _open_connection(settings: Settings) -> smtplib.SMTP:
    host, port = settings.smtp_host, settings.smtp_port
    if settings.smtp_security == "tls":
        # Without an explicit context, smtplib verifies no certificate.
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_S, context=context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_S)


def _is_permanent_rejection(error: OSError) -> bool:
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        return all(code >= MIN_PERMANENT_REPLY_CODE for code, _ in error.recipients.values())
    return isinstance(error, smtplib.SMTPDataError) and error.smtp_code >= MIN_PERMANENT_REPLY_CODE
