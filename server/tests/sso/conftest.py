from threading import Thread

import pytest

from roadstead.models import SsoProvider
from tests.sso.provider_server import ProviderServer


@pytest.fixture
def provider_server():
    with ProviderServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.005}).start()
        yield server
        server.shutdown()


@pytest.fixture
def unreachable_issuer(closed_port):
    return f"http://127.0.0.1:{closed_port}"


@pytest.fixture
def create_provider(save_record, provider_server):
    def create_provider(workspace, client_id="roadstead"):
        return save_record(
            SsoProvider(
                workspace_id=workspace.id,
                issuer=provider_server.issuer,
                client_id=client_id,
                email_domains=["havel.example"],
            )
        )

    return create_provider


@pytest.fixture
def provider(create_provider, workspace):
    return create_provider(workspace)


@pytest.fixture
def user(create_user):
    return create_user(email="maya@havel.example")


@pytest.fixture
def start_sso(create_client):
    def start_sso(email="maya@havel.example"):
        return create_client().post("/auth/sso/start", json={"email": email})

    return start_sso


@pytest.fixture
def log_in(create_client, start_sso, provider_server):
    """Complete the sign-on of `nonce`, or start a new one and complete it."""

    def log_in(nonce=None):
        provider_server.nonce = nonce or start_sso().json()["nonce"]
        request = {
            "nonce": provider_server.nonce,
            "code": "authorization-code",
            "codeVerifier": "code-verifier",
            "redirectUri": "com.roadstead.app://sso/callback",
        }
        return create_client().post("/auth/sso/login", json=request)

    return log_in
