import pytest

from roadstead.tracking import geofence_cache
from tests.tracking.reports import build_report, build_reports


@pytest.fixture
def speed_zone(create_geofence):
    return create_geofence(type="speed", radius_m=2000, speed_limit_kmh=60, notify_on=["speeding"])


def test_eleven_idle_minutes_give_an_info_alert(send_reports, list_alerts, get_latest_position):
    for report in build_reports("10:00", [0] * 12, interval_s=60, speedKmh=0):
        send_reports(report)

    assert get_latest_position()["status"] == "idle"
    assert list_alerts("kind", "severity", "value") == [("idle", "info", 11)]


def test_restricted_entry_is_a_critical_alert_of_the_trip(
    create_geofence, send_reports, list_alerts, list_trips
):
    create_geofence()

    send_reports(*build_reports("10:00", [-300, 0]))

    assert list_alerts("kind", "severity", "lat") == [("enter", "critical", 52.0)]
    assert list_alerts("tripId") == [list_trips()[0]["id"]]


def test_paused_geofence_creates_no_alert(client, create_geofence, send_reports, list_alerts):
    geofence = create_geofence()
    send_reports(build_report("10:00", -300))
    client.patch(f"/geofences/{geofence['id']}", json={"active": False})

    send_reports(*build_reports("10:01", [0, 300]))

    assert list_alerts("kind") == []


def test_70_kmh_for_15_s_in_a_60_zone_is_one_warning(speed_zone, send_reports, list_alerts):
    for report in build_reports("10:00", [0, 97, 194, 291], interval_s=5, speedKmh=70):
        send_reports(report)

    assert list_alerts("kind", "severity", "value", "limit") == [("speeding", "warning", 70, 60)]


def test_later_peak_upgrades_the_stored_alert(
    speed_zone, send_reports, list_alerts, list_daily_totals
):
    send_reports(*build_reports("10:00", [0, 200], speedKmh=70))
    [alert_id] = list_alerts("id")

    send_reports(build_report("10:00:20", 400, speedKmh=85))

    [total] = list_daily_totals()
    assert list_alerts("id", "severity", "value") == [(alert_id, "critical", 85)]
    assert (total.alert_count, total.speeding_count, total.critical_speeding_count) == (1, 1, 1)


@pytest.mark.parametrize(("speed_kmh", "expected_count"), [(75, 0), (85, 1)])
def test_only_an_upgrade_is_published_again(
    monkeypatch, speed_zone, send_reports, speed_kmh, expected_count
):
    send_reports(*build_reports("10:00", [0, 200], speedKmh=70))
    changes = []
    monkeypatch.setattr(
        "roadstead.tracking.alert_store.publish_change", lambda *change: changes.append(change)
    )

    send_reports(build_report("10:00:20", 400, speedKmh=speed_kmh))

    assert len(changes) == expected_count


def test_batch_sent_twice_gives_one_alert(
    create_geofence, send_reports, list_alerts, list_stored_positions
):
    create_geofence()
    reports = build_reports("10:00", [-400, -200, 0])

    responses = [send_reports(*reports), send_reports(*reports)]

    assert [response["acceptedCount"] for response in responses] == [3, 3]
    assert len(list_stored_positions()) == 3
    assert list_alerts("kind") == ["enter"]


def test_worker_restart_repeats_no_alert(monkeypatch, create_geofence, send_reports, list_alerts):
    create_geofence()
    send_reports(*build_reports("10:00", [-300, 0]))
    # The geofence cache is the only state that a worker keeps in memory.
    monkeypatch.setattr(geofence_cache, "_cache", {})

    send_reports(build_report("10:01", 10))

    assert list_alerts("kind") == ["enter"]


def test_geofence_created_around_a_vehicle_alerts_only_on_exit(
    create_geofence, send_reports, list_alerts
):
    send_reports(build_report("10:00", 0))
    create_geofence()

    send_reports(*build_reports("10:01", [10, 300]))

    assert list_alerts("kind") == ["exit"]


@pytest.mark.parametrize("changes", [[{"radiusM": 200}], [{"active": False}, {"active": True}]])
def test_reshaping_or_reactivating_resets_the_inside_state(
    client, create_geofence, send_reports, list_alerts, changes
):
    geofence = create_geofence()
    send_reports(build_report("10:00", -150))
    for change in changes:
        client.patch(f"/geofences/{geofence['id']}", json=change)

    send_reports(build_report("10:01", 0))

    assert list_alerts("kind") == []


@pytest.mark.parametrize(("active", "expected"), [(True, "Rail Yard"), (False, None)])
def test_geofence_change_reaches_a_vehicle_that_does_not_report(
    client, create_geofence, send_reports, run_timers_at, get_latest_position, active, expected
):
    send_reports(build_report("10:00", 0))

    client.patch(f"/geofences/{create_geofence()['id']}", json={"active": active})
    run_timers_at("10:15")

    assert get_latest_position()["geofenceName"] == expected


def test_alert_keeps_the_geofence_as_it_was(client, create_geofence, send_reports, list_alerts):
    geofence = create_geofence()
    send_reports(*build_reports("10:00", [-300, 0]))
    client.patch(f"/geofences/{geofence['id']}", json={"name": "Depot"})

    send_reports(build_report("10:01", 300))

    assert [snapshot["name"] for snapshot in list_alerts("geofence")] == ["Rail Yard", "Depot"]


def test_alert_in_the_first_200_m_joins_its_motion_trip(
    create_geofence, send_reports, list_alerts, list_trips
):
    create_geofence()

    for report in build_reports("10:00", [0, 150, 300], ignition=None):
        send_reports(report)

    assert list_alerts("kind", "tripId") == [("exit", list_trips()[0]["id"])]


def test_sos_before_the_first_fix_has_no_coordinates(send_reports, list_alerts):
    send_reports(build_report("10:00", 0, lat=0, lon=0, event="sos"))

    assert list_alerts("kind", "severity", "lat") == [("sos", "critical", None)]
