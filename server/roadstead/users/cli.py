import sys
from typing import Annotated
from uuid import UUID

import typer
from rich.console import Console
from rich.table import Table

from roadstead.database import open_session
from roadstead.enums import DistanceUnit, Role
from roadstead.users import service
from roadstead.users.schemas import UserCreate, WorkspaceCreate

app = typer.Typer()

EmailOption = Annotated[str, typer.Option(help="The user's work e-mail.")]
RoleOption = Annotated[Role, typer.Option(case_sensitive=False)]
WorkspaceIdOption = Annotated[UUID, typer.Option(help="As printed by create-workspace.")]
PasswordStdinOption = Annotated[
    bool, typer.Option("--password-stdin", help="Read the password from standard input.")
]


def read_password(password_stdin: bool) -> str:
    if password_stdin:
        return sys.stdin.readline().rstrip("\r\n")
    return str(typer.prompt("Password", hide_input=True, confirmation_prompt=True))


@app.command()
def create_workspace(
    name: Annotated[str, typer.Option()],
    timezone: Annotated[str, typer.Option(help="An IANA name, such as Europe/Berlin.")],
    distance_unit: Annotated[DistanceUnit, typer.Option(case_sensitive=False)] = DistanceUnit.KM,
) -> None:
    """Create a workspace and print its id."""
    request = WorkspaceCreate(name=name, timezone=timezone.strip(), distance_unit=distance_unit)
    with open_session() as session:
        workspace = service.create_workspace(session, request)
    typer.echo(workspace.id)


@app.command()
def list_workspaces() -> None:
    """Print the id and name of each workspace."""
    with open_session() as session:
        for workspace in service.list_workspaces(session):
            typer.echo(f"{workspace.id}  {workspace.name}")


@app.command()
def create_user(
    workspace_id: WorkspaceIdOption,
    email: EmailOption,
    name: Annotated[str, typer.Option()],
    role: RoleOption,
    password_stdin: PasswordStdinOption = False,
    sso_only: Annotated[bool, typer.Option("--sso-only", help="Set no password.")] = False,
) -> None:
    """Create a user and print its id."""
    if sso_only and password_stdin:
        raise typer.BadParameter("--sso-only and --password-stdin are mutually exclusive")
    password = None if sso_only else read_password(password_stdin)
    request = UserCreate(name=name, email=email, role=role, password=password)
    with open_session() as session:
        user = service.create_user(session, service.get_workspace(session, workspace_id), request)
    typer.echo(user.id)


@app.command()
def list_users(workspace_id: WorkspaceIdOption) -> None:
    """List the users of a workspace."""
    table = Table("Name", "E-mail", "Role", "Status")
    with open_session() as session:
        workspace = service.get_workspace(session, workspace_id)
        for user in service.list_workspace_users(session, workspace):
            table.add_row(user.name, user.email, user.role, "active" if user.active else "inactive")
    Console(markup=False, emoji=False).print(table)


@app.command()
def deactivate_user(email: EmailOption) -> None:
    """Sign a user out everywhere and refuse further sign-ins."""
    with open_session() as session:
        service.deactivate_user(session, service.get_user_by_email(session, email))


@app.command()
def activate_user(email: EmailOption) -> None:
    """Let a deactivated user sign in again."""
    with open_session() as session:
        service.get_user_by_email(session, email).active = True


@app.command()
def set_role(email: EmailOption, role: RoleOption) -> None:
    """Change a user's role."""
    with open_session() as session:
        service.get_user_by_email(session, email).role = role


@app.command()
def set_password(email: EmailOption, password_stdin: PasswordStdinOption = False) -> None:
    """Change a user's password and sign the user out everywhere."""
    password = read_password(password_stdin)
    with open_session() as session:
        service.set_password(session, service.get_user_by_email(session, email), password)
