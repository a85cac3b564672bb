"""Settings, read from environment variables of the same name in upper case."""

from datetime import timedelta
from functools import cache
from ipaddress import IPv4Address
from typing import Literal

from pydantic import Field, FilePath, IPvAnyAddress, NameEmail, SecretStr, ValidationError
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")
    redis_url: str = Field(pattern=r"^rediss?://")
    secret_key: SecretStr = Field(min_length=32)
    retention_days: int = Field(default=400, ge=1)
    cors_origin_regex: str | None = None
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    gateway_host: IPvAnyAddress = IPv4Address("127.0.0.1")
    # The host name that the app shows to installers. Defaults to the host name of the API.
    gateway_public_host: str | None = None
    teltonika_port: int = Field(default=5027, ge=1, le=65535)
    gt06_port: int = Field(default=5023, ge=1, le=65535)
    gateway_tls_certificate_file: FilePath | None = None
    gateway_tls_key_file: FilePath | None = None
    gateway_allow_plain_tcp: bool = False

    smtp_host: str = ""
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: NameEmail | None = None

    @property
    def retention(self) -> timedelta:
        return timedelta(days=self.retention_days)


@cache
def get_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("Invalid settings. " + "; ".join(lines)) from None
