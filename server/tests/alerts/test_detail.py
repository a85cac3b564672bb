import pytest
from sqlalchemy import select, update

from roadstead.models import Alert, Trip
from tests.clock import NOW

SOS_POSITION = {"lat": 52.002, "lon": 13.0, "event": "sos"}


@pytest.fixture
def get_alert(session, create_client, create_user):
    """Return the only alert, as `user` or a new user with `role` reads it."""

    def get_alert(role="manager", user=None):
        alert_id = session.scalars(select(Alert.id)).one()
        return create_client(user or create_user(role)).get(f"/alerts/{alert_id}").json()

    return get_alert


def get_latitudes(alert):
    return [point["lat"] for point in alert["trail"]]


def test_trail_ends_at_alert(tracker, get_alert):
    tracker.send_positions([(52.0, 13.0), (52.001, 13.0), SOS_POSITION, (52.003, 13.0)])

    assert get_latitudes(get_alert()) == [52.0, 52.002]


def test_trail_omits_outlier(tracker, get_alert):
    tracker.send_positions([(52.0, 13.0), (53.0, 13.0), SOS_POSITION])

    assert get_latitudes(get_alert()) == [52.0, 52.002]


def test_trail_omits_positions_before_trip(session, tracker, get_alert):
    tracker.send_positions([(52.0, 13.0), (52.001, 13.0), SOS_POSITION], interval_s=60)
    session.execute(update(Trip).values(started_at=NOW.replace(hour=11, minute=59)))

    assert get_latitudes(get_alert()) == [52.001, 52.002]


@pytest.mark.parametrize(
    ("role", "expected_latitudes"),
    [
        ("manager", [52.001, 52.002]),
        ("inspector", [52.001, 52.002]),
        ("dispatcher", []),
        ("operator", []),
        ("custodian", []),
    ],
)
def test_protected_trip_path_requires_permission(
    session, tracker, vehicle, create_user, create_operator, get_alert, role, expected_latitudes
):
    user = create_user(role)
    vehicle.operator_id = vehicle.custodian_id = create_operator(user_id=user.id).id
    session.commit()
    tracker.send_positions([(52.001, 13.0), SOS_POSITION])
    session.execute(update(Trip).values(protected_at=NOW))

    alert = get_alert(user=user)

    assert get_latitudes(alert) == expected_latitudes
    assert (alert["playableTripId"] is not None) == bool(expected_latitudes)


def test_custodian_gets_no_path_of_ended_trip(
    session, tracker, vehicle, create_user, create_operator, get_alert
):
    custodian = create_user("custodian")
    tracker.send_positions([(52.001, 13.0), SOS_POSITION])
    vehicle.custodian_id = create_operator(user_id=custodian.id).id
    session.execute(update(Trip).values(ended_at=NOW))

    alert = get_alert(user=custodian)

    assert (alert["trail"], alert["playableTripId"]) == ([], None)


def test_alert_keeps_outline_of_deleted_geofence(client, tracker, create_geofence, get_alert):
    geofence = create_geofence(radius_m=100)
    tracker.send_positions([(52.002, 13.0), (52.0, 13.0)])

    client.delete(f"/geofences/{geofence['id']}").raise_for_status()

    assert get_alert()["geofence"]["radiusM"] == 100


def test_dispatcher_gets_operator_phone(vehicle, create_operator, create_alert, get_alert):
    create_alert(vehicle, operator_id=create_operator(phone="+14165550107").id)

    assert get_alert("dispatcher")["operatorContact"]["phone"] == "+14165550107"


def test_inspector_gets_operator_name_only(vehicle, create_operator, create_alert, get_alert):
    create_alert(vehicle, operator_id=create_operator(phone="+14165550107").id)

    alert = get_alert("inspector")

    assert (alert["operatorName"], alert["operatorContact"]) == ("Dev Raman", None)


def test_alert_outside_scope_is_not_found(vehicle, create_alert, get_alert):
    create_alert(vehicle)

    assert get_alert("operator")["code"] == "not_found"
