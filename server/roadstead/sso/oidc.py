"""Requests to an OpenID Connect provider."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import cache
from http import HTTPStatus
from ssl import SSLContext

from authlib.integrations.starlette_client import OAuth, OAuthError, StarletteOAuth2App
from httpx2 import HTTPError, create_ssl_context
from pydantic import AliasChoices, BaseModel, Field, HttpUrl

from roadstead.errors import ApiError, ForbiddenError
from roadstead.models import SsoProvider
from roadstead.sso.schemas import SsoLoginRequest

# For all requests of one operation. The app's own timeout is 15 s.
PROVIDER_TIMEOUT_S = 10

logger = logging.getLogger(__name__)


class ProviderMetadata(BaseModel):
    authorization_endpoint: HttpUrl
    token_endpoint: HttpUrl
    jwks_uri: HttpUrl


class EmailClaims(BaseModel):
    email: str | None = None
    # Microsoft Entra ID has no email_verified claim; xms_edov is its optional equivalent.
    email_verified: bool | None = Field(
        default=None, validation_alias=AliasChoices("email_verified", "xms_edov")
    )


async def fetch_metadata(provider: SsoProvider) -> ProviderMetadata:
    async with _open_client(provider) as client:
        return ProviderMetadata.model_validate(await client.load_server_metadata())


async def fetch_verified_email(provider: SsoProvider, request: SsoLoginRequest) -> str:
    """Exchange the code. Authlib checks signature, issuer, audience, expiry and nonce."""
    async with _open_client(provider) as client:
        token = await client.fetch_access_token(
            request.redirect_uri, code=request.code, code_verifier=request.code_verifier
        )
        # Authlib compares the subject of a UserInfo response with that of this entry.
        token["userinfo"] = await client.parse_id_token(token, request.nonce)
        claims = EmailClaims.model_validate(token["userinfo"])
        # In the code flow, a provider may return these claims from the UserInfo endpoint only.
        is_incomplete = claims.email is None or claims.email_verified is None
        if is_incomplete and "userinfo_endpoint" in client.server_metadata:
            claims = EmailClaims.model_validate(await client.userinfo(token=token))
    if not claims.email or not claims.email_verified:
        raise ForbiddenError("provider returned no verified email", code="sso_email_unverified")
    return claims.email


@cache
def _get_ssl_context() -> SSLContext:
    """Authlib opens an HTTP client per request, and loading CA certificates blocks the loop."""
    return create_ssl_context()


@asynccontextmanager
async def _open_client(provider: SsoProvider) -> AsyncIterator[StarletteOAuth2App]:
    """Yield a client for `provider`, and convert its failures to ApiError."""
    client = OAuth().register(
        "workspace",
        issuer=provider.issuer,
        client_id=provider.client_id,
        client_secret=provider.client_secret,
        client_kwargs={"verify": _get_ssl_context()},
        server_metadata_url=f"{provider.issuer.rstrip('/')}/.well-known/openid-configuration",
    )
    try:
        async with asyncio.timeout(PROVIDER_TIMEOUT_S):
            yield client
    except OAuthError as error:
        message = f"single sign-on with issuer {provider.issuer} failed: {error}"
        logger.warning(message)
        raise ForbiddenError(message, code="sso_rejected") from error
    except (HTTPError, TimeoutError, ValueError) as error:
        message = f"issuer {provider.issuer} gave no valid response: {type(error).__name__}"
        logger.warning("%s: %s", message, error)
        raise ApiError(HTTPStatus.BAD_GATEWAY, "sso_unavailable", message) from error
