"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path
from typing import Any

from pydantic.json_schema import models_json_schema

from roadstead.api import build_api
from roadstead.websocket.schemas import AuthenticationMessage, SocketMessage

OUTPUT_PATH = Path(__file__).parents[1] / "openapi.json"


def build_openapi_document() -> dict[str, Any]:
    """Return FastAPI's document plus the WebSocket messages, which OpenAPI has no routes for."""
    document = build_api().openapi()
    _, socket_schemas = models_json_schema(
        [(AuthenticationMessage, "validation"), (SocketMessage, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    components = document["components"]
    components["schemas"] = dict(sorted((socket_schemas["$defs"] | components["schemas"]).items()))
    return document


if __name__ == "__main__":
    OUTPUT_PATH.write_text(json.dumps(build_openapi_document(), indent=2) + "\n")
