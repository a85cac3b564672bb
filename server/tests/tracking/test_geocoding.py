import pytest

from tests.tracking.reports import build_report


@pytest.fixture(autouse=True)
def fake_geocoder(monkeypatch):
    monkeypatch.setattr(
        "roadstead.tracking.geocoding.find_addresses",
        lambda _, points: [f"Street {latitude:.2f}" for latitude, _ in points],
    )


def test_nearby_fix_keeps_the_address(send_reports, get_latest_position):
    send_reports(build_report("10:00:00", 10, speedKmh=36))

    send_reports(build_report("10:00:01", 20, speedKmh=36))

    assert get_latest_position()["address"] == "Street 52.00"


def test_distant_fix_gets_a_new_address(send_reports, get_latest_position):
    send_reports(build_report("10:00", 0))
    send_reports(build_report("10:01", 1112))

    assert get_latest_position()["address"] == "Street 52.01"


def test_ended_trip_has_an_address_at_each_end(send_reports, list_trips):
    send_reports(build_report("10:00", 0), build_report("10:01", 1112))
    send_reports(build_report("11:00", 2224))

    trip = list_trips()[0]

    assert (trip["startAddress"], trip["endAddress"]) == ("Street 52.00", "Street 52.01")


def test_alert_has_the_address_of_its_fix(send_reports, list_alerts):
    send_reports(build_report("10:00", 0), build_report("10:01", 1112, event="sos"))

    assert list_alerts("address") == ["Street 52.01"]
