from datetime import datetime, timedelta

import pytest

from roadstead.enums import Severity
from tests.clock import NOW
from tests.responses import fetch_item_values


def test_severity_and_vehicle_filters_combine(client, vehicle, create_vehicle, create_alert):
    matching_alert = create_alert(vehicle, severity=Severity.CRITICAL)
    create_alert(vehicle, severity=Severity.WARNING)
    create_alert(create_vehicle(), severity=Severity.CRITICAL)

    alert_ids = fetch_item_values(
        client, "/alerts", "id", severity="critical", vehicleId=str(vehicle.id)
    )

    assert alert_ids == [str(matching_alert.id)]


def test_range_is_half_open_and_newest_first(client, vehicle, create_alert):
    for hour in (9, 10, 11, 12):
        create_alert(vehicle, recorded_at=NOW.replace(hour=hour))
    time_range = {"from": "2027-01-08T10:00:00Z", "to": "2027-01-08T12:00:00Z"}

    timestamps = fetch_item_values(client, "/alerts", "ts", **time_range)

    assert timestamps == ["2027-01-08T11:00:00Z", "2027-01-08T10:00:00Z"]


def test_pages_cover_alerts_with_equal_times_once(client, vehicle, create_alert):
    alerts = [create_alert(vehicle, recorded_at=NOW) for _ in range(3)]

    first_page = client.get("/alerts?limit=2").json()
    remaining_ids = fetch_item_values(client, "/alerts", "id", cursor=first_page["nextCursor"])

    listed_ids = [item["id"] for item in first_page["items"]] + remaining_ids
    assert sorted(listed_ids) == sorted(str(alert.id) for alert in alerts)


def test_unacknowledged_only_omits_acknowledged_alerts(client, vehicle, create_alert):
    create_alert(vehicle, acknowledged_at=NOW)
    create_alert(vehicle)

    assert fetch_item_values(client, "/alerts", "acknowledgedAt", unacknowledgedOnly=True) == [None]


def test_operator_lists_own_alerts_only(
    create_client, create_user, create_operator, vehicle, create_alert
):
    user = create_user("operator")
    own_alert = create_alert(vehicle, operator_id=create_operator(user_id=user.id).id)
    create_alert(vehicle)

    assert fetch_item_values(create_client(user), "/alerts", "id") == [str(own_alert.id)]


@pytest.mark.parametrize("ages_days", [[1, 2, 3, 100], [1, 20, 30, 100]])
def test_custodian_pages_past_sort_window(
    create_client, create_user, create_operator, create_vehicle, create_alert, ages_days
):
    user = create_user("custodian")
    vehicle = create_vehicle(custodian_id=create_operator(user_id=user.id).id)
    for age_days in ages_days:
        create_alert(vehicle, recorded_at=NOW - timedelta(days=age_days), value=age_days)
    client = create_client(user)

    first_page = client.get("/alerts?limit=2").json()
    last_values = fetch_item_values(client, "/alerts", "value", cursor=first_page["nextCursor"])

    assert [item["value"] for item in first_page["items"]] + last_values == ages_days


@pytest.mark.parametrize("role", ["operator", "custodian"])
@pytest.mark.parametrize("raised_at", ["2027-01-08T11:00:00Z", "2026-11-01T11:00:00Z"])
def test_latest_raised_at_ignores_alerts_outside_the_scope(
    create_client, create_user, create_operator, create_vehicle, create_alert, role, raised_at
):
    user = create_user(role)
    operator = create_operator(user_id=user.id)
    vehicle = create_vehicle(custodian_id=operator.id)
    create_alert(vehicle, operator_id=operator.id, raised_at=datetime.fromisoformat(raised_at))
    create_alert(create_vehicle(), raised_at=NOW)

    assert create_client(user).get("/alerts").json()["latestRaisedAt"] == raised_at


def test_summary_counts_unacknowledged_alerts_of_filter(client, vehicle, create_alert):
    create_alert(vehicle, severity=Severity.INFO)
    create_alert(vehicle, severity=Severity.INFO, acknowledged_at=NOW)
    create_alert(vehicle, severity=Severity.CRITICAL)

    assert client.get("/alerts/summary?severity=info").json() == {"unacknowledgedCount": 1}
