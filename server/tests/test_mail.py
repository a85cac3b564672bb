import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from roadstead.mail import (
    MailDeliveryError,
    MailNotConfiguredError,
    MailRejectedError,
    build_message,
    send_message,
)

RECIPIENT = "maya@havel.example"
TLS_MODES = [("starttls", "tls_context"), ("tls", "ssl_context")]
AUTHORITY = trustme.CA()


def send_text(subject="Subject", body="Body", recipients=(RECIPIENT,)):
    return send_message(build_message(recipients, subject, body))


@pytest.fixture
def server_context():
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    AUTHORITY.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def trusted_server_context(server_context, monkeypatch):
    with AUTHORITY.cert_pem.tempfile() as authority_path:
        monkeypatch.setenv("SSL_CERT_FILE", authority_path)
        yield server_context


def test_non_ascii_text_is_delivered_unchanged(mailbox):
    send_text("Lkw Müller", "Straße")

    [message] = mailbox.messages
    assert (message["Subject"], message.get_content().strip()) == ("Lkw Müller", "Straße")


def test_line_break_in_subject_adds_no_header(mailbox):
    send_text("Van\r\nBcc: other@elbe.example")

    assert mailbox.messages[0]["Subject"] == "Van Bcc: other@elbe.example"


def test_missing_smtp_settings_are_named():
    with pytest.raises(MailNotConfiguredError, match="SMTP_HOST and SMTP_SENDER"):
        send_text()


def test_unreachable_server_is_a_delivery_error(smtp_settings):
    with pytest.raises(MailDeliveryError, match="ConnectionRefusedError"):
        send_text()


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [("451 Try again", MailDeliveryError), ("550 No such user", MailRejectedError)],
)
def test_reply_code_decides_whether_failure_is_permanent(mailbox, reply, expected_error):
    mailbox.rejections[RECIPIENT] = reply

    with pytest.raises(expected_error):
        send_text()


def test_partly_refused_message_returns_refused_recipients(mailbox):
    mailbox.rejections["typo@havel.example"] = "550 No such user"

    assert send_text(recipients=[RECIPIENT, "typo@havel.example"]) == ["typo@havel.example"]


@pytest.mark.parametrize(("security", "context_option"), TLS_MODES)
def test_trusted_certificate_is_accepted(
    start_smtp_server, smtp_settings, trusted_server_context, security, context_option
):
    smtp_settings.smtp_security = security
    mailbox = start_smtp_server(**{context_option: trusted_server_context})

    send_text()

    assert len(mailbox.messages) == 1


@pytest.mark.parametrize(("security", "context_option"), TLS_MODES)
def test_untrusted_certificate_is_refused(
    start_smtp_server, smtp_settings, server_context, security, context_option
):
    smtp_settings.smtp_security = security
    start_smtp_server(**{context_option: server_context})

    with pytest.raises(MailDeliveryError, match="SSLCertVerificationError"):
        send_text()


def test_starttls_does_not_fall_back_to_plain_text(mailbox, smtp_settings):
    smtp_settings.smtp_security = "starttls"

    with pytest.raises(MailDeliveryError, match="SMTPNotSupportedError"):
        send_text()


@pytest.mark.filterwarnings("ignore:Session.login_data is deprecated")
def test_configured_credentials_are_sent(
    start_smtp_server, smtp_settings, trusted_server_context, monkeypatch
):
    def authenticate(server, session, envelope, mechanism, credentials):
        return AuthResult(success=credentials == (b"fleet", b"secret"), handled=False)

    smtp_settings.smtp_security = "starttls"
    monkeypatch.setattr(smtp_settings, "smtp_username", "fleet")
    monkeypatch.setattr(smtp_settings, "smtp_password", SecretStr("secret"))
    mailbox = start_smtp_server(
        tls_context=trusted_server_context, auth_required=True, authenticator=authenticate
    )

    send_text()

    assert len(mailbox.messages) == 1
