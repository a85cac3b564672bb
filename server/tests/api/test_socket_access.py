from contextlib import suppress
from uuid import UUID

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import delete

from roadstead.models import UserSession, Vehicle
from roadstead.websocket.publisher import Topic, publish_change

RECORD_MESSAGES = {"positions", "alerts"}
# A `changed` message names a resource to refetch, and holds no record.
COMMON_CHANGES = {"changed alerts", "changed assets"}
ALL_MESSAGES = RECORD_MESSAGES | COMMON_CHANGES | {"changed commands", "changed geofences"}
EXPECTED_MESSAGES_BY_CALLER = {
    "admin": ALL_MESSAGES,
    "manager": ALL_MESSAGES,
    "dispatcher": ALL_MESSAGES,
    "operator": RECORD_MESSAGES | COMMON_CHANGES,
    "custodian": RECORD_MESSAGES | COMMON_CHANGES,
    "inspector": set(),
    "other_operator": COMMON_CHANGES,
    "other_custodian": COMMON_CHANGES,
    "other_workspace": set(),
}


def receive_until_closed(socket):
    names = set()
    with suppress(WebSocketDisconnect):
        while message := socket.receive_json():
            names.add(f"{message['type']} {message.get('resource', '')}".strip())
    return names


def test_every_topic_has_an_expected_message():
    assert len(ALL_MESSAGES) == len(Topic)


@pytest.mark.parametrize("caller", EXPECTED_MESSAGES_BY_CALLER)
def test_each_caller_receives_the_messages_in_the_table(
    running_client, fleet, session, monkeypatch, caller
):
    monkeypatch.setattr("roadstead.websocket.connection.ACCESS_CHECK_INTERVAL_S", 0.02)
    tokens, ids = fleet
    vehicle = session.get(Vehicle, UUID(ids["vehicle_id"]))
    connect = running_client.websocket_connect
    with connect("/ws") as admin_socket, connect("/ws") as caller_socket:
        for socket, token in [(admin_socket, tokens["admin"]), (caller_socket, tokens[caller])]:
            socket.send_json({"token": token})
            socket.receive_json()

        for topic in Topic:
            publish_change(session, vehicle.workspace_id, topic, [vehicle.id, ids["alert_id"]])
        session.commit()
        # Every message is queued once the admin has all. Revoking the sessions ends the stream.
        for _ in Topic:
            admin_socket.receive_json()
        session.execute(delete(UserSession))
        session.commit()

        assert receive_until_closed(caller_socket) == EXPECTED_MESSAGES_BY_CALLER[caller]


@pytest.mark.parametrize("caller", ["tracker", "no_token"])
def test_caller_without_a_session_is_closed_with_4401(running_client, fleet, caller):
    tokens, _ = fleet
    with running_client.websocket_connect("/ws") as socket:
        socket.send_json({"token": tokens[caller]})

        assert socket.receive()["code"] == 4401
