"""Entry point of the `roadstead` administration command."""

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from roadstead.addresses import cli as addresses_cli
from roadstead.errors import ApiError
from roadstead.sso import cli as sso_cli
from roadstead.users import cli as users_cli

app = typer.Typer(help="Administer a Roadstead server.", no_args_is_help=True, add_completion=False)
app.add_typer(users_cli.app)
app.add_typer(sso_cli.app)
app.add_typer(addresses_cli.app)


def main() -> None:
    try:
        app()
    except ApiError as error:
        raise SystemExit(f"Error: {error}") from None
    except ValidationError as error:
        lines = [f"Error: {detail['loc'][0]}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n".join(lines)) from None
    except OperationalError as error:
        raise SystemExit(f"Error: PostgreSQL at DATABASE_URL: {error.orig}") from None
