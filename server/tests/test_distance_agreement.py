from datetime import UTC, datetime

import pytest

pytestmark = pytest.mark.time_machine(datetime(2027, 3, 29, 10, tzinfo=UTC), tick=False)

# The dashboard's seven days. Clocks in Europe/Berlin go from 02:00 to 03:00 on 28 March.
WEEK = {"from": "2027-03-23T00:00+01:00", "to": "2027-03-30T00:00+02:00"}


def sum_distances(items):
    return sum(item["distanceKm"] for item in items)


@pytest.fixture(autouse=True)
def night_trips(client, vehicle, create_operator, record_trip):
    """Three trips over midnight at 60 km/h. The first starts 30 km before `WEEK`."""
    client.patch(f"/vehicles/{vehicle.id}", json={"operatorId": str(create_operator().id)})
    record_trip("2027-03-22T23:30+01:00", distance_km=60)
    record_trip("2027-03-27T23:30+01:00", distance_km=180)
    record_trip("2027-03-28T23:40+02:00", distance_km=60)


def test_every_screen_reports_the_same_distance(client):
    trips = client.get("/trips", params=WEEK).json()["items"]
    trip_days = [day for trip in trips for day in trip["days"] if day["day"] >= "2027-03-23"]
    utilisation = client.post("/reports", json=WEEK | {"type": "utilisation"}).json()
    activity = client.post("/reports", json=WEEK | {"type": "activity"}).json()
    behavior = client.get("/behavior", params=WEEK).json()

    distances = {
        "dashboard": sum_distances(client.get("/dashboard").json()["days"]),
        "trips": sum_distances(trip_days),
        "trip totals": client.get("/trips/totals", params=WEEK).json()["distanceKm"],
        "utilisation totals": utilisation["totals"]["distanceKm"],
        "utilisation rows": sum_distances(utilisation["rows"]),
        "activity chart": sum_distances(activity["chart"]),
        "activity rows": sum_distances(activity["rows"]),
        "fleet score": behavior["fleet"]["distanceKm"],
        "operator scores": sum_distances(behavior["items"]),
    }

    assert distances == pytest.approx(dict.fromkeys(distances, 270), abs=0.05)


def test_activity_splits_at_local_midnight_on_both_sides_of_the_clock_change(client):
    rows = client.post("/reports", json=WEEK | {"type": "activity"}).json()["rows"]

    assert {row["day"]: round(row["distanceKm"], 1) for row in rows} == {
        "2027-03-23": 30,
        "2027-03-27": 30,
        "2027-03-28": 170,
        "2027-03-29": 40,
    }
