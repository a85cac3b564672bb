from datetime import UTC, datetime

# The time at which the clock is frozen, unless a test has a `time_machine` marker.
NOW = datetime(2027, 1, 8, 12, tzinfo=UTC)
