from contextlib import asynccontextmanager

from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool

from roadstead.auth.schemas import LoginResponse
from roadstead.auth.service import start_session
from roadstead.dependencies import get_session
from roadstead.errors import ErrorResponse
from roadstead.sso import oidc, service
from roadstead.sso.schemas import SsoLoginRequest, SsoStartRequest, SsoStartResponse

router = APIRouter(
    prefix="/auth/sso",
    tags=["auth"],
    responses={502: {"model": ErrorResponse, "description": "The provider is unavailable."}},
)

# A request-long DatabaseSession would let one slow provider occupy the whole connection pool.
open_request_session = asynccontextmanager(get_session)


@router.post("/start")
async def start_sso(request: SsoStartRequest) -> SsoStartResponse:
    async with open_request_session() as session:
        provider = await run_in_threadpool(service.get_provider_by_email, session, request.email)
    metadata = await oidc.fetch_metadata(provider)
    return await run_in_threadpool(service.start_authorization, provider, metadata, request.email)


@router.post("/login")
async def log_in_with_sso(request: SsoLoginRequest) -> LoginResponse:
    async with open_request_session() as session:
        provider = await run_in_threadpool(service.get_provider_by_nonce, session, request.nonce)
    email = await oidc.fetch_verified_email(provider, request)
    async with open_request_session() as session:
        user = await run_in_threadpool(service.authenticate_email, session, provider, email)
        return await run_in_threadpool(start_session, session, user)
