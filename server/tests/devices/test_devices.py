import pytest

from roadstead.clock import get_current_time


def post_device(client, imei="350000000000071"):
    return client.post("/devices", json={"imei": imei, "model": "FMB920"})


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
