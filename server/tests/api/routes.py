"""The routes of the OpenAPI file, and a valid request for each."""

import json
from datetime import timedelta

from roadstead.clock import get_current_time
from roadstead.openapi import OUTPUT_PATH
from tests.images import encode_image

PASSWORD = "correct horse"
OPERATIONS_BY_ROUTE = {
    f"{method.upper()} {path}": operation
    for path, operations in json.loads(OUTPUT_PATH.read_text())["paths"].items()
    for method, operation in operations.items()
}


def list_routes_with_parameter(name):
    return [
        route
        for route, operation in OPERATIONS_BY_ROUTE.items()
        if any(parameter["name"] == name for parameter in operation.get("parameters", []))
    ]


def build_request(route, ids, **params):
    """Return the arguments of `client.request`. `ids` is the result of `create_records`."""
    method, path = route.split()
    values = build_time_range() | {"vehicleId": ids["vehicle_id"]}
    for parameter in OPERATIONS_BY_ROUTE[route].get("parameters", []):
        if parameter["in"] == "query" and parameter["required"]:
            params[parameter["name"]] = values[parameter["name"]]
    if path == "/ingest/osmand/{token}":
        params |= {"id": "phone", "lat": 52, "lon": 13}
    request = {"method": method, "url": path.format_map(ids), "params": params}
    if route == "PUT /vehicles/{vehicle_id}/photo":
        return request | {"files": {"photo": encode_image()}}
    return request | {"json": build_bodies(ids).get(route)}


def build_bodies(ids):
    vehicle = {"vehicleId": ids["vehicle_id"]}
    circle = {"shape": "circle", "center": {"lat": 52, "lon": 13}, "radiusM": 100}
    return {
        "POST /ingest/positions": {"positions": []},
        "POST /auth/login": {"email": ids["email"], "password": PASSWORD},
        "POST /auth/password": {"currentPassword": PASSWORD, "newPassword": "battery staple"},
        "POST /auth/sso/start": {"email": ids["email"]},
        "POST /auth/sso/login": {
            "nonce": "unknown",
            "code": "unknown",
            "codeVerifier": "v" * 43,
            "redirectUri": "com.roadstead.app://sso/callback",
        },
        "POST /commands": vehicle | {"type": "status_request"},
        "POST /vehicles": {"name": "Van 08", "plate": "B-NEW 8"},
        "PATCH /vehicles/{vehicle_id}": {"name": "Van 09"},
        "POST /devices": vehicle | {"imei": ids["unused_imei"], "model": "FMB920"},
        "PATCH /devices/{device_id}": {"model": "FMC130"},
        "POST /operators": vehicle | {"name": "Ana Costa"},
        "PATCH /operators/{operator_id}": {"name": "Ana Costa"},
        "POST /geofences": circle | {"name": "Depot", "type": "allowed", "notifyOn": ["exit"]},
        "PATCH /geofences/{geofence_id}": {"active": False},
        "POST /compliance": vehicle | {"kind": "inspection", "expiresOn": "2030-01-01"},
        "PATCH /compliance/{item_id}": {"expiresOn": "2030-01-01"},
        "POST /reports": build_time_range() | {"type": "activity"},
        "POST /reports/{report_id}/share": {"recipientIds": [ids["user_id"]]},
        "PATCH /trips/{trip_id}": {"protected": True},
        "POST /alerts/acknowledge": {"raisedUntil": get_current_time().isoformat()},
        "PATCH /notifications/preferences": {"notifySeverities": ["critical"]},
    }


def build_time_range():
    now = get_current_time()
    return {"from": (now - timedelta(days=7)).isoformat(), "to": now.isoformat()}
