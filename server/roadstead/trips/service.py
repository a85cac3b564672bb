from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, func, select, text
from sqlalchemy.orm import Session, selectinload, undefer

from roadstead.aggregation import sum_columns
from roadstead.auth.scopes import Condition, build_daily_total_scope, build_trip_scope
from roadstead.clock import get_current_time
from roadstead.errors import ConflictError, NotFoundError
from roadstead.models import DailyTotal, Trip, User
from roadstead.models.trip import IS_RUNNING_OR_OVER_A_DAY
from roadstead.pagination import Page, PageQuery, encode_cursor, fetch_page
from roadstead.trips.schemas import TripFilter, TripQuery, TripRead, TripTotals, TripUpdate
from roadstead.trips.serialization import serialize_trips
from roadstead.websocket.publisher import Topic, publish_change

RUNNING_CURSOR_PREFIX = "running."


def select_trips(user: User) -> Select[Trip]:
    return (
        select(Trip)
        .where(build_trip_scope(user))
        .options(undefer(Trip.day_totals), selectinload(Trip.protected_by))
    )


def get_trip(session: Session, user: User, trip_id: UUID, *, for_update: bool = False) -> Trip:
    statement = select_trips(user).where(Trip.id == trip_id)
    trip = session.scalar(statement.with_for_update(key_share=True) if for_update else statement)
    if trip is None:
        raise NotFoundError("trip", trip_id)
    return trip


def find_running_trip(session: Session, user: User, vehicle_id: UUID) -> Trip | None:
    latest_trip_id = (
        select(Trip.id)
        .where(Trip.vehicle_id == vehicle_id)
        .order_by(Trip.started_at.desc())
        .limit(1)
        .scalar_subquery()
    )
    return session.scalar(
        select_trips(user).where(Trip.id == latest_trip_id, Trip.ended_at.is_(None))
    )


def list_trips(session: Session, user: User, query: TripQuery) -> Page[TripRead]:
    statement = select_trips(user)
    if query.vehicle_id:
        statement = statement.where(Trip.vehicle_id == query.vehicle_id)
    if query.start:
        statement = statement.where(
            (Trip.started_at >= query.start) | _match_trips_ending_after(query.start),
            Trip.started_at >= _get_earliest_start(session, user, query.start),
        )
    if query.end:
        statement = statement.where(Trip.started_at < query.end)
    # One vehicle's running trip is also its latest, so that list needs only one query.
    fetch_trips = _fetch_latest_first if query.vehicle_id else _fetch_running_first
    trips, next_cursor = fetch_trips(session, statement, query)
    return Page(items=serialize_trips(session, user, trips), next_cursor=next_cursor)


def _fetch_latest_first(
    session: Session, statement: Select[Trip], query: PageQuery
) -> tuple[list[Trip], str | None]:
    return fetch_page(
        session, statement, query, sort_key=[Trip.started_at, Trip.id], descending=True
    )


def _fetch_running_first(
    session: Session, statement: Select[Trip], query: PageQuery
) -> tuple[list[Trip], str | None]:
    """Page through the running trips, then the ended ones. Each group has its own index."""
    running = statement.where(Trip.ended_at.is_(None))
    ended = statement.where(Trip.ended_at.is_not(None))
    cursor = query.cursor or RUNNING_CURSOR_PREFIX
    if not cursor.startswith(RUNNING_CURSOR_PREFIX):
        return _fetch_latest_first(session, ended, query)

    running_query = PageQuery(cursor=cursor.removeprefix(RUNNING_CURSOR_PREFIX), limit=query.limit)
    running_trips, _ = _fetch_latest_first(session, running, running_query)
    if len(running_trips) == query.limit:
        last_key = [running_trips[-1].started_at, running_trips[-1].id]
        return running_trips, RUNNING_CURSOR_PREFIX + encode_cursor(last_key)

    ended_query = PageQuery(limit=query.limit - len(running_trips))
    ended_trips, next_cursor = _fetch_latest_first(session, ended, ended_query)
    return running_trips + ended_trips, next_cursor


def _match_trips_ending_after(time: datetime) -> Condition:
    return func.coalesce(Trip.ended_at, get_current_time()) > time


def _get_earliest_start(session: Session, user: User, time: datetime) -> datetime:
    """Return a lower bound on the start of any trip that is in progress at `time`.

    This bounds the index scan for overlapping trips, which would otherwise read all history.
    """
    day_before = time - timedelta(days=1)
    long_trip_start = session.scalar(
        select(func.min(Trip.started_at)).where(
            Trip.workspace_id == user.workspace_id,
            text(IS_RUNNING_OR_OVER_A_DAY),
            Trip.started_at < day_before,
            _match_trips_ending_after(time),
        )
    )
    return long_trip_start or day_before


def list_protected_trips(session: Session, user: User, query: PageQuery) -> Page[TripRead]:
    statement = select_trips(user).where(Trip.protected_at.is_not(None))
    trips, next_cursor = fetch_page(
        session, statement, query, sort_key=[Trip.protected_at, Trip.id], descending=True
    )
    return Page(items=serialize_trips(session, user, trips), next_cursor=next_cursor)


def get_trip_totals(session: Session, user: User, trip_filter: TripFilter) -> TripTotals:
    timezone = ZoneInfo(user.workspace.timezone)
    sums = sum_columns(
        DailyTotal.trip_count, DailyTotal.distance_km, DailyTotal.driving_s, DailyTotal.idle_s
    )
    statement = select(*sums).where(build_daily_total_scope(user))
    if trip_filter.vehicle_id:
        statement = statement.where(DailyTotal.vehicle_id == trip_filter.vehicle_id)
    if trip_filter.start:
        statement = statement.where(DailyTotal.day >= trip_filter.start.astimezone(timezone).date())
    if trip_filter.end:
        last_instant = trip_filter.end - timedelta.resolution
        statement = statement.where(DailyTotal.day <= last_instant.astimezone(timezone).date())
    return TripTotals.model_validate(session.execute(statement).one())


def update_protection(session: Session, user: User, trip: Trip, request: TripUpdate) -> None:
    """Protecting a trip again keeps its first user, time and reason."""
    if request.protected == (trip.protected_at is not None):
        return
    if not request.protected:
        trip.protected_at = trip.protected_by = trip.protection_reason = None
    elif trip.ended_at is None:
        raise ConflictError("trip_running", f"trip {trip.id} has not ended")
    else:
        trip.protected_at = get_current_time()
        trip.protected_by = user
        trip.protection_reason = request.reason or None
    publish_change(session, user.workspace_id, Topic.ASSETS)
