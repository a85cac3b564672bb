from datetime import timedelta

import pytest

from roadstead.enums import Severity
from roadstead.notifications import service
from tests.clock import NOW
from tests.responses import get_error


def get_missed_alerts(client, raised_after="2027-01-08T11:00:00Z"):
    return client.get("/notifications/missed-alerts", params={"raisedAfter": raised_after}).json()


def list_missed_severities(client, **arguments):
    return [item["severity"] for item in get_missed_alerts(client, **arguments)["items"]]


@pytest.mark.parametrize(
    ("severities", "expected_severities"), [(["critical", "critical"], ["critical"]), ([], [])]
)
def test_severities_are_stored(client, severities, expected_severities):
    client.patch("/notifications/preferences", json={"notifySeverities": severities})

    assert client.get("/auth/me").json()["notifySeverities"] == expected_severities


def test_email_preference_leaves_severities_unchanged(client, smtp_settings):
    user = client.patch("/notifications/preferences", json={"emailCriticalAlerts": True}).json()

    assert user["emailCriticalAlerts"] is True
    assert user["notifySeverities"] == ["info", "warning", "critical"]


def test_email_cannot_be_enabled_without_smtp(client):
    response = client.patch("/notifications/preferences", json={"emailCriticalAlerts": True})

    assert get_error(response) == (409, "mail_not_configured")


def test_first_check_returns_only_cursor(client, vehicle, create_alert):
    create_alert(vehicle, raised_at=NOW - timedelta(seconds=1))

    response = client.get("/notifications/missed-alerts")

    assert response.json() == {"items": [], "nextRaisedAfter": "2027-01-08T12:00:00Z"}


def test_next_check_overlaps_uncommitted_alerts(client):
    assert get_missed_alerts(client)["nextRaisedAfter"] == "2027-01-08T11:59:00Z"


@pytest.mark.parametrize(
    ("fields", "expected_count"),
    [
        pytest.param({"recorded_at": NOW - timedelta(days=2)}, 1, id="reported late"),
        pytest.param({"raised_at": NOW - timedelta(hours=2)}, 0, id="raised before cursor"),
        pytest.param({"acknowledged_at": NOW}, 0, id="acknowledged"),
        pytest.param({"acknowledged_at": NOW - timedelta(seconds=5)}, 1, id="upgraded afterwards"),
    ],
)
def test_missed_alerts_are_selected_by_raised_at(
    client, vehicle, create_alert, fields, expected_count
):
    create_alert(vehicle, **fields)

    assert len(get_missed_alerts(client)["items"]) == expected_count


def test_alerts_older_than_one_day_are_omitted(client, vehicle, create_alert):
    create_alert(vehicle, raised_at=NOW - timedelta(hours=25))

    assert list_missed_severities(client, raised_after="2027-01-01T00:00:00Z") == []


def test_disabled_severity_is_omitted(create_client, create_user, vehicle, create_alert):
    client = create_client(create_user(notify_severities=[Severity.CRITICAL]))
    for severity in Severity:
        create_alert(vehicle, severity=severity)

    assert list_missed_severities(client) == ["critical"]


def test_newer_info_alerts_do_not_displace_critical_alert(
    client, vehicle, create_alert, monkeypatch
):
    monkeypatch.setattr(service, "MAX_MISSED_ALERT_COUNT", 1)
    create_alert(vehicle, severity=Severity.CRITICAL, raised_at=NOW - timedelta(minutes=5))
    for _ in range(2):
        create_alert(vehicle, severity=Severity.INFO)

    assert list_missed_severities(client) == ["info", "critical"]


def test_alert_outside_scope_is_omitted(create_client, create_user, vehicle, create_alert):
    create_alert(vehicle)

    assert list_missed_severities(create_client(create_user("custodian"))) == []
