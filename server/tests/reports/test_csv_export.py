import csv
from datetime import UTC, datetime

import pytest

pytestmark = pytest.mark.time_machine(datetime(2027, 1, 9, 10, tzinfo=UTC), tick=False)


@pytest.fixture
def download_lines(client, create_report):
    def download_lines(report_type, **params):
        response = client.get(f"/reports/{create_report(report_type)['id']}/csv", params=params)
        return response.raise_for_status().content.decode("utf-8-sig").splitlines()

    return download_lines


@pytest.fixture
def driven_vehicle(create_daily_total, create_vehicle):
    create_daily_total(
        create_vehicle(plate="BKTR 482"),
        distance_km=612.25,
        driving_s=45_030,
        idle_s=3900,
        max_speed_kmh=96.5,
        alert_count=3,
        last_stop_at=datetime(2027, 1, 8, 23, tzinfo=UTC),
    )


@pytest.mark.usefixtures("driven_vehicle")
def test_utilisation_csv_has_units_in_its_headers(download_lines):
    assert download_lines("utilisation") == [
        "Vehicle,Plate,Utilisation (%),Days used,Trips,Distance (km),Driving (h:mm),Idle (h:mm)",
        "Van 07,BKTR 482,28.3,1,1,612.3,12:30,1:05",
    ]


@pytest.mark.usefixtures("driven_vehicle")
def test_activity_csv_uses_local_times_and_the_requested_unit(download_lines):
    assert download_lines("activity", distanceUnit="mi") == [
        "Vehicle,Plate,Date,First start (Europe/Berlin),Last stop (Europe/Berlin),Trips,"
        "Distance (mi),Driving (h:mm),Idle (h:mm),Top speed (mph),Alerts",
        "Van 07,BKTR 482,2027-01-08,08:00,24:00,1,380.4,12:30,1:05,60,3",
    ]


@pytest.mark.parametrize(
    ("totals", "header", "expected"),
    [
        ({"distance_km": 0}, "Distance (km)", "0.0"),
        ({"distance_km": 0.25}, "Distance (km)", "0.3"),
        ({"max_speed_kmh": 96.5}, "Top speed (km/h)", "97"),
        ({"driving_s": 59.9}, "Driving (h:mm)", "0:00"),
        ({"driving_s": 90_000}, "Driving (h:mm)", "25:00"),
        ({"first_start_at": None}, "First start (Europe/Berlin)", ""),
    ],
)
def test_figure_is_formatted_as_in_the_app(
    download_lines, create_daily_total, vehicle, totals, header, expected
):
    create_daily_total(vehicle, **totals)

    [row] = csv.DictReader(download_lines("activity"))

    assert row[header] == expected


def test_unused_vehicle_has_zero_figures(download_lines, create_vehicle):
    create_vehicle(plate="BKTR 482")

    assert download_lines("utilisation")[1:] == ["Van 07,BKTR 482,0.0,0,0,0.0,0:00,0:00"]


def test_rows_are_sorted_by_value_not_by_text(download_lines, create_daily_total, create_vehicle):
    for distance_km in (9, 100, 20):
        create_daily_total(create_vehicle(), distance_km=distance_km)

    rows = csv.DictReader(download_lines("activity", sort="distance", descending=True))

    assert [row["Distance (km)"] for row in rows] == ["100.0", "20.0", "9.0"]


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("=1+1", "'=1+1"),
        ("+49 van", "'+49 van"),
        ("-2", "'-2"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("Van;=1+1", "Van;'=1+1"),
        ('Van "7", long-wheelbase', 'Van "7", long-wheelbase'),
        ("Van,=1+1", "Van,=1+1"),
        ('"=1+1"', '\'"=1+1"'),
        ("Фургон 東京", "Фургон 東京"),
    ],
)
def test_vehicle_name_stays_text(download_lines, create_vehicle, name, expected):
    create_vehicle(name=name)

    [row] = csv.DictReader(download_lines("utilisation"))

    assert row["Vehicle"] == expected


@pytest.mark.usefixtures("driven_vehicle")
def test_oversized_activity_export_is_refused(client, create_report, monkeypatch):
    monkeypatch.setattr("roadstead.reports.csv_export.MAX_ACTIVITY_ROW_COUNT", 0)

    response = client.get(f"/reports/{create_report('activity')['id']}/csv")

    assert response.json()["code"] == "report_too_large"
