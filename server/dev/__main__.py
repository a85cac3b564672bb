"""`python -m dev`: the server with its demo data."""

from typing import Annotated

import typer

from dev.demo.accounts import load_accounts
from dev.processes import run_processes
from dev.seed import configure_demo_sso, seed_demo
from dev.services import check_redis, prepare_database
from dev.settings import DevSettings, load_dev_settings
from roadstead.database import get_engine


def run_server(
    reset: Annotated[bool, typer.Option("--reset", help="Drop the database first.")] = False,
    history_days: Annotated[int, typer.Option(min=0, help="Days of history to fill in.")] = 14,
    simulator: Annotated[bool, typer.Option(help="Drive the demo fleet live.")] = True,
) -> None:
    """Create, migrate and seed the development database, then run every server process."""
    settings = load_dev_settings()
    check_redis()
    prepare_database(reset=reset)
    seed_demo(history_days)
    configure_demo_sso(settings.oidc_issuer)
    get_engine().dispose()
    print_logins(settings)
    raise typer.Exit(run_processes(settings, with_simulator=simulator))


def print_logins(settings: DevSettings) -> None:
    accounts = load_accounts()
    typer.secho(f"\nRoadstead API: {settings.api_url}", bold=True)
    typer.echo(f"Password of every login: {accounts.password}")
    for workspace in accounts.workspaces:
        for user in workspace.users:
            typer.echo(f"  {user.email:<26}{user.role:<12}{workspace.name}")
    typer.echo()


if __name__ == "__main__":
    typer.run(run_server)
