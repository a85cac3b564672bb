from tests.tracking.reports import build_report, build_reports, parse_time


def test_fix_at_zero_coordinates_gives_no_exit_and_no_distance(
    create_geofence, send_reports, list_alerts, list_trips
):
    create_geofence()
    zero_fix = build_report("10:00:10", 0, lat=0, lon=0)

    send_reports(build_report("10:00", 0), zero_fix, build_report("10:00:20", 0))

    assert list_alerts("kind") == []
    assert list_trips()[0]["distanceKm"] == 0


def test_fix_from_2035_does_not_block_the_marker(tracker, get_latest_position):
    tracker.send_position(ts="2035-01-01T00:00:00Z", lat=52.5)
    tracker.send_position(lat=52.001)

    assert get_latest_position()["lat"] == 52.001


def test_latest_position_has_each_value_in_its_own_field(
    vehicle, send_reports, get_latest_position, set_time
):
    set_time("10:02")

    send_reports(*build_reports("10:00", [-100, 0], speedKmh=36, heading=90, satellites=7))

    assert get_latest_position() == {
        "vehicleId": str(vehicle.id),
        "name": "Van 07",
        "plate": vehicle.plate,
        "photoUrl": None,
        "operatorName": None,
        "status": "online",
        "statusSince": "2026-06-01T10:00:00Z",
        "updatedAt": "2026-06-01T10:02:00Z",
        "ts": "2026-06-01T10:00:10Z",
        "lat": 52,
        "lon": 13,
        "speedKmh": 36,
        "heading": 90,
        "satellites": 7,
        "ignition": True,
        "address": None,
        "geofenceName": None,
    }


def test_outlier_does_not_move_the_marker(send_reports, get_latest_position):
    send_reports(*build_reports("10:00", [0, 111_195]))

    assert get_latest_position()["lat"] == 52.0


def test_daily_totals_split_at_local_midnight(send_reports, list_trips, list_daily_totals):
    reports = build_reports("21:30", range(0, 60_001, 1000), interval_s=60)

    send_reports(*reports[:20])
    send_reports(*reports[20:40])
    send_reports(*reports[40:])

    assert [round(trip["distanceKm"], 3) for trip in list_trips()] == [60]
    assert [
        (total.day.day, round(total.distance_km, 3), total.driving_s, total.trip_count)
        for total in list_daily_totals()
    ] == [(1, 30, 1800, 1), (2, 30, 1800, 0)]


def test_daily_total_spans_the_trips_of_the_day(send_reports, list_daily_totals):
    send_reports(*build_reports("10:00", [0, 200], speedKmh=72))
    send_reports(*build_reports("14:00", [200, 300], speedKmh=36))

    [total] = list_daily_totals()

    assert (total.first_start_at, total.last_stop_at) == (
        parse_time("10:00"),
        parse_time("14:00:10"),
    )
    assert (total.trip_count, total.max_speed_kmh) == (2, 72)


def test_reassignment_during_a_trip_keeps_its_operator(
    client, vehicle, create_operator, send_reports, list_alerts, list_daily_totals
):
    first_operator, second_operator = create_operator(), create_operator()
    client.patch(f"/vehicles/{vehicle.id}", json={"operatorId": str(first_operator.id)})
    send_reports(build_report("10:00", 0))
    client.patch(f"/vehicles/{vehicle.id}", json={"operatorId": str(second_operator.id)})

    send_reports(build_report("10:01", 500, event="harsh_brake"))

    assert list_alerts("operatorId") == [str(first_operator.id)]
    assert [total.operator_id for total in list_daily_totals()] == [first_operator.id]


def test_moved_device_joins_no_segment_between_vehicles(
    client, tracker, create_vehicle, send_reports, list_trips
):
    second_vehicle = create_vehicle(name="Van B")
    send_reports(*build_reports("10:00", [0, 100]))

    client.patch(f"/vehicles/{second_vehicle.id}", json={"deviceId": str(tracker.device.id)})
    send_reports(*build_reports("10:02", [1000, 1200]))

    assert [
        (trip["vehicle"]["name"], trip["end"], round(trip["distanceKm"], 3))
        for trip in list_trips()
    ] == [("Van 07", "2026-06-01T10:00:10Z", 0.1), ("Van B", None, 0.2)]


def test_unassigning_evaluates_pending_positions_first(client, tracker, vehicle, list_trip_spans):
    tracker.post_body({"positions": [build_report("07:58", 0), build_report("07:59", 500)]})

    client.patch(f"/vehicles/{vehicle.id}", json={"deviceId": None})

    assert list_trip_spans() == [("07:58", "07:59")]
