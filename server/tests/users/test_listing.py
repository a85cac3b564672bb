import pytest


@pytest.fixture
def client(create_client, create_user):
    return create_client(create_user("admin", name="Alex Chen"))


def list_names(client, **parameters):
    return [user["name"] for user in client.get("/users", params=parameters).json()["items"]]


def test_manager_cannot_list_users(create_client, create_user):
    assert create_client(create_user("manager")).get("/users").status_code == 403


def test_other_workspaces_are_excluded(client, create_user, other_workspace):
    create_user(workspace_id=other_workspace.id)

    assert list_names(client) == ["Alex Chen"]


def test_deactivated_user_is_listed_as_inactive(client, create_user):
    user = create_user("operator", name="Dev Raman", email="dev@havel.example", active=False)

    assert client.get("/users").json()["items"][1] == {
        "id": str(user.id),
        "name": "Dev Raman",
        "email": "dev@havel.example",
        "role": "operator",
        "active": False,
    }


@pytest.mark.parametrize(
    ("parameters", "expected_names"),
    [
        ({"search": " RAMAN "}, ["Dev Raman"]),
        ({"search": "driver@"}, ["Dev Raman"]),
        ({"search": "%"}, []),
        ({"role": "operator"}, ["Dev Raman"]),
    ],
)
def test_filter_selects_matching_users(client, create_user, parameters, expected_names):
    create_user("operator", name="Dev Raman", email="driver@havel.example")

    assert list_names(client, **parameters) == expected_names


def test_cursor_continues_in_name_order(client, create_user):
    create_user(name="Noor Aziz")
    create_user(name="Dev Raman")
    cursor = client.get("/users", params={"limit": 1}).json()["nextCursor"]

    assert list_names(client, cursor=cursor) == ["Dev Raman", "Noor Aziz"]
