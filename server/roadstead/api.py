"""The list of routers. It reads no settings, so the OpenAPI file can be written without them."""

from importlib.metadata import version

from fastapi import FastAPI

from roadstead.auth.router import router as auth_router
from roadstead.errors import ErrorResponse

ROUTERS = [
    auth_router,
]


def build_api() -> FastAPI:
    app = FastAPI(
        title="Roadstead",
        version=version("roadstead"),
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            503: {"model": ErrorResponse, "description": "PostgreSQL or Redis is unavailable."},
        },
        docs_url=None,
        redoc_url=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    return app
