import pytest

from roadstead.enums import OperatorStatus, VehicleStatus
from roadstead.models import VehicleState
from tests.responses import fetch_item_values


def test_new_vehicle_is_offline_without_a_position(client):
    vehicle = client.post("/vehicles", json={"name": "Van 01", "plate": "B 1"}).json()

    assert (vehicle["status"], vehicle["position"]) == ("offline", None)


def test_plate_is_unique_without_case_or_outer_spaces(client, create_vehicle):
    create_vehicle(plate="BKTR 482")

    response = client.post("/vehicles", json={"name": "Van 02", "plate": " bktr  482 "})

    assert response.json()["fieldErrors"] == [
        {"field": "plate", "code": "duplicate", "message": "plate is in use"}
    ]


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [
        (" VAN ", ["Van 07"]),
        ("bktr-482", ["Van 07"]),
        ("raman", ["Van 07"]),
        ("%", ["100% electric"]),
        ("_", []),
    ],
)
def test_search_matches_name_plate_or_operator(
    client, create_vehicle, create_operator, search, expected_names
):
    create_vehicle(name="Van 07", plate="BKTR 482", operator=create_operator(name="Dev Raman"))
    create_vehicle(name="100% electric")

    assert fetch_item_values(client, "/vehicles", "name", search=search) == expected_names


@pytest.mark.parametrize("params", [{"status": "idle"}, {"hasOperator": True}, {"hasDevice": True}])
def test_filter_lists_only_matching_vehicles(
    client, create_vehicle, create_operator, create_device, params
):
    state = VehicleState(status=VehicleStatus.IDLE)
    create_vehicle(name="Van 01", state=state, operator=create_operator(), device=create_device())
    create_vehicle(name="Van 02")

    assert fetch_item_values(client, "/vehicles", "name", **params) == ["Van 01"]


def test_cursor_continues_after_the_previous_page(client, create_vehicle):
    for name in ["C", "A", "B"]:
        create_vehicle(name=name)

    cursor = client.get("/vehicles", params={"limit": 2}).json()["nextCursor"]

    assert fetch_item_values(client, "/vehicles", "name", cursor=cursor) == ["C"]


@pytest.mark.parametrize("params", [{"cursor": "not-a-cursor"}, {"cursor": "WzFd"}, {"limit": 501}])
def test_invalid_page_parameter_is_refused(client, params):
    assert client.get("/vehicles", params=params).status_code == 422


@pytest.mark.parametrize("role", ["operator", "custodian"])
def test_limited_role_lists_only_assigned_vehicles(
    create_client, create_user, create_operator, create_vehicle, role
):
    user = create_user(role)
    create_vehicle(name="Assigned", **{role: create_operator(user=user)})
    create_vehicle(name="Unassigned")

    assert fetch_item_values(create_client(user), "/vehicles", "name") == ["Assigned"]


def test_operator_without_a_linked_record_lists_no_vehicles(create_client, create_user, vehicle):
    assert fetch_item_values(create_client(create_user("operator")), "/vehicles", "name") == []


def test_inspector_reads_only_name_and_plate(
    create_client, create_user, create_vehicle, create_operator
):
    vehicle = create_vehicle(operator=create_operator())

    body = create_client(create_user("inspector")).get(f"/vehicles/{vehicle.id}").json()

    assert {key for key, value in body.items() if value} == {"id", "name", "plate"}


def test_assigning_a_device_takes_it_from_its_previous_vehicle(
    client, create_vehicle, create_device
):
    device = create_device()
    previous_vehicle = create_vehicle(device=device)

    response = client.patch(f"/vehicles/{create_vehicle().id}", json={"deviceId": str(device.id)})

    assert response.json()["deviceId"] == str(device.id)
    assert client.get(f"/vehicles/{previous_vehicle.id}").json()["deviceId"] is None


def test_assigning_a_device_frees_the_previous_device(client, create_vehicle, create_device):
    previous_device = create_device()
    vehicle = create_vehicle(device=previous_device)

    client.patch(f"/vehicles/{vehicle.id}", json={"deviceId": str(create_device().id)})

    assert client.get(f"/devices/{previous_device.id}").json()["vehicleId"] is None


@pytest.mark.parametrize(
    ("changes", "is_assigned"), [({"name": "Van 09"}, True), ({"operatorId": None}, False)]
)
def test_only_an_explicit_null_unassigns_the_operator(
    client, create_vehicle, create_operator, changes, is_assigned
):
    vehicle = create_vehicle(operator=create_operator())

    response = client.patch(f"/vehicles/{vehicle.id}", json=changes)

    assert (response.json()["operatorId"] is not None) == is_assigned


def test_inactive_operator_cannot_be_assigned(client, vehicle, create_operator):
    operator = create_operator(status=OperatorStatus.INACTIVE)

    response = client.patch(f"/vehicles/{vehicle.id}", json={"operatorId": str(operator.id)})

    assert response.json()["fieldErrors"][0]["code"] == "operator_inactive"


def test_device_of_another_workspace_cannot_be_assigned(
    client, vehicle, create_device, other_workspace
):
    device = create_device(workspace_id=other_workspace.id)

    response = client.patch(f"/vehicles/{vehicle.id}", json={"deviceId": str(device.id)})

    assert response.status_code == 404


def test_archiving_clears_assignments(client, create_vehicle, create_device, create_operator):
    vehicle = create_vehicle(device=create_device(), operator=create_operator())

    body = client.patch(f"/vehicles/{vehicle.id}", json={"archived": True}).json()

    assert (body["deviceId"], body["operatorId"]) == (None, None)


def test_archived_vehicle_is_listed_only_on_request(client, create_vehicle):
    create_vehicle(name="Van 07", archived=True)

    assert fetch_item_values(client, "/vehicles", "name") == []
    assert fetch_item_values(client, "/vehicles", "name", archived=True) == ["Van 07"]
