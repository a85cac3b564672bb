from datetime import timedelta

import pytest
from sqlalchemy import func, select

from roadstead.enums import DistanceUnit
from roadstead.notifications.email_outbox import SENDER_LOCK_KEY
from roadstead.notifications.tasks import send_alert_emails_task

RECIPIENT = "maya@havel.example"


@pytest.fixture
def subscriber(create_user):
    return create_user(email=RECIPIENT, email_critical_alerts=True)


def send_event(tracker, event="sos"):
    tracker.send_position(lat=52.0, lon=13.0, event=event)


def list_subjects(mailbox):
    return [message["Subject"] for message in mailbox.messages]


def fail_delivery(mailbox, reply):
    mailbox.rejections[RECIPIENT] = reply
    send_alert_emails_task()
    mailbox.rejections.clear()


def test_critical_alert_is_emailed_once(subscriber, tracker, mailbox):
    send_event(tracker)

    send_alert_emails_task()
    send_alert_emails_task()

    assert list_subjects(mailbox) == ["[Critical] Van 07: SOS button pressed"]


def test_body_has_workspace_time(subscriber, tracker, mailbox):
    send_event(tracker)

    send_alert_emails_task()

    assert "Time: 08 Jan 2027, 13:00:00 CET" in mailbox.messages[0].get_content()


def test_warning_is_not_emailed(subscriber, tracker, mailbox):
    send_event(tracker, "harsh_brake")

    send_alert_emails_task()

    assert mailbox.messages == []


@pytest.mark.parametrize(
    ("distance_unit", "expected_line"),
    [
        ("km", "Speed: 85 km/h (53 mph), limit 60 km/h (37 mph)"),
        ("mi", "Speed: 53 mph (85 km/h), limit 37 mph (60 km/h)"),
    ],
)
def test_upgrade_to_critical_is_emailed(
    subscriber,
    session,
    workspace,
    tracker,
    mailbox,
    create_geofence,
    time_machine,
    distance_unit,
    expected_line,
):
    workspace.distance_unit = DistanceUnit(distance_unit)
    session.commit()
    create_geofence(type="speed", speed_limit_kmh=60, notify_on=["speeding"], radius_m=5000)
    tracker.send_positions([(52.0, 13.0), (52.002, 13.0), (52.004, 13.0)], speed_kmh=70)
    time_machine.shift(10)
    tracker.send_position(lat=52.006, lon=13.0, speed_kmh=85)

    send_alert_emails_task()

    assert expected_line in mailbox.messages[0].get_content()


@pytest.mark.parametrize(
    "fields",
    [
        {"email_critical_alerts": False},
        {"active": False},
        {"role": "operator"},
        {"role": "inspector"},
    ],
)
def test_ineligible_user_gets_no_email(create_user, tracker, mailbox, fields):
    create_user(**{"email_critical_alerts": True} | fields)
    send_event(tracker)

    send_alert_emails_task()

    assert mailbox.messages == []


def test_user_deactivated_after_queueing_gets_no_email(subscriber, session, tracker, mailbox):
    send_event(tracker)
    subscriber.active = False
    session.commit()

    send_alert_emails_task()

    assert mailbox.messages == []


def test_queued_alerts_share_one_message(subscriber, tracker, mailbox, time_machine):
    send_event(tracker)
    time_machine.shift(10)
    send_event(tracker, "power_cut")

    send_alert_emails_task()

    assert list_subjects(mailbox) == ["[Critical] Van 07: Tracker lost power (and 1 more)"]


@pytest.mark.parametrize(("delay_s", "expected_count"), [(29, 0), (30, 1)])
def test_transient_failure_is_retried_after_delay(
    subscriber, tracker, mailbox, time_machine, delay_s, expected_count
):
    send_event(tracker)
    fail_delivery(mailbox, "451 Try again")
    time_machine.shift(delay_s)

    send_alert_emails_task()

    assert len(mailbox.messages) == expected_count


@pytest.mark.parametrize(
    ("reply", "queue_age"), [("550 No such user", timedelta()), ("451 Busy", timedelta(hours=24))]
)
def test_rejected_or_expired_email_is_not_retried(
    subscriber, tracker, mailbox, time_machine, reply, queue_age
):
    send_event(tracker)
    time_machine.shift(queue_age)
    fail_delivery(mailbox, reply)
    time_machine.shift(timedelta(hours=1))

    send_alert_emails_task()

    assert mailbox.messages == []


def test_failing_recipient_does_not_block_others(subscriber, create_user, tracker, mailbox):
    create_user(email="noor@havel.example", email_critical_alerts=True)
    mailbox.rejections[RECIPIENT] = "452 Mailbox full"
    send_event(tracker)

    send_alert_emails_task()
    send_alert_emails_task()

    assert [message["To"] for message in mailbox.messages] == ["noor@havel.example"]


def test_concurrent_task_sends_nothing(subscriber, session, tracker, mailbox):
    send_event(tracker)
    session.execute(select(func.pg_advisory_xact_lock(SENDER_LOCK_KEY)))

    send_alert_emails_task()

    assert mailbox.messages == []
