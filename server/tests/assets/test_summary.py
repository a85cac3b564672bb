from roadstead.enums import OperatorStatus


def test_summary_omits_archived_and_inactive_records(
    client, create_vehicle, create_device, create_operator
):
    create_vehicle(device=create_device(), operator=create_operator())
    create_vehicle(archived=True)
    create_device(archived=True)
    create_operator(status=OperatorStatus.INACTIVE)

    summary = client.get("/assets/summary").json()

    assert summary == {"vehicleCount": 1, "deviceCount": 1, "operatorCount": 1}


def test_custodian_counts_only_assigned_assets(
    create_client, create_user, create_vehicle, create_device, create_operator
):
    user = create_user("custodian")
    create_vehicle(custodian=create_operator(user=user))
    create_vehicle(device=create_device(), operator=create_operator())

    summary = create_client(user).get("/assets/summary").json()

    assert summary == {"vehicleCount": 1, "deviceCount": 0, "operatorCount": 1}


def test_custodian_without_a_linked_record_counts_nothing(create_client, create_user, vehicle):
    summary = create_client(create_user("custodian")).get("/assets/summary").json()

    assert summary == {"vehicleCount": 0, "deviceCount": 0, "operatorCount": 0}
