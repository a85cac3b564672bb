from datetime import UTC, datetime

import pytest

pytestmark = pytest.mark.time_machine(datetime(2027, 4, 1, 10, tzinfo=UTC), tick=False)


def list_values(rows, field):
    return [row[field] for row in rows]


def test_utilisation_is_engine_time_over_elapsed_time(
    create_report, create_daily_total, create_vehicle
):
    create_daily_total(create_vehicle(name="Used"), driving_s=36_000, idle_s=7200)
    create_vehicle(name="Unused")

    report = create_report()

    assert list_values(report["rows"], "utilisationPercent") == [0, 25]
    assert report["totals"]["utilisationPercent"] == 12.5


@pytest.mark.parametrize(("day", "expected"), [("2027-04-01", 100), ("2027-04-02", 0)])
def test_engine_time_ahead_of_the_clock_keeps_utilisation_in_range(
    create_report, create_daily_total, vehicle, day, expected
):
    create_daily_total(vehicle, day, driving_s=50_000)

    report = create_report(start=f"{day}T00:00+02:00", end=f"{day}T23:00+02:00")

    assert list_values([*report["rows"], report["totals"]], "utilisationPercent") == [expected] * 2


@pytest.mark.parametrize(
    ("start", "end", "expected_hours"),
    [
        pytest.param("2027-03-28T00:00+01:00", "2027-03-29T00:00+02:00", 23, id="DST start"),
        pytest.param("2026-10-25T00:00+02:00", "2026-10-26T00:00+01:00", 25, id="DST end"),
        pytest.param("2027-04-01T00:00+02:00", "2027-04-02T00:00+02:00", 12, id="today"),
        pytest.param("2027-04-02T00:00+02:00", "2027-04-03T00:00+02:00", 0, id="future"),
    ],
)
def test_elapsed_time_follows_the_local_clock(create_report, vehicle, start, end, expected_hours):
    assert create_report(start=start, end=end)["totals"]["elapsedS"] == expected_hours * 3600


def test_days_used_counts_each_day_with_a_trip_once(
    create_report, create_daily_total, create_operator, vehicle
):
    create_daily_total(vehicle, "2027-01-07", trip_count=0, first_start_at=None, alert_count=1)
    create_daily_total(vehicle, "2027-01-08")
    create_daily_total(vehicle, "2027-01-08", operator_id=create_operator().id)

    assert create_report()["rows"][0]["usedDayCount"] == 1


def test_archived_vehicle_is_listed_only_with_history(
    create_report, create_daily_total, create_vehicle
):
    create_daily_total(create_vehicle(name="Sold earlier", archived=True), "2027-01-06")
    create_daily_total(create_vehicle(name="Sold later", archived=True), "2027-01-07")

    report = create_report()

    assert list_values(report["rows"], "vehicleName") == ["Sold later"]
    assert report["totals"]["vehicleCount"] == 1


def test_activity_row_merges_the_operators_of_a_day(
    create_report, create_daily_total, create_operator, vehicle
):
    totals = {"distance_km": 20, "driving_s": 1200, "idle_s": 60, "alert_count": 1}
    late_shift = {
        "operator_id": create_operator().id,
        "first_start_at": datetime(2027, 1, 8, 16, tzinfo=UTC),
        "last_stop_at": datetime(2027, 1, 8, 20, tzinfo=UTC),
    }
    create_daily_total(vehicle, **totals, max_speed_kmh=90)
    create_daily_total(vehicle, **totals, **late_shift, max_speed_kmh=70)

    assert create_report("activity")["rows"] == [
        {
            "vehicleId": str(vehicle.id),
            "vehicleName": "Van 07",
            "plate": vehicle.plate,
            "day": "2027-01-08",
            "utilisationPercent": None,
            "usedDayCount": 1,
            "firstStartAt": "2027-01-08T07:00:00Z",
            "lastStopAt": "2027-01-08T20:00:00Z",
            "tripCount": 2,
            "distanceKm": 40,
            "drivingS": 2400,
            "idleS": 120,
            "maxSpeedKmh": 90,
            "alertCount": 2,
        }
    ]


@pytest.mark.parametrize(
    ("report_type", "sort", "expected"),
    [
        ("utilisation", "vehicle", ["B", "A"]),
        ("utilisation", "utilisation", ["B", "A"]),
        ("utilisation", "distance", ["A", "B"]),
        ("activity", "day", ["A", "B"]),
        ("activity", "first_start", ["B", "A"]),
        ("activity", "idle", ["B", "A"]),
    ],
)
def test_rows_are_sorted_descending(
    create_report, create_daily_total, create_vehicle, report_type, sort, expected
):
    noon = datetime(2027, 1, 7, 11, tzinfo=UTC)
    create_daily_total(create_vehicle(name="A"), "2027-01-08", distance_km=9, driving_s=60)
    create_daily_total(create_vehicle(name="B"), "2027-01-07", idle_s=90, first_start_at=noon)

    report = create_report(report_type, sort=sort, descending=True)

    assert list_values(report["rows"], "vehicleName") == expected


@pytest.mark.parametrize(("sort", "expected"), [("vehicle", "ABC"), ("distance", "BCA")])
def test_pages_hold_each_utilisation_row_once(
    client, create_report, create_daily_total, create_vehicle, sort, expected
):
    create_daily_total(create_vehicle(name="A"), "2027-01-07", distance_km=2)
    create_vehicle(name="B")
    create_daily_total(create_vehicle(name="C"), "2027-01-07", distance_km=1)
    path = f"/reports/{create_report('utilisation')['id']}/rows?sort={sort}&limit=2"

    first_page = client.get(path).json()
    last_page = client.get(f"{path}&cursor={first_page['nextCursor']}").json()

    assert list_values(first_page["items"] + last_page["items"], "vehicleName") == list(expected)
    assert last_page["nextCursor"] is None


def test_pages_hold_each_activity_row_once(
    client, create_report, create_daily_total, create_vehicle
):
    for vehicle, distances in [(create_vehicle(), [1, 4]), (create_vehicle(), [3, 2])]:
        create_daily_total(vehicle, "2027-01-07", distance_km=distances[0])
        create_daily_total(vehicle, "2027-01-08", distance_km=distances[1])
    path = f"/reports/{create_report('activity')['id']}/rows?sort=distance&limit=2"

    first_page = client.get(path).json()
    last_page = client.get(f"{path}&cursor={first_page['nextCursor']}").json()

    assert list_values(first_page["items"] + last_page["items"], "distanceKm") == [1, 2, 3, 4]
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize(
    ("descending", "expected"),
    [(False, ["2027-01-05", "2027-01-06"]), (True, ["2027-01-08", "2027-01-07"])],
)
def test_pages_by_day_count_a_shared_vehicle_once(
    client, create_report, create_daily_total, create_operator, vehicle, descending, expected
):
    for day in ("2027-01-05", "2027-01-06", "2027-01-07", "2027-01-08"):
        create_daily_total(vehicle, day)
        create_daily_total(vehicle, day, operator_id=create_operator().id)
    report = create_report("activity", start="2027-01-05T00:00+01:00")
    path = f"/reports/{report['id']}/rows?sort=day&descending={descending}&limit=1"

    first_page = client.get(path).json()
    second_page = client.get(f"{path}&cursor={first_page['nextCursor']}").json()

    assert list_values(first_page["items"] + second_page["items"], "day") == expected


@pytest.mark.parametrize(("descending", "expected_name"), [(False, "C"), (True, "D")])
def test_activity_page_skips_vehicles_without_history(
    client, create_report, create_daily_total, create_vehicle, descending, expected_name
):
    vehicles = [create_vehicle(name=name) for name in "ABCDEF"]
    create_daily_total(vehicles[2], "2027-01-07")
    create_daily_total(vehicles[3], "2027-01-07")
    path = f"/reports/{create_report('activity')['id']}/rows"

    page = client.get(path, params={"limit": 1, "descending": descending}).json()

    assert list_values(page["items"], "vehicleName") == [expected_name]
    assert page["nextCursor"] is not None


@pytest.mark.parametrize(
    ("start", "expected_interval", "expected_count"),
    [
        ("2027-01-08", "day", 1),
        ("2026-12-09", "day", 31),
        ("2026-12-08", "week", 5),
        ("2026-01-08", "month", 13),
    ],
)
def test_chart_groups_long_ranges(
    create_report, create_daily_total, vehicle, start, expected_interval, expected_count
):
    create_daily_total(vehicle, distance_km=42)

    report = create_report(start=f"{start}T00:00+01:00")

    assert report["chartInterval"] == expected_interval
    assert len(report["chart"]) == expected_count
    assert report["chart"][-1]["distanceKm"] == 42


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"start": "2026-01-07T00:00+01:00"}, "range_too_long"),
        ({"start": "2027-01-09T00:00+01:00"}, "range_reversed"),
        ({"sort": "day"}, "unknown_column"),
    ],
)
def test_invalid_request_names_its_cause(post_report, fields, expected):
    assert post_report(**fields).json()["fieldErrors"][0]["code"] == expected


def test_reopened_report_moves_to_the_top_of_the_recent_list(client, create_report, time_machine):
    for report_type in ["utilisation", "activity", "utilisation"]:
        create_report(report_type)
        time_machine.shift(1)

    reports = client.get("/reports").json()["items"]

    assert list_values(reports, "type") == ["utilisation", "activity"]


@pytest.mark.parametrize("report_type", ["utilisation", "activity"])
def test_report_omits_other_workspaces(
    create_report, create_daily_total, create_vehicle, other_workspace, report_type
):
    create_daily_total(create_vehicle(workspace_id=other_workspace.id), distance_km=42)

    report = create_report(report_type)

    assert report["rows"] == []
    assert report["totals"]["distanceKm"] == 0
