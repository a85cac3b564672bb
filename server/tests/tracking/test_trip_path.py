from tests.tracking.reports import build_report, build_reports, parse_time


def test_path_skips_outliers_and_rows_without_a_fix(send_reports, list_trips, load_path):
    send_reports(
        *build_reports("10:00", [0, 111_195, 111]), build_report("10:00:30", 0, lat=0, lon=0)
    )

    assert [round(point.distance_m) for point in load_path(list_trips()[0])] == [0, 111]


def test_same_fix_with_ignition_off_is_one_track_point(send_reports, list_trips, load_path):
    send_reports(build_report("10:00", 0))
    send_reports(build_report("10:00", 0, ignition=False))

    assert len(load_path(list_trips()[0])) == 1


def test_path_of_a_running_trip_excludes_drift_at_a_stop(send_reports, list_trips, load_path):
    send_reports(*build_reports("10:00", [0, 0, 150, 300, 280, 300], ignition=None))

    assert [round(point.distance_m) for point in load_path(list_trips()[0])] == [0, 150, 300]


def test_trip_started_without_a_fix_begins_at_the_parking_position(
    send_reports, list_trips, load_path
):
    send_reports(
        build_report("09:00", 0, ignition=False),
        build_report("10:00", 0, lat=0, lon=0),
        build_report("10:00:01", 200),
    )

    path = load_path(list_trips()[0])

    assert path[0].timestamp == parse_time("10:00").timestamp()
    assert [round(point.distance_m) for point in path] == [0, 200]


def test_path_is_complete_across_pages(monkeypatch, send_reports, list_trips, load_path):
    monkeypatch.setattr("roadstead.tracking.positions.PAGE_SIZE", 2)
    send_reports(*build_reports("10:00:00.123457", [0, 10, 20, 30, 40], interval_s=1.000001))

    assert [round(point.distance_m) for point in load_path(list_trips()[0])] == [0, 10, 20, 30, 40]
