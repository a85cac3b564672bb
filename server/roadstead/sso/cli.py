import asyncio
import sys
from typing import Annotated

import typer

from roadstead.database import open_session
from roadstead.sso import service
from roadstead.sso.oidc import fetch_metadata
from roadstead.sso.schemas import SsoProviderConfig
from roadstead.users.cli import WorkspaceIdOption
from roadstead.users.service import get_workspace

app = typer.Typer()


@app.command()
def configure_sso(
    workspace_id: WorkspaceIdOption,
    issuer: Annotated[str, typer.Option(help="The provider's issuer URL.")],
    client_id: Annotated[str, typer.Option()],
    email_domain: Annotated[
        list[str], typer.Option(help="Addresses at this domain use the provider. Repeatable.")
    ],
    client_secret_stdin: Annotated[
        bool,
        typer.Option(
            "--client-secret-stdin", help="Read a confidential client's secret from standard input."
        ),
    ] = False,
) -> None:
    """Set or replace a workspace's OpenID Connect provider."""
    config = SsoProviderConfig(
        issuer=issuer,
        client_id=client_id,
        client_secret=sys.stdin.readline().strip() if client_secret_stdin else None,
        email_domains=email_domain,
    )
    with open_session() as session:
        provider = service.save_provider(session, get_workspace(session, workspace_id), config)
        # A failed discovery rolls back, which keeps the previous provider.
        asyncio.run(fetch_metadata(provider))


@app.command()
def disable_sso(workspace_id: WorkspaceIdOption) -> None:
    """Remove a workspace's provider. Existing sessions stay valid."""
    with open_session() as session:
        service.delete_provider(session, get_workspace(session, workspace_id))
