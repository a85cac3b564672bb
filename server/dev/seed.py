"""Creates the demo records in an empty database, and fills in the history on every start."""

import csv
from datetime import timedelta
from random import Random

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo.accounts import load_accounts
from dev.demo.city import load_city
from dev.demo.fleet import DemoVehicle, load_fleet
from dev.demo.geofences import load_geofences
from dev.history import fill_history
from dev.paths import APP_DEV_DIRECTORY, DEMO_DIRECTORY
from roadstead.addresses.storage import DistrictArea, Street, insert_districts, insert_streets
from roadstead.clock import get_local_date
from roadstead.database import open_session
from roadstead.devices.schemas import DeviceCreate
from roadstead.devices.service import create_device
from roadstead.devices.tokens import hash_ingest_token
from roadstead.enums import CommandType, ComplianceKind, DeviceProtocol
from roadstead.geofences.service import create_geofence
from roadstead.models import ComplianceItem, Device, Operator, User, Vehicle, Workspace
from roadstead.photos.service import save_photo
from roadstead.sso.schemas import SsoProviderConfig, parse_email_domain
from roadstead.sso.service import save_provider
from roadstead.users.schemas import UserCreate, WorkspaceCreate
from roadstead.users.service import create_user, create_workspace, get_user_by_email
from roadstead.vehicles.schemas import VehicleCreate
from roadstead.vehicles.service import create_vehicle

ADDRESS_REGION = "demo-city"
DISTRICT_RADIUS_M = 4_000
SPARE_DEVICE = DeviceCreate(
    imei="350000000000251", model="Teltonika FMB920", supported_commands=set(CommandType)
)
VALID_DOCUMENT_DAY_RANGE = (45, 360)
DAYS_UNTIL_EXPIRY = {
    ("Van 15", ComplianceKind.INSPECTION): -10,
    ("Pickup 03", ComplianceKind.REGISTRATION): -3,
    ("Van 07", ComplianceKind.INSURANCE): 12,
    ("Truck 12", ComplianceKind.INSPECTION): 16,
    ("Truck 04", ComplianceKind.INSURANCE): 23,
    ("Van 02", ComplianceKind.REGISTRATION): 28,
}


def seed_demo(history_days: int) -> None:
    with open_session() as session:
        if session.scalar(select(Workspace.id).limit(1)) is None:
            print("Creating the demo workspaces", flush=True)
            create_demo_records(session)
    fill_history(history_days)


def configure_demo_sso(issuer: str) -> None:
    manager_email = load_accounts().manager_email
    config = SsoProviderConfig(
        issuer=issuer,
        client_id="roadstead",
        email_domains=[parse_email_domain(manager_email)],
    )
    with open_session() as session:
        save_provider(session, get_user_by_email(session, manager_email).workspace, config)


def create_demo_records(session: Session) -> None:
    _create_addresses(session)
    users = _create_users(session)
    manager = get_user_by_email(session, load_accounts().manager_email)
    operators = _create_operators(session, manager.workspace, users)
    for demo_vehicle in load_fleet():
        vehicle = _create_vehicle(session, manager, demo_vehicle, operators)
        _create_documents(session, manager.workspace, vehicle)
    create_device(session, manager, SPARE_DEVICE)
    for geofence in load_geofences():
        create_geofence(session, manager, geofence)


def _create_addresses(session: Session) -> None:
    city = load_city()
    streets = [Street(street.name, street.points) for street in city.streets]
    districts = [
        DistrictArea(name, center.lat, center.lon, DISTRICT_RADIUS_M)
        for name, center in city.district_centers.items()
    ]
    insert_streets(session, ADDRESS_REGION, streets)
    insert_districts(session, ADDRESS_REGION, districts)


def _create_users(session: Session) -> list[User]:
    accounts = load_accounts()
    users = []
    for demo_workspace in accounts.workspaces:
        workspace = create_workspace(session, WorkspaceCreate.model_validate(demo_workspace))
        for demo_user in demo_workspace.users:
            request = UserCreate(**demo_user.model_dump(), password=accounts.password)
            users.append(create_user(session, workspace, request))
    return users


def _create_operators(
    session: Session, workspace: Workspace, users: list[User]
) -> dict[str, Operator]:
    """Return the operators by name. Each is linked to the user of the same name, if any."""
    user_ids = {user.name: user.id for user in users}
    with (DEMO_DIRECTORY / "operators.csv").open(newline="") as file:
        operators = [
            Operator(workspace_id=workspace.id, user_id=user_ids.get(row["name"]), **row)
            for row in csv.DictReader(file)
        ]
    session.add_all(operators)
    return {operator.name: operator for operator in operators}


def _create_vehicle(
    session: Session, manager: User, demo_vehicle: DemoVehicle, operators: dict[str, Operator]
) -> Vehicle:
    vehicle = create_vehicle(session, manager, VehicleCreate.model_validate(demo_vehicle))
    vehicle.operator = operators.get(demo_vehicle.operator)
    vehicle.custodian = operators.get(demo_vehicle.custodian)
    accepts_commands = demo_vehicle.protocol is not DeviceProtocol.OSMAND
    vehicle.device = Device(
        workspace_id=manager.workspace_id,
        imei=demo_vehicle.imei,
        model=demo_vehicle.model,
        protocol=demo_vehicle.protocol,
        supported_commands=list(CommandType) if accepts_commands else [],
        ingest_token_hash=hash_ingest_token(demo_vehicle.ingest_token),
    )
    photo_path = APP_DEV_DIRECTORY / "demo" / "vehicles" / f"{demo_vehicle.photo}.jpg"
    save_photo(session, vehicle, photo_path.read_bytes())
    return vehicle


def _create_documents(session: Session, workspace: Workspace, vehicle: Vehicle) -> None:
    today = get_local_date(workspace.timezone)
    random = Random(vehicle.name)
    for kind in ComplianceKind:
        default_day_count = random.randint(*VALID_DOCUMENT_DAY_RANGE)
        day_count = DAYS_UNTIL_EXPIRY.get((vehicle.name, kind), default_day_count)
        session.add(
            ComplianceItem(
                workspace_id=workspace.id,
                vehicle_id=vehicle.id,
                kind=kind,
                expires_on=today + timedelta(days=day_count),
            )
        )
