import ssl
from datetime import UTC, datetime

import pytest
import trustme

from dev.frames import gt06, teltonika
from roadstead.config import Settings
from roadstead.gateway import create_tls_context
from roadstead.protocols.messages import Report
from roadstead.protocols.tcp_codecs import GT06_CODEC, TELTONIKA_CODEC
from roadstead.tracking.service import process_outbox
from tests.clock import NOW

EARLIER = datetime(2027, 1, 8, 11, 59, tzinfo=UTC)
IMEI = "352093081452251"
LOGIN = teltonika.build_login(IMEI)
FIRST_FRAME = teltonika.build_record_frame([teltonika.build_record(Report(EARLIER, 52, 13))])
SECOND_FRAME = teltonika.build_record_frame([teltonika.build_record(Report(NOW, 52.001, 13))])
LOGIN_AND_FRAME_REPLY = bytes.fromhex("01 00000001")
GPS_BLOCK = gt06.build_gps_block(Report(EARLIER, 52, 13))
GT06_HEARTBEAT = gt06.build_heartbeat(gt06.build_status_block(ignition=False))


@pytest.fixture
def device(create_device, vehicle):
    return create_device(imei=IMEI, protocol="teltonika", vehicle=vehicle)


@pytest.fixture
def open_connection(start_gateway, device):
    return start_gateway(TELTONIKA_CODEC)


@pytest.fixture
def connection(open_connection):
    connection = open_connection()
    connection.send_frames(LOGIN)
    connection.read_bytes(1)
    return connection


def test_record_is_stored_before_it_is_acknowledged(connection, list_stored_positions):
    connection.send_frames(FIRST_FRAME)

    assert connection.read_bytes(4).hex() == "00000001"
    assert [row.latitude for row in list_stored_positions()] == [52]


def test_merged_and_split_frames_are_stored(open_connection, list_stored_positions):
    connection = open_connection()

    connection.send_frames(LOGIN, FIRST_FRAME, b"\xff", SECOND_FRAME[:20])
    connection.read_bytes(5)
    connection.send_frames(SECOND_FRAME[20:])
    connection.read_bytes(4)

    assert [row.latitude for row in list_stored_positions()] == [52, 52.001]


def test_backlog_larger_than_the_buffer_is_acknowledged_in_full(connection):
    connection.send_frames(FIRST_FRAME * 1000)

    assert connection.read_bytes(4000) == b"\x00\x00\x00\x01" * 1000


@pytest.mark.parametrize("fields", [{"imei": "1" * 15}, {"protocol": "gt06"}, {"archived": True}])
def test_login_needs_a_device_registered_for_the_protocol(start_gateway, create_device, fields):
    create_device(**{"imei": IMEI, "protocol": "teltonika"} | fields)
    connection = start_gateway(TELTONIKA_CODEC)()

    connection.send_frames(LOGIN)

    assert connection.read_bytes(2) == b"\x00"


def test_device_moved_while_connected_reports_for_its_new_vehicle(
    client, connection, device, create_vehicle, list_stored_positions
):
    new_vehicle = create_vehicle()
    client.patch(f"/vehicles/{new_vehicle.id}", json={"deviceId": str(device.id)})

    connection.send_frames(SECOND_FRAME)
    connection.read_bytes(4)

    assert [row.vehicle_id for row in list_stored_positions()] == [new_vehicle.id]


def test_archiving_the_device_ends_its_connection(client, connection, device):
    client.patch(f"/devices/{device.id}", json={"archived": True})

    connection.send_frames(FIRST_FRAME)

    assert connection.read_bytes(4) == b""


@pytest.mark.parametrize("data", [b"GET / HTTP/1.1\r\n", FIRST_FRAME], ids=["garbage", "no_login"])
def test_invalid_stream_closes_only_its_own_connection(open_connection, connection, data):
    invalid_connection = open_connection()

    invalid_connection.send_frames(data)
    connection.send_frames(FIRST_FRAME)

    assert invalid_connection.read_bytes(1) == b""
    assert connection.read_bytes(4).hex() == "00000001"


def test_frame_before_garbage_is_acknowledged(connection):
    connection.send_frames(FIRST_FRAME, b"garbage")

    assert connection.read_bytes(5).hex() == "00000001"


def test_undecodable_frame_is_counted_on_the_device(connection, session, device):
    connection.send_frames(teltonika.build_record_frame([b"truncated"]))
    connection.read_bytes(4)

    session.refresh(device)
    assert device.rejection_counts == {"malformed": 1}


def test_only_a_connection_without_login_is_closed_after_30_s(open_connection, time_machine):
    anonymous_connection, connection = open_connection(), open_connection()
    connection.send_frames(LOGIN)
    connection.read_bytes(1)

    time_machine.shift(30)

    assert anonymous_connection.read_bytes(1) == b""
    connection.send_frames(FIRST_FRAME)
    assert connection.read_bytes(4).hex() == "00000001"


def test_idle_connection_is_closed_after_two_hours(connection, time_machine):
    time_machine.shift(7200)

    assert connection.read_bytes(1) == b""


def test_gt06_ignition_change_survives_an_outage(
    gt06_connection, fail_next_commit, list_stored_positions
):
    fail_next_commit()

    gt06_connection.send_frames(GT06_HEARTBEAT)
    gt06_connection.read_frame(GT06_CODEC)

    assert [row.ignition for row in list_stored_positions()] == [False]


def test_gt06_location_survives_an_outage(gt06_connection, fail_next_commit, list_stored_positions):
    fail_next_commit()

    gt06_connection.send_frames(gt06.build_location(GPS_BLOCK), GT06_HEARTBEAT)
    gt06_connection.read_frame(GT06_CODEC)

    rows = list_stored_positions()
    assert [(row.latitude, row.ignition) for row in rows] == [(52, None), (None, False)]


@pytest.mark.parametrize("event", ["sos", "power_cut"])
def test_gt06_alarm_becomes_a_critical_alert(gt06_connection, session, client, event):
    alarm = gt06.build_alarm(GPS_BLOCK, gt06.build_status_block(ignition=False, event=event))

    gt06_connection.send_frames(gt06.build_location(GPS_BLOCK), alarm)
    gt06_connection.read_frame(GT06_CODEC)
    process_outbox(session)

    [alert] = client.get("/alerts").json()["items"]
    assert (alert["kind"], alert["severity"]) == (event, "critical")


def test_tracker_reports_over_tls(start_gateway, device, tmp_path):
    authority = trustme.CA()
    certificate_file = tmp_path / "gateway.pem"
    authority.issue_cert("127.0.0.1").private_key_and_cert_chain_pem.write_to_path(certificate_file)
    server_context = create_tls_context(Settings(gateway_tls_certificate_file=certificate_file))
    client_context = ssl.create_default_context(cadata=authority.cert_pem.bytes().decode())
    connection = start_gateway(TELTONIKA_CODEC, server_context)()

    with client_context.wrap_socket(connection.tcp_socket, server_hostname="127.0.0.1") as tls:
        connection.tcp_socket = tls
        connection.send_frames(LOGIN, FIRST_FRAME)

        assert connection.read_bytes(5) == LOGIN_AND_FRAME_REPLY


def test_plain_tcp_beyond_loopback_is_refused():
    with pytest.raises(SystemExit, match="GATEWAY_ALLOW_PLAIN_TCP"):
        create_tls_context(Settings(gateway_host="0.0.0.0"))


def test_plain_tcp_beyond_loopback_can_be_switched_on():
    settings = Settings(gateway_host="0.0.0.0", gateway_allow_plain_tcp=True)

    assert create_tls_context(settings) is None
