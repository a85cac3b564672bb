import io
import json
import logging
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from roadstead.auth.schemas import LoginResponse
from roadstead.logs import build_log_handler
from roadstead.notifications.tasks import send_alert_emails_task

PASSWORD = uuid4().hex
# The test client and the test SMTP server share this process.
TEST_TOOL_LOGGERS = ("httpx", "mail.log")


@pytest.fixture
def log_output(caplog):
    """The server's log at its most verbose level."""
    caplog.set_level(logging.DEBUG)
    handler = build_log_handler()
    handler.setStream(io.StringIO())
    handler.addFilter(lambda record: not record.name.startswith(TEST_TOOL_LOGGERS))
    logging.root.addHandler(handler)
    yield handler.stream
    logging.root.removeHandler(handler)


def get_last_fields(log_output, *names):
    entry = json.loads(log_output.getvalue().splitlines()[-1])
    return tuple(entry[name] for name in names)


def test_request_is_logged_with_its_route_template(client, vehicle, log_output):
    client.get(f"/vehicles/{vehicle.id}")

    fields = get_last_fields(log_output, "method", "route", "status")
    assert fields == ("GET", "/vehicles/{vehicle_id}", 200)


def test_successful_ingest_is_logged_only_at_debug(tracker, log_output):
    tracker.post_body({"positions": []})

    assert get_last_fields(log_output, "route", "level") == ("/ingest/positions", "debug")


@pytest.mark.parametrize(
    ("suffix", "expected_status"), [("?id=1&lat=52&lon=13", 200), ("", 400), ("/extra", 404)]
)
def test_osmand_token_is_not_logged(client, tracker, log_output, suffix, expected_status):
    client.get(f"/ingest/osmand/{tracker.token}{suffix}")

    assert get_last_fields(log_output, "status") == (expected_status,)
    assert tracker.token not in log_output.getvalue()


def test_login_logs_no_password_or_token(client, create_user, log_output):
    credentials = {"email": create_user(password=PASSWORD).email, "password": PASSWORD}

    token = client.post("/auth/login", json=credentials).json()["token"]

    assert PASSWORD not in log_output.getvalue()
    assert token not in log_output.getvalue()


def test_socket_logs_its_close_code_but_no_token(client, tracker, log_output):
    with client.websocket_connect("/ws") as socket:
        socket.send_json({"token": tracker.token})
        socket.receive()

    assert get_last_fields(log_output, "route", "close_code") == ("/ws", 4401)
    assert tracker.token not in log_output.getvalue()


@pytest.mark.parametrize(
    ("level", "template"), [(logging.INFO, '"WebSocket %s" 403'), (logging.DEBUG, "< TEXT %s")]
)
def test_uvicorn_socket_urls_and_frames_are_dropped(log_output, level, template):
    logging.getLogger("uvicorn.error").log(level, template, PASSWORD)

    assert log_output.getvalue() == ""


@pytest.mark.parametrize(
    "raise_error",
    [
        lambda session: session.execute(text("SELECT missing(:value)"), {"value": PASSWORD}),
        lambda _: LoginResponse(token=PASSWORD),
    ],
    ids=["SQL parameter", "model input"],
)
def test_traceback_holds_no_values(session, log_output, raise_error):
    try:
        raise_error(session)
    except Exception:
        logging.getLogger("roadstead.example").exception("operation failed")

    assert get_last_fields(log_output, "exception")[0].startswith("Traceback")
    assert PASSWORD not in log_output.getvalue()


def test_unexpected_error_is_a_logged_500_in_the_error_shape(client, log_output, monkeypatch):
    monkeypatch.setattr("roadstead.health.router.check_health", lambda: 1 / 0)

    response = TestClient(client.app, raise_server_exceptions=False).get("/health")

    assert response.json()["code"] == "internal_error"
    assert get_last_fields(log_output, "status", "level") == (500, "error")


@pytest.mark.parametrize("reply", ["450 Try again later", "550 No such user"])
def test_failed_email_logs_the_reply_but_no_body(create_user, tracker, mailbox, log_output, reply):
    mailbox.rejections[create_user(email_critical_alerts=True).email] = reply
    tracker.send_position(event="sos")

    send_alert_emails_task()

    assert reply[4:] in get_last_fields(log_output, "exception")[0]
    assert tracker.vehicle.name not in log_output.getvalue()
