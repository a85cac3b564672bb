"""Builds ingest reports on a north-south line through (52, 13), on one UTC day."""

from datetime import datetime, timedelta

from roadstead.rules.geometry import METERS_PER_DEGREE


def parse_time(time_of_day):
    return datetime.fromisoformat(f"2026-06-01T{time_of_day}Z")


def build_report(time_of_day, north_m, **fields):
    latitude = 52 + north_m / METERS_PER_DEGREE
    return {"ts": parse_time(time_of_day), "lat": latitude, "lon": 13.0, "ignition": True} | fields


def build_reports(time_of_day, north_values_m, interval_s=10, **fields):
    start = parse_time(time_of_day)
    return [
        build_report(
            time_of_day, north_m, ts=start + timedelta(seconds=index * interval_s), **fields
        )
        for index, north_m in enumerate(north_values_m)
    ]
