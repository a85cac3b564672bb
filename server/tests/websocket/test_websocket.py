import pytest
from fastapi import WebSocketDisconnect

from roadstead.auth.sessions import revoke_sessions
from roadstead.enums import Role
from roadstead.websocket.publisher import Topic, publish_change


@pytest.fixture(autouse=True)
def shorten_intervals(monkeypatch):
    monkeypatch.setattr("roadstead.websocket.connection.ACCESS_CHECK_INTERVAL_S", 0.02)
    monkeypatch.setattr("roadstead.websocket.feed.POSITION_INTERVAL_S", 0)


@pytest.fixture
def commit_change(session, workspace):
    def commit_change(topic, *records):
        publish_change(session, workspace.id, topic, [record.id for record in records])
        session.commit()

    return commit_change


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


@pytest.mark.parametrize("first_message", ['{"token": "invalid"}', "{}", "not json"])
def test_socket_without_a_valid_token_is_closed(running_client, first_message):
    with running_client.websocket_connect("/ws") as socket:
        socket.send_text(first_message)

        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize("role", ["operator", "custodian"])
def test_limited_role_receives_only_assigned_positions(
    open_socket, commit_change, create_user, create_operator, create_located_vehicle, role
):
    user = create_user(role)
    assigned_vehicle = create_located_vehicle(name="Assigned", **{role: create_operator(user=user)})
    socket = open_socket(user)

    commit_change(Topic.POSITIONS, assigned_vehicle, create_located_vehicle(name="Unassigned"))

    assert [position["name"] for position in socket.receive_json()["positions"]] == ["Assigned"]


def test_many_positions_are_split_across_messages(
    monkeypatch, open_socket, commit_change, create_user, create_located_vehicle
):
    monkeypatch.setattr("roadstead.websocket.feed.MAX_MESSAGE_POSITION_COUNT", 2)
    socket = open_socket(create_user())

    commit_change(Topic.POSITIONS, *[create_located_vehicle(name=name) for name in "ABC"])

    first, second = socket.receive_json()["positions"], socket.receive_json()["positions"]
    assert (len(first), len(second)) == (2, 1)
    assert {position["name"] for position in first + second} == {"A", "B", "C"}


def test_operator_receives_only_own_alerts(
    open_socket, commit_change, create_user, create_operator, create_alert, vehicle
):
    user = create_user("operator")
    own_alert = create_alert(vehicle, operator_id=create_operator(user=user).id)
    socket = open_socket(user)

    commit_change(Topic.RAISED_ALERTS, own_alert, create_alert(vehicle))

    assert [alert["id"] for alert in socket.receive_json()["alerts"]] == [str(own_alert.id)]


def test_rolled_back_change_is_not_sent(
    open_socket, commit_change, create_user, session, workspace
):
    socket = open_socket(create_user())
    session.refresh(workspace)
    publish_change(session, workspace.id, Topic.ASSETS)
    session.rollback()

    commit_change(Topic.GEOFENCES)

    assert socket.receive_json() == {"type": "changed", "resource": "geofences"}


def test_revoked_session_closes_the_socket(open_socket, create_user, session):
    user = create_user()
    socket = open_socket(user)

    revoke_sessions(session, user)
    session.commit()

    assert receive_close_code(socket) == 4401


def test_role_change_closes_the_socket(open_socket, create_user, session):
    user = create_user("manager")
    socket = open_socket(user)

    user.role = Role.INSPECTOR
    session.commit()

    assert receive_close_code(socket) == 4409


def test_reassignment_closes_the_socket(
    open_socket, create_user, create_operator, create_vehicle, session
):
    user = create_user("operator")
    vehicle = create_vehicle(operator=create_operator(user=user))
    socket = open_socket(user)

    vehicle.operator = None
    session.commit()

    assert receive_close_code(socket) == 4409
