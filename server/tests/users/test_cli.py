import pytest


def test_created_user_can_log_in(run_command, create_client):
    workspace_id = run_command("create-workspace", "--name", "Havel", "--timezone", "Europe/Berlin")
    options = ["--email", " Maya@Havel.example", "--name", "Maya", "--role", "manager"]
    run_command(
        "create-user",
        "--workspace-id",
        workspace_id,
        *options,
        "--password-stdin",
        stdin="correct horse\r\n",
    )

    credentials = {"email": "maya@havel.example", "password": "correct horse"}
    response = create_client().post("/auth/login", json=credentials)

    assert response.json()["user"]["workspaceId"] == workspace_id


def test_unknown_timezone_is_named_in_the_error(run_command):
    message = run_command("create-workspace", "--name", "Havel", "--timezone", "Berlin")

    assert message == "Error: timezone: invalid timezone: Berlin"


@pytest.mark.parametrize(
    ("password", "expected_message"),
    [
        ("short", "Error: password is shorter than 8 characters"),
        ("ü" * 37, "Error: password is longer than 72 bytes or contains NUL"),
    ],
)
def test_password_length_is_limited(run_command, create_user, password, expected_message):
    message = run_command(
        "set-password", "--email", create_user().email, "--password-stdin", stdin=password
    )

    assert message == expected_message


@pytest.mark.parametrize("arguments", [["deactivate-user"], ["set-password", "--password-stdin"]])
def test_command_revokes_sessions(run_command, create_client, create_user, arguments):
    user = create_user()
    client = create_client(user)

    run_command(*arguments, "--email", user.email, stdin="battery staple")

    assert client.get("/auth/me").status_code == 401


def test_role_change_applies_to_open_sessions(run_command, create_client, create_user):
    user = create_user("manager")
    client = create_client(user)

    run_command("set-role", "--email", user.email, "--role", "inspector")

    assert client.get("/auth/me").json()["role"] == "inspector"


def test_user_list_prints_names_as_text(run_command, workspace, create_user):
    create_user(name="[bold]Maya")

    assert "[bold]Maya" in run_command("list-users", "--workspace-id", workspace.id)


def test_workspace_list_prints_ids(run_command, workspace):
    assert run_command("list-workspaces") == f"{workspace.id}  Havel Freight"
