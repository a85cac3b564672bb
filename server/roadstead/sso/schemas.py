from typing import Annotated
from urllib.parse import urlsplit

from pydantic import AfterValidator, Field, validate_email
from pydantic_core import PydanticCustomError

from roadstead.schemas import ApiModel, NormalizedText, SearchText

LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")
MAX_PARAMETER_LENGTH = 4096


def check_issuer(issuer: str) -> str:
    """Return `issuer` without URL normalization, because the `iss` claim must equal it exactly."""
    url = urlsplit(issuer)
    if url.scheme != "https" and url.hostname not in LOOPBACK_HOSTS:
        raise PydanticCustomError("insecure_issuer", "issuer must be an https:// URL")
    return issuer


def parse_email_domain(email: str) -> str:
    return email.rpartition("@")[2].strip().lower()


def normalize_email_domain(text: str) -> str:
    _, email = validate_email(f"user@{parse_email_domain(text)}")
    return parse_email_domain(email)


OAuthParameter = Annotated[str, Field(min_length=1, max_length=MAX_PARAMETER_LENGTH)]
EmailDomain = Annotated[str, AfterValidator(normalize_email_domain)]


class SsoProviderConfig(ApiModel):
    issuer: Annotated[str, NormalizedText, AfterValidator(check_issuer)]
    client_id: Annotated[OAuthParameter, NormalizedText]
    client_secret: OAuthParameter | None = None
    email_domains: list[EmailDomain] = Field(min_length=1)


class SsoStartRequest(ApiModel):
    email: SearchText


class SsoStartResponse(ApiModel):
    """The app adds its redirect URI, state and PKCE challenge to form the authorization request."""

    authorization_endpoint: str
    client_id: str
    nonce: str
    extra_params: dict[str, str]


class SsoLoginRequest(ApiModel):
    nonce: OAuthParameter
    code: OAuthParameter
    code_verifier: OAuthParameter
    redirect_uri: OAuthParameter
