import pytest

from roadstead.enums import OperatorRole


@pytest.mark.parametrize(
    ("phone", "expected_status"),
    [
        ("+1 (416) 555-0107", 201),
        ("\u202a+1 416 555\u20110107\u202c", 201),
        ("030/555 01", 201),
        ("call me", 422),
        ("*21*555#", 422),
    ],
)
def test_phone_must_be_a_number(client, phone, expected_status):
    response = client.post("/operators", json={"name": "Dev Raman", "phone": phone})

    assert response.status_code == expected_status


def test_user_links_to_one_operator_only(client, create_operator, create_user):
    user = create_user("operator")
    create_operator(user=user)

    response = client.post("/operators", json={"name": "Lena Kovac", "userId": str(user.id)})

    assert response.json()["fieldErrors"][0]["field"] == "userId"


def test_user_of_another_workspace_cannot_be_linked(client, create_user, other_workspace):
    user = create_user("operator", workspace_id=other_workspace.id)

    response = client.post("/operators", json={"name": "Lena Kovac", "userId": str(user.id)})

    assert response.status_code == 404


def test_deactivating_unassigns_the_operator(client, create_operator, create_vehicle):
    operator = create_operator()
    create_vehicle(operator=operator)

    response = client.patch(f"/operators/{operator.id}", json={"status": "inactive"})

    assert response.json()["vehicleIds"] == []


@pytest.mark.parametrize(
    "params", [{"assigned": True}, {"role": "custodian"}, {"search": "555 0107"}]
)
def test_filter_lists_only_matching_operators(client, create_operator, create_vehicle, params):
    custodian = create_operator(name="Carla Mendes", role=OperatorRole.CUSTODIAN, phone="555-0107")
    create_vehicle(custodian=custodian)
    create_operator(name="Dev Raman")

    operators = client.get("/operators", params=params).json()["items"]

    assert [operator["name"] for operator in operators] == ["Carla Mendes"]


def test_custodian_sees_only_assigned_vehicles_of_an_operator(
    create_client, create_user, create_operator, create_vehicle
):
    user = create_user("custodian")
    driver = create_operator()
    create_vehicle(name="Assigned", operator=driver, custodian=create_operator(user=user))
    create_vehicle(name="Unassigned", operator=driver)

    vehicles = create_client(user).get(f"/operators/{driver.id}").json()["vehicles"]

    assert [vehicle["name"] for vehicle in vehicles] == ["Assigned"]


def test_linkable_users_are_active_unlinked_field_users(
    client, create_user, create_operator, other_workspace
):
    create_user("operator", name="Linkable")
    create_user("operator", name="Deactivated", active=False)
    create_user("operator", name="Other workspace", workspace_id=other_workspace.id)
    create_user("admin", name="Admin")
    create_operator(user=create_user("custodian", name="Linked"))

    users = client.get("/operators/linkable-users").json()["items"]

    assert [user["name"] for user in users] == ["Linkable"]


def test_linking_a_user_returns_the_user_name(client, create_operator, create_user):
    user = create_user("operator", name="Lena Kovac")

    response = client.patch(f"/operators/{create_operator().id}", json={"userId": str(user.id)})

    assert response.json()["userName"] == "Lena Kovac"


@pytest.mark.parametrize(
    ("role", "field"), [("operator", "operatorId"), ("custodian", "custodianId")]
)
def test_new_operator_is_assigned_by_role(client, vehicle, role, field):
    request = {"name": "Lena Kovac", "role": role, "vehicleId": str(vehicle.id)}

    operator = client.post("/operators", json=request).json()

    assert operator["vehicles"][0][field] == operator["id"]


def test_list_holds_every_vehicle_id_but_ten_vehicles(client, create_operator, create_vehicle):
    custodian = create_operator()
    for _ in range(11):
        create_vehicle(custodian=custodian)

    [operator] = client.get("/operators").json()["items"]

    assert len(operator["vehicleIds"]) == 11
    assert len(operator["vehicles"]) == 10


def test_list_omits_vehicles_outside_the_scope_of_a_custodian(
    create_client, create_user, create_operator, create_vehicle
):
    user = create_user("custodian")
    create_vehicle(operator=create_operator(user=user))

    [operator] = create_client(user).get("/operators").json()["items"]

    assert operator["vehicleIds"] == []
