import asyncio
import socket

from fastapi import WebSocket, WebSocketDisconnect
from uvicorn import Config, Server
from websockets.asyncio.client import connect

from roadstead.websocket.protocol import WebSocketProtocol

TEST_TIMEOUT_S = 10


async def serve_stalled_client():
    """Send to a client that never reads until sending fails. Return the app's close code."""
    close_code = asyncio.Future()

    async def send_until_disconnected(scope, receive, send):
        websocket = WebSocket(scope, receive, send)
        await websocket.accept()
        try:
            while True:
                await websocket.send_bytes(bytes(100_000))
        except WebSocketDisconnect as disconnect:
            close_code.set_result(disconnect.code)

    listener = socket.create_server(("127.0.0.1", 0))
    server = Server(
        Config(send_until_disconnected, ws=WebSocketProtocol, lifespan="off", log_config=None)
    )
    server_task = asyncio.create_task(server.serve([listener]))
    url = f"ws://127.0.0.1:{listener.getsockname()[1]}"
    client = await connect(url, compression=None, proxy=None)
    try:
        return await asyncio.wait_for(close_code, TEST_TIMEOUT_S)
    finally:
        client.transport.abort()
        server.should_exit = True
        await server_task


def test_client_that_stops_reading_loses_its_tcp_connection(monkeypatch):
    monkeypatch.setattr("roadstead.websocket.protocol.SEND_TIMEOUT_S", 0.05)

    assert asyncio.run(serve_stalled_client()) == 1006
