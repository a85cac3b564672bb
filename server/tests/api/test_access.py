from collections import defaultdict
from pathlib import Path

import pytest

from tests.api.routes import OPERATIONS_BY_ROUTE, build_request, build_time_range


def load_access_table():
    lines = Path(__file__).with_name("access_table.txt").read_text().splitlines()
    header, *rows = [line.split() for line in lines if line and not line.startswith("#")]
    return {
        f"{method} {path}": dict(zip(header[2:], map(int, statuses), strict=True))
        for method, path, *statuses in rows
    }


EXPECTED_STATUSES_BY_ROUTE = load_access_table()
OUT_OF_SCOPE_CALLERS = ["other_operator", "other_custodian", "other_workspace"]


def test_every_route_has_a_row():
    assert set(EXPECTED_STATUSES_BY_ROUTE) == set(OPERATIONS_BY_ROUTE)


@pytest.mark.parametrize("route", EXPECTED_STATUSES_BY_ROUTE)
def test_each_caller_gets_the_status_in_the_table(create_fleet, send_request, route):
    tokens, ids = create_fleet()

    statuses = {}
    for caller in EXPECTED_STATUSES_BY_ROUTE[route]:
        response = send_request(build_request(route, ids), tokens[caller])
        statuses[caller] = response.status_code
        # A record can be created or deleted only once, so the next caller needs a new fleet.
        if (response.request.method, response.status_code) in [("POST", 201), ("DELETE", 204)]:
            tokens, ids = create_fleet()

    assert statuses == EXPECTED_STATUSES_BY_ROUTE[route]


@pytest.mark.parametrize("caller", OUT_OF_SCOPE_CALLERS)
def test_running_trip_outside_the_scope_is_not_found(fleet, send_request, caller):
    tokens, ids = fleet
    request = build_request("GET /trips/{trip_id}", ids | {"trip_id": ids["running_trip_id"]})

    assert send_request(request, tokens[caller]).status_code == 404


@pytest.mark.parametrize("caller", OUT_OF_SCOPE_CALLERS)
def test_records_outside_the_scope_change_no_list_or_total(
    create_callers, create_records, send_request, caller
):
    users, tokens = create_callers()
    requests = {
        route: build_request(route, defaultdict(str), raisedAfter=build_time_range()["from"])
        for route, statuses in EXPECTED_STATUSES_BY_ROUTE.items()
        if route.startswith("GET") and (statuses[caller], statuses["no_token"]) == (200, 401)
    }

    def fetch_bodies():
        return {
            route: send_request(request, tokens[caller]).raise_for_status().json()
            for route, request in requests.items()
        }

    expected = fetch_bodies()

    create_records(users)
    create_callers()

    assert fetch_bodies() == expected
