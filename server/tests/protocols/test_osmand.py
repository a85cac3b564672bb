import json

import pytest

from roadstead.protocols.messages import DecodeError, Report
from roadstead.protocols.osmand import decode_json, decode_query
from tests.clock import NOW


def build_json(**location):
    return json.dumps({"device_id": "phone", "location": location}).encode()


def test_query_is_decoded():
    query = (
        b"id=1&lat=52.5&lon=-13.25&timestamp=1799409600&speed=20&bearing=63.5&sat=8&ignition=OFF"
    )

    assert decode_query(query) == Report(NOW, 52.5, -13.25, 20, 63.5, 8, ignition=False)


@pytest.mark.parametrize(
    "timestamp",
    [
        b"1799409600",
        b"1799409600000",
        b"2027-01-08T12:00:00Z",
        b"2027-01-08T13:00:00%2B01:00",
        b"2027-01-08T13:00:00+01:00",
        b"2027-01-08+12%3A00%3A00.000",
    ],
)
def test_timestamp_formats_are_equivalent(timestamp):
    assert decode_query(b"id=1&timestamp=" + timestamp).recorded_at == NOW


@pytest.mark.parametrize("coordinates", [b"location=52.5,13.25", b"lat=52,5&lon=13,25"])
def test_coordinate_formats_are_equivalent(coordinates):
    assert decode_query(b"deviceid=1&" + coordinates) == Report(latitude=52.5, longitude=13.25)


def test_query_without_coordinates_is_a_heartbeat():
    assert decode_query(b"id=1&batt=80&alarm=sos") == Report(event="sos")


def test_invalid_flag_means_no_fix():
    assert decode_query(b"id=1&lat=52&lon=13&valid=0").has_fix is False


def test_unreadable_optional_field_keeps_the_fix():
    assert decode_query(b"id=1&lat=52&lon=13&speed={5}&sat=?") == Report(latitude=52, longitude=13)


@pytest.mark.parametrize(
    "query", [b"lat={0}&lon={1}", b"lat=52", b"timestamp=yesterday", b"timestamp=1e99"]
)
def test_unreadable_coordinates_or_time_are_a_decode_error(query):
    with pytest.raises(DecodeError):
        decode_query(b"id=1&" + query)


def test_json_speed_is_in_metres_per_second():
    coordinates = {"latitude": 52.5, "longitude": 13.25, "speed": 10, "heading": 90}
    body = build_json(timestamp="2027-01-08T12:00:00.000Z", coords=coordinates)

    assert decode_json(body) == Report(NOW, 52.5, 13.25, speed_kmh=36, heading=90)


def test_json_minus_one_means_unknown():
    body = build_json(coords={"latitude": 52, "longitude": 13, "speed": -1, "heading": -1})

    assert decode_json(body) == Report(latitude=52, longitude=13)


@pytest.mark.parametrize("location", [{"alarm": "sos"}, {"extras": {"alarm": "sos"}}])
def test_json_alarm_becomes_an_event(location):
    assert decode_json(build_json(**location)) == Report(event="sos")


@pytest.mark.parametrize("body", [b"{", b"[]", b'{"device_id": "\xff"}', build_json(coords=5)])
def test_unexpected_json_is_a_decode_error(body):
    with pytest.raises(DecodeError):
        decode_json(body)
