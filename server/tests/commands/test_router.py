from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.responses import get_error


def test_command_is_queued_for_120_s(tracker, post_command, list_commands):
    response = post_command("status_request")

    assert response.status_code == 201
    assert list_commands("state", "createdByName", "expiresAt") == [
        ("queued", "Maya Okafor", "2027-01-08T12:02:00Z")
    ]


def test_history_is_paged_newest_first(client, tracker, vehicle, post_command):
    post_command("status_request")
    post_command("engine_unlock")
    query = {"vehicleId": vehicle.id, "limit": 1}

    first_page = client.get("/commands", params=query).json()
    last_page = client.get("/commands", params=query | {"cursor": first_page["nextCursor"]}).json()

    items = first_page["items"] + last_page["items"]
    assert [item["type"] for item in items] == ["engine_unlock", "status_request"]


@pytest.mark.parametrize(
    ("role", "command_type", "expected"),
    [
        ("admin", "engine_lock", 201),
        ("dispatcher", "status_request", 201),
        ("dispatcher", "engine_lock", 403),
        ("dispatcher", "engine_unlock", 403),
        ("inspector", "status_request", 403),
    ],
)
def test_role_decides_the_allowed_commands(
    tracker, create_client, create_user, post_command, role, command_type, expected
):
    tracker.send_position(speedKmh=0)

    assert post_command(command_type, create_client(create_user(role))).status_code == expected


def test_vehicle_without_a_device_is_refused(post_command):
    assert get_error(post_command("status_request")) == (409, "no_device")


@pytest.mark.parametrize("fields", [{"supported_commands": []}, {"protocol": "osmand"}])
def test_unsupported_command_is_refused(create_tracker, vehicle, post_command, fields):
    create_tracker(vehicle, **fields)

    assert get_error(post_command("status_request")) == (409, "command_unsupported")


def test_lock_without_a_position_is_refused(tracker, post_command):
    assert get_error(post_command("engine_lock")) == (409, "no_position")


def test_lock_with_a_stale_fix_is_refused(tracker, post_command):
    tracker.send_position(ts="2027-01-08T11:58:59Z", speedKmh=0)

    assert get_error(post_command("engine_lock")) == (409, "position_stale")


def test_lock_is_refused_on_a_fix_that_the_rules_have_not_seen(tracker, post_command):
    tracker.send_position(ts="2027-01-08T11:59:55Z", speedKmh=0)
    moving_fix = {"ts": "2027-01-08T12:00:00Z", "lat": 52, "lon": 13, "speedKmh": 10}
    tracker.post_body({"positions": [moving_fix]})

    assert get_error(post_command("engine_lock")) == (409, "vehicle_moving")


def test_unlock_is_allowed_while_moving(tracker, post_command):
    tracker.send_position(speedKmh=80)

    assert post_command("engine_unlock").status_code == 201


def test_concurrent_retries_return_one_command(tracker, post_command, list_commands):
    def post_retry(_):
        return post_command("status_request", idempotency_key="key-1").json()["id"]

    with ThreadPoolExecutor() as executor:
        [command_id] = set(executor.map(post_retry, range(4)))

    assert list_commands("id") == [(command_id,)]


def test_idempotency_key_of_another_command_is_refused(tracker, post_command):
    post_command("status_request", idempotency_key="key-1")

    response = post_command("engine_unlock", idempotency_key="key-1")

    assert get_error(response) == (409, "idempotency_key_reused")
