from datetime import timedelta

from roadstead.alerts import acknowledgement
from roadstead.enums import Severity
from tests.clock import NOW


def acknowledge_all(client, **fields):
    return client.post("/alerts/acknowledge", json={"raisedUntil": NOW.isoformat()} | fields)


def list_unacknowledged_ids(client):
    return [item["id"] for item in client.get("/alerts?unacknowledgedOnly=true").json()["items"]]


def test_first_acknowledgement_is_kept(
    client, create_client, create_user, vehicle, create_alert, time_machine
):
    path = f"/alerts/{create_alert(vehicle).id}/acknowledge"
    create_client(create_user("dispatcher", name="Noor Aziz")).post(path)
    time_machine.shift(60)

    alert = client.post(path).json()

    assert alert["acknowledgedByName"] == "Noor Aziz"
    assert alert["acknowledgedAt"] == "2027-01-08T12:00:00Z"


def test_alert_of_other_workspace_is_not_acknowledged(
    client, session, other_workspace, create_vehicle, create_alert
):
    alert = create_alert(create_vehicle(workspace_id=other_workspace.id))

    response = client.post(f"/alerts/{alert.id}/acknowledge")

    session.refresh(alert)
    assert (response.status_code, alert.acknowledged_at) == (404, None)


def test_acknowledge_all_covers_only_filter(client, vehicle, create_alert):
    create_alert(vehicle, severity=Severity.INFO)
    critical_alert = create_alert(vehicle, severity=Severity.CRITICAL)

    acknowledge_all(client, severity=["info"])

    assert list_unacknowledged_ids(client) == [str(critical_alert.id)]


def test_acknowledge_all_skips_late_alert_raised_after_listing(
    client, vehicle, create_alert, time_machine
):
    create_alert(vehicle)
    latest_raised_at = client.get("/alerts").json()["latestRaisedAt"]
    time_machine.shift(1)
    late_alert = create_alert(vehicle, recorded_at=NOW - timedelta(hours=2))

    acknowledge_all(client, raisedUntil=latest_raised_at)

    assert list_unacknowledged_ids(client) == [str(late_alert.id)]


def test_acknowledge_all_requires_raised_until(client):
    response = client.post("/alerts/acknowledge", json={})

    assert response.json()["fieldErrors"][0]["field"] == "raisedUntil"


def test_custodian_acknowledges_assigned_vehicles_only(
    client, create_client, create_user, create_operator, create_vehicle, create_alert
):
    custodian = create_user("custodian")
    create_alert(create_vehicle(custodian_id=create_operator(user_id=custodian.id).id))
    other_alert = create_alert(create_vehicle())

    acknowledge_all(create_client(custodian))

    assert list_unacknowledged_ids(client) == [str(other_alert.id)]


def test_acknowledge_all_proceeds_in_batches(client, vehicle, create_alert, monkeypatch):
    monkeypatch.setattr(acknowledgement, "MAX_BATCH_SIZE", 2)
    for _ in range(3):
        create_alert(vehicle)

    assert acknowledge_all(client).json() == {"acknowledgedCount": 2, "hasMore": True}
    assert acknowledge_all(client).json() == {"acknowledgedCount": 1, "hasMore": False}


def test_locked_alert_is_left_for_next_batch(client, session, vehicle, create_alert):
    session.refresh(create_alert(vehicle), with_for_update=True)

    assert acknowledge_all(client).json() == {"acknowledgedCount": 0, "hasMore": True}
