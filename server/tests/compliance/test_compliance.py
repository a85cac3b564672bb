from datetime import UTC, date, datetime

import pytest

from roadstead.enums import ComplianceKind
from roadstead.models import ComplianceItem

# 00:30 on 9 January in the workspace's time zone, Europe/Berlin.
pytestmark = pytest.mark.time_machine(datetime(2027, 1, 8, 23, 30, tzinfo=UTC), tick=False)


@pytest.fixture
def create_item(save_record, create_vehicle):
    """Create an insurance document on a new vehicle."""

    def create_item(expires_on="2027-06-01", **vehicle_fields):
        vehicle = create_vehicle(**vehicle_fields)
        item = ComplianceItem(
            workspace_id=vehicle.workspace_id,
            vehicle_id=vehicle.id,
            kind=ComplianceKind.INSURANCE,
            expires_on=date.fromisoformat(expires_on),
        )
        return save_record(item)

    return create_item


def list_values(client, field, **params):
    return [item[field] for item in client.get("/compliance", params=params).json()["items"]]


def post_item(client, vehicle_id, **fields):
    body = {"vehicleId": str(vehicle_id), "kind": "insurance", "expiresOn": "2027-06-01"}
    return client.post("/compliance", json=body | fields)


@pytest.mark.parametrize(
    ("expires_on", "expected_status", "expected_day_count"),
    [
        ("2027-01-08", "expired", -1),
        ("2027-01-09", "due_soon", 0),
        ("2027-02-08", "due_soon", 30),
        ("2027-02-09", "valid", 31),
    ],
)
def test_status_follows_the_workspace_date(
    client, create_item, expires_on, expected_status, expected_day_count
):
    create_item(expires_on)

    [item] = client.get("/compliance").json()["items"]

    assert (item["status"], item["daysUntilExpiry"]) == (expected_status, expected_day_count)


def test_status_filter_includes_both_boundary_days(client, create_item):
    for expires_on in ["2027-01-08", "2027-01-09", "2027-02-08", "2027-02-09"]:
        create_item(expires_on)

    assert list_values(client, "expiresOn", status="due_soon") == ["2027-01-09", "2027-02-08"]


def test_summary_counts_each_status(client, create_item):
    for expires_on in ["2027-01-08", "2027-01-09", "2027-02-08"]:
        create_item(expires_on)

    summary = client.get("/compliance/summary").json()

    assert summary == {"expiredCount": 1, "dueSoonCount": 2, "validCount": 0}


def test_next_page_continues_in_expiry_order(client, create_item):
    for expires_on in ["2027-09-01", "2027-03-01", "2027-03-01"]:
        create_item(expires_on)
    cursor = client.get("/compliance", params={"limit": 1}).json()["nextCursor"]

    assert list_values(client, "expiresOn", cursor=cursor) == ["2027-03-01", "2027-09-01"]


def test_vehicle_filter_omits_other_vehicles(client, create_item):
    create_item(name="Van 07")
    item = create_item(name="Truck 12")

    assert list_values(client, "vehicleName", vehicleId=str(item.vehicle_id)) == ["Truck 12"]


@pytest.mark.parametrize("search", [" truck ", "ax-412"])
def test_search_matches_name_or_plate(client, create_item, search):
    create_item(name="Van 07")
    create_item(name="Truck 12", plate="AX 41207")

    assert list_values(client, "vehicleName", search=search) == ["Truck 12"]


def test_archived_vehicle_is_neither_listed_nor_counted(client, create_item):
    create_item(archived=True)

    assert list_values(client, "id") == []
    assert client.get("/compliance/summary").json()["validCount"] == 0


def test_added_document_is_listed(client, vehicle):
    post_item(client, vehicle.id, kind="inspection")

    assert list_values(client, "kind") == ["inspection"]


def test_second_document_of_a_kind_is_refused(client, create_item):
    [error] = post_item(client, create_item().vehicle_id).json()["fieldErrors"]

    assert (error["field"], error["code"]) == ("kind", "duplicate")


def test_document_for_an_archived_vehicle_is_refused(client, create_vehicle):
    response = post_item(client, create_vehicle(archived=True).id)

    assert response.json()["code"] == "vehicle_archived"


def test_renewal_makes_an_expired_document_valid(client, create_item):
    client.patch(f"/compliance/{create_item('2027-01-01').id}", json={"expiresOn": "2028-01-01"})

    assert list_values(client, "status") == ["valid"]


def test_deleted_document_is_not_listed(client, create_item):
    client.delete(f"/compliance/{create_item().id}")

    assert list_values(client, "id") == []


def test_other_workspace_is_out_of_scope(client, create_item, other_workspace):
    item = create_item(workspace_id=other_workspace.id)

    assert list_values(client, "id") == []
    assert client.delete(f"/compliance/{item.id}").status_code == 404
    assert post_item(client, item.vehicle_id, kind="inspection").status_code == 404


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [("inspector", 200), ("dispatcher", 403), ("operator", 403), ("custodian", 403)],
)
def test_reading_requires_view_compliance(create_client, create_user, role, expected_status):
    assert create_client(create_user(role)).get("/compliance").status_code == expected_status


def test_inspector_cannot_edit(create_client, create_user, create_item):
    client = create_client(create_user("inspector"))
    item = create_item()
    path = f"/compliance/{item.id}"

    assert post_item(client, item.vehicle_id, kind="inspection").status_code == 403
    assert client.patch(path, json={"expiresOn": "2028-01-01"}).status_code == 403
    assert client.delete(path).status_code == 403
