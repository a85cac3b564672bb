from concurrent.futures import ThreadPoolExecutor

import pytest

from roadstead.commands.delivery import claim_next_command, release_claim
from roadstead.commands.tasks import time_out_commands_task


@pytest.fixture
def queued_lock_id(tracker, post_command):
    tracker.send_position(speedKmh=0)
    return post_command("engine_lock").json()["id"]


@pytest.fixture
def sent_lock_id(tracker, queued_lock_id):
    return tracker.send_position(speedKmh=0)["commands"][0]["id"]


def test_lock_is_delivered_with_a_stationary_fix(tracker, queued_lock_id, time_machine):
    time_machine.shift(90)

    response = tracker.send_position(speedKmh=0)

    assert response["commands"] == [{"id": queued_lock_id, "type": "engine_lock"}]


def test_concurrent_reports_receive_a_command_once(tracker, queued_lock_id):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(tracker.post_body, [{"positions": []}] * 4))

    assert sorted(len(response.json()["commands"]) for response in responses) == [0, 0, 0, 1]


def test_lock_fails_if_the_tracker_returns_moving(
    tracker, queued_lock_id, list_commands, time_machine
):
    time_machine.shift(90)

    assert tracker.send_position(speedKmh=80)["commands"] == []
    assert list_commands("state", "failureReason") == [("failed", "vehicle_moving")]


@pytest.mark.parametrize("speed_kmh", [0, 80])
def test_expired_lock_is_not_delivered_before_the_timeout_job_runs(
    tracker, queued_lock_id, list_commands, time_machine, speed_kmh
):
    time_machine.shift(300)

    response = tracker.send_position(speedKmh=speed_kmh)
    time_out_commands_task()

    assert (response["commands"], list_commands("state")) == ([], [("timeout",)])


@pytest.mark.parametrize("ignition", [True, False])
def test_buffered_fix_leaves_the_lock_queued_even_when_resent(
    tracker, queued_lock_id, list_commands, time_machine, ignition
):
    time_machine.shift(90)

    for _ in range(2):
        tracker.send_position(ts="2027-01-08T12:00:30Z", speedKmh=0, ignition=ignition)

    assert list_commands("state") == [("queued",)]


def test_late_stationary_fix_does_not_hide_a_moving_one(tracker, queued_lock_id, time_machine):
    time_machine.shift(10)
    positions = [
        {"ts": "2027-01-08T12:00:10Z", "speedKmh": 30},
        {"ts": "2027-01-08T12:00:05Z", "speedKmh": 0},
    ]

    assert tracker.send_positions(positions, lat=52, lon=13)["commands"] == []


def test_lock_is_delivered_with_ignition_off_and_no_fix(tracker, queued_lock_id, time_machine):
    time_machine.shift(90)

    response = tracker.send_position(lat=None, lon=None, ignition=False)

    assert [command["id"] for command in response["commands"]] == [queued_lock_id]


def test_unlock_cancels_a_queued_lock(tracker, queued_lock_id, post_command, list_commands):
    post_command("engine_unlock")

    response = tracker.send_position(speedKmh=0)

    assert [command["type"] for command in response["commands"]] == ["engine_unlock"]
    assert list_commands("state", "failureReason")[0] == ("failed", "cancelled_by_unlock")


@pytest.mark.parametrize(
    ("next_type", "expected"), [("status_request", "queued"), ("engine_unlock", "failed")]
)
def test_released_lock_is_queued_again_unless_an_unlock_followed(
    session, tracker, queued_lock_id, post_command, list_commands, next_type, expected
):
    lock = claim_next_command(session, tracker.device.id)
    session.commit()
    post_command(next_type)

    release_claim(session, lock)
    session.commit()

    assert list_commands("state")[0] == (expected,)


def test_unassigning_cancels_a_queued_lock(client, vehicle, queued_lock_id, list_commands):
    client.patch(f"/vehicles/{vehicle.id}", json={"deviceId": None})

    assert list_commands("state", "failureReason") == [("failed", "device_unassigned")]


@pytest.mark.parametrize(("elapsed_s", "expected"), [(119, "sent"), (120, "timeout")])
def test_unacknowledged_lock_times_out_after_120_s(
    sent_lock_id, list_commands, time_machine, elapsed_s, expected
):
    time_machine.shift(elapsed_s)

    time_out_commands_task()

    assert list_commands("state") == [(expected,)]


@pytest.mark.parametrize(("success", "expected"), [(True, "acknowledged"), (False, "failed")])
def test_result_decides_the_engine_state(
    tracker, sent_lock_id, list_commands, is_engine_locked, success, expected
):
    tracker.send_command_result(sent_lock_id, success, "Relay\x00 1\r\n")

    assert list_commands("state", "response") == [(expected, "Relay 1")]
    assert is_engine_locked() is success


def test_confirmation_after_the_timeout_still_shows_the_lock(
    tracker, sent_lock_id, list_commands, is_engine_locked, time_machine
):
    time_machine.shift(121)
    time_out_commands_task()

    tracker.send_command_result(sent_lock_id)

    assert list_commands("state", "confirmed") == [("timeout", True)]
    assert is_engine_locked() is True


def test_vehicle_stays_locked_when_the_unlock_times_out(
    tracker, sent_lock_id, post_command, list_commands, is_engine_locked, time_machine
):
    tracker.send_command_result(sent_lock_id)
    post_command("engine_unlock")

    time_machine.shift(121)
    time_out_commands_task()

    assert list_commands("state") == [("acknowledged",), ("timeout",)]
    assert is_engine_locked() is True


def test_late_lock_result_does_not_undo_a_confirmed_unlock(
    tracker, sent_lock_id, post_command, is_engine_locked
):
    post_command("engine_unlock")
    tracker.send_command_result(tracker.send_position()["commands"][0]["id"])

    tracker.send_command_result(sent_lock_id)

    assert is_engine_locked() is False


def test_confirmed_unlock_clears_the_lock(tracker, sent_lock_id, post_command, is_engine_locked):
    tracker.send_command_result(sent_lock_id)
    post_command("engine_unlock")

    tracker.send_command_result(tracker.send_position()["commands"][0]["id"])

    assert is_engine_locked() is False


def test_result_from_another_device_is_ignored(
    sent_lock_id, create_tracker, create_vehicle, list_commands
):
    create_tracker(create_vehicle()).send_command_result(sent_lock_id)

    assert list_commands("state") == [("sent",)]


def test_timeout_reaches_the_socket(sent_lock_id, open_socket, create_user, time_machine):
    time_machine.shift(120)
    socket = open_socket(create_user("dispatcher"))

    time_out_commands_task()

    assert socket.receive_json() == {"type": "changed", "resource": "commands"}
