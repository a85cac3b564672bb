from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from roadstead.errors import ConflictError, ForbiddenError
from roadstead.models import SsoProvider, User, Workspace
from roadstead.sso.nonces import consume_nonce, create_nonce
from roadstead.sso.oidc import ProviderMetadata
from roadstead.sso.schemas import SsoProviderConfig, SsoStartResponse, parse_email_domain
from roadstead.users.service import find_user_by_email, normalize_email


def save_provider(session: Session, workspace: Workspace, config: SsoProviderConfig) -> SsoProvider:
    return session.merge(SsoProvider(workspace_id=workspace.id, **dict(config)))


def delete_provider(session: Session, workspace: Workspace) -> None:
    session.execute(delete(SsoProvider).filter_by(workspace_id=workspace.id))


def get_provider_by_email(session: Session, email: str) -> SsoProvider:
    """Select by domain, so that an address without an account gets a provider too.

    Among workspaces that share the domain, the user's own comes first.
    """
    domain = parse_email_domain(email)
    has_user = exists().where(
        User.workspace_id == SsoProvider.workspace_id, User.email == normalize_email(email)
    )
    provider = session.scalar(
        select(SsoProvider)
        .where(SsoProvider.email_domains.contains([domain]))
        .order_by(has_user.desc(), SsoProvider.workspace_id)
    )
    if provider is None:
        raise ConflictError("sso_not_configured", f"email domain {domain} has no provider")
    return provider


def get_provider_by_nonce(session: Session, nonce: str) -> SsoProvider:
    """Consumes `nonce`."""
    provider = session.get(SsoProvider, consume_nonce(nonce))
    if provider is None:
        raise ConflictError("sso_not_configured", "workspace of nonce has no provider")
    return provider


def start_authorization(
    provider: SsoProvider, metadata: ProviderMetadata, email: str
) -> SsoStartResponse:
    endpoint = metadata.authorization_endpoint
    return SsoStartResponse(
        # expo-auth-session appends its own "?", so the endpoint's query moves to extra_params.
        authorization_endpoint=str(endpoint).partition("?")[0],
        client_id=provider.client_id,
        nonce=create_nonce(provider.workspace_id),
        extra_params={
            **dict(endpoint.query_params()),
            "scope": "openid email",
            "login_hint": normalize_email(email),
            # On a shared phone, the browser may still hold the previous user's provider session.
            "prompt": "login",
        },
    )


def authenticate_email(session: Session, provider: SsoProvider, verified_email: str) -> User:
    user = find_user_by_email(session, verified_email)
    if user is None or not user.active or user.workspace_id != provider.workspace_id:
        message = "email claim matches no active user of the provider's workspace"
        raise ForbiddenError(message, code="sso_access_denied")
    return user
