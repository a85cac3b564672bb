"""The list of routers. It reads no settings, so the OpenAPI file can be written without them."""

from importlib.metadata import version

from fastapi import FastAPI

from roadstead.alerts.router import router as alerts_router
from roadstead.assets.router import router as assets_router
from roadstead.auth.router import router as auth_router
from roadstead.behavior.router import router as behavior_router
from roadstead.commands.router import router as commands_router
from roadstead.compliance.router import router as compliance_router
from roadstead.dashboard.router import router as dashboard_router
from roadstead.devices.router import router as devices_router
from roadstead.errors import ErrorResponse
from roadstead.geofences.router import router as geofences_router
from roadstead.health.router import router as health_router
from roadstead.ingest.router import router as ingest_router
from roadstead.notifications.router import router as notifications_router
from roadstead.operators.router import router as operators_router
from roadstead.photos.router import router as photos_router
from roadstead.positions.router import router as positions_router
from roadstead.reports.router import router as reports_router
from roadstead.sso.router import router as sso_router
from roadstead.trips.router import router as trips_router
from roadstead.users.router import router as users_router
from roadstead.vehicles.router import router as vehicles_router
from roadstead.websocket.router import router as websocket_router

ROUTERS = [
    # Routes are matched in order, and these take by far the most requests.
    ingest_router,
    auth_router,
    sso_router,
    users_router,
    commands_router,
    health_router,
    dashboard_router,
    positions_router,
    assets_router,
    vehicles_router,
    photos_router,
    devices_router,
    operators_router,
    geofences_router,
    compliance_router,
    behavior_router,
    reports_router,
    trips_router,
    alerts_router,
    notifications_router,
    websocket_router,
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
        # Otherwise each request looks for an OpenTelemetry provider.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    for router in ROUTERS:
        app.include_router(router)
    return app
