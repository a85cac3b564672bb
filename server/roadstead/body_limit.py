from http import HTTPStatus

from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BYTES = 1024 * 1024
MAX_PHOTO_BYTES = 15 * 1024 * 1024


class BodyLimitMiddleware:
    """Stops reading an oversized request body.

    Starlette's own limiter answers in plain text, without the error shape or the limit.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_photo = scope.get("path", "").endswith("/photo")
        max_bytes = MAX_PHOTO_BYTES if is_photo else MAX_JSON_BYTES
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                detail = f"request body exceeds the limit of {max_bytes} bytes"
                raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, detail)
            return message

        await self.app(scope, receive_within_limit, send)
