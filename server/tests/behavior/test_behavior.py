from datetime import UTC, datetime

import pytest

from roadstead.enums import AlertKind, OperatorRole, OperatorStatus, Severity

WEEK = {"from": "2027-01-02T00:00+01:00", "to": "2027-01-09T00:00+01:00"}


def get_week(client, path="/behavior", **params):
    return client.get(path, params=WEEK | params).raise_for_status().json()


def list_names(page):
    return [item["operatorName"] for item in page["items"]]


@pytest.fixture
def operator(create_operator):
    return create_operator()


@pytest.fixture
def ranked_operators(create_operator, create_daily_total, vehicle):
    create_operator(name="Ana")
    for name, harsh_brake_count in [("Ben", 1), ("Cem", 3), ("Dan", 2)]:
        operator = create_operator(name=name)
        create_daily_total(vehicle, operator_id=operator.id, harsh_brake_count=harsh_brake_count)


def test_score_sums_days_and_vehicles(client, create_daily_total, create_vehicle, operator):
    totals = {"operator_id": operator.id, "distance_km": 200, "harsh_brake_count": 1}
    create_daily_total(create_vehicle(), "2027-01-02", **totals, harsh_accel_count=1)
    create_daily_total(create_vehicle(), "2027-01-08", **totals, speeding_count=1, long_idle_s=1500)

    assert get_week(client)["items"] == [
        {
            "operatorId": str(operator.id),
            "operatorName": "Dev Raman",
            "periodStart": "2027-01-02",
            "score": 93,
            "rating": "good",
            "previousScore": None,
            "distanceKm": 400,
            "harshCount": 3,
            "speedingCount": 1,
            "idleMinutes": 25,
        }
    ]


def test_previous_score_covers_as_many_days_before(client, create_daily_total, vehicle, operator):
    for day in ["2026-12-25", "2026-12-26", "2027-01-01", "2027-01-02"]:
        create_daily_total(vehicle, day, operator_id=operator.id, speeding_count=1)

    page = get_week(client)

    assert page["items"][0]["previousScore"] == 84
    assert page["fleet"]["previousScore"] == 84


@pytest.mark.usefixtures("ranked_operators")
@pytest.mark.parametrize(
    ("order", "expected"),
    [
        ("lowest", ["Cem", "Dan", "Ben", "Ana"]),
        ("highest", ["Ben", "Dan", "Cem", "Ana"]),
        ("name", ["Ana", "Ben", "Cem", "Dan"]),
    ],
)
def test_operators_are_sorted_in_the_requested_order(client, order, expected):
    assert list_names(get_week(client, order=order)) == expected


@pytest.mark.usefixtures("ranked_operators")
def test_search_matches_part_of_a_name(client):
    assert list_names(get_week(client, search=" AN ")) == ["Dan", "Ana"]


def test_ranking_weighs_events_as_the_score_does(
    client, create_operator, create_daily_total, vehicle
):
    for totals in [
        {"harsh_accel_count": 1, "distance_km": 5},
        {"speeding_count": 1, "distance_km": 200},
        {"long_idle_s": 1500},
        {"harsh_brake_count": 1},
        {"speeding_count": 1, "critical_speeding_count": 1},
        {"harsh_brake_count": 3},
    ]:
        create_daily_total(vehicle, operator_id=create_operator().id, **totals)

    assert [item["score"] for item in get_week(client)["items"]] == [82, 84, 94, 95, 96, 97]


@pytest.mark.usefixtures("ranked_operators")
def test_next_page_continues_the_ranking(client):
    page = get_week(client, limit=2, cursor=get_week(client, limit=2)["nextCursor"])

    assert list_names(page) == ["Ben", "Ana"]
    assert page["nextCursor"] is None


def test_only_active_drivers_are_listed_without_trips(
    client, create_operator, create_daily_total, vehicle
):
    create_operator(name="Custodian", role=OperatorRole.CUSTODIAN)
    create_operator(name="Inactive", status=OperatorStatus.INACTIVE)
    former_driver = create_operator(name="Drove, then left", status=OperatorStatus.INACTIVE)
    create_daily_total(vehicle, operator_id=former_driver.id)

    assert list_names(get_week(client)) == ["Drove, then left"]


def test_fleet_includes_driving_without_an_operator(client, create_daily_total, vehicle, operator):
    create_daily_total(vehicle, operator_id=operator.id, distance_km=30)
    create_daily_total(vehicle, distance_km=12)

    fleet = get_week(client)["fleet"]

    assert fleet["distanceKm"] == 42
    assert fleet["unassignedDistanceKm"] == 12
    assert fleet["operatorCount"] == 1


def test_reassigning_a_vehicle_changes_no_history(client, tracker, operator, create_operator):
    vehicle_path = f"/vehicles/{tracker.vehicle.id}"
    client.patch(vehicle_path, json={"operatorId": str(operator.id)})
    tracker.send_positions([(52.0, 13.0), {"lat": 52.002, "lon": 13.0, "event": "harsh_brake"}])

    client.patch(vehicle_path, json={"operatorId": str(create_operator(name="Ana").id)})

    scores = {item["operatorName"]: item["score"] for item in get_week(client)["items"]}
    assert scores == {"Dev Raman": 94, "Ana": None}


@pytest.mark.usefixtures("ranked_operators")
def test_operator_sees_only_their_own_driving(create_client, create_user, create_operator):
    user = create_user("operator")
    create_operator(user=user)

    page = get_week(create_client(user))

    assert list_names(page) == ["Dev Raman"]
    assert page["fleet"]["harshCount"] == 0


@pytest.mark.usefixtures("ranked_operators")
def test_another_workspace_sees_no_scores(create_client, create_user, other_workspace):
    page = get_week(create_client(create_user(workspace_id=other_workspace.id)))

    assert page["items"] == []
    assert page["fleet"]["score"] is None


def test_daily_trend_is_a_rolling_score(client, create_daily_total, vehicle, operator):
    create_daily_total(vehicle, "2027-01-03", operator_id=operator.id, speeding_count=1)
    create_daily_total(vehicle, "2027-01-08", operator_id=operator.id, speeding_count=1)

    trend = get_week(client, f"/behavior/{operator.id}")["trend"]

    assert [period["score"] for period in trend] == [None, 92, 92, 92, 92, 92, 84]


def test_deductions_split_the_lost_points_by_kind(client, create_daily_total, vehicle, operator):
    events = {"speeding_count": 2, "critical_speeding_count": 1, "long_idle_s": 1500}
    create_daily_total(vehicle, operator_id=operator.id, distance_km=400, **events)

    behavior = get_week(client, f"/behavior/{operator.id}")

    assert behavior["score"] == 93
    assert behavior["deductions"] == [
        {"penalty": "critical_speeding", "quantity": 1, "points": 16, "scoreLoss": 4},
        {"penalty": "speeding", "quantity": 1, "points": 8, "scoreLoss": 2},
        {"penalty": "idle", "quantity": 25, "points": 5, "scoreLoss": 1},
    ]


@pytest.mark.parametrize(
    ("alert_fields", "expected"),
    [
        ({"kind": AlertKind.HARSH_BRAKE}, [3]),
        ({"kind": AlertKind.SPEEDING, "severity": Severity.CRITICAL}, [8]),
        ({"kind": AlertKind.IDLE, "value": 25}, [2.5]),
        ({"kind": AlertKind.ENTER}, []),
        ({"recorded_at": datetime(2027, 1, 1, 22, 59, tzinfo=UTC)}, []),
    ],
)
def test_scored_events_in_the_range_carry_their_loss(
    client, create_alert, create_daily_total, vehicle, operator, alert_fields, expected
):
    create_daily_total(vehicle, operator_id=operator.id, distance_km=200, harsh_brake_count=1)
    create_alert(vehicle, operator_id=operator.id, **alert_fields)

    events = get_week(client, f"/behavior/{operator.id}/events")["items"]

    assert [event["scoreLoss"] for event in events] == expected


def test_events_are_filtered_by_penalty(client, create_alert, vehicle, operator):
    for severity in [Severity.WARNING, Severity.CRITICAL]:
        create_alert(vehicle, operator_id=operator.id, kind=AlertKind.SPEEDING, severity=severity)

    events = get_week(client, f"/behavior/{operator.id}/events", penalty="speeding")["items"]

    assert [event["alert"]["severity"] for event in events] == ["warning"]
