from datetime import UTC, datetime

import pytest

from dev.traces import InvalidTraceError, read_trace
from roadstead.protocols.messages import Report

NOW = datetime(2027, 1, 10, 12, tzinfo=UTC)
HEADER = "recorded_at,latitude,longitude"


@pytest.fixture
def read_lines(tmp_path):
    def read_lines(*lines):
        path = tmp_path / "trace.csv"
        path.write_text("\r\n".join(lines), encoding="utf-8-sig")
        return read_trace(path, end_time=NOW)

    return read_lines


def test_trace_is_shifted_to_the_end_time(read_lines):
    reports = read_lines(HEADER, "2015-09-06T12:00:00+02:00,52,13", "2015-09-06 10:05:00,52,13")

    assert [f"{report.recorded_at.astimezone(UTC):%F %R}" for report in reports] == [
        "2027-01-10 11:55",
        "2027-01-10 12:00",
    ]


def test_empty_cell_is_a_missing_value(read_lines):
    reports = read_lines(f"{HEADER},speed_kmh,heading,ignition", "2015-09-06T10:00Z,52,13,0,,1")

    assert reports == [Report(NOW, latitude=52, longitude=13, speed_kmh=0, ignition=True)]


@pytest.mark.parametrize("lines", [["Recorded_At , LATITUDE,longitude"], [HEADER, ",,", "  "]])
def test_header_case_and_blank_rows_do_not_change_the_result(read_lines, lines):
    assert read_lines(*lines, "2015-09-06T10:00Z,52,13") == [Report(NOW, latitude=52, longitude=13)]


@pytest.mark.parametrize(
    ("lines", "message"),
    [
        ([HEADER], "has no rows"),
        ([HEADER, "2015-09-06T10:00Z,north,13"], "csv:2: latitude"),
        (["recorded_at;latitude;longitude"], "csv:1: expected a comma-separated header"),
    ],
)
def test_invalid_trace_error_names_the_cause(read_lines, lines, message):
    with pytest.raises(InvalidTraceError, match=message):
        read_lines(*lines)
