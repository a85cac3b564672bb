"""Entry point of the HTTP API: `uvicorn --factory roadstead.main:create_app`."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from roadstead.api import build_api
from roadstead.body_limit import BodyLimitMiddleware
from roadstead.config import get_settings
from roadstead.error_handlers import register_error_handlers
from roadstead.garbage_collection import configure_garbage_collector
from roadstead.logs import configure_logging
from roadstead.request_log import RequestLogMiddleware


def create_app() -> FastAPI:
    settings = get_settings()
    configure_logging()
    app = build_api()
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    if settings.cors_origin_regex:
        app.add_middleware(
            CORSMiddleware,
            allow_origin_regex=settings.cors_origin_regex,
            allow_methods=["*"],
            allow_headers=["*"],
        )
    app.add_middleware(RequestLogMiddleware)
    configure_garbage_collector()
    return app
