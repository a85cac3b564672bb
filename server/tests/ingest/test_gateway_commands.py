import pytest

from dev.frames import gt06, teltonika
from roadstead.clock import get_current_time
from roadstead.protocols.messages import Report
from roadstead.protocols.tcp_codecs import GT06_CODEC, TELTONIKA_CODEC
from tests.clock import NOW

IMEI = "352093081452251"


class TeltonikaTracker:
    def __init__(self, connection):
        self.connection = connection
        connection.send_frames(teltonika.build_login(IMEI))
        connection.read_bytes(1)

    def send_frames(self, *frames):
        """Send record frames and read their acknowledgements."""
        self.connection.send_frames(*frames)
        self.connection.read_bytes(4 * len(frames))

    def send_reply(self, text):
        """The acknowledgement of the next frame proves that the reply has been recorded."""
        self.connection.send_frames(teltonika.build_reply(text))
        self.send_frames(build_fix_frame())

    def read_command(self):
        return teltonika.parse_command(self.connection.read_frame(TELTONIKA_CODEC))


def build_fix_frame(speed_kmh=0):
    record = teltonika.build_record(
        Report(get_current_time(), 52, 13, speed_kmh=speed_kmh, ignition=True)
    )
    return teltonika.build_record_frame([record])


def send_heartbeat(connection, engine_locked=False):
    status_block = gt06.build_status_block(ignition=False, engine_locked=engine_locked)
    connection.send_frames(gt06.build_heartbeat(status_block))
    connection.read_frame(GT06_CODEC)


def read_gt06_command(connection):
    return gt06.parse_command(connection.read_frame(GT06_CODEC))


@pytest.fixture
def teltonika_tracker(start_gateway, create_tracker, vehicle):
    create_tracker(vehicle, imei=IMEI, protocol="teltonika")
    tracker = TeltonikaTracker(start_gateway(TELTONIKA_CODEC)())
    tracker.send_frames(build_fix_frame())
    return tracker


@pytest.fixture
def gt06_connection(gt06_connection):
    """The tracker has also reported that it is parked."""
    gt06_connection.send_frames(gt06.build_location(gt06.build_gps_block(Report(NOW, 52, 13))))
    send_heartbeat(gt06_connection)
    return gt06_connection


@pytest.mark.parametrize(
    ("command_type", "expected"),
    [
        ("engine_lock", "setdigout 1"),
        ("engine_unlock", "setdigout 0"),
        ("status_request", "getstatus"),
    ],
)
def test_command_is_pushed_to_the_tracker(teltonika_tracker, post_command, command_type, expected):
    post_command(command_type)

    assert teltonika_tracker.read_command() == expected


@pytest.mark.parametrize(
    ("text", "expected"), [("DOUT1:1 Timeout:INFINITY", "acknowledged"), ("Bad syntax", "failed")]
)
def test_reply_finishes_the_command(teltonika_tracker, post_command, list_commands, text, expected):
    post_command("engine_lock")
    teltonika_tracker.read_command()

    teltonika_tracker.send_reply(text)

    assert list_commands("state", "response") == [(expected, text)]


def test_next_command_waits_for_a_real_reply(teltonika_tracker, post_command, list_commands):
    post_command("engine_unlock")
    post_command("status_request")
    teltonika_tracker.read_command()

    teltonika_tracker.send_reply("\x00\x01 serial port data")

    assert list_commands("state") == [("sent",), ("queued",)]


def test_lock_waits_for_the_next_report(teltonika_tracker, post_command, time_machine):
    time_machine.shift(5)

    post_command("engine_lock")
    post_command("status_request")

    assert teltonika_tracker.read_command() == "getstatus"


def test_lock_is_not_sent_while_a_newer_frame_is_arriving(
    teltonika_tracker, post_command, list_commands, time_machine
):
    time_machine.shift(5)
    post_command("engine_lock")
    stationary_frame = build_fix_frame(speed_kmh=0)
    time_machine.shift(2)
    moving_frame = build_fix_frame(speed_kmh=20)

    teltonika_tracker.send_frames(stationary_frame + moving_frame[:20])
    post_command("status_request")
    teltonika_tracker.send_frames(moving_frame[20:])

    assert teltonika_tracker.read_command() == "getstatus"
    assert list_commands("state", "failureReason")[0] == ("failed", "vehicle_moving")


def test_command_reaches_the_newest_connection_on_any_gateway(
    teltonika_tracker, start_gateway, post_command
):
    reconnected_tracker = TeltonikaTracker(start_gateway(TELTONIKA_CODEC)())
    reconnected_tracker.send_frames(build_fix_frame())

    post_command("status_request")

    assert reconnected_tracker.read_command() == "getstatus"


def test_deferred_lock_fails_and_is_answered_with_an_unlock(
    gt06_connection, post_command, list_commands
):
    post_command("engine_lock")
    lock = read_gt06_command(gt06_connection)

    gt06_connection.send_frames(gt06.build_reply("No fix, delay execution!", lock.server_flag))

    assert (lock.text, read_gt06_command(gt06_connection).text) == ("RELAY,1#", "RELAY,0#")
    assert list_commands("state", "failureReason", "createdByName") == [
        ("failed", "deferred_by_tracker", "Maya Okafor"),
        ("sent", None, None),
    ]


def test_server_flag_selects_the_answered_command(
    gt06_connection, post_command, list_commands, time_machine
):
    post_command("status_request")
    first_command = read_gt06_command(gt06_connection)
    send_heartbeat(gt06_connection)
    time_machine.shift(30)
    post_command("status_request")
    read_gt06_command(gt06_connection)

    gt06_connection.send_frames(gt06.build_reply("Battery:4.16V", first_command.server_flag))
    send_heartbeat(gt06_connection)

    assert list_commands("response") == [("Battery:4.16V",), (None,)]


def test_heartbeat_confirms_a_lock_whose_reply_was_lost(
    gt06_connection, post_command, is_engine_locked
):
    post_command("engine_lock")
    read_gt06_command(gt06_connection)

    send_heartbeat(gt06_connection, engine_locked=True)

    assert is_engine_locked() is True
