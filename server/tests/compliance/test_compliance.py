from datetime import UTC, date, datetime

import pytest

from roadstead.enums import ComplianceKind
from roadstead.models import ComplianceItem
from tests.responses import fetch_item_values, list_field_errors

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

    assert fetch_item_values(client, "/compliance", "expiresOn", status="due_soon") == [
        "2027-01-09",
        "2027-02-08",
    ]


def test_summary_counts_each_status(client, create_item):
    for expires_on in ["2027-01-08", "2027-01-09", "2027-02-08"]:
        create_item(expires_on)

    summary = client.get("/compliance/summary").json()

    assert summary == {"expiredCount": 1, "dueSoonCount": 2, "validCount": 0}


def test_next_page_continues_in_expiry_order(client, create_item):
    for expires_on in ["2027-09-01", "2027-03-01", "2027-03-01"]:
        create_item(expires_on)
    cursor = client.get("/compliance", params={"limit": 1}).json()["nextCursor"]

    assert fetch_item_values(client, "/compliance", "expiresOn", cursor=cursor) == [
        "2027-03-01",
        "2027-09-01",
    ]


def test_vehicle_filter_omits_other_vehicles(client, create_item):
    create_item(name="Van 07")
    item = create_item(name="Truck 12")

    assert fetch_item_values(
        client, "/compliance", "vehicleName", vehicleId=str(item.vehicle_id)
    ) == ["Truck 12"]


@pytest.mark.parametrize("search", [" truck ", "ax-412"])
def test_search_matches_name_or_plate(client, create_item, search):
    create_item(name="Van 07")
    create_item(name="Truck 12", plate="AX 41207")

    assert fetch_item_values(client, "/compliance", "vehicleName", search=search) == ["Truck 12"]


def test_archived_vehicle_is_neither_listed_nor_counted(client, create_item):
    create_item(archived=True)

    assert fetch_item_values(client, "/compliance", "id") == []
    assert client.get("/compliance/summary").json()["validCount"] == 0


def test_added_document_is_listed(client, vehicle):
    post_item(client, vehicle.id, kind="inspection")

    assert fetch_item_values(client, "/compliance", "kind") == ["inspection"]


def test_second_document_of_a_kind_is_refused(client, create_item):
    response = post_item(client, create_item().vehicle_id)

    assert list_field_errors(response) == [("kind", "duplicate")]


def test_document_for_an_archived_vehicle_is_refused(client, create_vehicle):
    response = post_item(client, create_vehicle(archived=True).id)

    assert response.json()["code"] == "vehicle_archived"


def test_renewal_makes_an_expired_document_valid(client, create_item):
    client.patch(f"/compliance/{create_item('2027-01-01').id}", json={"expiresOn": "2028-01-01"})

    assert fetch_item_values(client, "/compliance", "status") == ["valid"]


def test_deleted_document_is_not_listed(client, create_item):
    client.delete(f"/compliance/{create_item().id}")

    assert fetch_item_values(client, "/compliance", "id") == []
