import pytest

from tests.responses import list_field_errors

CIRCLE = {
    "name": "Rail Yard",
    "type": "restricted",
    "shape": "circle",
    "center": {"lat": 52.0, "lon": 13.0},
    "radiusM": 100,
    "notifyOn": ["enter"],
}


def build_polygon(*points):
    return {"shape": "polygon", "vertices": [{"lat": lat, "lon": lon} for lat, lon in points]}


@pytest.mark.parametrize(
    ("fields", "expected_field", "expected_code"),
    [
        ({"name": "  "}, "name", "string_too_short"),
        ({"name": "x" * 61}, "name", "string_too_long"),
        ({"radiusM": 49}, "radiusM", "greater_than_equal"),
        ({"radiusM": 50_001}, "radiusM", "less_than_equal"),
        ({"center": None}, "center", "missing"),
        ({"center": {"lat": 91, "lon": 0}}, "center.lat", "less_than_equal"),
        ({"center": {"lat": 0, "lon": "NaN"}}, "center.lon", "finite_number"),
        ({"type": "speed"}, "speedLimitKmh", "missing"),
        ({"type": "speed", "speedLimitKmh": 4}, "speedLimitKmh", "greater_than_equal"),
        ({"type": "speed", "speedLimitKmh": 201}, "speedLimitKmh", "less_than_equal"),
        (build_polygon((0, 0), (1, 1)), "vertices", "too_short"),
        (build_polygon(*[(0, index) for index in range(101)]), "vertices", "too_long"),
        (build_polygon((0, 0), (1, 1), (1, 0), (0, 1)), "vertices", "polygon_self_intersects"),
        (build_polygon((0, 179.9), (1, 179.9), (1, -179.9)), "vertices", "polygon_too_wide"),
    ],
)
def test_invalid_geofence_is_refused_with_its_field(client, fields, expected_field, expected_code):
    response = client.post("/geofences", json=CIRCLE | fields)

    assert list_field_errors(response) == [(expected_field, expected_code)]


def test_name_is_unique_without_case_or_outer_spaces(client, create_geofence):
    create_geofence(name="Überseehafen")

    response = client.post("/geofences", json=CIRCLE | {"name": " überseehafen "})

    assert response.json()["fieldErrors"][0]["code"] == "duplicate"


def test_pausing_keeps_the_other_fields(client, create_geofence):
    geofence = create_geofence()

    response = client.patch(f"/geofences/{geofence['id']}", json={"active": False})

    assert response.json() == geofence | {"active": False}


def test_changing_to_a_polygon_clears_the_circle(client, create_geofence):
    polygon = build_polygon((52, 13), (52.1, 13), (52, 13.1))

    body = client.patch(f"/geofences/{create_geofence()['id']}", json=polygon).json()

    assert (body["center"], body["radiusM"]) == (None, None)


def test_leaving_the_speed_type_clears_the_speed_settings(client, create_geofence):
    geofence = create_geofence(type="speed", speed_limit_kmh=60, notify_on=["enter", "speeding"])

    body = client.patch(f"/geofences/{geofence['id']}", json={"type": "alert"}).json()

    assert (body["speedLimitKmh"], body["notifyOn"]) == (None, ["enter"])


def test_deleted_geofence_is_not_listed(client, create_geofence):
    client.delete(f"/geofences/{create_geofence()['id']}")

    assert client.get("/geofences").json()["items"] == []


def test_new_geofence_counts_a_vehicle_that_is_already_inside(client, tracker, create_geofence):
    tracker.send_positions([(52.0, 13.0)])

    create_geofence()

    assert client.get("/geofences").json()["items"][0]["vehiclesInsideCount"] == 1


def test_vehicle_that_left_is_not_counted(client, tracker, create_geofence):
    create_geofence()

    tracker.send_positions([(52.0, 13.0), (52.002, 13.0)])

    assert client.get("/geofences").json()["items"][0]["vehiclesInsideCount"] == 0
