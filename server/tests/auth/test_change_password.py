import pytest

from tests.responses import list_field_errors


@pytest.fixture
def user(create_user):
    return create_user("operator", password="correct horse")


@pytest.fixture
def client(create_client, user):
    return create_client(user)


def change_password(client, current_password="correct horse", new_password="battery staple"):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return client.post("/auth/password", json=body)


@pytest.mark.parametrize(
    ("password", "expected_status"), [("battery staple", 200), ("correct horse", 403)]
)
def test_only_the_new_password_logs_in(client, user, password, expected_status):
    change_password(client)

    response = client.post("/auth/login", json={"email": user.email, "password": password})

    assert response.status_code == expected_status


def test_current_session_stays_valid(client):
    change_password(client)

    assert client.get("/auth/me").status_code == 200


def test_other_sessions_of_the_user_are_revoked(client, user, create_client):
    other_client = create_client(user)

    change_password(client)

    assert other_client.get("/auth/me").status_code == 401


def test_sessions_of_other_users_stay_valid(client, create_client, create_user):
    other_client = create_client(create_user())

    change_password(client)

    assert other_client.get("/auth/me").status_code == 200


def test_wrong_current_password_is_a_field_error(client):
    response = change_password(client, current_password="wrong horse")

    assert list_field_errors(response) == [("currentPassword", "password_incorrect")]


def test_user_without_a_password_cannot_set_one(client, user, session):
    user.password_hash = None
    session.commit()

    assert change_password(client, current_password="").status_code == 422


@pytest.mark.parametrize(
    ("new_password", "expected_code"),
    [("1234567", "password_too_short"), ("ü" * 37, "password_too_long")],
)
def test_new_password_length_is_limited(client, new_password, expected_code):
    response = change_password(client, new_password=new_password)

    assert list_field_errors(response) == [("newPassword", expected_code)]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(9, 204), (10, 429)])
def test_ten_failures_block_the_change(client, failure_count, expected_status):
    for _ in range(failure_count):
        change_password(client, current_password="wrong horse")

    assert change_password(client).status_code == expected_status
