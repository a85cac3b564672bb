import pytest


@pytest.mark.parametrize(
    ("latitudes", "expected"),
    [
        ([52.0, 52.001, 52.002], [52.0, 52.002]),
        ([52.0, 52.001, 52.002, 52.003, 52.004, 52.005, 52.006], [52.002, 52.006]),
        ([52.0, 52.001, 53.0, 52.003, 52.004, 52.005, 52.006], [52.005, 52.006]),
    ],
    ids=["whole_trip", "recent_positions", "outlier_first"],
)
def test_snapshot_trail_covers_a_bounded_number_of_positions(
    client, tracker, monkeypatch, latitudes, expected
):
    monkeypatch.setattr("roadstead.trips.trail.MAX_TRAIL_POSITION_COUNT", 5)
    tracker.send_positions([(latitude, 13.0) for latitude in latitudes])

    trail = client.get(f"/vehicles/{tracker.vehicle.id}/snapshot").json()["trail"]

    assert [point["lat"] for point in trail] == expected
