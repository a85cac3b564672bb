"""Limits and malformed input across routes. Each feature's own limits are tested with it."""

import json
from uuid import uuid4

import pytest

from roadstead.pagination import encode_cursor
from tests.api.routes import OPERATIONS_BY_ROUTE, build_request, list_routes_with_parameter

JSON_ROUTES = [
    route
    for route, operation in OPERATIONS_BY_ROUTE.items()
    if "application/json" in operation.get("requestBody", {}).get("content", {})
]
PAGED_ROUTES = list_routes_with_parameter("limit")


@pytest.fixture
def call_route(fleet, running_client):
    tokens, ids = fleet

    def call_route(route, params=None, **overrides):
        request = build_request(route, ids, **params or {}) | overrides
        token = tokens["tracker" if "/ingest/" in route else "admin"]
        headers = {"Authorization": f"Bearer {token}"}
        if route in JSON_ROUTES:
            headers["Content-Type"] = "application/json"
        return running_client.request(**request, headers=headers)

    return call_route


def test_every_list_accepts_a_page_size_of_500(call_route):
    statuses = {route: call_route(route, {"limit": 500}).status_code for route in PAGED_ROUTES}

    assert statuses == dict.fromkeys(PAGED_ROUTES, 200)


def test_every_list_names_the_page_size_limit(call_route):
    messages = {
        route: call_route(route, {"limit": 501}).json()["fieldErrors"][0]["message"]
        for route in PAGED_ROUTES
    }

    assert messages == dict.fromkeys(PAGED_ROUTES, "Input should be less than or equal to 500")


@pytest.mark.parametrize(
    "values",
    [
        [10**40],
        ["\0", uuid4()],
        ["0001-01-01T00:00:00+23:59", uuid4()],
        ["9999-12-31T23:59:59-23:59", uuid4()],
        ["2027-01-01T00:00:00", uuid4()],
    ],
    ids=["large integer", "NUL", "earliest time", "latest time", "no offset"],
)
def test_edited_cursor_is_no_server_error(call_route, values):
    params = {"cursor": encode_cursor(values)}

    statuses = {call_route(route, params).status_code for route in PAGED_ROUTES}

    assert statuses <= {200, 422}


@pytest.mark.parametrize(
    ("content", "expected_status"),
    [
        pytest.param(b" " * 1024 * 1024, 422, id="1 MB"),
        pytest.param(b" " * (1024 * 1024 + 1), 413, id="over 1 MB"),
        pytest.param(b"[" * 100_000, 400, id="deep nesting"),
        pytest.param(b'{"name": "\xff"}', 400, id="not UTF-8"),
    ],
)
def test_every_json_route_refuses_an_unusable_body(call_route, content, expected_status):
    statuses = {route: call_route(route, content=content).status_code for route in JSON_ROUTES}

    assert statuses == dict.fromkeys(JSON_ROUTES, expected_status)


def test_lone_surrogate_in_any_text_field_is_refused(call_route, fleet):
    statuses = {}
    for route in JSON_ROUTES:
        body = build_request(route, fleet[1])["json"]
        for name in [name for name, value in body.items() if isinstance(value, str)]:
            content = json.dumps(body | {name: body[name] + "\ud83d"})
            statuses[route, name] = call_route(route, content=content).status_code

    assert statuses == dict.fromkeys(statuses, 422)


def test_oversized_photo_names_the_limit(call_route):
    files = {"photo": bytes(15 * 1024 * 1024 + 1)}

    response = call_route("PUT /vehicles/{vehicle_id}/photo", files=files)

    assert response.json()["message"] == "request body exceeds the limit of 15728640 bytes"


def test_21_recipients_name_the_limit(call_route):
    body = {"recipientIds": [str(uuid4()) for _ in range(21)]}

    response = call_route("POST /reports/{report_id}/share", json=body)

    assert "at most 20 items" in response.json()["fieldErrors"][0]["message"]
