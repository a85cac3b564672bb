import pytest

from tests.clock import NOW
from tests.responses import get_error

FIELDS = {"id": "phone", "lat": "52", "lon": "13", "speed": "10"}
JSON_BODY = {
    "device_id": "phone",
    "location": {"coords": {"latitude": 52, "longitude": 13, "speed": 10}},
}


@pytest.fixture
def send_report(create_client, create_tracker, vehicle):
    def send_report(method="POST", path="/ingest/osmand/{token}", speed_unit="knots", **request):
        tracker = create_tracker(vehicle, protocol="osmand", speed_unit=speed_unit)
        url = path.format(token=tracker.token)
        return create_client().request(method, url, follow_redirects=False, **request)

    return send_report


@pytest.mark.parametrize(
    "request_fields",
    [
        {"method": "GET", "params": FIELDS},
        {"params": FIELDS},
        {"params": FIELDS, "path": "/ingest/osmand/{token}/"},
        {"data": FIELDS},
        {"json": JSON_BODY},
    ],
    ids=["get", "post_query", "trailing_slash", "form", "json"],
)
def test_each_encoding_is_stored(send_report, list_stored_positions, request_fields):
    response = send_report(**request_fields)

    assert (response.status_code, response.content) == (200, b"")
    assert [(row.recorded_at, row.latitude) for row in list_stored_positions()] == [(NOW, 52)]


@pytest.mark.parametrize(("speed_unit", "expected"), [("knots", 18.52), ("mps", 36), ("kmh", 10)])
def test_query_speed_uses_the_device_unit(send_report, list_stored_positions, speed_unit, expected):
    send_report(params=FIELDS, speed_unit=speed_unit)

    assert list_stored_positions()[0].speed_kmh == expected


def test_json_speed_ignores_the_device_unit(send_report, list_stored_positions):
    send_report(json=JSON_BODY, speed_unit="knots")

    assert list_stored_positions()[0].speed_kmh == 36


def test_unusable_report_is_counted_and_acknowledged(send_report, session, vehicle):
    response = send_report(params=FIELDS | {"lat": "north"})

    session.refresh(vehicle.device)
    assert (response.status_code, vehicle.device.rejection_counts) == (200, {"malformed": 1})


def test_report_without_an_id_is_refused(send_report):
    response = send_report(params={"lat": "52", "lon": "13"})

    assert get_error(response) == (400, "missing_device_id")


def test_unknown_token_is_unauthorized(send_report):
    assert send_report(path="/ingest/osmand/unknown", params=FIELDS).status_code == 401
