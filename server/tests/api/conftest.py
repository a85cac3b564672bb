from datetime import timedelta
from uuid import uuid4

import pytest

from roadstead.auth.passwords import hash_password
from roadstead.auth.sessions import create_session_token
from roadstead.clock import get_current_time, get_local_date
from roadstead.enums import Role
from roadstead.models import (
    Command,
    ComplianceItem,
    Geofence,
    Operator,
    Report,
    User,
    VehiclePhoto,
    Workspace,
)
from tests.api.routes import PASSWORD
from tests.images import encode_image

ROLES_BY_CALLER = {role.value: role for role in Role} | {
    "other_operator": Role.OPERATOR,
    "other_custodian": Role.CUSTODIAN,
    "other_workspace": Role.ADMIN,
}


@pytest.fixture
def create_callers(session, save_record, create_vehicle):
    def create_callers():
        """Return the users and the tokens of two new workspaces, by column of the access table."""
        workspace = save_record(Workspace(name="Havel Freight", timezone="UTC"))
        other_workspace = save_record(Workspace(name="Elbe Couriers", timezone="UTC"))
        password_hash = hash_password(PASSWORD)
        users = {}
        for caller, role in ROLES_BY_CALLER.items():
            workspace_id = other_workspace.id if caller == "other_workspace" else workspace.id
            fields = {"workspace_id": workspace_id, "name": caller}
            email = f"{uuid4().hex}@havel.example"
            users[caller] = User(**fields, email=email, role=role, password_hash=password_hash)
            if role in (Role.OPERATOR, Role.CUSTODIAN):
                users[caller].operator = Operator(**fields)
        session.add_all(users.values())
        session.flush()
        tokens = {caller: create_session_token(session, user) for caller, user in users.items()}
        create_vehicle(
            workspace_id=workspace.id,
            operator=users["other_operator"].operator,
            custodian=users["other_custodian"].operator,
        )
        return users, tokens

    return create_callers


@pytest.fixture
def create_records(
    session, create_located_vehicle, create_tracker, create_trip, create_alert, create_daily_total
):
    def create_records(users):
        """Create a vehicle with a record of each kind. Return the ids by path parameter name."""
        admin, operator = users["admin"], users["operator"].operator
        now, today = get_current_time(), get_local_date("UTC")
        owner = {"workspace_id": admin.workspace_id}
        vehicle = create_located_vehicle(
            **owner, operator=operator, custodian=users["custodian"].operator
        )
        tracker = create_tracker(vehicle)
        trip = create_trip(vehicle, operator_id=operator.id)
        create_trip(vehicle, now - timedelta(hours=2), operator_id=operator.id, protected_at=now)
        create_daily_total(vehicle, today.isoformat(), operator_id=operator.id, distance_km=120)
        circle = {"shape": "circle", "center": {"lat": 52, "lon": 13}, "radius_m": 100}
        days = {"first_day": today, "last_day": today}
        records = {
            "user_id": admin,
            "vehicle_id": vehicle,
            "device_id": tracker.device,
            "operator_id": operator,
            "trip_id": trip,
            "running_trip_id": create_trip(vehicle, now, operator_id=operator.id, ended_at=None),
            "alert_id": create_alert(vehicle, operator=operator, trip_id=trip.id),
            "geofence_id": Geofence(**owner, **circle, name="Yard", type="alert", notify_on=[]),
            "item_id": ComplianceItem(**owner, vehicle=vehicle, kind="insurance", expires_on=today),
            "report_id": Report(
                **owner, **days, type="activity", created_by_id=admin.id, opened_at=now
            ),
            "command_id": Command(
                **owner,
                vehicle_id=vehicle.id,
                device_id=tracker.device.id,
                type="status_request",
                state="timeout",
                created_at=now,
                expires_at=now,
            ),
        }
        jpeg = encode_image()
        session.add(VehiclePhoto(vehicle_id=vehicle.id, list_jpeg=jpeg, full_jpeg=jpeg))
        session.add_all(records.values())
        session.commit()
        return {name: str(record.id) for name, record in records.items()} | {
            "token": tracker.token,
            "email": admin.email,
            "unused_imei": f"86{tracker.device.imei[2:]}",
        }

    return create_records


@pytest.fixture
def create_fleet(create_callers, create_records):
    def create_fleet():
        """Return the tokens of all callers and the ids of the records."""
        users, tokens = create_callers()
        ids = create_records(users)
        return tokens | {"tracker": ids["token"], "no_token": None}, ids

    return create_fleet


@pytest.fixture
def fleet(create_fleet):
    return create_fleet()


@pytest.fixture
def send_request(running_client):
    def send_request(request, token):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        return running_client.request(**request, headers=headers)

    return send_request
