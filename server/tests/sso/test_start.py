import socket

import pytest

from tests.responses import get_error
from tests.sso.provider_server import DISCOVERY_PATH

pytestmark = pytest.mark.usefixtures("provider")


def test_email_matches_without_case_or_outer_spaces(start_sso):
    assert start_sso(" Maya@Havel.example ").json()["extraParams"] == {
        "scope": "openid email",
        "login_hint": "maya@havel.example",
        "prompt": "login",
    }


def test_unknown_account_gets_the_provider_of_its_domain(start_sso):
    assert start_sso("nobody@havel.example").json()["clientId"] == "roadstead"


def test_unknown_domain_has_no_provider(start_sso):
    response = start_sso("maya@elbe.example")

    assert get_error(response) == (409, "sso_not_configured")


def test_shared_domain_selects_the_workspace_of_the_user(
    start_sso, user, create_user, create_provider, other_workspace
):
    create_provider(other_workspace, client_id="elbe")
    other_user = create_user(workspace_id=other_workspace.id)

    assert start_sso(user.email).json()["clientId"] == "roadstead"
    assert start_sso(other_user.email).json()["clientId"] == "elbe"


def test_endpoint_query_moves_to_extra_params(start_sso, provider_server):
    provider_server.metadata["authorization_endpoint"] += "?policy=staff"

    body = start_sso().json()

    assert body["authorizationEndpoint"] == f"{provider_server.issuer}/authorize"
    assert body["extraParams"]["policy"] == "staff"


def test_unreachable_provider_is_unavailable(start_sso, provider, unreachable_issuer, session):
    provider.issuer = unreachable_issuer
    session.commit()

    response = start_sso()

    assert get_error(response) == (502, "sso_unavailable")


@pytest.mark.parametrize("response", [(503, b"Maintenance"), (200, b"<html></html>")])
def test_invalid_discovery_response_is_unavailable(start_sso, provider_server, response):
    provider_server.responses[DISCOVERY_PATH] = response

    assert start_sso().json()["code"] == "sso_unavailable"


def test_unresponsive_provider_times_out(start_sso, provider, session, monkeypatch):
    monkeypatch.setattr("roadstead.sso.oidc.PROVIDER_TIMEOUT_S", 0.05)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        provider.issuer = f"http://127.0.0.1:{listener.getsockname()[1]}"
        session.commit()

        assert start_sso().json()["message"].endswith("no valid response: TimeoutError")
