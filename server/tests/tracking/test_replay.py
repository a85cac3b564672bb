import pytest
from sqlalchemy import update

from roadstead.models import Trip
from tests.tracking.reports import build_report, build_reports, parse_time


@pytest.fixture
def send_single_reports(send_reports):
    def send_single_reports(north_by_time, **fields):
        for time_of_day, north_m in north_by_time.items():
            send_reports(build_report(time_of_day, north_m, **fields))

    return send_single_reports


@pytest.fixture
def protect_trip(session):
    def protect_trip(trip):
        statement = update(Trip).where(Trip.id == trip["id"])
        session.execute(statement.values(protected_at=parse_time("12:00")))
        session.commit()

    return protect_trip


def test_late_fix_on_the_way_adds_no_distance(send_single_reports, list_trips):
    send_single_reports({"10:00:00": 0, "10:00:20": 222, "10:00:10": 111})

    assert round(list_trips()[0]["distanceKm"], 3) == 0.222


def test_late_detour_reaches_the_trip_and_the_daily_total(
    send_single_reports, list_trips, list_daily_totals
):
    send_single_reports({"09:00": -1000, "09:01": 0, "10:00": 0, "10:02": 100, "10:01": 300})

    assert [round(trip["distanceKm"], 3) for trip in list_trips()] == [1, 0.5]
    assert [round(total.distance_km, 3) for total in list_daily_totals()] == [1.5]


def test_late_fix_does_not_move_the_marker_back(send_single_reports, get_latest_position):
    send_single_reports({"10:02": 0, "10:01": 300})

    assert get_latest_position()["lat"] == 52.0


def test_late_fix_inside_a_geofence_is_played_and_repeats_no_exit(
    create_geofence, send_single_reports, list_alerts, list_trips, load_path
):
    create_geofence()

    send_single_reports({"10:00": 0, "10:10": 500, "10:02": 50, "10:11": 600})

    assert list_alerts("kind") == ["exit"]
    assert load_path(list_trips()[0])[1].timestamp == parse_time("10:02").timestamp()


@pytest.mark.parametrize("late_fix", [{"10:01": -50}, {"10:03": 300}])
def test_earlier_crossing_of_the_same_visit_adds_no_alert(
    create_geofence, send_single_reports, list_alerts, late_fix
):
    create_geofence()

    send_single_reports({"10:00": -500, "10:02": 0, "10:04": 500} | late_fix)

    assert list_alerts("kind") == ["enter", "exit"]


def test_late_fix_reveals_a_missed_visit(create_geofence, send_single_reports, list_alerts):
    create_geofence()

    send_single_reports({"10:00": -500, "10:02": 500, "10:04": 0, "10:01": 0})

    assert list_alerts("kind") == ["enter", "exit", "enter"]


def test_replay_ignores_a_geofence_for_fixes_before_its_change(
    create_geofence, send_single_reports, list_alerts
):
    send_single_reports({"10:00": -500, "10:02": 500})
    create_geofence()

    send_single_reports({"10:01": 0})

    assert list_alerts("kind") == []


def test_replay_after_a_rename_repeats_no_speeding_alert(
    client, create_geofence, send_single_reports, list_alerts
):
    zone = create_geofence(type="speed", radius_m=5000, speed_limit_kmh=60, notify_on=["speeding"])
    send_single_reports({"10:00:00": 0, "10:00:10": 200, "10:02:00": 2400}, speedKmh=70)
    client.patch(f"/geofences/{zone['id']}", json={"name": "Ring Road"})

    send_single_reports({"10:01:00": 1200, "10:02:10": 2600, "10:02:20": 2800}, speedKmh=70)

    assert list_alerts("kind") == ["speeding"]


def test_replay_keeps_an_alert_that_it_no_longer_finds(send_reports, list_alerts):
    send_reports(*build_reports("10:00", [0, 0], interval_s=660, speedKmh=0))

    send_reports(build_report("10:05", 50, speedKmh=30))

    assert list_alerts("kind") == ["idle"]


def test_late_device_event_is_added_once(send_reports, send_single_reports, list_alerts):
    send_single_reports({"10:00": 0, "10:05": 500})

    send_reports(build_report("10:03", 300, event="sos"))
    send_single_reports({"10:01": 100})

    assert list_alerts("kind") == ["sos"]


def test_trips_keep_their_ids(send_single_reports, list_trips):
    send_single_reports({"10:00": 0, "11:00": 0})
    trip_ids = [trip["id"] for trip in list_trips()]

    send_single_reports({"09:55": -500})

    assert [trip["id"] for trip in list_trips()] == trip_ids


def test_merged_trips_keep_the_earliest_id_and_the_protection(
    send_single_reports, list_trips, protect_trip
):
    send_single_reports({"10:00": 0, "10:20": 2000})
    first_trip, second_trip = list_trips()
    protect_trip(second_trip)

    send_single_reports({"10:10": 1000})

    assert [(trip["id"], trip["protected"]) for trip in list_trips()] == [(first_trip["id"], True)]


def test_alerts_follow_a_merge(send_reports, list_trips, list_alerts):
    send_reports(build_report("10:00", 0), build_report("10:20", 2000, event="harsh_brake"))

    send_reports(build_report("10:10", 1000))

    assert list_alerts("tripId") == [list_trips()[0]["id"]]


def test_both_parts_of_a_split_trip_stay_protected(
    send_reports, send_single_reports, list_trips, protect_trip
):
    send_single_reports({"10:00": 0, "10:10": 1000})
    protect_trip(list_trips()[0])

    send_reports(build_report("10:02", 1000, ignition=False))

    assert [trip["protected"] for trip in list_trips()] == [True, True]


def test_protected_trip_is_not_deleted_by_replay(
    send_reports, send_single_reports, list_trips, protect_trip
):
    send_single_reports({"10:00": 0, "10:01": 500, "10:10": 500}, ignition=None)
    protect_trip(list_trips()[0])

    send_reports(build_report("09:59", 0, ignition=False))

    assert len(list_trips()) == 1


def test_replay_keeps_the_operator_of_the_time(
    client, vehicle, create_operator, send_single_reports, list_daily_totals
):
    operator = create_operator()
    client.patch(f"/vehicles/{vehicle.id}", json={"operatorId": str(operator.id)})
    send_single_reports({"10:00": 0, "10:02": 500})
    client.patch(f"/vehicles/{vehicle.id}", json={"operatorId": str(create_operator().id)})

    send_single_reports({"09:00": 0})

    assert [total.operator_id for total in list_daily_totals()] == [operator.id]


def test_replay_does_not_cross_a_device_change(
    client, vehicle, tracker, send_single_reports, list_trip_spans
):
    send_single_reports({"10:00": 0, "10:01": 500})
    client.patch(f"/vehicles/{vehicle.id}", json={"deviceId": None})
    client.patch(f"/vehicles/{vehicle.id}", json={"deviceId": str(tracker.device.id)})

    send_single_reports({"10:03": 1500, "10:02": 1000})

    assert list_trip_spans() == [("10:00", "10:01"), ("10:02", None)]
