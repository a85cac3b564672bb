import logging
import time
from http import HTTPStatus

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger(__name__)

# Trackers and monitors call these so often that a success is logged only at DEBUG.
FREQUENT_PATH_PREFIXES = ("/ingest/", "/health")


class RequestLogMiddleware:
    """Logs each request and socket when it ends, by route template: a path can hold a token."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        started_at = time.perf_counter()
        # An unhandled exception is answered outside this middleware.
        status: int = HTTPStatus.INTERNAL_SERVER_ERROR
        close_code = None

        async def send_and_record(message: Message) -> None:
            nonlocal status, close_code
            status = message.get("status", status)
            close_code = message.get("code")
            await send(message)

        try:
            await self.app(scope, receive, send_and_record)
        finally:
            if scope["type"] == "websocket":
                fields = _build_fields(scope, started_at, close_code=close_code)
                logger.info("socket closed", extra=fields)
            elif scope["type"] == "http" and logger.isEnabledFor(
                level := _get_log_level(scope["path"], status)
            ):
                fields = _build_fields(scope, started_at, method=scope["method"], status=status)
                logger.log(level, "request", extra=fields)


def _get_log_level(path: str, status: int) -> int:
    if status >= HTTPStatus.INTERNAL_SERVER_ERROR:
        return logging.ERROR
    if status == HTTPStatus.OK and path.startswith(FREQUENT_PATH_PREFIXES):
        return logging.DEBUG
    return logging.INFO


def _build_fields(scope: Scope, started_at: float, **fields: object) -> dict[str, object]:
    return fields | {
        "route": scope["route"].path if "route" in scope else None,
        "duration_ms": round((time.perf_counter() - started_at) * 1000),
    }
