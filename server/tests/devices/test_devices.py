from datetime import timedelta

import pytest

from roadstead.clock import get_current_time
from roadstead.config import get_settings


def post_device(client, imei="350000000000071", **fields):
    return client.post("/devices", json={"imei": imei, "model": "FMB920", **fields})


@pytest.mark.parametrize("imei", ["350000000000071", " 35 000000 000007 1 ", "35-000000-000007-1"])
def test_imei_may_be_typed_with_spaces_or_dashes(client, imei):
    assert post_device(client, imei).json()["imei"] == "350000000000071"


@pytest.mark.parametrize("imei", ["35000000000007", "3500000000000711", "35000000000007X"])
def test_imei_needs_fifteen_digits(client, imei):
    assert post_device(client, imei).json()["fieldErrors"][0]["code"] == "invalid_imei"


def test_imei_is_unique(client):
    post_device(client)

    assert post_device(client).json()["fieldErrors"][0]["code"] == "duplicate"


def test_ingest_token_is_returned_only_at_creation(client):
    device = post_device(client).json()

    assert "ingestToken" in device
    assert "ingestToken" not in client.get(f"/devices/{device['id']}").json()


def test_rotating_the_token_revokes_the_previous_one(client):
    device = post_device(client).json()

    client.post(f"/devices/{device['id']}/token")

    headers = {"Authorization": f"Bearer {device['ingestToken']}"}
    response = client.post("/ingest/positions", json={"positions": []}, headers=headers)
    assert response.status_code == 401


def test_archiving_unassigns_the_device(client, create_device, vehicle):
    device = create_device(vehicle=vehicle)

    assert (
        client.patch(f"/devices/{device.id}", json={"archived": True}).json()["vehicleId"] is None
    )


@pytest.mark.parametrize(
    "params", [{"assigned": True}, {"online": True}, {"search": "van 07"}, {"search": "86 1234"}]
)
def test_filter_lists_only_matching_devices(client, create_device, vehicle, params):
    create_device(imei="861234000000001", vehicle=vehicle, last_seen_at=get_current_time())
    create_device()

    devices = client.get("/devices", params=params).json()["items"]

    assert [device["imei"] for device in devices] == ["861234000000001"]


def test_new_device_replaces_the_device_of_its_vehicle(client, create_device, vehicle):
    previous_device = create_device(vehicle=vehicle)

    device = post_device(client, vehicleId=str(vehicle.id)).json()

    assert device["vehicleId"] == str(vehicle.id)
    assert client.get(f"/devices/{previous_device.id}").json()["vehicleId"] is None


def test_no_device_is_created_for_an_archived_vehicle(client, create_vehicle):
    response = post_device(client, vehicleId=str(create_vehicle(archived=True).id))

    assert response.json()["code"] == "vehicle_archived"
    assert client.get("/devices").json()["items"] == []


def test_new_osmand_device_supports_no_commands(client):
    response = post_device(client, protocol="osmand", supportedCommands=["engine_lock"])

    assert response.json()["supportedCommands"] == []


def test_changing_the_protocol_to_osmand_removes_the_commands(client):
    device = post_device(client, supportedCommands=["engine_lock"]).json()

    response = client.patch(f"/devices/{device['id']}", json={"protocol": "osmand"})

    assert response.json()["supportedCommands"] == []


@pytest.mark.parametrize(("age_min", "expected_online"), [(14, True), (15, False)])
def test_device_is_online_for_15_minutes(client, create_device, age_min, expected_online):
    device = create_device(last_seen_at=get_current_time() - timedelta(minutes=age_min))

    assert client.get(f"/devices/{device.id}").json()["online"] is expected_online


def test_clearing_rejections_resets_the_counts(client, create_device):
    device = create_device(rejection_counts={"no_fix": 3})

    client.delete(f"/devices/{device.id}/rejections")

    assert client.get(f"/devices/{device.id}").json()["rejectionCounts"] == {}


@pytest.mark.parametrize(
    ("public_host", "expected_host"), [(None, "testserver"), ("gps.example", "gps.example")]
)
def test_gateway_host_defaults_to_the_api_host(client, monkeypatch, public_host, expected_host):
    monkeypatch.setattr(get_settings(), "gateway_public_host", public_host)

    assert client.get("/devices/gateway").json()["host"] == expected_host
