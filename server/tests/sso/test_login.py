import pytest
from joserfc.jwk import RSAKey

from roadstead.database import get_redis
from tests.responses import get_error
from tests.sso.provider_server import VERIFIED_EMAIL_CLAIMS

pytestmark = pytest.mark.usefixtures("provider", "user")


def test_session_token_authenticates_requests(log_in, create_client):
    token = log_in().json()["token"]

    response = create_client().get("/auth/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == "maya@havel.example"


def test_code_is_exchanged_with_its_verifier(log_in, provider_server):
    log_in()

    assert provider_server.token_request["form"] == {
        "grant_type": "authorization_code",
        "client_id": "roadstead",
        "code": "authorization-code",
        "code_verifier": "code-verifier",
        "redirect_uri": "com.roadstead.app://sso/callback",
    }


def test_unpublished_signing_key_is_rejected(log_in, provider_server):
    provider_server.signing_key = RSAKey.generate_key()

    assert get_error(log_in()) == (403, "sso_rejected")


@pytest.mark.parametrize(
    ("claim", "value"),
    [
        ("iss", "https://other.example"),
        ("aud", "other-client"),
        ("nonce", "other-nonce"),
        ("nonce", None),
        ("exp", 1_700_000_000),
    ],
)
def test_invalid_claim_is_rejected(log_in, provider_server, claim, value):
    provider_server.id_token_claims[claim] = value

    assert get_error(log_in()) == (403, "sso_rejected")


@pytest.mark.parametrize(
    "claims",
    [
        {"email": "Maya@Havel.example"},
        {"email_verified": "true"},
        {"email_verified": None, "xms_edov": True},
    ],
)
def test_verified_email_is_accepted(log_in, provider_server, claims):
    provider_server.id_token_claims |= claims

    assert log_in().status_code == 200


@pytest.mark.parametrize(
    "claims",
    [
        {"email_verified": False},
        {"email_verified": "false"},
        {"email_verified": None},
        {"email": None},
    ],
)
def test_unverified_email_is_rejected(log_in, provider_server, claims):
    provider_server.id_token_claims |= claims

    assert get_error(log_in()) == (403, "sso_email_unverified")


def test_email_missing_from_id_token_is_read_from_userinfo(log_in, provider_server):
    provider_server.id_token_claims["email"] = None
    provider_server.publish_userinfo(VERIFIED_EMAIL_CLAIMS)

    assert log_in().status_code == 200


def test_userinfo_of_another_subject_is_rejected(log_in, provider_server):
    provider_server.id_token_claims["email"] = None
    provider_server.publish_userinfo(VERIFIED_EMAIL_CLAIMS | {"sub": "other-subject"})

    assert get_error(log_in()) == (403, "sso_rejected")


def test_unknown_user_is_denied_access(log_in, provider_server):
    provider_server.id_token_claims["email"] = "nobody@havel.example"

    assert get_error(log_in()) == (403, "sso_access_denied")


def test_deactivated_user_is_denied_access(log_in, user, session):
    user.active = False
    session.commit()

    assert get_error(log_in()) == (403, "sso_access_denied")


def test_user_of_another_workspace_is_denied_access(
    log_in, provider_server, create_user, other_workspace
):
    provider_server.id_token_claims["email"] = create_user(workspace_id=other_workspace.id).email

    assert get_error(log_in()) == (403, "sso_access_denied")


def test_refused_code_is_rejected(log_in, provider_server):
    provider_server.responses["/token"] = (400, {"error": "invalid_grant"})

    assert get_error(log_in()) == (403, "sso_rejected")


def test_nonce_is_valid_once(log_in, start_sso):
    nonce = start_sso().json()["nonce"]
    log_in(nonce)

    assert get_error(log_in(nonce)) == (403, "sso_expired")


def test_nonce_expires_within_ten_minutes(start_sso):
    nonce = start_sso().json()["nonce"]

    assert 0 < get_redis().ttl(f"sso-nonce:{nonce}") <= 600


@pytest.mark.parametrize("path", ["/token", "/jwks"])
@pytest.mark.parametrize("response", [(503, b"Maintenance"), (200, b"<html></html>")])
def test_invalid_provider_response_is_unavailable(log_in, provider_server, path, response):
    provider_server.responses[path] = response

    assert get_error(log_in()) == (502, "sso_unavailable")


def test_userinfo_does_not_replace_a_missing_id_token(log_in, provider_server):
    provider_server.responses["/token"] = (200, {"token_type": "Bearer", "access_token": "token"})
    provider_server.publish_userinfo(VERIFIED_EMAIL_CLAIMS)

    assert get_error(log_in()) == (502, "sso_unavailable")
