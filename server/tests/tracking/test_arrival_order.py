"""Trips and totals depend on the set of positions, not on how it arrives."""

from datetime import timedelta
from itertools import pairwise
from operator import attrgetter, itemgetter

import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from roadstead.tracking.timers import run_timers
from tests.tracking.reports import build_report, parse_time

# Twenty minutes before midnight in the workspace time zone.
TRACE_START = "21:40"
# The interval in seconds, the displacement in meters, and the report's fields.
STEPS = {
    "drive": (30, 400, {"ignition": True, "speedKmh": 48}),
    "reverse": (20, -150, {"ignition": None}),
    "crawl": (10, 40, {"ignition": True}),
    "idle": (320, 5, {"ignition": True, "speedKmh": 0}),
    "park": (170, -10, {"ignition": False, "speedKmh": 0}),
    "gap": (1000, 2000, {"ignition": True}),
    "outlier": (10, 0, {"ignition": True, "lon": 14.0}),
    "no_fix": (40, 0, {"ignition": True, "lat": 0, "lon": 0}),
}
get_trip_boundaries = itemgetter("start", "end", "startPos", "endPos", "outline")
get_trip_figures = itemgetter("distanceKm", "durationS", "idleS", "maxSpeedKmh")
get_day_boundaries = attrgetter("day", "first_start_at", "last_stop_at", "trip_count")
get_day_figures = attrgetter("distance_km", "driving_s", "idle_s", "long_idle_s", "max_speed_kmh")


@st.composite
def generate_trace(draw):
    runs = st.tuples(st.sampled_from(list(STEPS)), st.integers(1, 4))
    overrides = draw(st.sampled_from([{}, {"ignition": None}]))
    timestamp, north_m, trace = parse_time(TRACE_START), 0, []
    for name, step_count in draw(st.lists(runs, min_size=5, max_size=12)):
        interval_s, displacement_m, fields = STEPS[name]
        for _ in range(step_count):
            timestamp += timedelta(seconds=interval_s)
            north_m += displacement_m
            trace.append(build_report(TRACE_START, north_m, ts=timestamp, **fields | overrides))
    return trace


@st.composite
def generate_batches(draw, trace):
    duplicates = draw(st.lists(st.sampled_from(trace), max_size=5))
    reports = draw(st.permutations(trace + duplicates))
    boundaries = draw(st.sets(st.integers(1, len(reports) - 1), min_size=1, max_size=3))
    # Single reports at the end start their replay from a checkpoint rather than from the start.
    indices = sorted({0, *boundaries, *range(len(reports) - 2, len(reports) + 1)})
    return [reports[start:stop] for start, stop in pairwise(indices)]


@pytest.fixture
def deliver_batches(
    create_vehicle, create_tracker, session, set_time, time_machine, list_trips, list_daily_totals
):
    """Send `batches` for a new vehicle, and return its trips and daily totals."""

    def expire_timers():
        time_machine.shift(timedelta(minutes=20))
        run_timers(session)

    def deliver_batches(batches, has_timer_runs):
        set_time(TRACE_START)
        time_machine.shift(timedelta(days=1))
        tracker = create_tracker(create_vehicle())
        for batch in batches:
            tracker.send_positions(batch)
            if has_timer_runs:
                expire_timers()
        expire_timers()

        trips = [
            (get_trip_boundaries(trip), get_trip_figures(trip))
            for trip in list_trips(vehicleId=str(tracker.vehicle.id))
        ]
        totals = [
            (get_day_boundaries(total), [round(figure, 6) for figure in get_day_figures(total)])
            for total in list_daily_totals(tracker.vehicle.id)
            if total.first_start_at is not None
        ]
        return trips, totals

    return deliver_batches


@seed(1)
@settings(
    max_examples=25,
    deadline=None,
    database=None,
    # Each example uses new vehicles, so examples can share the fixtures.
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(trace=generate_trace(), has_timer_runs=st.booleans(), data=st.data())
def test_any_order_duplication_and_batching_gives_the_same_result(
    deliver_batches, trace, has_timer_runs, data
):
    batches = data.draw(generate_batches(trace))

    assert deliver_batches(batches, has_timer_runs) == deliver_batches([trace], False)
