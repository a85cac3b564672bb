from fastapi import APIRouter, Request, Response

from roadstead.auth.dependencies import bearer_scheme, get_bearer_token
from roadstead.ingest import service
from roadstead.ingest.schemas import IngestRequest, IngestResponse

router = APIRouter(prefix="/ingest", tags=["ingest"])


@router.post("/positions", openapi_extra={"security": [{bearer_scheme.scheme_name: []}]})
async def ingest_positions(request: Request, body: IngestRequest) -> IngestResponse:
    """Store a device's positions and exchange commands. The bearer token is its ingest token."""
    # Called directly: FastAPI takes longer to resolve a dependency than to store a position.
    token = await get_bearer_token(await bearer_scheme(request))
    return await service.ingest_positions(token, body)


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
