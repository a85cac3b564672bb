from datetime import UTC, datetime
from uuid import uuid4

import pytest

pytestmark = pytest.mark.time_machine(datetime(2027, 1, 9, 10, tzinfo=UTC), tick=False)


@pytest.fixture
def inspector(create_user):
    return create_user("inspector", name="Ines Duarte", email="ines@havel.example")


@pytest.fixture
def share_report(client, create_report):
    def share_report(recipient_ids, **options):
        body = {"recipientIds": [str(recipient_id) for recipient_id in recipient_ids]}
        return client.post(f"/reports/{create_report()['id']}/share", json=body | options)

    return share_report


def test_email_names_the_report_and_its_range(share_report, mailbox, inspector):
    share_report([inspector.id])

    [message] = mailbox.messages
    assert message["To"] == "ines@havel.example"
    assert message["Subject"] == "Utilisation report, 7 Jan 2027 to 8 Jan 2027"


def test_attachment_is_the_csv_with_a_byte_order_mark(
    share_report, mailbox, inspector, create_daily_total, create_vehicle
):
    vehicle = create_vehicle(name="Фургон 7", plate="BKTR 482")
    create_daily_total(vehicle, distance_km=160.9344, driving_s=43_200)

    share_report([inspector.id], distanceUnit="mi")

    [attachment] = mailbox.messages[0].iter_attachments()
    assert attachment.get_filename() == "utilisation-2027-01-07-to-2027-01-08.csv"
    assert attachment.get_content() == (
        "\ufeffVehicle,Plate,Utilisation (%),Days used,Trips,Distance (mi),"
        "Driving (h:mm),Idle (h:mm)\r\n"
        "Фургон 7,BKTR 482,25.0,1,1,100.0,12:00,0:00\r\n"
    )


@pytest.mark.usefixtures("smtp_settings")
def test_unreachable_mail_server_is_an_error(share_report, inspector):
    assert share_report([inspector.id]).json()["code"] == "mail_delivery_failed"


def test_response_names_the_refused_recipient(share_report, mailbox, inspector, create_user):
    mailbox.rejections[inspector.email] = "550 No such user"

    result = share_report([inspector.id, create_user().id]).json()

    assert [recipient["name"] for recipient in result["refusedRecipients"]] == ["Ines Duarte"]


def test_recipients_are_active_teammates_who_may_read_reports(
    client, inspector, create_user, other_workspace
):
    create_user("dispatcher")
    create_user("manager", active=False)
    create_user("manager", workspace_id=other_workspace.id)

    recipients = client.get("/reports/recipients").json()["items"]

    assert [recipient["name"] for recipient in recipients] == ["Ines Duarte", "Maya Okafor"]


def test_one_ineligible_recipient_stops_the_email(share_report, mailbox, inspector, create_user):
    response = share_report([inspector.id, create_user("dispatcher").id])

    assert response.json()["fieldErrors"][0]["code"] == "invalid_recipient"
    assert mailbox.messages == []


@pytest.mark.parametrize(("recipient_count", "expected"), [(0, "too_short"), (21, "too_long")])
def test_recipient_count_is_limited(share_report, recipient_count, expected):
    response = share_report([uuid4() for _ in range(recipient_count)])

    assert response.json()["fieldErrors"][0]["code"] == expected
