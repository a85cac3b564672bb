from collections.abc import Callable, Coroutine

from fastapi import APIRouter, Request, Response
from fastapi.routing import APIRoute
from pydantic import ValidationError

from roadstead.auth.dependencies import bearer_scheme, get_bearer_token
from roadstead.ingest import service
from roadstead.ingest.schemas import IngestRequest, IngestResponse
from roadstead.tracking.uptime import ProcessKind, track_uptime

router = APIRouter(
    prefix="/ingest", tags=["ingest"], lifespan=lambda _: track_uptime(ProcessKind.API)
)


class PositionsRoute(APIRoute):
    """Calls the endpoint directly: FastAPI's handler takes a quarter of the API's CPU time here."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[None, None, Response]]:
        default_handler = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            try:
                body = IngestRequest.model_validate_json(await request.body())
            except ValidationError:
                # It reports an invalid body in the same form as every other route.
                return await default_handler(request)
            result = await ingest_positions(request, body)
            return Response(result.model_dump_json(), media_type="application/json")

        return handle_request


async def ingest_positions(request: Request, body: IngestRequest) -> IngestResponse:
    """Store a device's positions and exchange commands. The bearer token is its ingest token."""
    # Called directly: FastAPI takes longer to resolve a dependency than to store a position.
    token = await get_bearer_token(await bearer_scheme(request))
    return await service.ingest_positions(token, body)


router.add_api_route(
    "/positions",
    ingest_positions,
    methods=["POST"],
    route_class_override=PositionsRoute,
    openapi_extra={"security": [{bearer_scheme.scheme_name: []}]},
)


@router.get("/osmand/{token}", name="ingest_osmand_query", response_class=Response)
@router.post("/osmand/{token}", response_class=Response)
# Some clients append a slash to the configured URL, and they follow no redirect.
@router.api_route("/osmand/{token}/", methods=["GET", "POST"], include_in_schema=False)
async def ingest_osmand_report(token: str, request: Request) -> Response:
    """Store one OsmAnd report, sent as a query string, a form body or Traccar Client JSON."""
    body = await request.body()
    is_json = bool(body) and request.headers.get("content-type", "").startswith("application/json")
    content = body if is_json else request.scope["query_string"] or body
    await service.ingest_osmand_report(token, content, is_json=is_json)
    return Response()
