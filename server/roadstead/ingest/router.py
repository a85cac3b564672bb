from fastapi import APIRouter, Request, Response

from roadstead.auth.dependencies import BearerToken
from roadstead.ingest import service
from roadstead.ingest.schemas import IngestRequest, IngestResponse

router = APIRouter(prefix="/ingest", tags=["ingest"])


@router.post("/positions")
async def ingest_positions(token: BearerToken, request: IngestRequest) -> IngestResponse:
    """Store a device's positions and exchange commands. The bearer token is its ingest token."""
    return await service.ingest_positions(token, request)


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
