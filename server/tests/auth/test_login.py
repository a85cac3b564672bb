from datetime import timedelta

import pytest

from tests.responses import get_error


@pytest.fixture
def user(create_user):
    return create_user("dispatcher", password="correct horse")


@pytest.fixture
def log_in(create_client):
    def log_in(email, password="correct horse"):
        return create_client().post("/auth/login", json={"email": email, "password": password})

    return log_in


def test_login_token_authenticates_requests(log_in, user, create_client):
    token = log_in(user.email).json()["token"]

    response = create_client().get("/auth/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["id"] == str(user.id)


def test_login_returns_the_permissions_of_the_role(log_in, create_user):
    response = log_in(create_user("custodian").email)

    assert response.json()["user"]["permissions"] == [
        "acknowledge_alerts",
        "monitor_alerts",
        "view_assets",
        "view_positions",
    ]


def test_email_matches_without_case_or_outer_spaces(log_in, user):
    assert log_in(f"  {user.email.upper()} ").status_code == 200


def test_unknown_account_is_denied_access(log_in, user):
    response = log_in(f"unknown-{user.email}")

    assert get_error(response) == (403, "access_denied")


@pytest.mark.parametrize("password", ["wrong horse", "", "x" * 73, "nul\0byte"])
def test_wrong_password_gets_the_response_of_an_unknown_account(log_in, user, password):
    assert log_in(user.email, password).json() == log_in(f"unknown-{user.email}").json()


def test_deactivated_user_cannot_log_in(log_in, create_user):
    assert log_in(create_user(active=False).email).status_code == 403


@pytest.mark.parametrize(("failure_count", "expected_status"), [(9, 200), (10, 429)])
def test_ten_failures_block_the_account(log_in, user, failure_count, expected_status):
    for _ in range(failure_count):
        log_in(user.email, "wrong horse")

    assert log_in(user.email).status_code == expected_status


def test_block_ends_after_fifteen_minutes(log_in, user, time_machine):
    for _ in range(10):
        log_in(user.email, "wrong horse")

    time_machine.shift(timedelta(minutes=15, seconds=1))

    assert log_in(user.email).status_code == 200


def test_logout_revokes_the_token(client):
    client.post("/auth/logout")

    assert client.get("/auth/me").status_code == 401


def test_token_expires_after_thirty_days(client, time_machine):
    time_machine.shift(timedelta(days=30, seconds=1))

    assert client.get("/auth/me").status_code == 401


def test_oversized_body_is_refused_with_the_limit(log_in):
    response = log_in("x" * 1024 * 1024)

    assert response.status_code == 413
    assert response.json()["message"] == "request body exceeds the limit of 1048576 bytes"
