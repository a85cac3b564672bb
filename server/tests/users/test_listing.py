import pytest

from tests.responses import fetch_item_values


@pytest.fixture
def client(create_client, create_user):
    return create_client(create_user("admin", name="Alex Chen"))


def test_other_workspaces_are_excluded(client, create_user, other_workspace):
    create_user(workspace_id=other_workspace.id)

    assert fetch_item_values(client, "/users", "name") == ["Alex Chen"]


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

    assert fetch_item_values(client, "/users", "name", **parameters) == expected_names


def test_cursor_continues_in_name_order(client, create_user):
    create_user(name="Noor Aziz")
    create_user(name="Dev Raman")
    cursor = client.get("/users", params={"limit": 1}).json()["nextCursor"]

    assert fetch_item_values(client, "/users", "name", cursor=cursor) == ["Dev Raman", "Noor Aziz"]
