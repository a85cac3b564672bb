"""Settings of the development tools. The server's own are in `roadstead.config`."""

from pathlib import Path

from dotenv import load_dotenv
from pydantic_settings import BaseSettings

from dev.paths import APP_DEV_DIRECTORY


class DevSettings(BaseSettings):
    api_host: str
    api_port: int
    mailbox_directory: Path
    oidc_port: int

    @property
    def api_url(self) -> str:
        return f"http://{get_client_host(self.api_host)}:{self.api_port}"

    @property
    def oidc_issuer(self) -> str:
        return f"http://127.0.0.1:{self.oidc_port}"


def get_client_host(listen_host: str) -> str:
    return "127.0.0.1" if listen_host == "0.0.0.0" else listen_host


def load_dev_settings() -> DevSettings:
    """Add the defaults of dev/server.env to the environment, which child processes inherit."""
    load_dotenv(APP_DEV_DIRECTORY / "server.env")
    return DevSettings()
