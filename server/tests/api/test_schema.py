"""Schemathesis generates valid and invalid requests and sends them to the app in this process."""

import os
from uuid import UUID

import schemathesis
from hypothesis import HealthCheck, settings
from pydantic.alias_generators import to_snake
from schemathesis.checks import (
    content_type_conformance,
    not_a_server_error,
    response_schema_conformance,
    status_code_conformance,
)

from roadstead.main import create_app

SEED = int(os.environ.get("SCHEMATHESIS_SEED", "1"))
IS_LONG_RUN = "SCHEMATHESIS_LONG_RUN" in os.environ
EXAMPLE_COUNT = 150 if IS_LONG_RUN else 8
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

config = schemathesis.Config.from_dict(
    {"seed": SEED, "phases": {"coverage": {"enabled": IS_LONG_RUN, "unexpected-methods": []}}}
)
schema = schemathesis.openapi.from_asgi("/openapi.json", create_app(), config=config)


def insert_record_ids(values, ids):
    """Replace generated ids by those of records, so that requests get past the 404."""
    for name, value in values.items():
        if name == "token" or (to_snake(name) in ids and is_uuid(value)):
            values[name] = ids[to_snake(name)]


def is_uuid(value):
    try:
        UUID(str(value))
    except ValueError:
        return False
    return True


@schema.parametrize()
@settings(
    max_examples=EXAMPLE_COUNT,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_response_is_no_server_error_and_matches_the_schema(case, fleet):
    tokens, ids = fleet
    token = tokens["tracker" if case.path == "/ingest/positions" else "admin"]
    for values in (case.path_parameters, case.query, case.body):
        if isinstance(values, dict):
            insert_record_ids(values, ids)

    case.call_and_validate(headers={"Authorization": f"Bearer {token}"}, checks=CHECKS)
