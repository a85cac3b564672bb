from base64 import b64decode

import pytest

from roadstead.sso.schemas import check_issuer


@pytest.fixture
def configure_sso(run_command, workspace, provider_server):
    def configure_sso(*options, issuer=provider_server.issuer, email_domain="havel.example"):
        return run_command(
            "configure-sso",
            *["--workspace-id", workspace.id, "--issuer", issuer, "--email-domain", email_domain],
            *["--client-id", "roadstead", *options],
            stdin="secret\n",
        )

    return configure_sso


@pytest.mark.parametrize("email_domain", ["havel.example", " @Havel.example"])
def test_configured_provider_admits_users(configure_sso, log_in, user, email_domain):
    configure_sso(email_domain=email_domain)

    assert log_in().status_code == 200


def test_client_secret_authenticates_the_exchange(configure_sso, log_in, provider_server):
    configure_sso("--client-secret-stdin")

    log_in()

    credentials = provider_server.token_request["authorization"].removeprefix("Basic ")
    assert b64decode(credentials) == b"roadstead:secret"


def test_second_configuration_replaces_the_first(configure_sso, start_sso):
    configure_sso(email_domain="havel.example")
    configure_sso(email_domain="elbe.example")

    assert start_sso("maya@havel.example").status_code == 409
    assert start_sso("maya@elbe.example").status_code == 200


def test_failed_discovery_keeps_the_previous_provider(configure_sso, start_sso, unreachable_issuer):
    configure_sso()

    message = configure_sso(issuer=unreachable_issuer)

    assert message == f"Error: issuer {unreachable_issuer} gave no valid response: ConnectError"
    assert start_sso().status_code == 200


def test_issuer_mismatch_names_the_published_issuer(configure_sso, provider_server):
    assert f"'{provider_server.issuer}'" in configure_sso(issuer=f"{provider_server.issuer}/")


@pytest.mark.parametrize("issuer", ["http://login.havel.example", "login.havel.example"])
def test_remote_issuer_requires_https(issuer):
    with pytest.raises(ValueError, match="issuer must be an https:// URL"):
        check_issuer(issuer)


def test_disabling_refuses_a_started_sign_on(
    configure_sso, start_sso, run_command, workspace, log_in
):
    configure_sso()
    nonce = start_sso().json()["nonce"]

    run_command("disable-sso", "--workspace-id", workspace.id)

    assert log_in(nonce).json()["code"] == "sso_not_configured"


def test_sso_only_user_has_no_password(configure_sso, run_command, workspace, log_in):
    configure_sso()
    options = ["--email", "maya@havel.example", "--name", "Maya", "--role", "manager"]

    run_command("create-user", "--workspace-id", workspace.id, *options, "--sso-only")

    assert log_in().json()["user"]["hasPassword"] is False
