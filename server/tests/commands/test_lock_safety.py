from datetime import timedelta

import pytest

from roadstead.commands.lock_safety import (
    DeliveryDecision,
    StoredFix,
    Telemetry,
    get_delivery_decision,
    get_lock_refusal,
)
from roadstead.ingest.report_state import ReportState
from tests.clock import NOW

SEND, WAIT, FAIL = DeliveryDecision.SEND, DeliveryDecision.WAIT, DeliveryDecision.FAIL


def get_past_time(age_s):
    return NOW - timedelta(seconds=age_s)


def build_fix(age_s, speed_kmh, received_age_s=0, latitude=52.0):
    return StoredFix(get_past_time(age_s), get_past_time(received_age_s), latitude, 13.0, speed_kmh)


def decide_delivery(fixes, **state):
    return get_delivery_decision(Telemetry(fixes, ReportState(**state)), NOW)


@pytest.mark.parametrize(
    ("fixes", "ignition", "expected"),
    [
        ([], False, "no_position"),
        ([build_fix(0, 9.9)], True, None),
        ([build_fix(0, 10)], True, "vehicle_moving"),
        ([build_fix(0, 10)], False, "vehicle_moving"),
        ([build_fix(60, 0)], True, None),
        ([build_fix(61, 0)], True, "position_stale"),
        ([build_fix(61, 0)], None, "position_stale"),
        ([build_fix(86_400, 0)], False, None),
        ([build_fix(-200, 0, received_age_s=61)], True, "position_stale"),
        ([build_fix(0, None, latitude=52.001), build_fix(10, None)], True, "vehicle_moving"),
    ],
)
def test_lock_is_refused_unless_the_vehicle_is_known_to_be_stationary(fixes, ignition, expected):
    assert get_lock_refusal(Telemetry(fixes, ReportState(ignition=ignition)), NOW) == expected


@pytest.mark.parametrize(
    ("fix", "expected"),
    [
        (build_fix(14, 9.9), SEND),
        (build_fix(15, 0), WAIT),
        (build_fix(0, None), WAIT),
        (build_fix(0, 10), FAIL),
        (build_fix(90, 80), FAIL),
    ],
)
def test_delivery_needs_a_current_fix_with_a_low_reported_speed(fix, expected):
    assert decide_delivery([fix], ignition=True) == expected


@pytest.mark.parametrize("fix", [build_fix(-240, 0), build_fix(0, 0, received_age_s=240)])
def test_fix_from_a_clock_that_runs_ahead_is_never_current(fix):
    assert decide_delivery([fix], ignition=True) == WAIT


@pytest.mark.parametrize("received_age_s", [0, 5])
def test_future_dated_stationary_fix_does_not_hide_a_moving_one(received_age_s):
    fixes = [build_fix(-5, 0, received_age_s), build_fix(0, 80)]

    assert decide_delivery(fixes, ignition=True) == FAIL


@pytest.mark.parametrize(("report_age_s", "expected"), [(14, SEND), (15, WAIT)])
def test_current_ignition_off_report_replaces_a_current_fix(report_age_s, expected):
    state = {"ignition": False, "confirmed_off_at": get_past_time(report_age_s)}

    assert decide_delivery([build_fix(3600, 0)], **state) == expected


def test_unwired_ignition_input_does_not_overrule_a_moving_fix():
    assert decide_delivery([build_fix(300, 80)], ignition=False, confirmed_off_at=NOW) == FAIL


@pytest.mark.parametrize(
    ("fix_age_s", "switch_age_s", "expected"),
    [(300, 200, SEND), (300, 400, FAIL), (30, 20, FAIL)],
    ids=["parked_in_a_garage", "towed_after_the_switch", "may_be_coasting"],
)
def test_later_switch_to_off_overrules_a_stale_moving_fix(fix_age_s, switch_age_s, expected):
    state = {"confirmed_off_at": NOW, "switched_off_at": get_past_time(switch_age_s)}

    assert decide_delivery([build_fix(fix_age_s, 30)], ignition=False, **state) == expected
